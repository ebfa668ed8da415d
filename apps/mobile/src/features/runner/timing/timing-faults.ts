import { getElement, getNextStepDueMs, SCHEDULE_TOLERANCE_MS, type StimulusLayer, type Trial } from '@benchmark/engine';
import type { PresentedStep } from './presentation';
import type { OpenTrial, RunRecord } from './run-record';

const MAX_FRAME_GAP_MS = 50;
const MEASURED_ONSET_LAYERS: (StimulusLayer | null | undefined)[] = ['green', 'arrow', 'stopSignal'];
const FLASH_LAYERS: (StimulusLayer | null | undefined)[] = ['flash', 'dot'];

/** True for an onset from which a response is timed, and for the end of a flash. */
function isMeasuredStep({ steps }: Trial, stepIndex: number): boolean {
  return MEASURED_ONSET_LAYERS.includes(steps[stepIndex]?.layer) || FLASH_LAYERS.includes(steps[stepIndex - 1]?.layer);
}

/** How long after its due time the step at `stepIndex` was presented. */
function getLatenessMs(record: RunRecord, { steps, stepTimesMs }: Trial, stepIndex: number): number {
  const dueMs =
    stepIndex === 0
      ? (getNextStepDueMs(record.closedState) ?? 0)
      : getElement(stepTimesMs, stepIndex - 1) + getElement(steps, stepIndex).delayMs;
  return getElement(stepTimesMs, stepIndex) - dueMs;
}

/** A gap before the step's frame postponed it. After a gap behind it, that frame may have reached the display late. */
function isMovedByFrameGap(step: PresentedStep, latenessMs: number): boolean {
  const isPostponed = step.gapMs > MAX_FRAME_GAP_MS && latenessMs > step.intervalMs / 2;
  return isPostponed || (step.nextGapMs ?? 0) > MAX_FRAME_GAP_MS;
}

/** True if the phone presented a step of `openTrial` so inexactly that the run must be discarded. */
export function hasTimingFault(record: RunRecord, { state, trial }: OpenTrial): boolean {
  if (state.outcome?.status === 'invalid') {
    return true;
  }
  return record.openSteps.slice(0, trial.stepTimesMs.length).some((step, stepIndex) => {
    const latenessMs = getLatenessMs(record, trial, stepIndex);
    // Overdrive's score includes the gaps between its levels, so an overrun gap would be charged to the player.
    const isGapOverrun = state.test === 'overdrive' && latenessMs > SCHEDULE_TOLERANCE_MS;
    return isGapOverrun || (isMeasuredStep(trial, stepIndex) && isMovedByFrameGap(step, latenessMs));
  });
}
