import { act } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { useSendChallenge } from '../../../src/features/challenges/use-send-challenge';
import { flushPromises, renderSessionHook } from '../../support/render';

const LINK = 'https://benchmark.example/c/K7M2QX9P';

async function sendChallenge(runFields = {}, services = new FakeServices()) {
  const run = { ...createFakeRun(services, { reactionTimesMs: [210, 250, 190, 300, 230] }), ...runFields };
  const { result } = await renderSessionHook(() => useSendChallenge(run), { services, runs: [run] });
  await act(() => result.current.sendChallenge());
  await flushPromises();
  return { result, sharedTexts: services.sharing.texts };
}

test('shares one text that holds the link exactly once', async () => {
  const { sharedTexts } = await sendChallenge();

  expect(sharedTexts.map((text) => text.match(/https:\S+/g))).toEqual([[LINK]]);
});

test('leaves the score out of the shared text', async () => {
  const { sharedTexts } = await sendChallenge();

  expect(sharedTexts[0]).not.toContain('230');
});

test.each([
  [{ status: 'rejected', rejectReason: 'not reproducible' }, /was rejected/],
  [{ mode: 'practice' }, /practice run/],
])('explains why a run with %j cannot be sent', async (runFields, expectedMessage) => {
  const { result, sharedTexts } = await sendChallenge(runFields);

  expect(result.current.errorMessage).toMatch(expectedMessage);
  expect(sharedTexts).toEqual([]);
});

test('explains that a challenge cannot be sent offline', async () => {
  const services = new FakeServices();
  services.network.setConnected(false);

  const { result } = await sendChallenge({ status: 'local' }, services);

  expect(result.current.errorMessage).toMatch(/offline/);
});

test('clears the error when a later attempt succeeds', async () => {
  const services = new FakeServices();
  services.network.setConnected(false);
  const { result } = await sendChallenge({ status: 'local' }, services);

  await act(() => services.network.setConnected(true));
  await act(() => result.current.sendChallenge());
  await flushPromises();

  expect(result.current.errorMessage).toBeNull();
});
