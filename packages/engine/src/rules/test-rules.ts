import type { RandomSource } from '../random';
import type { BoardSpec, InputEvent, RunOutcome } from '../types';

export type StimulusLayer = 'red' | 'green' | 'cue' | 'flash' | 'dot' | 'prompt' | 'arrow' | 'stopSignal';

/** One scheduled visual change, which the log records as one stimulus event. */
export interface StimulusStep {
  /** The only layer that is visible after this step; null hides every layer. */
  layer: StimulusLayer | null;
  /** Measured from the previous step; for a trial's first step, from the end of the previous trial. */
  delayMs: number;
}

/** One presentation and its response. A retry is a separate trial. */
export interface BaseTrial {
  steps: readonly StimulusStep[];
  /** The recorded time of each step that has been presented. */
  stepTimesMs: readonly number[];
  /** Null while the trial is in progress. */
  endedAtMs: number | null;
}

type ScoreUnit = 'ms' | 'cells' | 'targets' | '%';

export interface ScoreScale {
  unit: ScoreUnit;
  higherIsBetter: boolean;
  decimalCount: number;
}

export interface TestRules<Trial extends BaseTrial> {
  scoreScale: ScoreScale;
  /** Measured from the first onset. */
  timeLimitMs: number;
  createBoard: (random: RandomSource) => BoardSpec;
  /** `previousTrial` is null for the first trial of a run. */
  createTrial: (board: BoardSpec, previousTrial: Trial | null) => Trial;
  /** Called for each tap after the trial's first step. Returns `trial` itself for an ignored tap. */
  applyTap: (trial: Trial, tap: InputEvent) => Trial;
  /** Called on the trial's last step. Absent if the test waits for a response without a timeout. */
  applyTimeout?: (trial: Trial, timeMs: number) => Trial;
  /** Called after each trial. Returns null while the run continues. */
  getOutcome: (completedTrials: readonly Trial[]) => RunOutcome | null;
}

export function createBaseTrial(steps: StimulusStep[]): BaseTrial {
  return { steps, stepTimesMs: [], endedAtMs: null };
}

export function hasPresentedAllSteps(trial: BaseTrial): boolean {
  return trial.stepTimesMs.length === trial.steps.length;
}

export function getStepEventType(step: StimulusStep): InputEvent['type'] {
  return step.layer === null ? 'stimulusOff' : 'stimulusOn';
}
