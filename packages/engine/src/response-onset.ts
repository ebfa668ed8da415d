import type { Trial } from './rules';
import { GREEN_STEP_INDEX } from './rules/reaction';

/** The step from which a response is timed: green, the arrow, the end of a flash, or the end of Precision's blank. */
export function getResponseStepIndex(trial: Trial): number {
  if (trial.kind === 'reaction') {
    return GREEN_STEP_INDEX;
  }
  return trial.kind === 'filter' ? 0 : trial.steps.length - 1;
}
