import { FakeServices } from '../../dev/fakes/fake-services';
import { NetworkError } from '../../src/api/errors';
import { countQueuedRuns } from '../../src/database/queued-runs';
import { findRunSummary } from '../../src/database/runs';
import { flushPromises } from '../support/render';
import { advanceTime, createApiError, delayNextCall, getRunStatus, launchWithRun } from '../support/sync';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  services = new FakeServices();
});

test('sends only the fields of the API, without the refresh rate or dropped frames', async () => {
  const { run } = await launchWithRun(services);

  expect(Object.keys(services.apiClient.verifiedRuns.get(run.id) ?? {})).toEqual(
    'id test seed engineVersion mode dailyDate challengeId isRepeatBoard score startedAt events'.split(' '),
  );
});

test('never sends a practice run', async () => {
  await launchWithRun(services, { mode: 'practice' });

  expect(services.apiClient.verifiedRuns.size).toBe(0);
});

test('stores the reason of a rejection', async () => {
  services.apiClient.rejectReason = 'outdated version';

  const { session, run } = await launchWithRun(services);

  expect(await findRunSummary(session.database, run.id)).toMatchObject({
    status: 'rejected',
    rejectReason: 'outdated version',
  });
});

test.each([
  [400, 'invalid_request'],
  [409, 'run_id_conflict'],
  [413, 'body_too_large'],
] as const)('a %i with the error body of the server rejects the run with its reason', async (status, code) => {
  services.apiClient.failures.submitRun = createApiError(status, code);

  const { session, run } = await launchWithRun(services);

  expect(await findRunSummary(session.database, run.id)).toMatchObject({
    status: 'rejected',
    rejectReason: `Refused with ${code}`,
  });
});

test.each([
  ['a 401', createApiError(401, 'unauthorized')],
  ['a 408', createApiError(408, 'invalid_request')],
  ['a 429', createApiError(429, 'rate_limited')],
  ['a 500', createApiError(500, 'internal_error')],
  ['a 503', createApiError(503, 'unavailable')],
  ['a timeout or a captive portal', new NetworkError('no JSON response')],
])('%s leaves the run pending and queued', async (_description, error) => {
  services.apiClient.failures.submitRun = error;

  const { session, run } = await launchWithRun(services);

  expect(await getRunStatus(session, run.id)).toBe('pending');
  expect(await countQueuedRuns(session.database)).toBe(1);
});

test('a lost response ends as one verified run', async () => {
  const submitRun = services.apiClient.submitRun.bind(services.apiClient);
  jest.spyOn(services.apiClient, 'submitRun').mockImplementationOnce(async (token, run) => {
    await submitRun(token, run);
    throw new NetworkError('timeout');
  });
  const { session, run } = await launchWithRun(services);

  await advanceTime(5_000);

  expect(await getRunStatus(session, run.id)).toBe('verified');
  expect([...services.apiClient.verifiedRuns.keys()]).toEqual([run.id]);
});

test('a failed request is not reported as an error', async () => {
  services.apiClient.failures.submitRun = createApiError(500, 'internal_error');

  await launchWithRun(services);

  expect(services.errorReporter.errors).toEqual([]);
});

test('a failed write of the result is reported, and the run is submitted again', async () => {
  const sendResponse = delayNextCall(services.apiClient, 'submitRun');
  const { session, run } = await launchWithRun(services);
  services.databaseFile.failingSqlPattern = /^delete from "syncQueue"/;
  await sendResponse();
  services.databaseFile.failingSqlPattern = null;

  await advanceTime(5_000);
  await flushPromises();

  expect(services.errorReporter.errors).toHaveLength(1);
  expect(await getRunStatus(session, run.id)).toBe('verified');
});
