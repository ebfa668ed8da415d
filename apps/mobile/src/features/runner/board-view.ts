import type { Point, RunState, Trial } from '@benchmark/engine';

/** What React draws. It stays the same from before a trial's first step until a response. */
export interface BoardView {
  /** The number of trials before `trial`, retries included. */
  trialIndex: number;
  trial: Trial;
  previousTrial: Trial | null;
  /** The tap that caused this view, if one did. */
  tap: Point | null;
}

export function createBoardView({ completedTrials, currentTrial }: RunState): BoardView {
  return {
    trialIndex: completedTrials.length,
    trial: currentTrial,
    previousTrial: completedTrials[completedTrials.length - 1] ?? null,
    tap: null,
  };
}

export function getLastEndedTrial({ trial, previousTrial }: BoardView): Trial | null {
  return trial.endedAtMs === null ? previousTrial : trial;
}

function getSelectedCellCount(trial: Trial): number {
  return trial.kind === 'grid' ? trial.selectedCells.length : 0;
}

/** False if two states of one trial differ only in their presented steps, which React does not draw. */
export function hasResponseChanged(previousTrial: Trial, trial: Trial): boolean {
  return (
    previousTrial.endedAtMs !== trial.endedAtMs || getSelectedCellCount(previousTrial) !== getSelectedCellCount(trial)
  );
}
