import { applyEvent, createRunState, type TestId, type Trial } from '@benchmark/engine';
import { playRun, type Player } from '@benchmark/engine/simulation';
import type { ReactElement, ReactNode } from 'react';
import { createBoardView, type BoardView } from '../../src/features/runner/board-view';
import { StillBoardProvider } from '../../src/features/runner/boards/still-board-provider';
import { getRunProgress } from '../../src/features/runner/run-progress';
import { RunnerStage } from '../../src/features/runner/runner-stage';
import { getPhase, type Phase } from '../../src/features/runner/timing/presentation';
import { getTutorialHint, getTutorialProgress } from '../../src/features/runner/tutorial';
import { BOARD_THEMES, type BoardThemeId } from '../../src/theme/board-themes';

export interface Still {
  view: BoardView;
  phase: Phase;
}

/** What the runner shows before and after each event of a simulated run. */
export function listStills<Test extends TestId>(test: Test, player: Player<Test>): Still[] {
  const { events, seed } = playRun({ test, seed: 'scenario', player });
  let state = createRunState(test, seed);
  const stills: Still[] = [{ view: createBoardView(state), phase: 'idle' }];
  for (const event of events.filter(({ type }) => type !== 'release')) {
    const view = createBoardView(state);
    state = applyEvent(state, event);
    const trial: Trial = state.completedTrials[view.trialIndex] ?? state.currentTrial;
    const phase = trial.endedAtMs === null ? getPhase(trial.steps, trial.stepTimesMs.length) : 'idle';
    stills.push({ view: { ...view, trial, tap: event.type === 'tap' ? event : null }, phase });
  }
  return stills;
}

interface RunnerStillProps extends Still {
  test: TestId;
  themeId: BoardThemeId;
  isTutorial?: boolean;
  children?: ReactNode;
}

/** The runner's own layout, held in one phase. */
export function RunnerStill({ test, themeId, view, phase, isTutorial, children }: RunnerStillProps): ReactElement {
  return (
    <StillBoardProvider theme={BOARD_THEMES[themeId]} phase={phase}>
      <RunnerStage
        test={test}
        view={view}
        progress={isTutorial ? getTutorialProgress(test, view) : getRunProgress(test, view.trial)}
        hint={isTutorial ? getTutorialHint(test, view) : null}
        onQuit={() => undefined}
      >
        {children}
      </RunnerStage>
    </StillBoardProvider>
  );
}
