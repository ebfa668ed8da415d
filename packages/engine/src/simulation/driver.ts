import { sumSimple } from 'simple-statistics';
import { getElement } from '../arrays';
import type { Point } from '../coordinates';
import { createReleaseEvent, createStimulusEvent, createTapEvent } from '../events';
import { ENGINE_VERSION } from '../replay';
import { getResponseStepIndex } from '../response-onset';
import type { Trial } from '../rules';
import { applyEvent, createRunState, getNextStepDueMs, type RunState } from '../run-state';
import type { InputEvent, RunLog, RunOutcome, ScoredRunLog, TestId } from '../types';

const DEFAULT_HOLD_MS = 70;

export interface Touch extends Point {
  /** The time of touch-down, from the trial's response step (see `getResponseStepIndex`). Negative is before it. */
  delayMs: number;
  /** The time from touch-down to release. */
  holdMs?: number;
}

/** Called once for each trial, before its first step. */
export type Player<Test extends TestId = TestId> = (trial: Trial<Test>) => Touch[];

interface PlayOptions<Test extends TestId> {
  test: Test;
  seed: string;
  player: Player<Test>;
}

interface PlayedRun<Test extends TestId> extends RunLog<Test> {
  events: InputEvent[];
  trials: readonly Trial<Test>[];
  outcome: RunOutcome;
}

interface ScheduledTouch extends Point {
  t: number;
  type: 'tap' | 'release';
}

function scheduleTouches(state: RunState, touches: Touch[]): ScheduledTouch[] {
  const trial = state.currentTrial;
  const stepsUntilResponse = trial.steps.slice(1, getResponseStepIndex(trial) + 1);
  const responseOnsetMs = (getNextStepDueMs(state) ?? 0) + sumSimple(stepsUntilResponse.map((step) => step.delayMs));
  return touches.flatMap(({ x, y, delayMs, holdMs = DEFAULT_HOLD_MS }): ScheduledTouch[] => [
    { type: 'tap', x, y, t: Math.round(responseOnsetMs + delayMs) },
    { type: 'release', x, y, t: Math.round(responseOnsetMs + delayMs + holdMs) },
  ]);
}

/** Returns the earlier of the next step and the first of `touchQueue`, which it then removes from the queue. */
function takeNextEvent(state: RunState, touchQueue: ScheduledTouch[]): InputEvent {
  const trial = state.currentTrial;
  const stepDueMs = getNextStepDueMs(state);
  if (stepDueMs !== null && stepDueMs <= (touchQueue[0]?.t ?? Infinity)) {
    return createStimulusEvent(stepDueMs, getElement(trial.steps, trial.stepTimesMs.length));
  }
  const touch = touchQueue.shift();
  if (touch === undefined) {
    throw new Error(`player returned no touch that ends the trial at index ${state.completedTrials.length}`);
  }
  return touch.type === 'tap' ? createTapEvent(trial, touch.t, touch) : createReleaseEvent(touch.t, touch);
}

/** Advances the reducer until the run has an outcome, with every step exactly on schedule. */
export function playRun<Test extends TestId>({ test, seed, player }: PlayOptions<Test>): PlayedRun<Test> {
  const events: InputEvent[] = [];
  const touchQueue: ScheduledTouch[] = [];
  let state = createRunState(test, seed);
  let scheduledTrialCount = 0;
  while (state.outcome === null) {
    if (scheduledTrialCount === state.completedTrials.length) {
      touchQueue.push(...scheduleTouches(state, player(state.currentTrial)));
      touchQueue.sort((first, second) => first.t - second.t);
      scheduledTrialCount += 1;
    }
    const event = takeNextEvent(state, touchQueue);
    events.push(event);
    state = applyEvent(state, event);
  }
  return { test, seed, events, trials: state.completedTrials, outcome: state.outcome };
}

export function createScoredRunLog({ test, seed, events, outcome }: PlayedRun<TestId>): ScoredRunLog {
  if (outcome.status !== 'scored') {
    throw new Error(`outcome must have a score, received ${JSON.stringify(outcome)}`);
  }
  return { test, seed, engineVersion: ENGINE_VERSION, score: outcome.score, events };
}

/** Throws if the run ends without a score. */
export function playScoredRun<Test extends TestId>(options: PlayOptions<Test>): ScoredRunLog {
  return createScoredRunLog(playRun(options));
}
