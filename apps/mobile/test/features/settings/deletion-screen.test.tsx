import { act, screen } from '@testing-library/react-native';
import { NetworkError } from '../../../src/api/errors';
import { SettingsScreen } from '../../../src/features/settings/settings-screen';
import { pressButton } from '../../support/press-button';
import { renderScreen } from '../../support/render';
import { renderApp } from '../../support/render-app';

async function renderAppInSettings() {
  const view = await renderApp();
  await pressButton('Settings');
  return view;
}

test('opens First launch after a confirmed deletion', async () => {
  await renderAppInSettings();

  await pressButton('Delete all my data');

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('deletes nothing if the confirmation is cancelled', async () => {
  const { services } = await renderAppInSettings();
  services.dialogs.isConfirmed = false;

  await pressButton('Delete all my data');

  expect(services.identityClient.displayName).toBe('Player4821');
});

test('cannot be left while the deletion is in progress', async () => {
  const { services, navigation } = await renderScreen('Settings', SettingsScreen);
  services.identityClient.failures.deleteData = 'hang';
  await pressButton('Delete all my data');

  await act(() => navigation.goBack());

  expect(screen.getByRole('button', { name: 'Deleting…' })).toBeBusy();
});

test('stays in Settings with a message if the server is unreachable', async () => {
  const { services } = await renderAppInSettings();
  services.identityClient.failures.deleteData = new NetworkError();

  await pressButton('Delete all my data');

  expect(screen.getByText('Couldn’t reach server — try again')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

describe('after the server has deleted the runs but not the identity', () => {
  async function renderPartialDeletion() {
    const view = await renderAppInSettings();
    view.services.identityClient.failures.deleteIdentity = new NetworkError();
    await pressButton('Delete all my data');
    return view;
  }

  test('offers only Retry', async () => {
    await renderPartialDeletion();

    expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
  });

  test('opens First launch after a successful Retry', async () => {
    const { services } = await renderPartialDeletion();
    services.identityClient.failures = {};

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});
