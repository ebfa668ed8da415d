import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useFrameCallback, useSharedValue, type FrameInfo, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { advanceFrameClock, INITIAL_FRAME_CLOCK } from './frame-clock';
import {
  createFrame,
  getPhase,
  INITIAL_PRESENTATION_LOG,
  presentFrame,
  type Phase,
  type TrialSchedule,
} from './presentation';
import { createRunController, type RunController, type RunOptions, type RunSnapshot } from './run-controller';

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
  // A worklet copies what it captures to the UI runtime, so it takes the string and not `Platform`.
  const platform = Platform.OS;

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
      const frame = createFrame(clock, timestamp, platform);
      const log = presentFrame(presentationLog.get(), trialSchedule, frame);
      if (log !== presentationLog.get()) {
        presentationLog.set(log);
        phase.set(getPhase(trialSchedule.steps, log.steps.length));
        scheduleOnRN(handlePresentation);
      }
    },
    [activeSchedule, frameClock, handlePresentation, phase, platform, presentationLog],
  );
  useFrameCallback(handleFrame);

  return { controller, snapshot, phase };
}
