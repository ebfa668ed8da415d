import { getElement, getLastElement } from '@benchmark/engine';
import { median } from 'simple-statistics';
import { getRefreshRateHz, type FrameClock } from '../runner/timing/frame-clock';

/** Clocks with different origins differ by far more than this: by the phone's time asleep, or by decades. */
const MAX_CLOCK_DIFFERENCE_MS = 1000;

export interface TapSample {
  /** The touch's native timestamp. */
  touchMs: number;
  /** `performance.now()` in the touch handler. */
  deliveryMs: number;
  /** As read in the touch handler. */
  frameClock: FrameClock;
}

export interface TimingReport {
  refreshRateHz: number;
  /** Both counts are from the first tap to the last. `frameCount` includes the dropped frames. */
  frameCount: number;
  droppedFrameCount: number;
  /** One for each tap; null if touches and frames do not share a clock, which makes the differences meaningless. */
  deliveryDelaysMs: number[] | null;
}

function isOnOneClock({ touchMs, deliveryMs, frameClock }: TapSample): boolean {
  return [deliveryMs, frameClock.timestampMs ?? Infinity].every(
    (timeMs) => Math.abs(timeMs - touchMs) <= MAX_CLOCK_DIFFERENCE_MS,
  );
}

/** `samples` must not be empty. */
export function createTimingReport(samples: TapSample[]): TimingReport {
  const firstSample = getElement(samples, 0);
  const lastSample = getLastElement(samples);
  const intervalMs = median(samples.map((sample) => sample.frameClock.intervalMs));
  // A stall can delay a single tap beyond the limit, but different clocks affect every tap.
  const hasSharedClock = samples.some(isOnOneClock);
  return {
    refreshRateHz: getRefreshRateHz(intervalMs),
    frameCount: Math.round((lastSample.deliveryMs - firstSample.deliveryMs) / intervalMs),
    droppedFrameCount: lastSample.frameClock.droppedFrameCount - firstSample.frameClock.droppedFrameCount,
    deliveryDelaysMs: hasSharedClock
      ? samples.map(({ touchMs, deliveryMs }) => Math.max(Math.round(deliveryMs - touchMs), 0))
      : null,
  };
}
