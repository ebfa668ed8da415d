import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useFrameCallback, useSharedValue, type FrameInfo, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { advanceFrameClock, INITIAL_FRAME_CLOCK } from './frame-clock';
import { getPhase, INITIAL_PRESENTATION_LOG, presentFrame, type Phase, type TrialSchedule } from './presentation';
import { createRunController, type RunController, type RunOptions, type RunSnapshot } from './run-controller';

/** The frames from a callback's timestamp to its vsync. iOS passes the vsync itself; the others the frame's start. */
const ONSET_FRAME_OFFSET = Platform.OS === 'ios' ? 0 : 1;
/** A trial that React committed late still waits this long, so that its native views are mounted before its onset. */
const MIN_MOUNT_TIME_MS = 50;

interface ControlledRun {
  controller: RunController;
  snapshot: RunSnapshot;
  phase: SharedValue<Phase>;
}

/** Presents each trial's steps from one frame callback on the UI runtime. `options` are read once. */
export function useRunController(options: RunOptions): ControlledRun {
  const frameClock = useSharedValue(INITIAL_FRAME_CLOCK);
  const activeSchedule = useSharedValue<TrialSchedule | null>(null);
  const presentationLog = useSharedValue(INITIAL_PRESENTATION_LOG);
  const phase = useSharedValue<Phase>('idle');
  const [controller] = useState(() =>
    createRunController(options, {
      readPresentationLog: () => presentationLog.get(),
      readDroppedFrameCount: () => frameClock.get().droppedFrameCount,
    }),
  );
  const { handlePresentation, stopRun } = controller;
  const snapshot = useStore(controller.store);
  const { schedule } = snapshot;

  // An effect, so that the steps reach the UI runtime only after React has committed their layers.
  useEffect(() => {
    const earliestOnsetMs = performance.now() + MIN_MOUNT_TIME_MS;
    activeSchedule.set(schedule && { ...schedule, firstStepDueMs: Math.max(schedule.firstStepDueMs, earliestOnsetMs) });
  }, [activeSchedule, schedule]);

  useEffect(() => stopRun, [stopRun]);

  // `useFrameCallback` registers again, and skips a frame, whenever its callback's identity changes.
  const handleFrame = useCallback(
    ({ timestamp }: FrameInfo) => {
      'worklet';
      const clock = advanceFrameClock(frameClock.get(), timestamp);
      frameClock.set(clock);
      const trialSchedule = activeSchedule.get();
      if (trialSchedule === null) {
        phase.set('idle');
        return;
      }
      const { intervalMs, gapMs } = clock;
      const frame = { onsetMs: timestamp + ONSET_FRAME_OFFSET * intervalMs, intervalMs, gapMs };
      const log = presentFrame(presentationLog.get(), trialSchedule, frame);
      if (log !== presentationLog.get()) {
        presentationLog.set(log);
        phase.set(getPhase(trialSchedule.steps, log.steps.length));
        scheduleOnRN(handlePresentation);
      }
    },
    [activeSchedule, frameClock, handlePresentation, phase, presentationLog],
  );
  useFrameCallback(handleFrame);

  return { controller, snapshot, phase };
}
