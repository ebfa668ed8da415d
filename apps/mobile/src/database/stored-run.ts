import type { RunMode } from '@benchmark/contracts';
import type { InputEvent, TestId } from '@benchmark/engine';

/** `local`: never sent. `pending`: sent, with no response yet. A practice run stays `local`. */
export type RunStatus = 'local' | 'pending' | 'verified' | 'rejected';

interface RunFields {
  test: TestId;
  seed: string;
  engineVersion: string;
  mode: RunMode;
  /** The UTC date of the board, for a daily run and for practice on a daily board. */
  dailyDate: string | null;
  /** Set for a challenge run and for practice on a challenge's board. */
  challengeId: string | null;
  /** True if the phone had shown a stimulus of `seed` before this run began. */
  isRepeatBoard: boolean;
  score: number;
  /** The time of Begin, in ISO 8601 format. */
  startedAt: string;
  refreshRateHz: number;
  droppedFrameCount: number;
}

/** A run that ended with a score and is not stored yet. Saving it twice stores it once. */
export interface CompletedRun extends RunFields {
  id: string;
  events: InputEvent[];
}

export interface RunSummary extends RunFields {
  id: string;
  higherIsBetter: boolean;
  status: RunStatus;
  rejectReason: string | null;
}

export interface StoredRun extends RunSummary {
  events: InputEvent[];
}
