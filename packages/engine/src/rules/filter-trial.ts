import type { BaseTrial } from './test-rules';

export const FILTER_TRIAL_COUNT = 80;
export const FILTER_RESPONSE_WINDOW_MS = 1250;

export type Side = 'left' | 'right';

export interface FilterTrial extends BaseTrial {
  kind: 'filter';
  trialIndex: number;
  side: Side;
  isStopTrial: boolean;
  /** The staircase's stop-signal delay (SSD) at this trial. Only a stop trial presents the signal. */
  stopSignalDelayMs: number;
  result: 'correct' | 'wrongSide' | 'omission' | 'stopped' | 'failedStop' | null;
  /** Null if the trial had no tap. */
  responseTimeMs: number | null;
}
