import {
  LEADERBOARD_ENTRY_LIMIT,
  type Leaderboard,
  type LeaderboardEntry,
  type LeaderboardPeriod,
} from '@benchmark/contracts';
import { createArray, getDailyChallenge, getElement, getScoreScale, type TestId } from '@benchmark/engine';
import { NetworkError } from '../../src/api/errors';
import { FAKE_CURRENT_TIME } from '../fakes/fake-device';
import { createSampleDistribution, LONGEST_DISPLAY_NAME } from './sample-data';
import type { Scenario, ScenarioContext, ScenarioSetup } from './scenario';

const DISPLAY_NAMES = ['quickdraw', 'Player0412', 'north_star', 'Player9034', 'blink-twice', 'lowlatency', 'tap tap'];
const RESTARTED_ENTRY_INTERVAL = 4;
const MAX_PLAYER_COUNT = 9_999_999;

interface SampleSelection {
  test: TestId;
  period: LeaderboardPeriod;
  /** The own entry's index among all players; null if the player is not ranked. */
  ownIndex: number | null;
}

function listScoresBestFirst(test: TestId): number[] {
  const { higherIsBetter, decimalCount } = getScoreScale(test);
  const scores = createSampleDistribution(test).buckets.flatMap(({ lo, hi, count }) =>
    createArray(count, (index) => Number((lo + ((hi - lo) * index) / count).toFixed(decimalCount))),
  );
  return higherIsBetter ? scores.reverse() : scores;
}

function createSampleLeaderboard({ test, period, ownIndex }: SampleSelection, hasLongestValues: boolean): Leaderboard {
  const scores = listScoresBestFirst(test);
  function createEntry(index: number): LeaderboardEntry {
    const score = getElement(scores, index);
    const sampleName = index === ownIndex ? 'Player4821' : getElement(DISPLAY_NAMES, index % DISPLAY_NAMES.length);
    const rank = scores.indexOf(score) + 1;
    return {
      runId: `run-${index}`,
      test,
      displayName: hasLongestValues && index % 2 === 1 ? LONGEST_DISPLAY_NAME : sampleName,
      score,
      verifiedAt: FAKE_CURRENT_TIME,
      rank: hasLongestValues && index >= LEADERBOARD_ENTRY_LIMIT ? MAX_PLAYER_COUNT : rank,
      isOwn: index === ownIndex,
      isRepeatBoard: period === 'daily' && index % RESTARTED_ENTRY_INTERVAL === 1,
    };
  }
  return {
    entries: createArray(LEADERBOARD_ENTRY_LIMIT, createEntry),
    ownEntry: ownIndex === null ? null : createEntry(ownIndex),
    playerCount: hasLongestValues ? MAX_PLAYER_COUNT : scores.length,
  };
}

function openRankings({ services, hasLongestValues }: ScenarioContext, selection: SampleSelection): ScenarioSetup {
  const { test, period } = selection;
  services.apiClient.leaderboards[`${test}:${period}`] = createSampleLeaderboard(selection, hasLongestValues);
  return { routes: [{ name: 'Rankings', params: { test, period } }] };
}

const DEFAULT_SELECTION: SampleSelection = { test: 'reaction', period: 'all-time', ownIndex: 1586 };

export const RANKINGS_SCENARIOS: Scenario[] = [
  { name: 'rankings-all-time', prepare: (context) => openRankings(context, DEFAULT_SELECTION) },
  {
    name: 'rankings-7-days',
    prepare: (context) => openRankings(context, { test: 'overdrive', period: '7-days', ownIndex: 4710 }),
  },
  {
    name: 'rankings-daily',
    prepare(context) {
      const { test } = getDailyChallenge(context.services.clock.currentDate);
      return openRankings(context, { test, period: 'daily', ownIndex: 411 });
    },
  },
  {
    name: 'rankings-own-in-top-100',
    prepare: (context) => openRankings(context, { test: 'precision', period: 'all-time', ownIndex: 3 }),
  },
  {
    name: 'rankings-not-ranked',
    prepare: (context) => openRankings(context, { ...DEFAULT_SELECTION, ownIndex: null }),
  },
  { name: 'rankings-empty', prepare: () => ({ routes: [{ name: 'Rankings', params: { period: 'daily' } }] }) },
  {
    name: 'rankings-loading',
    prepare(context) {
      context.services.apiClient.failures.getLeaderboard = 'hang';
      return openRankings(context, DEFAULT_SELECTION);
    },
  },
  {
    name: 'rankings-cached',
    prepare(context) {
      const { apiClient } = context.services;
      const getLeaderboard = apiClient.getLeaderboard.bind(apiClient);
      // Only the first request succeeds, so that reselecting its period reads the database.
      apiClient.getLeaderboard = (...parameters) => {
        const response = getLeaderboard(...parameters);
        apiClient.failures.getLeaderboard = new NetworkError('The server is unreachable');
        return response;
      };
      return openRankings(context, DEFAULT_SELECTION);
    },
    actions: [{ press: '7 days' }, { press: 'All time' }],
  },
  {
    name: 'rankings-unavailable',
    prepare(context) {
      context.services.apiClient.failures.getLeaderboard = new NetworkError('The server is unreachable');
      return openRankings(context, DEFAULT_SELECTION);
    },
  },
];
