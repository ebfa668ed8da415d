import type { Point } from '@benchmark/engine';
import { act, cleanup, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

export const HIDDEN = { includeHiddenElements: true };
const MAX_WAIT_MS = 10_000;
const HOLD_MS = 60;
/** Keeps vsyncs off whole milliseconds, where floating-point residue would decide how they are truncated. */
const VSYNC_PHASE_MS = 0.25;

/** Excludes the demo on the covered intro, which has the same layers as the board. */
export function withinRunner() {
  return within(screen.getByTestId('runner'));
}

export interface PhoneOptions {
  refreshRateHz?: number;
  /** The delay of each successive touch event, repeated. */
  touchDelaysMs?: number[];
  /** The delay of each message from the UI runtime to the JS runtime. */
  messageDelayMs?: number;
}

/** One switch of a layer, at the vsync at which a player sees it. */
interface LayerChange {
  layer: string;
  isVisible: boolean;
  timeMs: number;
}

interface QueuedTouch {
  eventName: 'responderStart' | 'responderEnd';
  points: Point[];
  timestamp: number;
  deliveryMs: number;
}

const frameCallbacks: FrameRequestCallback[] = [];

// Reanimated unregisters a frame callback on the next frame. Without that frame, its loop would never start again.
afterEach(async () => {
  await cleanup();
  frameCallbacks.splice(0).forEach((callback) => callback(performance.now()));
  jest.useRealTimers();
});

/**
 * A display and a touch screen on Jest's fake clock; create it before rendering. A frame starts at one vsync and is
 * seen at the next. Its callback receives the later time on iOS and the earlier on Android, as on a device,
 * and Android truncates touch timestamps to whole milliseconds.
 */
export class FakePhone {
  readonly layerChanges: LayerChange[] = [];
  readonly frameIntervalMs: number;
  private frameIndex = 1;
  private touchEventCount = 0;
  private touchQueue: QueuedTouch[] = [];
  private layers: ReturnType<typeof screen.queryAllByTestId> = [];
  private readonly visibleLayers = new Set<string>();

  constructor(private readonly options: PhoneOptions = {}) {
    this.frameIntervalMs = 1000 / (options.refreshRateHz ?? 60);
    jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate', 'requestAnimationFrame'] });
    jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((callback) => frameCallbacks.push(callback));
  }

  /** Finds the layers of the run that is on the screen, and follows them from then on. */
  observeLayers() {
    this.layers = withinRunner().queryAllByTestId(/^layer-/, HIDDEN);
  }

  /** All `points` land in one event, at `timeMs`. `deliveryDelayMs` overrides the phone's own delay. */
  queueTap(
    points: Point | Point[],
    timeMs: number,
    { holdMs = HOLD_MS, deliveryDelayMs = this.takeTouchDelayMs() } = {},
  ) {
    const touch = { points: [points].flat() };
    const releaseMs = timeMs + holdMs;
    this.touchQueue.push(
      { ...touch, eventName: 'responderStart', timestamp: timeMs, deliveryMs: timeMs + deliveryDelayMs },
      { ...touch, eventName: 'responderEnd', timestamp: releaseMs, deliveryMs: releaseMs + deliveryDelayMs },
    );
    this.touchQueue.sort((first, second) => first.deliveryMs - second.deliveryMs);
  }

  /** The UI thread misses every vsync in the next `durationMs`. */
  stallFrames(durationMs: number) {
    this.frameIndex += Math.round(durationMs / this.frameIntervalMs);
  }

  async advanceTo(timeMs: number) {
    while (Math.min(this.getNextFrameMs(), this.touchQueue[0]?.deliveryMs ?? Infinity) <= timeMs) {
      await this.runNextEvent();
    }
    await this.setClock(timeMs);
  }

  async advanceBy(durationMs: number) {
    await this.advanceTo(performance.now() + durationMs);
  }

  /** Returns the time at which a player next sees `layer` appear. That is one frame ahead of the clock. */
  async waitForLayer(layer: string) {
    const changeCount = this.layerChanges.length;
    const deadlineMs = performance.now() + MAX_WAIT_MS;
    while (performance.now() < deadlineMs) {
      await this.runNextEvent();
      const onset = this.layerChanges.slice(changeCount).find((change) => change.layer === layer && change.isVisible);
      if (onset !== undefined) {
        return onset.timeMs;
      }
    }
    throw new Error(`layer ${layer} did not appear within ${MAX_WAIT_MS} ms`);
  }

  listChangeTimesMs(layer: string, isVisible: boolean) {
    return this.layerChanges
      .filter((change) => change.layer === layer && change.isVisible === isVisible)
      .map((change) => change.timeMs);
  }

  private takeTouchDelayMs() {
    const { touchDelaysMs = [0] } = this.options;
    return touchDelaysMs[this.touchEventCount++ % touchDelaysMs.length];
  }

  private getNextFrameMs() {
    return VSYNC_PHASE_MS + this.frameIndex * this.frameIntervalMs;
  }

  private async setClock(timeMs: number, callback = () => {}) {
    await act(() => {
      jest.advanceTimersByTime(Math.max(timeMs - performance.now(), 0));
      callback();
    });
  }

  private async runNextEvent() {
    const [touch] = this.touchQueue;
    if (touch !== undefined && touch.deliveryMs < this.getNextFrameMs()) {
      this.touchQueue.shift();
      await this.setClock(touch.deliveryMs);
      await this.deliverTouch(touch);
    } else {
      await this.setClock(this.getNextFrameMs(), () => this.runFrame());
    }
  }

  private runFrame() {
    const startMs = this.getNextFrameMs();
    const vsyncMs = startMs + this.frameIntervalMs;
    this.frameIndex += 1;
    // Under Jest, `scheduleOnRN` is `queueMicrotask`.
    const { queueMicrotask } = globalThis;
    globalThis.queueMicrotask = (message) => void setTimeout(message, this.options.messageDelayMs ?? 0);
    frameCallbacks.splice(0).forEach((callback) => callback(Platform.OS === 'ios' ? vsyncMs : startMs));
    globalThis.queueMicrotask = queueMicrotask;
    this.layers.forEach((element) => this.recordLayer(element, vsyncMs));
  }

  private recordLayer(element: FakePhone['layers'][number], timeMs: number) {
    const layer = element.props.testID.replace('layer-', '');
    const isVisible = getAnimatedStyle(element).opacity === 1;
    if (isVisible !== this.visibleLayers.has(layer)) {
      this.visibleLayers[isVisible ? 'add' : 'delete'](layer);
      this.layerChanges.push({ layer, isVisible, timeMs });
    }
  }

  /** A touch that arrives after the runner has left the screen is lost. */
  private async deliverTouch({ eventName, points, timestamp }: QueuedTouch) {
    const surface = screen.queryByLabelText(/^[\w ]+ board$/);
    if (surface === null) {
      return;
    }
    const board = StyleSheet.flatten(screen.getByTestId('board', HIDDEN).props.style);
    const changedTouches = points.map(({ x, y }, identifier) => ({
      identifier,
      timestamp: Platform.OS === 'android' ? Math.floor(timestamp) : timestamp,
      pageX: board.left + x * board.width,
      pageY: board.top + y * board.height,
    }));
    await fireEvent(surface, eventName, { nativeEvent: { changedTouches } });
  }
}
