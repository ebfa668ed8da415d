import { DAY_MS, getLastElement, type TestId } from '@benchmark/engine';
import { NetworkError } from '../../src/api/errors';
import { createFakeRun, type SeededRun } from '../fakes/seed-database';
import { createSampleRun } from './sample-data';
import type { Scenario, ScenarioContext, ScenarioSetup } from './scenario';

const RUN_INTERVAL_MS = 0.71 * DAY_MS;
const REACTION_SCORES = [268, 255, 271, 249, 252, 238, 259, 241, 236, 247, 231, 239, 227, 243, 233, 229, 236, 218];

/** The fields of the newest runs of a list, oldest first. */
const NEWEST_RUN_FIELDS: Partial<SeededRun>[] = [
  { status: 'rejected', rejectReason: 'not reproducible' },
  { mode: 'practice' },
  { status: 'local' },
  { status: 'pending', mode: 'challenge', challengeId: 'K7M2XQ9D' },
  {},
];

/** Spreads `runs` over the past days, and gives the newest ones every status. */
function openRunList({ services }: ScenarioContext, runs: SeededRun[]): ScenarioSetup {
  // Without an identity the sync queue sends nothing, so each run keeps its status.
  services.identityClient.failures.createIdentity = 'hang';
  const datedRuns = runs.map((run, index) => ({
    ...run,
    startedAt: new Date(
      services.clock.currentDate.getTime() - (runs.length - 1 - index) * RUN_INTERVAL_MS,
    ).toISOString(),
    ...NEWEST_RUN_FIELDS[index - runs.length + NEWEST_RUN_FIELDS.length],
  }));
  return { runs: datedRuns, routes: [{ name: 'History' }] };
}

function createRuns(context: ScenarioContext, test: TestId, runCount: number): SeededRun[] {
  const runs = Array.from({ length: runCount - 1 }, () => createFakeRun(context.services, { test }));
  return [...runs, createSampleRun(context, test)];
}

function openRunDetail(...runs: SeededRun[]): ScenarioSetup {
  return { runs, routes: [{ name: 'History' }, { name: 'RunDetail', params: { runId: getLastElement(runs).id } }] };
}

export const HISTORY_SCENARIOS: Scenario[] = [
  { name: 'history-empty', prepare: () => ({ routes: [{ name: 'History' }] }) },
  {
    name: 'history-one-run',
    prepare: (context) => ({ runs: [createSampleRun(context, 'precision')], routes: [{ name: 'History' }] }),
  },
  {
    name: 'history-none-ranked',
    prepare: (context) => ({
      runs: [createSampleRun(context, 'filter', { mode: 'challenge', challengeId: 'K7M2XQ9D' })],
      routes: [{ name: 'History' }],
    }),
  },
  {
    name: 'history-trend',
    prepare: (context) =>
      openRunList(
        context,
        REACTION_SCORES.map((score) =>
          createFakeRun(context.services, { reactionTimesMs: [score - 20, score - 9, score, score + 12, score + 31] }),
        ),
      ),
  },
  { name: 'history-long-list', prepare: (context) => openRunList(context, createRuns(context, 'overdrive', 120)) },
  { name: 'history-counts', prepare: (context) => openRunList(context, createRuns(context, 'visual', 14)) },
  {
    name: 'history-statuses',
    prepare: (context) => openRunList(context, createRuns(context, 'overdrive', 6)),
    actions: [{ scrollTo: 'Rejected' }],
  },
  { name: 'history-run-detail', prepare: (context) => openRunDetail(createSampleRun(context, 'reaction')) },
  {
    name: 'history-run-deleting',
    prepare(context) {
      context.services.apiClient.failures.deleteRun = 'hang';
      return openRunDetail(createSampleRun(context, 'overdrive'));
    },
    actions: [{ press: 'Delete run' }, { confirm: 'Delete' }],
  },
  {
    name: 'history-run-deletion-failed',
    prepare(context) {
      context.services.apiClient.failures.deleteRun = new NetworkError('The server is unreachable');
      return openRunDetail(createSampleRun(context, 'precision'));
    },
    actions: [{ press: 'Delete run' }, { confirm: 'Delete' }],
  },
];
