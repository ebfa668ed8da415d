import { createArray, getElement } from '../arrays';
import { createTapEvent } from '../events';
import { MAX_EVENT_COUNT } from '../limits';
import type { GridTrial } from '../rules/grid-recall';
import { LIFE_COUNT } from '../rules/lives';
import { MAX_RESTART_COUNT, REACTION_TRIAL_COUNT } from '../rules/reaction';
import { createRunState } from '../run-state';
import type { ScoredRunLog, TestId } from '../types';
import { playScoredRun, type Player, type Touch } from './driver';
import {
  createFilterPlayer,
  createPerfectPlayer,
  createReactionPlayer,
  createTouches,
  getCorrectPoints,
  getWrongPoint,
} from './scripted-players';

/** An Overdrive attempt takes at least 1.5 s, so this is close to the most that fit in its 10 minutes. */
const MAX_OVERDRIVE_FAILURE_COUNT = 385;
const MIN_TAP_INTERVAL_MS = 1;
const GO_TIME_MS = 480;
const STOP_TIME_MS = 240;

/** Fails the first `failureCount` trials on their last tap, then clears every level. */
function createRetryingPlayer(failureCount: number): (trial: GridTrial) => Touch[] {
  return (trial) => {
    const points = getCorrectPoints(trial);
    const isFailure = trial.failureCount < failureCount;
    return createTouches(isFailure ? [...points.slice(1), getWrongPoint(trial)] : points, MIN_TAP_INTERVAL_MS);
  };
}

const PLAYER_FACTORY_BY_TEST: { [Test in TestId]: () => Player<Test> } = {
  visual: () => createRetryingPlayer(LIFE_COUNT - 1),
  overdrive: () => createRetryingPlayer(MAX_OVERDRIVE_FAILURE_COUNT),
  reaction: () =>
    createReactionPlayer([
      ...createArray(MAX_RESTART_COUNT, () => null),
      ...createArray(REACTION_TRIAL_COUNT, () => GO_TIME_MS),
    ]),
  precision: createPerfectPlayer,
  filter: () => createFilterPlayer(GO_TIME_MS, STOP_TIME_MS),
  scan: () => createRetryingPlayer(LIFE_COUNT - 1),
};

/** The costliest log to replay that still has a score: every level and retry, padded with taps to 4,999 events. */
export function simulateLongestRun<Test extends TestId>({ test, seed }: { test: Test; seed: string }): ScoredRunLog {
  const run = playScoredRun({ test, seed, player: PLAYER_FACTORY_BY_TEST[test]() });
  const firstOnsetMs = getElement(run.events, 0).t;
  const ignoredTap = createTapEvent(createRunState(test, seed).currentTrial, firstOnsetMs, { x: 0.5, y: 0.5 });
  const padding = createArray(MAX_EVENT_COUNT - 1 - run.events.length, () => ignoredTap);
  return { ...run, events: [...padding, ...run.events] };
}
