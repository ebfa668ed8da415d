import { getDailyChallenge, getLastElement, TEST_IDS } from '@benchmark/engine';
import { createFakeRun, type SeededRun } from '../fakes/seed-database';
import { createSampleDistribution, createSampleRun } from './sample-data';
import type { Scenario, ScenarioContext, ScenarioSetup } from './scenario';

/** Opens the Result of the last of `runs`. */
function openResult(...runs: SeededRun[]): ScenarioSetup {
  return { runs, routes: [{ name: 'Result', params: { runId: getLastElement(runs).id } }] };
}

function createDailyRun(context: ScenarioContext): SeededRun {
  const { date, test } = getDailyChallenge(context.services.clock.currentDate);
  return createSampleRun(context, test, { dailyDate: date });
}

function prepareDailyResult(context: ScenarioContext): ScenarioSetup {
  const run = createDailyRun(context);
  const { id: runId, test, score, startedAt: verifiedAt } = run;
  const ownEntry = {
    runId,
    test,
    score,
    verifiedAt,
    displayName: 'Player4821',
    rank: 412,
    isOwn: true,
    isRepeatBoard: false,
  };
  context.services.apiClient.leaderboards[`${test}:daily`] = { entries: [], ownEntry, playerCount: 1930 };
  return openResult(run);
}

function prepareOfflineResult(context: ScenarioContext): ScenarioSetup {
  context.services.network.setConnected(false);
  context.services.apiClient.failures.all = new Error('Network request failed');
  return openResult(createSampleRun(context, 'reaction', { status: 'local' }));
}

const CHART_SCENARIOS = TEST_IDS.flatMap((test): Scenario[] => {
  const prepare = (context: ScenarioContext): ScenarioSetup => openResult(createSampleRun(context, test));
  return [
    { name: `result-${test}`, prepare },
    { name: `result-${test}-chart`, prepare, actions: [{ scrollTo: 'dropped frame' }] },
  ];
});

export const RESULT_SCENARIOS: Scenario[] = [
  ...CHART_SCENARIOS,
  {
    name: 'result-new-best',
    prepare: (context) =>
      openResult(
        createFakeRun(context.services, { reactionTimesMs: [227, 240, 219, 225, 262] }),
        createSampleRun(context, 'reaction'),
      ),
  },
  {
    name: 'result-pending',
    prepare(context) {
      context.services.apiClient.failures.all = 'hang';
      return openResult(createSampleRun(context, 'reaction', { status: 'pending' }));
    },
  },
  { name: 'result-offline-not-sent', prepare: prepareOfflineResult },
  {
    name: 'result-rejected',
    prepare: (context) =>
      openResult(createSampleRun(context, 'reaction', { status: 'rejected', rejectReason: 'not reproducible' })),
  },
  {
    name: 'result-few-players',
    prepare(context) {
      context.services.apiClient.distributions = [createSampleDistribution('reaction', 23)];
      return openResult(createSampleRun(context, 'reaction'));
    },
  },
  {
    name: 'result-challenge-offline',
    prepare: prepareOfflineResult,
    actions: [{ press: 'Challenge a friend' }],
  },
  {
    name: 'result-links',
    prepare: (context) => openResult(createSampleRun(context, 'reaction')),
    actions: [{ scrollTo: 'How scores are measured' }],
  },
  { name: 'result-daily', prepare: prepareDailyResult },
  { name: 'result-daily-grid', prepare: prepareDailyResult, actions: [{ scrollTo: 'Your path' }] },
  { name: 'result-practice', prepare: (context) => openResult(createDailyRun(context), createDailyRun(context)) },
];
