import { FakeServices } from '../../dev/fakes/fake-services';
import { NetworkError } from '../../src/api/errors';
import { createChallenge } from '../../src/sync/create-challenge';
import { launchWithRun } from '../support/sync';

let services: FakeServices;

beforeEach(() => {
  services = new FakeServices();
});

test('submits a pending run first', async () => {
  jest.spyOn(services.apiClient, 'submitRun').mockRejectedValueOnce(new NetworkError('timeout'));
  const { session, run } = await launchWithRun(services);

  expect(await createChallenge(session, run.id)).toMatchObject({ status: 'created', challenge: { seed: run.seed } });
});

test.each([
  ['offline', () => services.network.setConnected(false), {}],
  ['unreachable', () => (services.apiClient.failures.all = new NetworkError('timeout')), {}],
  ['rejected', () => (services.apiClient.rejectReason = 'outdated version'), {}],
  ['practice', () => {}, { mode: 'practice' }],
] as const)('fails with the reason %s', async (reason, arrangeFailure, runOverrides) => {
  arrangeFailure();
  const { session, run } = await launchWithRun(services, runOverrides);

  expect(await createChallenge(session, run.id)).toEqual({ status: 'failed', reason });
});

test('fails for a run that was verified under an earlier identity', async () => {
  const { session, run } = await launchWithRun(services, { status: 'verified' });
  services.apiClient.verifiedRuns.clear();

  expect(await createChallenge(session, run.id)).toEqual({ status: 'failed', reason: 'notOnServer' });
});
