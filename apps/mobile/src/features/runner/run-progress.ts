import {
  FILTER_TRIAL_COUNT,
  getRemainingLifeCount,
  LIFE_COUNT,
  OVERDRIVE_LEVEL_COUNT,
  PRECISION_TRIAL_COUNT,
  REACTION_TRIAL_COUNT,
  type GridTrial,
  type TestId,
  type Trial,
} from '@benchmark/engine';
import { formatCount } from '../../text/numbers';

export interface RunProgress {
  title: string;
  /** Completed trials, or remaining lives. */
  count: number;
  totalCount: number;
  /** What a screen reader says for `count` and `totalCount`. */
  label: string;
}

/** `index` is the trial or level in progress, which counts once `isComplete`. */
export function createCountedProgress(
  prefix: string,
  index: number,
  isComplete: boolean,
  totalCount: number,
): RunProgress {
  const count = index + (isComplete ? 1 : 0);
  return {
    title: `${prefix} ${index + 1} of ${totalCount}`,
    count,
    totalCount,
    label: `${count} of ${totalCount} done`,
  };
}

function getGridProgress(test: TestId, trial: GridTrial): RunProgress {
  if (test === 'overdrive') {
    return createCountedProgress('Level', trial.levelIndex, trial.result === 'cleared', OVERDRIVE_LEVEL_COUNT);
  }
  const count = getRemainingLifeCount(trial);
  return {
    title: test === 'scan' ? formatCount(trial.targetCells.length, 'target') : `Level ${trial.levelIndex + 1}`,
    count,
    totalCount: LIFE_COUNT,
    label: `${count} of ${LIFE_COUNT} lives left`,
  };
}

export function getRunProgress(test: TestId, trial: Trial): RunProgress {
  switch (trial.kind) {
    case 'reaction':
      return createCountedProgress('Trial', trial.trialIndex, trial.result === 'valid', REACTION_TRIAL_COUNT);
    case 'precision':
      return createCountedProgress('Trial', trial.trialIndex, trial.endedAtMs !== null, PRECISION_TRIAL_COUNT);
    case 'filter':
      return createCountedProgress('Trial', trial.trialIndex, trial.endedAtMs !== null, FILTER_TRIAL_COUNT);
    case 'grid':
      return getGridProgress(test, trial);
  }
}
