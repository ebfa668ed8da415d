import { FakeServices } from '../../dev/fakes/fake-services';
import { NetworkError } from '../../src/api/errors';
import { flushPromises } from '../support/render';
import { launchSession } from '../support/session';
import { createApiError, delayNextCall, getRunStatus, launchWithRun } from '../support/sync';

const WIPED_STORAGE = { databaseBytes: null, token: null, exportedFiles: [] };

let services: FakeServices;

beforeEach(() => {
  services = new FakeServices();
  services.sharing.files = [{ name: 'runs.csv', mimeType: 'text/csv', content: 'run_id' }];
});

function getStorage() {
  const { databaseFile, tokenStore, sharing } = services;
  return { databaseBytes: databaseFile.bytes, token: tokenStore.token, exportedFiles: sharing.files };
}

test('removes the database file, the token and the exported files', async () => {
  const { session } = await launchWithRun(services);

  await session.deletion.deleteAllData();

  expect(getStorage()).toEqual(WIPED_STORAGE);
});

test('deletes the rows, then the identity, then the token', async () => {
  const { session } = await launchWithRun(services);
  const spies = [
    jest.spyOn(services.identityClient, 'deleteData'),
    jest.spyOn(services.identityClient, 'deleteIdentity'),
    jest.spyOn(services.tokenStore, 'delete'),
  ];

  await session.deletion.deleteAllData();

  const [dataOrder, identityOrder, tokenOrder] = spies.map((spy) => spy.mock.invocationCallOrder[0]);
  expect(dataOrder).toBeLessThan(identityOrder);
  expect(identityOrder).toBeLessThan(tokenOrder);
});

test('wipes at once without an identity, offline too', async () => {
  services.network.setConnected(false);
  const { session } = await launchWithRun(services);

  await session.deletion.deleteAllData();

  expect(getStorage()).toEqual(WIPED_STORAGE);
});

test.each(['deleteData', 'deleteIdentity'] as const)('a 401 from %s confirms the deletion', async (method) => {
  const { session } = await launchWithRun(services);
  services.identityClient.failures[method] = createApiError(401, 'unauthorized');

  await session.deletion.deleteAllData();

  expect(getStorage()).toEqual(WIPED_STORAGE);
  expect(services.identityClient.createdCount).toBe(1);
});

test('also deletes an identity whose creation is in progress', async () => {
  const sendResponse = delayNextCall(services.identityClient, 'createIdentity');
  const { session } = await launchWithRun(services);

  const deletion = session.deletion.deleteAllData();
  await sendResponse();
  await deletion;

  expect(services.identityClient.displayName).toBeNull();
  expect(getStorage()).toEqual(WIPED_STORAGE);
});

test('a 401 for a submission that was in transit creates no new identity', async () => {
  const deliverSubmission = delayNextCall(services.apiClient, 'submitRun');
  const { session } = await launchWithRun(services);
  await session.deletion.deleteAllData();
  services.apiClient.failures.all = createApiError(401, 'unauthorized');

  await deliverSubmission();

  expect(getStorage()).toEqual(WIPED_STORAGE);
  expect(services.errorReporter.errors).toEqual([]);
});

test('completes on a full disk', async () => {
  const { session } = await launchWithRun(services);
  services.databaseFile.failingSqlPattern = /^replace/;

  await session.deletion.deleteAllData();

  expect(getStorage()).toEqual(WIPED_STORAGE);
});

test('a failed wipe is a storage failure, and a retry completes it', async () => {
  const { session } = await launchWithRun(services);
  jest.spyOn(services.databaseFile, 'delete').mockRejectedValueOnce(new Error('I/O error'));

  await session.deletion.deleteAllData();
  const { failure } = session.deletion.store.getState();
  await session.deletion.deleteAllData();

  expect(failure).toBe('storage');
  expect(getStorage()).toEqual(WIPED_STORAGE);
});

describe('with the server down', () => {
  beforeEach(() => {
    services.identityClient.failures.deleteData = new NetworkError('timeout');
  });

  test('wipes nothing', async () => {
    const { session, run } = await launchWithRun(services);

    await session.deletion.deleteAllData();

    expect(session.deletion.store.getState()).toEqual({ isDeleting: false, failure: 'server' });
    expect(await getRunStatus(session, run.id)).toBe('verified');
    expect(getStorage()).toMatchObject({ token: 'fake-token-1', exportedFiles: [{ name: 'runs.csv' }] });
  });

  test('the queue resumes', async () => {
    jest.spyOn(services.apiClient, 'submitRun').mockRejectedValueOnce(new NetworkError('timeout'));
    const { session, run } = await launchWithRun(services);

    await session.deletion.deleteAllData();
    await flushPromises();

    expect(await getRunStatus(session, run.id)).toBe('verified');
  });
});

describe('interrupted after the rows were deleted', () => {
  beforeEach(async () => {
    services.apiClient.failures.submitRun = new NetworkError('timeout');
    services.identityClient.failures.deleteIdentity = new NetworkError('timeout');
    const { session } = await launchWithRun(services);
    await session.deletion.deleteAllData();
    await session.close();
    services.apiClient.failures = {};
  });

  test('the next launch stays in the deleting phase and submits nothing', async () => {
    const session = await launchSession(services);
    await flushPromises();

    expect(session.settings.getState().phase).toBe('deleting');
    expect(services.apiClient.verifiedRuns.size).toBe(0);
  });

  test('the next launch completes the deletion once the server answers', async () => {
    services.identityClient.failures = {};

    await launchSession(services);
    await flushPromises();

    expect(getStorage()).toEqual(WIPED_STORAGE);
  });
});
