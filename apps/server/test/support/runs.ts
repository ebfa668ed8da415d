import { DAY_MS, getDailyChallenge } from '@benchmark/engine';
import {
  createPerfectPlayer,
  createRecallPlayer,
  playScoredRun,
  simulateReactionRun,
  simulateRun,
} from '@benchmark/engine/simulation';
import { createFreeSeed, createRunRequest } from '../../dev/run-request';

/** The daily challenge of this date is Visual Memory. */
export const NOW = new Date('2027-01-14T12:00:00Z');

export function addDays(date: Date, dayCount: number) {
  return new Date(date.getTime() + dayCount * DAY_MS);
}

export function createSimulatedRun(test, overrides = {}) {
  return createRunRequest(simulateRun({ test, seed: overrides.seed ?? createFreeSeed() }), NOW, overrides);
}

export function createReactionRun(scoreMs: number, overrides = {}) {
  const seed = overrides.seed ?? createFreeSeed();
  return createRunRequest(simulateReactionRun({ seed, reactionTimesMs: Array(5).fill(scoreMs) }), NOW, overrides);
}

export function createVisualRun(score: number, overrides = {}) {
  const seed = overrides.seed ?? createFreeSeed();
  return createRunRequest(playScoredRun({ test: 'visual', seed, player: createRecallPlayer(score) }), NOW, overrides);
}

/** Each millisecond of `tapIntervalMs` adds about 75 ms to the score. */
export function createOverdriveRun(tapIntervalMs: number, overrides = {}) {
  const player = createPerfectPlayer(tapIntervalMs);
  return createRunRequest(playScoredRun({ test: 'overdrive', seed: createFreeSeed(), player }), NOW, overrides);
}

function getDailyFields(startedAt: Date) {
  const { date, seed } = getDailyChallenge(startedAt);
  return { mode: 'daily', dailyDate: date, seed, startedAt: startedAt.toISOString() };
}

/** An entry for the daily challenge of `NOW`. */
export function createDailyRun(score: number, overrides = {}) {
  return createVisualRun(score, { ...getDailyFields(NOW), ...overrides });
}

/** An entry for the daily challenge that is current at `startedAt`. */
export function createSimulatedDailyRun(startedAt: Date, overrides = {}) {
  return createSimulatedRun(getDailyChallenge(startedAt).test, { ...getDailyFields(startedAt), ...overrides });
}

/** `challenge` must be a Reaction Time challenge. */
export function createChallengeRun(challenge, scoreMs: number, overrides = {}) {
  return createReactionRun(scoreMs, {
    mode: 'challenge',
    challengeId: challenge.id,
    seed: challenge.seed,
    ...overrides,
  });
}
