import { fireEvent, screen } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { ExportRunsScreen } from '../../../src/features/settings/export-runs-screen';
import { pressButton } from '../../support/press-button';
import { renderScreen } from '../../support/render';

function renderWithOneRun() {
  const services = new FakeServices();
  return renderScreen('ExportRuns', ExportRunsScreen, { services, runs: [createFakeRun(services)] });
}

test.each([
  ['CSV', 'text/csv'],
  ['JSON', 'application/json'],
])('shares a %s file', async (format, mimeType) => {
  const { services } = await renderWithOneRun();
  await fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${format}`) }));

  await pressButton(`Export ${format}`);

  expect(services.sharing.files).toMatchObject([{ mimeType }]);
});

test('shows progress until the file is shared', async () => {
  const { services } = await renderWithOneRun();
  jest.spyOn(services.sharing, 'shareFile').mockReturnValue(new Promise(() => undefined));

  await pressButton('Export CSV');

  expect(screen.getByRole('button', { name: 'Preparing the file…' })).toBeBusy();
});

test('reports a failed export', async () => {
  const { services } = await renderWithOneRun();
  jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(new Error('disk is full'));

  await pressButton('Export CSV');

  expect(screen.getByText('Couldn’t export your runs')).toBeOnTheScreen();
});

test('leads to Home while there is no run', async () => {
  const { navigation } = await renderScreen('ExportRuns', ExportRunsScreen);

  await pressButton('Choose a test');

  expect(navigation.getCurrentRoute().name).toBe('Home');
});
