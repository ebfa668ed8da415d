import { fireEvent, render, screen } from '@testing-library/react-native';
import { FakeServices } from '../dev/fakes/fake-services';
import { App } from '../src/app';
import { renderApp } from './support/render-app';

async function renderWithUnreadableDatabase() {
  const services = new FakeServices();
  services.databaseFile.openError = new Error('unable to open database file');
  await render(<App services={services} />);
  return services;
}

/** An invalid date makes the daily intro throw while it renders. */
async function renderWithRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { services } = await renderApp();
  const validDate = services.clock.currentDate;
  services.clock.currentDate = new Date(Number.NaN);
  await fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  await screen.findByRole('heading', { name: 'Something went wrong' });
  services.clock.currentDate = validDate;
  return services;
}

test('hides the splash screen once the first screen is ready', async () => {
  const { services } = await renderApp();

  expect(services.splashScreen.isVisible).toBe(false);
});

test('shows the storage failure screen when the database does not open', async () => {
  await renderWithUnreadableDatabase();

  expect(await screen.findByRole('heading', { name: 'Can’t open your saved runs' })).toBeOnTheScreen();
});

test('opens the database again on "Try again"', async () => {
  const services = await renderWithUnreadableDatabase();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  services.databaseFile.openError = null;

  await fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('reports a render error', async () => {
  const services = await renderWithRenderError();

  expect(services.errorReporter.errors).toContainEqual(expect.objectContaining({ name: 'RangeError' }));
});

test('returns to Home on Restart after a render error', async () => {
  await renderWithRenderError();

  await fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(await screen.findByRole('heading', { name: 'Benchmark' })).toBeOnTheScreen();
});
