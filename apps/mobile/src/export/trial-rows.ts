import { evaluateRun, type Trial } from '@benchmark/engine';
import type { StoredRun } from '../database/stored-run';

export const CSV_COLUMNS = [
  'run_id',
  'test',
  'mode',
  'started_at',
  'status',
  'reject_reason',
  'score',
  'seed',
  'engine_version',
  'daily_date',
  'challenge_id',
  'is_repeat_board',
  'refresh_rate_hz',
  'dropped_frame_count',
  'trial_number',
  'trial_result',
  'trial_start_ms',
  'trial_end_ms',
  'response_time_ms',
  'level',
  'grid_size',
  'target_count',
  'correct_tap_count',
  'target_x',
  'target_y',
  'response_x',
  'response_y',
  'error_percent',
  'side',
  'stop_signal_delay_ms',
] as const;

type TrialRow = Partial<Record<(typeof CSV_COLUMNS)[number], string | number | boolean | null>>;

function getTestSpecificCells(trial: Trial): TrialRow {
  switch (trial.kind) {
    case 'reaction':
      return { trial_result: trial.result, response_time_ms: trial.reactionTimeMs };
    case 'grid':
      return {
        trial_result: trial.result,
        level: trial.levelIndex + 1,
        grid_size: trial.gridSize,
        target_count: trial.targetCells.length,
        correct_tap_count: trial.selectedCells.length,
      };
    case 'precision':
      return {
        target_x: trial.target.x,
        target_y: trial.target.y,
        response_x: trial.response?.x,
        response_y: trial.response?.y,
        error_percent: trial.response?.errorPercent,
      };
    case 'filter':
      return {
        trial_result: trial.result,
        response_time_ms: trial.responseTimeMs,
        side: trial.side,
        stop_signal_delay_ms: trial.isStopTrial ? trial.stopSignalDelayMs : null,
      };
  }
}

/** One row for each trial of `run`, retries included. */
export function createTrialRows(run: StoredRun): TrialRow[] {
  const runCells: TrialRow = {
    run_id: run.id,
    test: run.test,
    mode: run.mode,
    started_at: run.startedAt,
    status: run.status,
    reject_reason: run.rejectReason,
    score: run.score,
    seed: run.seed,
    engine_version: run.engineVersion,
    daily_date: run.dailyDate,
    challenge_id: run.challengeId,
    is_repeat_board: run.isRepeatBoard,
    refresh_rate_hz: run.refreshRateHz,
    dropped_frame_count: run.droppedFrameCount,
  };
  return evaluateRun(run).completedTrials.map((trial, trialIndex) => ({
    ...runCells,
    trial_number: trialIndex + 1,
    trial_start_ms: trial.stepTimesMs[0],
    trial_end_ms: trial.endedAtMs,
    ...getTestSpecificCells(trial),
  }));
}
