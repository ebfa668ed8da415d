import { FakeServices } from '../../dev/fakes/fake-services';
import { NetworkError } from '../../src/api/errors';
import { deleteRun } from '../../src/sync/delete-run';
import { flushPromises } from '../support/render';
import { delayNextCall, getRunStatus, launchWithRun } from '../support/sync';

let services: FakeServices;

beforeEach(() => {
  services = new FakeServices();
});

test('deletes a run that was never sent at once, offline too', async () => {
  services.network.setConnected(false);
  const { session, run } = await launchWithRun(services);

  await deleteRun(session, run.id);

  expect(await getRunStatus(session, run.id)).toBe('deleted');
});

test('a run that is deleted just before its turn in the queue is never sent', async () => {
  const sendResponse = delayNextCall(services.identityClient, 'createIdentity');
  const { session, run } = await launchWithRun(services);

  await deleteRun(session, run.id);
  await sendResponse();

  expect(services.apiClient.verifiedRuns.size).toBe(0);
});

test('deletes a verified run on the server and on the phone', async () => {
  const { session, run } = await launchWithRun(services, { status: 'verified' });

  await deleteRun(session, run.id);

  expect(services.apiClient.verifiedRuns.size).toBe(0);
  expect(await getRunStatus(session, run.id)).toBe('deleted');
});

test.each(['pending', 'verified', 'rejected'] as const)('keeps a %s run until the server confirms', async (status) => {
  services.apiClient.failures.all = new NetworkError('timeout');
  const { session, run } = await launchWithRun(services, { status });

  await expect(deleteRun(session, run.id)).rejects.toThrow(NetworkError);

  expect(await getRunStatus(session, run.id)).toBe(status);
});

test('a deletion that overtakes the submission leaves the run nowhere', async () => {
  const deliverSubmission = delayNextCall(services.apiClient, 'submitRun');
  const { session, run } = await launchWithRun(services);

  await deleteRun(session, run.id);
  await deliverSubmission();

  expect(services.apiClient.verifiedRuns.size).toBe(0);
  expect(await getRunStatus(session, run.id)).toBe('deleted');
});

test('a verification that arrives after the deletion does not restore the run', async () => {
  const response = Promise.withResolvers();
  jest.spyOn(services.apiClient, 'submitRun').mockReturnValueOnce(response.promise);
  const { session, run } = await launchWithRun(services);

  await deleteRun(session, run.id);
  response.resolve({ status: 'verified', score: run.score, rejectReason: null });
  await flushPromises();

  expect(await getRunStatus(session, run.id)).toBe('deleted');
  expect(services.errorReporter.errors).toEqual([]);
});

test('a 410 completes a deletion whose confirmation was lost', async () => {
  services.network.setConnected(false);
  const { session, run } = await launchWithRun(services, { status: 'pending' });
  await services.apiClient.deleteRun('token', run.id);

  services.network.setConnected(true);
  await flushPromises();

  expect(await getRunStatus(session, run.id)).toBe('deleted');
});
