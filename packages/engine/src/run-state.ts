import { getElement } from './arrays';
import { getTapCell } from './events';
import { MAX_EVENT_COUNT, MAX_RUN_DURATION_MS, SCHEDULE_TOLERANCE_MS } from './limits';
import { createBoard, RULES_BY_TEST, type Trial } from './rules';
import { getStepEventType, hasPresentedAllSteps, type StimulusStep } from './rules/test-rules';
import type { BoardSpec, InputEvent, RunLog, RunOutcome, TestId } from './types';

/** Immutable. The runner and the replay both advance it with `applyEvent`. */
export interface RunState<Test extends TestId = TestId> {
  test: Test;
  board: BoardSpec;
  completedTrials: readonly Trial<Test>[];
  /** The trial in progress, or the next one between trials. After the last trial, that trial. */
  currentTrial: Trial<Test>;
  /** Steps that a tap cancelled. The screen may still have presented them if the tap was delivered late. */
  cancelledSteps: readonly StimulusStep[];
  eventCount: number;
  lastEventMs: number;
  /** Null while the run is in progress. */
  outcome: RunOutcome | null;
}

export function createRunState<Test extends TestId>(test: Test, seed: string): RunState<Test> {
  const board = createBoard(test, seed);
  const currentTrial = RULES_BY_TEST[test].createTrial(board, null);
  return {
    test,
    board,
    completedTrials: [],
    currentTrial,
    cancelledSteps: [],
    eventCount: 0,
    lastEventMs: 0,
    outcome: null,
  };
}

/** The time at which a run that is still in progress ends without a score. */
export function getDeadlineMs({ test, completedTrials, currentTrial }: RunState): number {
  const firstOnsetMs = (completedTrials[0] ?? currentTrial).stepTimesMs[0] ?? 0;
  return Math.min(firstOnsetMs + RULES_BY_TEST[test].timeLimitMs, MAX_RUN_DURATION_MS);
}

/** When the current trial's next step is due; null if it has none. A run's first step is due at 0. */
export function getNextStepDueMs({ completedTrials, currentTrial }: RunState): number | null {
  const { steps, stepTimesMs } = currentTrial;
  const step = steps[stepTimesMs.length];
  if (step === undefined) {
    return null;
  }
  const previousTimeMs =
    stepTimesMs[stepTimesMs.length - 1] ?? completedTrials[completedTrials.length - 1]?.endedAtMs ?? null;
  return previousTimeMs === null ? 0 : previousTimeMs + step.delayMs;
}

function invalidateRun<Test extends TestId>(state: RunState<Test>, violation: string): RunState<Test> {
  return { ...state, outcome: { status: 'invalid', violation } };
}

function updateTrial<Test extends TestId>(state: RunState<Test>, trial: Trial<Test>): RunState<Test> {
  if (trial.endedAtMs === null) {
    return trial === state.currentTrial ? state : { ...state, currentTrial: trial };
  }
  const rules = RULES_BY_TEST[state.test];
  const completedTrials = [...state.completedTrials, trial];
  const outcome = rules.getOutcome(completedTrials);
  const currentTrial = outcome === null ? rules.createTrial(state.board, trial) : trial;
  return {
    ...state,
    completedTrials,
    currentTrial,
    cancelledSteps: trial.steps.slice(trial.stepTimesMs.length),
    outcome,
  };
}

function applyTap<Test extends TestId>(state: RunState<Test>, tap: InputEvent): RunState<Test> {
  const trial = state.currentTrial;
  const isBetweenTrials = trial.stepTimesMs.length === 0;
  if (isBetweenTrials) {
    return state;
  }
  const expectedCell = getTapCell(trial, tap);
  if (tap.cell !== expectedCell) {
    return invalidateRun(state, `cell must be ${String(expectedCell)} at t=${tap.t}, received ${String(tap.cell)}`);
  }
  return updateTrial(state, RULES_BY_TEST[state.test].applyTap(trial, tap));
}

function applyStimulus<Test extends TestId>(state: RunState<Test>, event: InputEvent): RunState<Test> {
  const { currentTrial, cancelledSteps } = state;
  const dueMs = getNextStepDueMs(state);
  if (dueMs === null) {
    return invalidateRun(state, `no stimulus is scheduled at t=${event.t}`);
  }
  const stepIndex = currentTrial.stepTimesMs.length;
  const isEarly = event.t < dueMs - SCHEDULE_TOLERANCE_MS;
  // The gap before a trial has no upper bound, because a delay there only costs the player time.
  const isLate = stepIndex > 0 && event.t > dueMs + SCHEDULE_TOLERANCE_MS;
  const expectedType = getStepEventType(getElement(currentTrial.steps, stepIndex));
  if (isEarly || isLate || event.type !== expectedType) {
    if (cancelledSteps[0] !== undefined && getStepEventType(cancelledSteps[0]) === event.type) {
      return { ...state, cancelledSteps: cancelledSteps.slice(1) };
    }
    return invalidateRun(state, `expected ${expectedType} at t=${dueMs}, received ${event.type} at t=${event.t}`);
  }
  const trial = { ...currentTrial, stepTimesMs: [...currentTrial.stepTimesMs, event.t] };
  const { applyTimeout } = RULES_BY_TEST[state.test];
  const hasTimedOut = applyTimeout !== undefined && hasPresentedAllSteps(trial);
  return updateTrial({ ...state, cancelledSteps: [] }, hasTimedOut ? applyTimeout(trial, event.t) : trial);
}

function findFormatViolation({ t, x, y }: InputEvent, lastEventMs: number): string | null {
  if (!Number.isInteger(t) || t < lastEventMs) {
    return `t must be an integer of at least ${lastEventMs}, received ${t}`;
  }
  const isInsideBoard = x >= 0 && x <= 1 && y >= 0 && y <= 1;
  return isInsideBoard ? null : `x and y must be from 0 to 1, received ${x} and ${y}`;
}

/** Never throws: an illegal `event` gives the outcome 'invalid'. After the run's end only the format is checked. */
export function applyEvent<Test extends TestId>(previousState: RunState<Test>, event: InputEvent): RunState<Test> {
  if (previousState.outcome?.status === 'invalid') {
    return previousState;
  }
  const violation = findFormatViolation(event, previousState.lastEventMs);
  if (violation !== null) {
    return invalidateRun(previousState, violation);
  }
  const state = { ...previousState, eventCount: previousState.eventCount + 1, lastEventMs: event.t };
  if (state.outcome !== null) {
    return state;
  }
  if (event.t >= getDeadlineMs(state)) {
    return { ...state, outcome: { status: 'noScore', reason: 'timeLimit' } };
  }
  if (state.eventCount >= MAX_EVENT_COUNT) {
    return { ...state, outcome: { status: 'noScore', reason: 'eventLimit' } };
  }
  if (event.type === 'release') {
    return state;
  }
  return event.type === 'tap' ? applyTap(state, event) : applyStimulus(state, event);
}

export function evaluateRun<Test extends TestId>({ test, seed, events }: RunLog<Test>): RunState<Test> {
  return events.reduce((state, event) => applyEvent(state, event), createRunState(test, seed));
}
