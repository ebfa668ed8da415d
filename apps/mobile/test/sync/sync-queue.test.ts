import { createArray } from '@benchmark/engine';
import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun } from '../../dev/fakes/seed-database';
import { NetworkError } from '../../src/api/errors';
import { countQueuedRuns } from '../../src/database/queued-runs';
import { flushPromises } from '../support/render';
import { launchSession, openSeededSession } from '../support/session';
import { advanceTime, createApiError, delayNextCall, getRunStatus, launchWithRun } from '../support/sync';

let services: FakeServices;
let submitRun: jest.SpyInstance;

beforeEach(() => {
  jest.useFakeTimers();
  services = new FakeServices();
  submitRun = jest.spyOn(services.apiClient, 'submitRun');
});

function createUnsentRuns(runCount: number) {
  return createArray(runCount, () => ({ ...createFakeRun(services), status: 'local' as const }));
}

test('an offline run goes from local to pending to verified on reconnection two minutes later', async () => {
  services.network.setConnected(false);
  const { session, run } = await launchWithRun(services);
  await advanceTime(120_000);
  const statuses = [await getRunStatus(session, run.id)];
  const sendResponse = delayNextCall(services.apiClient, 'submitRun');

  services.network.setConnected(true);
  await flushPromises();
  statuses.push(await getRunStatus(session, run.id));
  await sendResponse();
  statuses.push(await getRunStatus(session, run.id));

  expect(statuses).toEqual(['local', 'pending', 'verified']);
});

describe('after a failed submission', () => {
  beforeEach(() => {
    services.apiClient.failures.submitRun = new NetworkError('timeout');
  });

  test('retries after 5 s, 30 s and 5 min, and then stops', async () => {
    await launchWithRun(services);
    const submissionCounts = [];

    for (const durationMs of [4_999, 1, 29_999, 1, 299_999, 1, 86_400_000]) {
      await advanceTime(durationMs);
      submissionCounts.push(submitRun.mock.calls.length);
    }

    expect(submissionCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  });

  test('retries on foreground', async () => {
    const { session, run } = await launchWithRun(services);
    services.apiClient.failures = {};

    services.lifecycle.emitForeground();
    await flushPromises();

    expect(await getRunStatus(session, run.id)).toBe('verified');
  });

  test('restarts the backoff on reconnection', async () => {
    const { session, run } = await launchWithRun(services);
    await advanceTime(600_000);
    services.network.setConnected(false);
    services.network.setConnected(true);
    await flushPromises();
    services.apiClient.failures = {};

    await advanceTime(5_000);

    expect(await getRunStatus(session, run.id)).toBe('verified');
  });

  test('leaves the runs after three consecutive failures unsent', async () => {
    await openSeededSession({ services, runs: createUnsentRuns(10) });
    await flushPromises();

    expect(submitRun).toHaveBeenCalledTimes(3);
  });
});

test('resubmits on launch after the app was killed during a submission', async () => {
  services.apiClient.failures.submitRun = 'hang';
  const { session: killedSession, run } = await launchWithRun(services);
  await killedSession.close();
  services.apiClient.failures = {};

  const session = await launchSession(services);
  await flushPromises();

  expect(await getRunStatus(session, run.id)).toBe('verified');
});

test('runs that always fail do not block the others', async () => {
  const runs = createUnsentRuns(6);
  const failingIds = runs.slice(0, 4).map((run) => run.id);
  const submitToServer = Object.getPrototypeOf(services.apiClient).submitRun.bind(services.apiClient);
  submitRun.mockImplementation((token, run) =>
    failingIds.includes(run.id) ? Promise.reject(createApiError(500, 'internal_error')) : submitToServer(token, run),
  );

  await openSeededSession({ services, runs });
  await advanceTime(5_000);

  expect([...services.apiClient.verifiedRuns.keys()]).toEqual([runs[4].id, runs[5].id]);
});

test('a week of offline runs syncs once each, in order, through a rate limit', async () => {
  const runs = createUnsentRuns(7 * 20);
  services.network.setConnected(false);
  const { session } = await openSeededSession({ services, runs });
  submitRun.mockRejectedValueOnce(createApiError(429, 'rate_limited', 60_000));

  services.network.setConnected(true);
  await advanceTime(60_000);

  expect(await countQueuedRuns(session.database)).toBe(0);
  expect([...services.apiClient.verifiedRuns.keys()]).toEqual([...runs.slice(1), runs[0]].map((run) => run.id));
});

describe('after a 429 with Retry-After', () => {
  beforeEach(() => {
    submitRun.mockRejectedValueOnce(createApiError(429, 'rate_limited', 42_000));
  });

  test('no trigger sends a request before that time', async () => {
    const { session } = await launchWithRun(services);

    services.lifecycle.emitForeground();
    session.syncQueue.requestSync();
    await advanceTime(41_999);

    expect(submitRun).toHaveBeenCalledTimes(1);
  });

  test('the run is submitted at that time', async () => {
    const { session, run } = await launchWithRun(services);

    await advanceTime(42_000);

    expect(await getRunStatus(session, run.id)).toBe('verified');
  });
});

describe('while paused', () => {
  test('a reconnection sends nothing until the pause ends', async () => {
    services.network.setConnected(false);
    const { session } = await launchWithRun(services);
    const resumeRequests = session.gate.pauseRequests();

    services.network.setConnected(true);
    await advanceTime(600_000);
    const pausedSubmissionCount = submitRun.mock.calls.length;
    resumeRequests();
    await flushPromises();

    expect([pausedSubmissionCount, submitRun.mock.calls.length]).toEqual([0, 1]);
  });

  test('a response is not written to the database until the last pause ends', async () => {
    submitRun.mockRestore();
    const sendResponse = delayNextCall(services.apiClient, 'submitRun');
    const { session, run } = await launchWithRun(services);
    const resumeFunctions = [session.gate.pauseRequests(), session.gate.pauseRequests()];
    await sendResponse();
    const statuses = [];

    for (const resumeRequests of resumeFunctions) {
      resumeRequests();
      await flushPromises();
      statuses.push(await getRunStatus(session, run.id));
    }

    expect(statuses).toEqual(['pending', 'verified']);
  });
});
