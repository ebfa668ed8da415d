import {
  applyEvent,
  createReleaseEvent,
  createRunState,
  createStimulusEvent,
  createTapEvent,
  getElement,
  type InputEvent,
  type Point,
  type RunState,
  type TestId,
  type Trial,
} from '@benchmark/engine';
import type { PresentedStep } from './presentation';

export interface BoardTouch extends Point {
  type: 'tap' | 'release';
  /** The native timestamp, on the monotonic clock. */
  timestampMs: number;
}

/**
 * Touches and onsets arrive on separate channels and in any order. The open trial therefore keeps both as they
 * arrived, and is evaluated again from `closedState`, in timestamp order, after each arrival.
 */
export interface RunRecord {
  /** The run's first onset on the monotonic clock, which is `t = 0`. Null until then. */
  originMs: number | null;
  closedState: RunState;
  closedEvents: readonly InputEvent[];
  openSteps: readonly PresentedStep[];
  openTouches: readonly BoardTouch[];
}

export interface OpenTrial {
  /** The state after `events`. */
  state: RunState;
  /** The open trial itself, also after its end, when `state.currentTrial` is already the next one. */
  trial: Trial;
  /** In order, up to the event that ended the trial. Steps presented after that event are dropped. */
  events: InputEvent[];
  /** Touches after the trial's end, which belong to the next trial's events. */
  laterTouches: BoardTouch[];
}

interface QueueEntry {
  t: number;
  /** Null for a step. */
  touch: BoardTouch | null;
}

export function createRunRecord(test: TestId, seed: string): RunRecord {
  return { originMs: null, closedState: createRunState(test, seed), closedEvents: [], openSteps: [], openTouches: [] };
}

/**
 * Converts `timestampMs` to an event's `t`; before the first onset, every time is negative. Android truncates touch
 * timestamps to whole milliseconds, so truncating every time alike keeps each interval's error under 1 ms.
 */
function getRunTimeMs({ originMs }: RunRecord, timestampMs: number): number {
  return Math.floor(timestampMs) - Math.floor(originMs ?? Infinity);
}

export function recordSteps(record: RunRecord, openSteps: readonly PresentedStep[]): RunRecord {
  return { ...record, originMs: record.originMs ?? openSteps[0]?.onsetMs ?? null, openSteps };
}

/** True for a tap that was made during a trial and delivered after that trial was closed. */
export function isLateTap(record: RunRecord, touch: BoardTouch): boolean {
  const t = getRunTimeMs(record, touch.timestampMs);
  return touch.type === 'tap' && t >= 0 && t < record.closedState.lastEventMs;
}

/** Drops a `touch` that precedes the first onset or the end of the last closed trial. */
export function recordTouch(record: RunRecord, touch: BoardTouch): RunRecord {
  const isOpen = getRunTimeMs(record, touch.timestampMs) >= record.closedState.lastEventMs;
  return isOpen ? { ...record, openTouches: [...record.openTouches, touch] } : record;
}

/** The sort is stable, so at equal `t` a step precedes a touch, and touches keep their order of arrival. */
function createEventQueue(record: RunRecord): QueueEntry[] {
  return [
    ...record.openSteps.map((step) => ({ t: getRunTimeMs(record, step.onsetMs), touch: null })),
    ...record.openTouches.map((touch) => ({ t: getRunTimeMs(record, touch.timestampMs), touch })),
  ].sort((first, second) => first.t - second.t);
}

function createEvent(trial: Trial, { t, touch }: QueueEntry): InputEvent {
  if (touch === null) {
    return createStimulusEvent(t, getElement(trial.steps, trial.stepTimesMs.length));
  }
  return touch.type === 'tap' ? createTapEvent(trial, t, touch) : createReleaseEvent(t, touch);
}

export function evaluateOpenTrial(record: RunRecord): OpenTrial {
  const trialIndex = record.closedState.completedTrials.length;
  const queue = createEventQueue(record);
  const events: InputEvent[] = [];
  let state = record.closedState;
  for (const entry of queue) {
    if (state.outcome !== null || state.completedTrials.length > trialIndex) {
      break;
    }
    const event = createEvent(state.currentTrial, entry);
    events.push(event);
    state = applyEvent(state, event);
  }
  return {
    state,
    trial: state.completedTrials[trialIndex] ?? state.currentTrial,
    events,
    laterTouches: queue.slice(events.length).flatMap((entry) => entry.touch ?? []),
  };
}

/** The latest tap in the open trial; null if there is none, or if a timeout ended the trial. */
export function findResponseTap({ trial, events }: OpenTrial): InputEvent | null {
  const candidates = trial.endedAtMs === null ? events : events.slice(-1);
  return candidates.filter((event) => event.type === 'tap').pop() ?? null;
}

/** Makes the open trial's events final and opens the next trial. */
export function closeTrial(record: RunRecord): RunRecord {
  const { state, events, laterTouches } = evaluateOpenTrial(record);
  return {
    originMs: record.originMs,
    closedState: state,
    closedEvents: [...record.closedEvents, ...events],
    openSteps: [],
    openTouches: laterTouches,
  };
}
