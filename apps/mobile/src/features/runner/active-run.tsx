import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { useMarkBoardSeen } from '../../queries/boards';
import { useServices } from '../../services/services-context';
import { useSettings } from '../../session/use-settings';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { BOARD_THEMES } from '../../theme/board-themes';
import { BoardContext } from './boards/board-context';
import { Countdown } from './countdown';
import type { RunEnding } from './run-ending';
import type { RunPlan } from './run-plan';
import { getRunProgress } from './run-progress';
import { RunnerStage, useBoardRectangle } from './runner-stage';
import { TouchSurface } from './timing/touch-surface';
import { useRunController } from './timing/use-run-controller';
import { getTutorialHint, getTutorialProgress, getTutorialTrialCount } from './tutorial';
import { useCountdown } from './use-countdown';
import { useResponseFeedback } from './use-response-feedback';

const MODE_SUBTITLES: Record<RunPlan['mode'], string> = {
  free: 'Get ready',
  daily: 'Daily challenge',
  challenge: 'Same board as your friend',
  practice: 'Practice',
};

interface ActiveRunProps {
  plan: RunPlan;
  isTutorial: boolean;
  onEnd: (ending: RunEnding) => void;
  onQuit: () => void;
}

/** One run, from its countdown to its last feedback. Unmounting discards it. */
export function ActiveRun({ plan, isTutorial, onEnd, onQuit }: ActiveRunProps): ReactElement {
  const { test, seed } = plan;
  const { lifecycle, screenWakeLock, errorReporter } = useServices();
  const markBoardSeen = useMarkBoardSeen();
  const theme = BOARD_THEMES[useSettings().themeId];
  const trialLimit = isTutorial ? getTutorialTrialCount(test) : Infinity;
  const { controller, snapshot, phase } = useRunController({ test, seed, trialLimit });
  const { hasStarted, hasScore, view, ending } = snapshot;
  const environment = useMemo(() => ({ theme, phase }), [theme, phase]);
  const board = useBoardRectangle(test);
  const { name } = TEST_DESCRIPTIONS[test];

  // The seed is marked after the countdown, so that quitting during it leaves the board unseen.
  const count = useCountdown(() => {
    const boardMarked = isTutorial ? Promise.resolve() : markBoardSeen(seed);
    boardMarked.then(controller.startRun, (error: unknown) => {
      errorReporter.reportError(error);
      controller.interruptRun('storage');
    });
  });

  useResponseFeedback(view, isTutorial);
  useEffect(() => screenWakeLock.acquire(), [screenWakeLock]);
  useEffect(() => lifecycle.subscribeToInterruptions(controller.interruptRun), [controller, lifecycle]);
  // During the last feedback the run is complete, so Quit and Back open its result instead of discarding it.
  usePreventRemove(hasScore && !isTutorial && ending === null, controller.finishRun);

  const reportEnding = useEffectEvent(onEnd);
  useEffect(() => {
    if (ending !== null) {
      reportEnding(ending);
    }
  }, [ending]);

  return (
    <BoardContext value={environment}>
      <RunnerStage
        test={test}
        view={view}
        progress={isTutorial ? getTutorialProgress(test, view) : getRunProgress(test, view.trial)}
        hint={isTutorial ? getTutorialHint(test, view) : null}
        onQuit={onQuit}
      >
        {!hasStarted && (
          <Countdown count={count} title={name} subtitle={isTutorial ? 'Unscored' : MODE_SUBTITLES[plan.mode]} />
        )}
        <TouchSurface
          label={`${name} board`}
          board={board}
          onTouches={controller.handleTouches}
          onCancel={() => controller.interruptRun('touchCancelled')}
        />
      </RunnerStage>
    </BoardContext>
  );
}
