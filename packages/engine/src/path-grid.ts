import { mean, quantile } from 'simple-statistics';
import { getResponseStepIndex } from './response-onset';
import type { Trial } from './rules';
import { evaluateRun } from './run-state';
import type { RunLog, TestId } from './types';

const MAX_CORRECT_ERROR_PERCENT = 5;
const FILTER_TRIALS_PER_ROW = 10;
/** With more marks than this, a row and its label would wrap in a chat bubble. */
const MAX_LABELED_ATTEMPT_COUNT = 8;

export type SpeedBand = 'fast' | 'middle' | 'slow';

const EMOJI_BY_SPEED_BAND: Record<SpeedBand, string> = { fast: '🟩', middle: '🟨', slow: '🟥' };

export interface PathRow {
  /** User-visible and unique within a run. */
  label: string;
  /** True for each correct attempt. */
  attempts: boolean[];
  speedBand: SpeedBand;
}

/** Trials with the same label share a row. */
function getRowLabel(test: TestId, trial: Trial): string {
  if (trial.kind === 'grid') {
    const targetName = test === 'scan' ? 'targets' : 'cells';
    return test === 'overdrive' ? `Level ${trial.levelIndex + 1}` : `${trial.targetCells.length} ${targetName}`;
  }
  if (trial.kind === 'filter') {
    const firstTrialIndex = trial.trialIndex - (trial.trialIndex % FILTER_TRIALS_PER_ROW);
    return `${firstTrialIndex + 1}–${firstTrialIndex + FILTER_TRIALS_PER_ROW}`;
  }
  return `Trial ${trial.trialIndex + 1}`;
}

function isCorrectTrial(trial: Trial): boolean {
  switch (trial.kind) {
    case 'reaction':
      return trial.result === 'valid';
    case 'grid':
      return trial.result === 'cleared';
    case 'precision':
      return trial.response !== null && trial.response.errorPercent <= MAX_CORRECT_ERROR_PERCENT;
    case 'filter':
      return trial.result === 'correct' || trial.result === 'stopped';
  }
}

/** On a grid this is the time for each tap, so that levels of different sizes compare. Null if it shows no speed. */
function getResponseTimeMs(trial: Trial): number | null {
  if (trial.kind === 'reaction') {
    return trial.reactionTimeMs;
  }
  const onsetMs = trial.stepTimesMs[getResponseStepIndex(trial)];
  if (onsetMs === undefined || trial.endedAtMs === null || (trial.kind === 'filter' && trial.isStopTrial)) {
    return null;
  }
  const tapCount = trial.kind === 'grid' ? trial.selectedCells.length + (trial.wrongCell === null ? 0 : 1) : 1;
  return (trial.endedAtMs - onsetMs) / tapCount;
}

function getMeanResponseTimeMs(trials: Trial[]): number | null {
  const responseTimesMs = trials.flatMap((trial) => getResponseTimeMs(trial) ?? []);
  return responseTimesMs.length === 0 ? null : mean(responseTimesMs);
}

function getSpeedBand(timeMs: number | null, rowTimesMs: number[]): SpeedBand {
  if (timeMs === null) {
    return 'middle';
  }
  if (timeMs < quantile(rowTimesMs, 0.25)) {
    return 'fast';
  }
  return timeMs > quantile(rowTimesMs, 0.75) ? 'slow' : 'middle';
}

/** One row for each level or trial; in Filter, for each ten trials. No row reveals a cell, side or delay. */
export function getPathRows(run: RunLog): PathRow[] {
  const trialsByLabel = new Map<string, Trial[]>();
  for (const trial of evaluateRun(run).completedTrials) {
    const label = getRowLabel(run.test, trial);
    trialsByLabel.set(label, [...(trialsByLabel.get(label) ?? []), trial]);
  }
  const rowTimesMs = Array.from(trialsByLabel.values()).flatMap((trials) => getMeanResponseTimeMs(trials) ?? []);
  return Array.from(trialsByLabel, ([label, trials]) => {
    const attempts = trials.map(isCorrectTrial);
    if (run.test === 'filter') {
      // In trial order, the mistakes would reveal the indices of the stop trials.
      attempts.sort((first, second) => Number(second) - Number(first));
    }
    return { label, attempts, speedBand: getSpeedBand(getMeanResponseTimeMs(trials), rowTimesMs) };
  });
}

/** One line for each row. The speed band comes first, so that it forms a column in a proportional font. */
export function formatPathGrid(rows: readonly PathRow[]): string {
  const hasLabels = rows.every((row) => row.attempts.length <= MAX_LABELED_ATTEMPT_COUNT);
  const lines = rows.map(({ label, attempts, speedBand }) => {
    const marks = attempts.map((isCorrect) => (isCorrect ? '✅' : '❌')).join('');
    return [EMOJI_BY_SPEED_BAND[speedBand], ...(hasLabels ? [label] : []), marks].join(' ');
  });
  return lines.join('\n');
}
