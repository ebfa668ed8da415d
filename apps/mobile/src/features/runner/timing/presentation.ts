import type { StimulusLayer, StimulusStep } from '@benchmark/engine';
import type { FrameClock } from './frame-clock';

/**
 * What the board shows. `idle` is before a trial's first step and after its response. A step without a layer is
 * `blank` if more steps follow it, and `response` if it is the last.
 */
export type Phase = StimulusLayer | 'idle' | 'blank' | 'response';

/** One trial's steps, which the JS runtime sends to the UI runtime once. */
export interface TrialSchedule {
  /** The number of trials before this one, retries included. */
  trialIndex: number;
  steps: readonly StimulusStep[];
  /** On the monotonic clock, like every time in this module. */
  firstStepDueMs: number;
}

interface Frame {
  /** The vsync at which this frame reaches the display. */
  onsetMs: number;
  intervalMs: number;
  /** The time since the previous frame. */
  gapMs: number;
}

export interface PresentedStep extends Frame {
  /** The time until the following frame; null until that frame starts. */
  nextGapMs: number | null;
}

export interface PresentationLog {
  trialIndex: number;
  steps: readonly PresentedStep[];
}

export const INITIAL_PRESENTATION_LOG: PresentationLog = { trialIndex: 0, steps: [] };

/** iOS passes a frame callback the time of the next vsync. Every other `platform` passes the frame's start. */
export function createFrame({ intervalMs, gapMs }: FrameClock, timestampMs: number, platform: string): Frame {
  'worklet';
  return { onsetMs: platform === 'ios' ? timestampMs : timestampMs + intervalMs, intervalMs, gapMs };
}

export function getPhase(steps: readonly StimulusStep[], presentedStepCount: number): Phase {
  'worklet';
  const step = steps[presentedStepCount - 1];
  if (step === undefined) {
    return 'idle';
  }
  return step.layer ?? (presentedStepCount === steps.length ? 'response' : 'blank');
}

function recordNextGap(log: PresentationLog, frame: Frame): PresentationLog {
  'worklet';
  const lastStep = log.steps[log.steps.length - 1];
  if (lastStep === undefined || lastStep.nextGapMs !== null) {
    return log;
  }
  return { ...log, steps: [...log.steps.slice(0, -1), { ...lastStep, nextGapMs: frame.gapMs }] };
}

/**
 * Presents the next step if `frame` is the frame nearest to its due time, which is measured from the previous step's
 * actual onset. Returns `previousLog` itself if nothing changed.
 */
export function presentFrame(previousLog: PresentationLog, schedule: TrialSchedule, frame: Frame): PresentationLog {
  'worklet';
  const { trialIndex } = schedule;
  const log = previousLog.trialIndex === trialIndex ? recordNextGap(previousLog, frame) : { trialIndex, steps: [] };
  const step = schedule.steps[log.steps.length];
  if (step === undefined) {
    return log;
  }
  const previousStep = log.steps[log.steps.length - 1];
  const dueMs = previousStep === undefined ? schedule.firstStepDueMs : previousStep.onsetMs + step.delayMs;
  const isDue = frame.onsetMs + frame.intervalMs / 2 >= dueMs;
  return isDue ? { trialIndex, steps: [...log.steps, { ...frame, nextGapMs: null }] } : log;
}
