/** The refresh rate can change during a run, so the frame interval is the median of this many recent frames. */
const INTERVAL_SAMPLE_COUNT = 15;
/** 60 Hz, assumed only on the first frame. */
const INITIAL_INTERVAL_MS = 1000 / 60;

export interface FrameClock {
  /** The frame callback's timestamp; null before the first frame. */
  timestampMs: number | null;
  /** The time since each recent frame's predecessor, oldest first. */
  recentGapsMs: readonly number[];
  /** The time since the previous frame. */
  gapMs: number;
  intervalMs: number;
  droppedFrameCount: number;
}

export const INITIAL_FRAME_CLOCK: FrameClock = {
  timestampMs: null,
  recentGapsMs: [],
  gapMs: 0,
  intervalMs: INITIAL_INTERVAL_MS,
  droppedFrameCount: 0,
};

export function advanceFrameClock(clock: FrameClock, timestampMs: number): FrameClock {
  'worklet';
  if (clock.timestampMs === null || timestampMs <= clock.timestampMs) {
    return { ...clock, timestampMs };
  }
  const gapMs = timestampMs - clock.timestampMs;
  const recentGapsMs = [...clock.recentGapsMs, gapMs].slice(-INTERVAL_SAMPLE_COUNT);
  // A worklet cannot call simple-statistics, whose functions exist only on the JS runtime.
  const sortedGapsMs = [...recentGapsMs].sort((first, second) => first - second);
  const intervalMs = sortedGapsMs[Math.floor(sortedGapsMs.length / 2)] ?? gapMs;
  const droppedFrameCount = clock.droppedFrameCount + Math.max(Math.round(gapMs / intervalMs) - 1, 0);
  return { timestampMs, recentGapsMs, gapMs, intervalMs, droppedFrameCount };
}

export function getRefreshRateHz(intervalMs: number): number {
  return Math.round(1000 / intervalMs);
}
