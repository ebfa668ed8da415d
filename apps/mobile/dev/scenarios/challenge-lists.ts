import type { Challenge, SentChallenge } from '@benchmark/contracts';
import type { TestId } from '@benchmark/engine';
import { NetworkError } from '../../src/api/errors';
import { createFakeChallenge } from '../fakes/fake-challenge';
import { FAKE_CURRENT_TIME } from '../fakes/fake-device';
import { createPlayedChallenge, getFriendName } from './challenges';
import { createSampleRun } from './sample-data';
import type { Scenario, ScenarioContext, ScenarioSetup } from './scenario';

const LIST_SETUP: ScenarioSetup = { routes: [{ name: 'Challenges' }] };
const LAST_SEEN_RESULT_AT = '2027-03-13T20:00:00.000Z';

/** Has one result for each of `scoreOffsets`, of which the first is unseen. */
function createSentChallenge(
  context: ScenarioContext,
  test: TestId,
  scoreOffsets: number[],
  fields: Partial<Challenge>,
): SentChallenge {
  const creatorScore = createSampleRun(context, test).score;
  const results = scoreOffsets.map((scoreOffset, index) => ({
    runId: `run-${index}`,
    displayName: [getFriendName(context), 'north_star', 'quickdraw'][index] ?? `Player221${index}`,
    score: creatorScore + scoreOffset,
    verifiedAt: index === 0 ? FAKE_CURRENT_TIME : LAST_SEEN_RESULT_AT,
  }));
  const challenge = createFakeChallenge({ test, creatorScore, isOwn: true, ...fields });
  return { ...challenge, results, resultCount: results.length };
}

function prepareSentList(context: ScenarioContext): ScenarioSetup {
  context.services.apiClient.sentChallenges = [
    createSentChallenge(context, 'overdrive', [], { id: 'W4HT8NZC' }),
    createSentChallenge(context, 'reaction', [14, -9, 0, 31, 5], { createdAt: '2027-03-13T12:00:00.000Z' }),
    createSentChallenge(context, 'visual', [1], { id: 'D3RV6YBE', createdAt: '2027-02-02T12:00:00.000Z' }),
  ];
  return { ...LIST_SETUP, settings: { lastSeenResultAt: LAST_SEEN_RESULT_AT } };
}

function prepareReceivedList(context: ScenarioContext): ScenarioSetup {
  const played = [
    createPlayedChallenge(context, 'precision', 0.43, {
      id: 'W4HT8NZC',
      creatorName: 'north_star',
      createdAt: '2027-03-13T12:00:00.000Z',
    }),
    createPlayedChallenge(context, 'reaction', -9, { id: 'D3RV6YBE', createdAt: '2027-03-11T12:00:00.000Z' }),
    createPlayedChallenge(context, 'scan', 0, {
      id: 'F5SA9UGJ',
      creatorName: 'quickdraw',
      createdAt: '2027-03-08T12:00:00.000Z',
    }),
  ];
  const unplayed = [
    createPlayedChallenge(context, 'visual', 0),
    createPlayedChallenge(context, 'filter', 0, { id: 'P2XK7CMT', createdAt: '2027-02-02T12:00:00.000Z' }),
  ];
  return {
    ...LIST_SETUP,
    receivedChallenges: [...played, ...unplayed].map(({ challenge }) => challenge),
    runs: played.map(({ run }) => run),
  };
}

export const CHALLENGE_LIST_SCENARIOS: Scenario[] = [
  {
    name: 'challenges-sent-loading',
    prepare({ services }) {
      services.apiClient.failures.getSentChallenges = 'hang';
      return LIST_SETUP;
    },
  },
  {
    name: 'challenges-sent-unavailable',
    prepare({ services }) {
      services.apiClient.failures.getSentChallenges = new NetworkError('The request timed out');
      return LIST_SETUP;
    },
  },
  { name: 'challenges-sent-empty', prepare: () => LIST_SETUP },
  { name: 'challenges-sent-filled', prepare: prepareSentList },
  {
    name: 'challenges-sent-cached',
    prepare(context) {
      const { apiClient } = context.services;
      const getSentChallenges = apiClient.getSentChallenges.bind(apiClient);
      // Only the first request succeeds, so that reselecting the tab shows its saved response.
      apiClient.getSentChallenges = (...parameters) => {
        const response = getSentChallenges(...parameters);
        apiClient.failures.getSentChallenges = new NetworkError('The request timed out');
        return response;
      };
      return prepareSentList(context);
    },
    actions: [{ press: 'Received' }, { press: 'Sent' }],
  },
  { name: 'challenges-received-empty', prepare: () => LIST_SETUP, actions: [{ press: 'Received' }] },
  { name: 'challenges-received-filled', prepare: prepareReceivedList, actions: [{ press: 'Received' }] },
  {
    name: 'challenges-home-row',
    prepare: (context) => ({ ...prepareSentList(context), routes: [] }),
    actions: [{ scrollTo: 'new results' }],
  },
];
