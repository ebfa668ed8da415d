import { act, renderHook } from '@testing-library/react-native';
import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun, seedDatabase } from '../../dev/fakes/seed-database';
import { useSessionLoader } from '../../src/session/use-session-loader';
import { flushPromises } from '../support/render';
import { getRunStatus } from '../support/sync';

async function renderLoader(openError: Error | null = null) {
  const services = new FakeServices();
  const run = createFakeRun(services);
  await seedDatabase(services, { runs: [run], settings: { displayName: 'Harshita' } });
  services.databaseFile.openError = openError;
  const hook = await renderHook(() => useSessionLoader(services));
  await flushPromises();
  return { ...hook, services, run };
}

test('a failed open is a reported failure', async () => {
  const openError = new Error('unable to open database file');

  const { result, services } = await renderLoader(openError);

  expect(result.current.status).toBe('failed');
  expect(services.errorReporter.errors).toEqual([openError]);
});

test('a retry after a failed open finds the stored runs', async () => {
  const { result, services, run } = await renderLoader(new Error('unable to open database file'));
  services.databaseFile.openError = null;

  await act(() => result.current.retry());
  await flushPromises();

  expect(await getRunStatus(result.current.session, run.id)).toBe('verified');
});

test('deleting all data opens a new session in the onboarding phase', async () => {
  const { result, services } = await renderLoader();

  await act(() => result.current.session.deletion.deleteAllData());
  await flushPromises();

  expect(result.current.session.settings.getState().phase).toBe('onboarding');
  expect(services.errorReporter.errors).toEqual([]);
});

test('after deleting all data, the database file holds neither the name nor the run', async () => {
  const { result, unmount, services, run } = await renderLoader();

  await act(() => result.current.session.deletion.deleteAllData());
  await flushPromises();
  await unmount();
  await flushPromises();

  const content = Buffer.from(services.databaseFile.bytes).toString('latin1');
  expect(['SQLite format', 'Harshita', run.id, run.seed].filter((text) => content.includes(text))).toEqual([
    'SQLite format',
  ]);
});
