import { getElement, type TestId } from '@benchmark/engine';
import { getLastEndedTrial, type BoardView } from './board-view';
import { createCountedProgress, type RunProgress } from './run-progress';
import { getTrialFeedback } from './trial-feedback';

/** Its Filter board has stop trials at indices 3 and 5, where the hints expect them. */
export const TUTORIAL_SEED = 'tutorial:180';

interface Tutorial {
  /** One for each trial. Each fits two lines at 320 points. */
  hints: string[];
  /** Replaces the hint after a mistake. Null where no response is a mistake, or where mistakes are part of the test. */
  errorHint: string | null;
}

const TUTORIALS: Record<TestId, Tutorial> = {
  reaction: {
    hints: [
      'Hover a finger, and tap on green.',
      'The wait varies, so don’t guess.',
      'The time stops as your finger lands, not as it lifts.',
    ],
    errorHint: 'Tap only on green, and within two seconds.',
  },
  visual: {
    hints: [
      'When the cells go dark, tap the ones that were lit.',
      'Any order counts. Each level adds one cell.',
      'Take your time: only the number of cells is scored.',
    ],
    errorHint: 'In the test, a wrong tap costs one of three lives.',
  },
  overdrive: {
    hints: [
      'When the cells go dark, tap the ones that were lit.',
      'The clock runs from the first flash to the last tap.',
      'You can tap with two fingers, in any order.',
    ],
    errorHint: 'A wrong tap repeats the level, and the clock runs on.',
  },
  precision: {
    hints: [
      'When the frame lights up, tap where the dot was.',
      'The cross marks your tap, and the dot its true place.',
      'Take your time: only the distance is scored.',
    ],
    errorHint: null,
  },
  filter: {
    hints: [
      'Tap the side that the arrow points to.',
      'Be quick. Don’t wait for red.',
      'If the arrow turns red, don’t tap.',
      'If the arrow turns red, don’t tap.',
      'If the arrow turns red, don’t tap.',
      'If the arrow turns red, don’t tap.',
    ],
    errorHint: null,
  },
  scan: {
    hints: [
      'Note the colour and shape. After the flash, tap only those cells.',
      'Blue cells are solid, and orange cells have a hole.',
      'The colour can change at every level.',
    ],
    errorHint: 'In the test, a wrong tap costs one of three lives.',
  },
};

export function getTutorialTrialCount(test: TestId): number {
  return TUTORIALS[test].hints.length;
}

/** A mistake's hint stays through the next trial, because the pause between two trials is too short to read it. */
export function getTutorialHint(test: TestId, view: BoardView): string {
  const { hints, errorHint } = TUTORIALS[test];
  const endedTrial = getLastEndedTrial(view);
  const hasErred = endedTrial !== null && getTrialFeedback(endedTrial)?.isError === true;
  return hasErred && errorHint !== null ? errorHint : getElement(hints, view.trialIndex);
}

export function getTutorialProgress(test: TestId, { trialIndex, trial }: BoardView): RunProgress {
  return createCountedProgress('Try', trialIndex, trial.endedAtMs !== null, getTutorialTrialCount(test));
}
