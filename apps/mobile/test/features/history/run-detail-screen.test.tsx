import { screen } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { NetworkError } from '../../../src/api/errors';
import { RunDetailScreen } from '../../../src/features/history/run-detail-screen';
import { pressButton } from '../../support/press-button';
import { flushPromises, renderScreen } from '../../support/render';
import { renderApp } from '../../support/render-app';

function renderRunDetail(fields = {}) {
  const services = new FakeServices();
  const run = createFakeRun(services, fields);
  return renderScreen('RunDetail', RunDetailScreen, { services, runs: [run], params: { runId: run.id } });
}

test('shows the date and the mode', async () => {
  await renderRunDetail({ dailyDate: '2027-03-14' });

  expect(screen.getByText(/^Today, \d\d:\d\d · Daily, 14 Mar$/)).toBeOnTheScreen();
});

test('shares a challenge made from the run', async () => {
  const { services } = await renderRunDetail();

  await pressButton('Challenge a friend');

  expect(services.sharing.texts).toEqual([expect.stringContaining('/c/')]);
});

test('offers no challenge from a practice run', async () => {
  await renderRunDetail({ mode: 'practice' });

  expect(screen.queryByRole('button', { name: 'Challenge a friend' })).toBeNull();
});

describe('deletion', () => {
  test('returns to the same test in History, without the run', async () => {
    const services = new FakeServices();
    await renderApp({ services, runs: [createFakeRun(services), createFakeRun(services, { test: 'scan' })] });
    await pressButton('History');
    await pressButton(/targets?, Today/);

    await pressButton('Delete run');

    expect(await screen.findByText(/^Your Scan runs will be listed here/)).toBeOnTheScreen();
  });

  test('keeps the run if the confirmation is cancelled', async () => {
    const { services } = await renderRunDetail();
    services.dialogs.isConfirmed = false;

    await pressButton('Delete run');

    expect(services.apiClient.verifiedRuns.size).toBe(1);
  });

  test('warns that a daily attempt is not restored', async () => {
    const { services } = await renderRunDetail({ dailyDate: '2027-03-14' });

    await pressButton('Delete run');

    expect(services.dialogs.confirmations[0].message).toContain('You won’t get another attempt');
  });

  test('shows progress until the server responds', async () => {
    const { services } = await renderRunDetail();
    services.apiClient.failures.deleteRun = 'hang';

    await pressButton('Delete run');

    expect(screen.getByRole('button', { name: 'Deleting…' })).toBeBusy();
  });

  test('reports an unreachable server', async () => {
    const { services } = await renderRunDetail();
    services.apiClient.failures.deleteRun = new NetworkError();

    await pressButton('Delete run');

    expect(screen.getByText('Couldn’t reach server — try again')).toBeOnTheScreen();
  });

  test('reports a failure in a toast after the screen was left', async () => {
    const { services } = await renderRunDetail();
    const response = Promise.withResolvers();
    jest.spyOn(services.apiClient, 'deleteRun').mockReturnValue(response.promise);
    await pressButton('Delete run');
    await pressButton('Back');

    response.reject(new NetworkError());
    await flushPromises();

    expect(services.toast.titles).toEqual(['Couldn’t delete the run']);
  });

  test('completes through Retry after a failure', async () => {
    const { services } = await renderRunDetail();
    services.apiClient.failures.deleteRun = new NetworkError();
    await pressButton('Delete run');
    services.apiClient.failures = {};

    await pressButton('Retry');

    expect(services.apiClient.verifiedRuns.size).toBe(0);
  });
});
