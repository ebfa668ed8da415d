import { getDailyChallenge, TEST_IDS } from '@benchmark/engine';
import { CrashScreen } from '../../src/features/failure/crash-screen';
import { StorageFailureScreen } from '../../src/features/failure/storage-failure-screen';
import type { SeededRun } from '../fakes/seed-database';
import { createSampleDistribution, createSampleRun, KEYBOARD_HEIGHT } from './sample-data';
import type { Scenario, ScenarioContext, ScenarioSetup } from './scenario';

function prepareFirstLaunch(): ScenarioSetup {
  return { settings: { phase: 'onboarding', displayName: '' } };
}

function createRunOfEachTest(context: ScenarioContext, fields: Partial<SeededRun> = {}): SeededRun[] {
  return TEST_IDS.map((test) => createSampleRun(context, test, fields));
}

export const HOME_SCENARIOS: Scenario[] = [
  { name: 'first-launch-default', prepare: prepareFirstLaunch },
  {
    name: 'first-launch-name-error',
    prepare: prepareFirstLaunch,
    actions: [{ fill: 'Display name', text: 'quick!draw' }, { press: 'Start' }],
  },
  {
    name: 'first-launch-keyboard',
    prepare: prepareFirstLaunch,
    actions: [{ fill: 'Display name', text: 'north_star' }],
    keyboardHeight: KEYBOARD_HEIGHT,
  },
  { name: 'home-new-player', prepare: () => ({}) },
  { name: 'home-all-taken', prepare: (context) => ({ runs: createRunOfEachTest(context) }) },
  {
    name: 'home-few-players',
    prepare(context) {
      context.services.apiClient.distributions = TEST_IDS.map((test) => createSampleDistribution(test, 23));
      return { runs: createRunOfEachTest(context) };
    },
  },
  {
    name: 'home-offline',
    prepare(context) {
      context.services.network.setConnected(false);
      context.services.apiClient.failures.all = new Error('Network request failed');
      return { runs: [createSampleRun(context, 'reaction')] };
    },
  },
  {
    name: 'home-waiting-to-sync',
    prepare(context) {
      context.services.apiClient.failures.submitRun = new Error('Network request failed');
      return { runs: createRunOfEachTest(context, { status: 'local' }) };
    },
  },
  {
    name: 'home-daily-played',
    prepare(context) {
      const { date, test } = getDailyChallenge(context.services.clock.currentDate);
      return { runs: [...createRunOfEachTest(context), createSampleRun(context, test, { dailyDate: date })] };
    },
  },
  { name: 'app-crash', prepare: () => ({ element: <CrashScreen onRestart={() => undefined} /> }) },
  { name: 'app-storage-failure', prepare: () => ({ element: <StorageFailureScreen onRetry={() => undefined} /> }) },
];
