import { fireEvent, screen } from '@testing-library/react-native';
import { loadSettings } from '../../../src/database/settings';
import { SettingsScreen } from '../../../src/features/settings/settings-screen';
import { flushPromises, renderScreen } from '../../support/render';

async function selectTheme(name) {
  await fireEvent.press(screen.getByRole('radio', { name }));
  await flushPromises();
}

test('stores the selected theme', async () => {
  const { session } = await renderScreen('Settings', SettingsScreen);

  await selectTheme('Plum');

  expect(await loadSettings(session.database)).toMatchObject({ themeId: 'plum' });
});

test('checks the swatch of the stored theme', async () => {
  await renderScreen('Settings', SettingsScreen, { settings: { themeId: 'forest' } });

  expect(screen.getByRole('radio', { name: 'Forest' })).toBeChecked();
});

test('stores the haptics switch', async () => {
  const { session } = await renderScreen('Settings', SettingsScreen);

  await fireEvent(screen.getByRole('switch', { name: 'Haptics' }), 'valueChange', false);
  await flushPromises();

  expect(await loadSettings(session.database)).toMatchObject({ haptics: false });
});

test('reports a setting that could not be stored', async () => {
  const { services } = await renderScreen('Settings', SettingsScreen);
  services.databaseFile.failingSqlPattern = /"settings"/;

  await selectTheme('Plum');

  expect(screen.getByText('Couldn’t save that setting')).toBeOnTheScreen();
});

test.each([
  ['Display name, Player4821', 'DisplayName'],
  ['Timing check, 120 Hz', 'TimingCheck'],
  ['How scores are measured', 'Measurement'],
  ['Export my runs', 'ExportRuns'],
])('the row "%s" opens %s', async (name, routeName) => {
  const { navigation } = await renderScreen('Settings', SettingsScreen, { settings: { refreshRateHz: 120 } });

  await fireEvent.press(screen.getByRole('button', { name }));

  expect(navigation.getCurrentRoute().name).toBe(routeName);
});

test('shows the disclaimer', async () => {
  await renderScreen('Settings', SettingsScreen);

  expect(screen.getByText(/not medical or diagnostic/)).toBeOnTheScreen();
});
