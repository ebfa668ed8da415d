import { fireEvent, screen } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { flushPromises } from '../../support/render';
import { renderApp } from '../../support/render-app';

function renderFirstLaunch(services = new FakeServices()) {
  return renderApp({ services, settings: { phase: 'onboarding', displayName: '' } });
}

async function startWithName(name: string) {
  await fireEvent.changeText(screen.getByLabelText('Display name (optional)'), name);
  await fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await flushPromises();
}

test('shows the disclaimer', async () => {
  await renderFirstLaunch();

  expect(screen.getByText(/It is not medical or diagnostic/)).toBeOnTheScreen();
});

test.each([
  ['', 'Player4821'],
  ['   ', 'Player4821'],
  ['  José   María ', 'José María'],
])('registers the input %j as %j', async (input, expectedName) => {
  const { services } = await renderFirstLaunch();

  await startWithName(input);

  expect(services.identityClient.displayName).toBe(expectedName);
});

test('shows an inline error for an invalid name', async () => {
  await renderFirstLaunch();

  await startWithName('quick!draw');

  expect(screen.getByText(/^Use only letters/)).toBeOnTheScreen();
});

test('opens Home with "Rankings unavailable" when offline', async () => {
  const services = new FakeServices();
  services.network.setConnected(false);
  await renderFirstLaunch(services);

  await startWithName('north_star');

  expect(await screen.findByText('Rankings unavailable')).toBeOnTheScreen();
});

test('reports a failed database write', async () => {
  const { services } = await renderFirstLaunch();
  services.databaseFile.failingSqlPattern = /into "settings"/;

  await startWithName('north_star');

  expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
});
