import { createArray, createBuckets, getScoreScale, TEST_IDS, type Distribution, type TestId } from '@benchmark/engine';
import {
  createFilterPlayer,
  createPerfectPlayer,
  createPrecisionPlayer,
  createRecallPlayer,
  playScoredRun,
} from '@benchmark/engine/simulation';
import { probit } from 'simple-statistics';
import { FAKE_CURRENT_TIME } from '../fakes/fake-device';
import { createFakeRun, type SeededRun } from '../fakes/seed-database';
import type { ScenarioContext } from './scenario';

/** 20 characters, most of them wide. */
export const LONGEST_DISPLAY_NAME = 'WWMM_Wideword_WM2048';

export const KEYBOARD_HEIGHT = 260;

const SAMPLE_PLAYER_COUNT = 12_408;

/** The median and the standard deviation of the logarithm of each test's sample scores. */
const LOG_NORMAL_PARAMETERS: Record<TestId, { median: number; sigma: number }> = {
  reaction: { median: 268, sigma: 0.19 },
  visual: { median: 9, sigma: 0.25 },
  overdrive: { median: 52_000, sigma: 0.22 },
  precision: { median: 4.2, sigma: 0.3 },
  filter: { median: 235, sigma: 0.2 },
  scan: { median: 6, sigma: 0.28 },
};

export function createSampleDistribution(test: TestId, playerCount = SAMPLE_PLAYER_COUNT): Distribution {
  const { median, sigma } = LOG_NORMAL_PARAMETERS[test];
  const countByScore = new Map<number, number>();
  for (const quantile of createArray(playerCount, (index) => (index + 0.5) / playerCount)) {
    const score = Number((median * Math.exp(sigma * probit(quantile))).toFixed(getScoreScale(test).decimalCount));
    countByScore.set(score, (countByScore.get(score) ?? 0) + 1);
  }
  const buckets = createBuckets(Array.from(countByScore, ([score, count]) => ({ score, count })));
  return { test, buckets, updatedAt: FAKE_CURRENT_TIME };
}

/** Calculated once, because every scenario serves them. */
export const SAMPLE_DISTRIBUTIONS = TEST_IDS.map((test) => createSampleDistribution(test));

/** Plays `test` so that its score has the most digits, and its chart the most levels. */
function playLongestScore(test: TestId, seed: string): ReturnType<typeof playScoredRun> | null {
  switch (test) {
    case 'reaction':
      return null;
    case 'visual':
    case 'scan':
      return playScoredRun({ test, seed, player: createRecallPlayer(20) });
    case 'overdrive':
      return playScoredRun({ test, seed, player: createPerfectPlayer(7654) });
    case 'precision':
      return playScoredRun({ test, seed, player: createPrecisionPlayer(48.88) });
    case 'filter':
      return playScoredRun({ test, seed, player: createFilterPlayer(1180, 1000) });
  }
}

/** A verified free run by a plausible player, or with the longest score if the context asks for it. */
export function createSampleRun(
  { services, hasLongestValues }: ScenarioContext,
  test: TestId,
  fields: Partial<SeededRun> = {},
): SeededRun {
  const sampleTimesMs = hasLongestValues ? [1888, 1999, 1650, 1904, 1790] : [231, 204, 218, 262, 211];
  const run = createFakeRun(services, {
    test,
    ...fields,
    reactionTimesMs: test === 'reaction' ? sampleTimesMs : undefined,
  });
  return { ...run, ...(hasLongestValues ? playLongestScore(test, run.seed) : null), ...fields };
}
