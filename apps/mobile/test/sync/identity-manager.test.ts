import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun } from '../../dev/fakes/seed-database';
import { NetworkError } from '../../src/api/errors';
import { flushPromises } from '../support/render';
import { launchSession, openSeededSession } from '../support/session';
import { advanceTime, createApiError, delayNextCall, getRunStatus, launchWithRun } from '../support/sync';

const UNAUTHORIZED = createApiError(401, 'unauthorized');

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  services = new FakeServices();
});

test('creates no identity before onboarding is complete', async () => {
  await launchSession(services);

  services.lifecycle.emitForeground();
  await flushPromises();

  expect(services.identityClient.createdCount).toBe(0);
});

test('creates the identity on reconnection after an offline first launch', async () => {
  services.network.setConnected(false);
  await openSeededSession({ services, settings: { displayName: 'José' } });

  services.network.setConnected(true);
  await flushPromises();

  expect(services.tokenStore.token).toBe('fake-token-1');
  expect(services.identityClient.displayName).toBe('José');
});

test('a run stays unsent while the identity cannot be created', async () => {
  services.identityClient.failures.createIdentity = new NetworkError('timeout');

  const { session, run } = await launchWithRun(services);

  expect(await getRunStatus(session, run.id)).toBe('local');
});

test('concurrent requests share one new identity', async () => {
  const { session } = await openSeededSession({ services });

  const tokens = await Promise.all([1, 2, 3].map(() => session.identity.sendAuthorizedRequest(async (token) => token)));

  expect(tokens).toEqual(['fake-token-1', 'fake-token-1', 'fake-token-1']);
});

test('reuses a token that outlived the database, as after an iOS reinstall', async () => {
  services.tokenStore.token = 'earlier-token';
  const submitRun = jest.spyOn(services.apiClient, 'submitRun');

  await launchWithRun(services);

  expect(services.identityClient.createdCount).toBe(0);
  expect(submitRun).toHaveBeenCalledWith('earlier-token', expect.anything());
});

describe('the display name', () => {
  test('syncs before the first run', async () => {
    services.identityClient.failures.updateDisplayName = 'hang';

    const { session, run } = await launchWithRun(services);

    expect(await getRunStatus(session, run.id)).toBe('local');
  });

  test('is not sent again on the next launch', async () => {
    const updateDisplayName = jest.spyOn(services.identityClient, 'updateDisplayName');
    const { session } = await launchWithRun(services);
    await session.close();

    await launchSession(services);
    await flushPromises();

    expect(updateDisplayName).toHaveBeenCalledTimes(1);
  });

  test('is sent again if it changes during the request', async () => {
    const sendResponse = delayNextCall(services.identityClient, 'updateDisplayName');
    const { session } = await launchWithRun(services);

    await session.settings.saveChanges({ displayName: 'Second' });
    await sendResponse();

    expect(services.identityClient.displayName).toBe('Second');
  });

  test('keeps the reason of a refusal, which does not block runs', async () => {
    services.identityClient.failures.updateDisplayName = createApiError(400, 'invalid_display_name');

    const { session, run } = await launchWithRun(services);

    expect(session.settings.getState().displayNameError).toBe('Refused with invalid_display_name');
    expect(await getRunStatus(session, run.id)).toBe('verified');
  });
});

describe('after a 401', () => {
  beforeEach(() => {
    services.tokenStore.token = 'revoked-token';
  });

  test('the run is verified under a new identity with the name of the phone', async () => {
    const submitRun = jest.spyOn(services.apiClient, 'submitRun').mockRejectedValueOnce(UNAUTHORIZED);

    const { session, run } = await launchWithRun(services);

    expect(submitRun.mock.calls.map(([token]) => token)).toEqual(['revoked-token', 'fake-token-1']);
    expect(services.identityClient.displayName).toBe('Player4821');
    expect(await getRunStatus(session, run.id)).toBe('verified');
  });

  test.each(['submitRun', 'updateDisplayName'])('only one identity is created if %s keeps failing', async (method) => {
    services.apiClient.failures = { [method]: UNAUTHORIZED };
    services.identityClient.failures = { [method]: UNAUTHORIZED };

    await launchWithRun(services);
    await advanceTime(600_000);

    expect(services.identityClient.createdCount).toBe(1);
  });

  test('runs that the old identity verified stay stored and are not sent again', async () => {
    jest.spyOn(services.identityClient, 'updateDisplayName').mockRejectedValueOnce(UNAUTHORIZED);
    const submitRun = jest.spyOn(services.apiClient, 'submitRun');
    const run = createFakeRun(services);

    const { session } = await openSeededSession({ services, runs: [run] });
    await flushPromises();

    expect(services.tokenStore.token).toBe('fake-token-1');
    expect(submitRun).not.toHaveBeenCalled();
    expect(await getRunStatus(session, run.id)).toBe('verified');
  });
});
