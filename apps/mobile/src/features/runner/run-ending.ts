import type { InputEvent, NoScoreReason } from '@benchmark/engine';
import type { InterruptionCause } from '../../services/services';

export type DiscardCause = InterruptionCause | 'touchCancelled' | 'frameGap' | 'lateTouch' | 'storage';

export interface RunMeasurement {
  score: number;
  events: InputEvent[];
  refreshRateHz: number;
  droppedFrameCount: number;
}

export type RunEnding =
  | { status: 'scored'; measurement: RunMeasurement }
  | { status: 'noScore'; reason: NoScoreReason }
  | { status: 'interrupted'; cause: DiscardCause }
  | { status: 'trialLimitReached' };
