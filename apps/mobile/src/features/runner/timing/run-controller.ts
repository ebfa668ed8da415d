import { getDeadlineMs, getLastElement, getNextStepDueMs, type TestId } from '@benchmark/engine';
import { median } from 'simple-statistics';
import { createStore, type StoreApi } from 'zustand';
import { createBoardView, hasResponseChanged, type BoardView } from '../board-view';
import type { DiscardCause, RunEnding } from '../run-ending';
import { getRefreshRateHz } from './frame-clock';
import type { PresentationLog, TrialSchedule } from './presentation';
import {
  closeTrial,
  createRunRecord,
  evaluateOpenTrial,
  findResponseTap,
  isLateTap,
  recordSteps,
  recordTouch,
  type BoardTouch,
  type OpenTrial,
} from './run-record';
import { hasTimingFault } from './timing-faults';

/** A trial is closed, and the next one mounted, this long before the next is due. Until then a late tap counts. */
export const TRIAL_LEAD_MS = 300;
/** The last feedback stays this long, so that a tap that follows the last trial cannot reach the next screen. */
const FINAL_FEEDBACK_MS = 1000;

export interface RunSnapshot {
  hasStarted: boolean;
  /** True from the response that completes a scored run. */
  hasScore: boolean;
  view: BoardView;
  /** Null while no step is to be presented. */
  schedule: TrialSchedule | null;
  ending: RunEnding | null;
}

export interface RunOptions {
  test: TestId;
  seed: string;
  /** Ends the run without a score after this many trials. */
  trialLimit: number;
}

/** Synchronous reads of the UI runtime's state. */
interface DisplayReader {
  readPresentationLog: () => PresentationLog;
  readDroppedFrameCount: () => number;
}

export interface RunController {
  store: StoreApi<RunSnapshot>;
  startRun: () => void;
  handlePresentation: () => void;
  handleTouches: (touches: BoardTouch[]) => void;
  interruptRun: (cause: DiscardCause) => void;
  /** Skips the rest of the last trial's feedback. */
  finishRun: () => void;
  /** Cancels the pending timer. */
  stopRun: () => void;
}

/** Connects the record to time: it opens and closes trials, and publishes a snapshot only when React must draw. */
export function createRunController({ test, seed, trialLimit }: RunOptions, display: DisplayReader): RunController {
  let record = createRunRecord(test, seed);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let initialDroppedFrameCount = 0;
  const frameIntervalsMs: number[] = [];
  const store = createStore<RunSnapshot>(() => ({
    hasStarted: false,
    hasScore: false,
    view: createBoardView(record.closedState),
    schedule: null,
    ending: null,
  }));

  function stopRun(): void {
    clearTimeout(timer);
  }

  function endRun(ending: RunEnding): void {
    stopRun();
    store.setState({ schedule: null, ending });
  }

  function setTimer(runTimeMs: number, callback: () => void): void {
    clearTimeout(timer);
    if (record.originMs !== null) {
      timer = setTimeout(callback, Math.max(record.originMs + runTimeMs - performance.now(), 0));
    }
  }

  function isLastTrial({ state }: OpenTrial): boolean {
    return state.outcome !== null || state.completedTrials.length >= trialLimit;
  }

  function openNextTrial(firstStepDueMs: number): void {
    const view = createBoardView(record.closedState);
    const schedule = { trialIndex: view.trialIndex, steps: view.trial.steps, firstStepDueMs };
    store.setState({ hasStarted: true, view, schedule });
  }

  function closeOpenTrial(): void {
    frameIntervalsMs.push(...record.openSteps.map((step) => step.intervalMs));
    record = closeTrial(record);
  }

  function finishRun(): void {
    closeOpenTrial();
    const { outcome, completedTrials } = record.closedState;
    // The limit comes first: a tutorial whose last trial also costs the last life still has no score.
    if (completedTrials.length >= trialLimit || outcome?.status !== 'scored') {
      endRun(outcome?.status === 'noScore' ? outcome : { status: 'trialLimitReached' });
      return;
    }
    const measurement = {
      score: outcome.score,
      events: [...record.closedEvents],
      refreshRateHz: getRefreshRateHz(median(frameIntervalsMs)),
      droppedFrameCount: display.readDroppedFrameCount() - initialDroppedFrameCount,
    };
    endRun({ status: 'scored', measurement });
  }

  function scheduleNextTransition(openTrial: OpenTrial): void {
    const { state, trial, events } = openTrial;
    if (isLastTrial(openTrial)) {
      setTimer(getLastElement(events).t + FINAL_FEEDBACK_MS, finishRun);
    } else if (trial.endedAtMs === null) {
      setTimer(getDeadlineMs(state) + TRIAL_LEAD_MS, () => endRun({ status: 'noScore', reason: 'timeLimit' }));
    } else {
      const dueMs = getNextStepDueMs(state) ?? 0;
      setTimer(dueMs - TRIAL_LEAD_MS, () => {
        closeOpenTrial();
        openNextTrial((record.originMs ?? 0) + dueMs);
      });
    }
  }

  /** Reads the presentation log first, so that `touches` are never judged against a missing onset. */
  function handleTouches(touches: BoardTouch[]): void {
    const { view, ending } = store.getState();
    if (ending !== null) {
      return;
    }
    const log = display.readPresentationLog();
    if (log.trialIndex === view.trialIndex) {
      record = recordSteps(record, log.steps);
    }
    if (touches.some((touch) => isLateTap(record, touch))) {
      endRun({ status: 'interrupted', cause: 'lateTouch' });
      return;
    }
    record = touches.reduce(recordTouch, record);
    const openTrial = evaluateOpenTrial(record);
    if (hasTimingFault(record, openTrial)) {
      endRun({ status: 'interrupted', cause: 'frameGap' });
      return;
    }
    const { state, trial } = openTrial;
    if (hasResponseChanged(view.trial, trial)) {
      store.setState(({ schedule }) => ({
        hasScore: state.outcome?.status === 'scored',
        view: { ...view, trial, tap: findResponseTap(openTrial) },
        schedule: trial.endedAtMs === null ? schedule : null,
      }));
    }
    scheduleNextTransition(openTrial);
  }

  function interruptRun(cause: DiscardCause): void {
    if (store.getState().ending !== null) {
      return;
    }
    // A run that only shows its last feedback is complete, and keeps its score.
    if (isLastTrial(evaluateOpenTrial(record))) {
      finishRun();
    } else {
      endRun({ status: 'interrupted', cause });
    }
  }

  function startRun(): void {
    initialDroppedFrameCount = display.readDroppedFrameCount();
    openNextTrial(performance.now() + TRIAL_LEAD_MS);
  }

  return {
    store,
    startRun,
    handlePresentation: () => handleTouches([]),
    handleTouches,
    interruptRun,
    finishRun,
    stopRun,
  };
}
