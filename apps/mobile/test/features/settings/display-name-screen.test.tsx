import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import { DisplayNameScreen } from '../../../src/features/settings/display-name-screen';
import { pressButton } from '../../support/press-button';
import { renderScreen } from '../../support/render';
import { renderApp } from '../../support/render-app';

function renderDisplayName() {
  return renderScreen('DisplayName', DisplayNameScreen, { settings: { displayName: 'Earlier' } });
}

function typeName(name) {
  return fireEvent.changeText(screen.getByLabelText('Display name (optional)'), name);
}

async function saveName(name) {
  await typeName(name);
  await pressButton('Save');
}

describe('saving', () => {
  test.each([
    ['a normalised name', '  José   Luis ', 'José Luis'],
    ['the default for a blank name', '  ', 'Player4821'],
  ])('stores %s', async (_, input, expectedName) => {
    const { session } = await renderDisplayName();

    await saveName(input);

    expect(session.settings.getState().displayName).toBe(expectedName);
  });

  test('goes back without a confirmation', async () => {
    const { navigation, services } = await renderDisplayName();

    await saveName('');

    expect(navigation.getCurrentRoute().name).toBe('Home');
    expect(services.dialogs.confirmations).toEqual([]);
  });

  test('shows an inline error for an invalid name', async () => {
    await renderDisplayName();

    await saveName('J');

    expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
  });

  test('clears the error when the name is edited', async () => {
    await renderDisplayName();
    await saveName('J');

    await typeName('Jo');

    expect(screen.queryByText('Use at least 2 characters.')).toBeNull();
  });

  test('reports a failed database write', async () => {
    const { services } = await renderDisplayName();
    services.databaseFile.failingSqlPattern = /"settings"/;

    await saveName('José');

    expect(screen.getByText('Couldn’t save the name on this phone. Try again.')).toBeOnTheScreen();
  });

  test('shows the server’s refusal in Settings', async () => {
    const { services } = await renderApp();
    const refusal = { code: 'invalid_display_name', message: 'That name isn’t allowed.' };
    services.identityClient.failures.updateDisplayName = new ApiError(400, refusal);
    await pressButton('Settings');
    await pressButton(/^Display name/);

    await saveName('José');

    expect(await screen.findByText('That name isn’t allowed.')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('asks no confirmation for an unchanged name', async () => {
    const { services } = await renderDisplayName();

    await pressButton('Back');

    expect(services.dialogs.confirmations).toEqual([]);
  });

  test('keeps the typed name if discarding is cancelled', async () => {
    const { services } = await renderDisplayName();
    services.dialogs.isConfirmed = false;
    await typeName('José');

    await pressButton('Back');

    expect(screen.getByDisplayValue('José')).toBeOnTheScreen();
  });

  test('goes back if discarding is confirmed', async () => {
    const { navigation } = await renderDisplayName();
    await typeName('José');

    await pressButton('Back');

    expect(navigation.getCurrentRoute().name).toBe('Home');
  });
});
