import { TEST_IDS } from '@benchmark/engine';
import type { ReactElement } from 'react';
import {
  InterruptedScreen,
  NoScoreScreen,
  SaveFailureScreen,
  TutorialEndScreen,
} from '../../src/features/runner/ending-screens';
import { TimingReportScreen } from '../../src/features/timing-check/timing-check-screen';
import type { TimingReport } from '../../src/features/timing-check/timing-report';
import { RUNNER_BOARD_SCENARIOS } from './runner-boards';
import { createSampleRun } from './sample-data';
import type { Scenario } from './scenario';

const TIMING_REPORT: TimingReport = {
  refreshRateHz: 120,
  frameCount: 412,
  droppedFrameCount: 1,
  deliveryDelaysMs: [14, 9, 11, 8, 23, 10, 12, 9, 16, 11],
};

function createElementScenario(name: string, element: ReactElement): Scenario {
  return { name, prepare: () => ({ element }) };
}

export const RUNNER_SCENARIOS: Scenario[] = [
  ...TEST_IDS.map((test): Scenario => ({
    name: `intro-${test}`,
    prepare: (context) => ({
      runs: test === 'scan' ? [] : [createSampleRun(context, test)],
      routes: [{ name: 'TestIntro', params: { test } }],
    }),
  })),
  ...RUNNER_BOARD_SCENARIOS,
  createElementScenario(
    'runner-ending-interrupted',
    <InterruptedScreen plan={{ test: 'visual', mode: 'daily' }} request={{ kind: 'daily' }} cause="background" />,
  ),
  createElementScenario(
    'runner-ending-no-score',
    <NoScoreScreen
      plan={{ test: 'filter', mode: 'free' }}
      request={{ kind: 'free', test: 'filter' }}
      reason="tooFewFailedStops"
    />,
  ),
  createElementScenario('runner-ending-tutorial', <TutorialEndScreen request={{ kind: 'tutorial', test: 'scan' }} />),
  createElementScenario(
    'runner-ending-save-failed',
    <SaveFailureScreen test="overdrive" score={48_312} isSaving={false} onRetry={() => undefined} />,
  ),
  { name: 'timing-check-start', prepare: () => ({ routes: [{ name: 'TimingCheck' }] }) },
  createElementScenario(
    'timing-check-report',
    <TimingReportScreen report={TIMING_REPORT} onRepeat={() => undefined} />,
  ),
  createElementScenario(
    'timing-check-separate-clocks',
    <TimingReportScreen report={{ ...TIMING_REPORT, deliveryDelaysMs: null }} onRepeat={() => undefined} />,
  ),
];
