import type { GridTrial, TestId } from '@benchmark/engine';
import {
  createFilterPlayer,
  createPerfectPlayer,
  createPrecisionPlayer,
  createReactionPlayer,
  createTouches,
  getCorrectPoints,
  getWrongPoint,
  type Player,
} from '@benchmark/engine/simulation';
import type { ReactNode } from 'react';
import { Countdown } from '../../src/features/runner/countdown';
import type { Phase } from '../../src/features/runner/timing/presentation';
import type { BoardThemeId } from '../../src/theme/board-themes';
import { listStills, RunnerStill, type Still } from './runner-still';
import type { Scenario } from './scenario';

/** Fails each level from `levelIndex` on, after two correct taps. */
function createFailingPlayer(levelIndex: number): (trial: GridTrial) => ReturnType<Player> {
  return (trial) => {
    const points = getCorrectPoints(trial);
    return createTouches(trial.levelIndex < levelIndex ? points : [...points.slice(0, 2), getWrongPoint(trial)]);
  };
}

const THEME_IDS: Record<TestId, BoardThemeId> = {
  reaction: 'ocean',
  visual: 'ocean',
  overdrive: 'forest',
  precision: 'ocean',
  filter: 'graphite',
  scan: 'plum',
};

const STILL_FACTORIES: Record<TestId, () => Still[]> = {
  reaction: () => listStills('reaction', createReactionPlayer([231, 204, -300, 218, null, 262, 211])),
  visual: () => listStills('visual', createFailingPlayer(5)),
  overdrive: () =>
    listStills('overdrive', (trial) =>
      (trial.levelIndex === 9 && trial.retryIndex === 0 ? createFailingPlayer(9) : createPerfectPlayer())(trial),
    ),
  precision: () => listStills('precision', createPrecisionPlayer(8.4)),
  filter: () => listStills('filter', (trial) => (trial.trialIndex === 0 ? [] : createFilterPlayer(480, 240)(trial))),
  scan: () => listStills('scan', createFailingPlayer(19)),
};

type StillFilter = (still: Still) => boolean;

function matchPhase(phase: Phase, minTrialIndex = 0): StillFilter {
  return (still) => still.phase === phase && still.view.trialIndex >= minTrialIndex;
}

function matchResult(result: string, minTrialIndex = 0): StillFilter {
  return ({ view: { trial, trialIndex } }) =>
    'result' in trial && trial.result === result && trialIndex >= minTrialIndex;
}

function matchSelection(minTrialIndex: number): StillFilter {
  return ({ view: { trial, trialIndex } }) =>
    trial.kind === 'grid' && trial.selectedCells.length === 2 && trialIndex >= minTrialIndex;
}

function createScenario(
  test: TestId,
  stateName: string,
  isMatch: StillFilter,
  props: { isTutorial?: boolean; children?: ReactNode } = {},
): Scenario {
  return {
    name: `runner-${test}-${stateName}`,
    prepare() {
      const still = STILL_FACTORIES[test]().find(isMatch);
      if (still === undefined) {
        throw new RangeError(`stateName must occur in the simulated ${test} run, received ${stateName}`);
      }
      return { element: <RunnerStill test={test} themeId={THEME_IDS[test]} {...still} {...props} /> };
    },
  };
}

export const RUNNER_BOARD_SCENARIOS: Scenario[] = [
  createScenario('visual', 'countdown', matchPhase('idle'), {
    children: <Countdown count={3} title="Visual Memory" subtitle="Daily challenge" />,
  }),
  createScenario('reaction', 'wait', matchPhase('red', 2)),
  createScenario('reaction', 'stimulus', matchPhase('green')),
  createScenario('reaction', 'correct', matchResult('valid')),
  createScenario('reaction', 'too-soon', matchResult('falseStart')),
  createScenario('reaction', 'too-slow', matchResult('timeout')),
  createScenario('reaction', 'tutorial', matchPhase('red'), { isTutorial: true }),
  createScenario('visual', 'wait', matchPhase('idle')),
  createScenario('visual', 'stimulus', matchPhase('flash', 6)),
  createScenario('visual', 'response', matchSelection(4)),
  createScenario('visual', 'correct', matchResult('cleared', 4)),
  createScenario('visual', 'wrong', matchResult('failed')),
  createScenario('overdrive', 'stimulus', matchPhase('flash', 9)),
  createScenario('overdrive', 'response', matchPhase('response', 2)),
  createScenario('overdrive', 'correct', matchResult('cleared', 5)),
  createScenario('overdrive', 'wrong', matchResult('failed')),
  createScenario('precision', 'stimulus', matchPhase('dot', 3)),
  createScenario('precision', 'response', matchPhase('prompt', 3)),
  createScenario('precision', 'feedback', ({ view }) => view.trialIndex === 9 && view.tap !== null),
  createScenario('filter', 'wait', matchPhase('idle')),
  createScenario('filter', 'stimulus', matchPhase('arrow', 33)),
  createScenario('filter', 'stop-signal', matchPhase('stopSignal', 33)),
  createScenario('filter', 'correct', matchResult('correct')),
  createScenario('filter', 'stopped', matchResult('stopped')),
  createScenario('filter', 'wrong', matchResult('failedStop')),
  createScenario('filter', 'too-slow', matchResult('omission')),
  createScenario('filter', 'tutorial', matchPhase('arrow', 1), { isTutorial: true }),
  createScenario('scan', 'cue', matchPhase('cue', 3)),
  createScenario('scan', 'stimulus', matchPhase('flash', 4)),
  createScenario('scan', 'response', matchSelection(3)),
  createScenario('scan', 'correct', matchResult('cleared', 3)),
  createScenario('scan', 'wrong', matchResult('failed')),
  createScenario('scan', 'tutorial', matchPhase('flash'), { isTutorial: true }),
];
