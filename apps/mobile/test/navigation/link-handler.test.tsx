import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeChallenge } from '../../dev/fakes/fake-challenge';
import { FakeServices } from '../../dev/fakes/fake-services';
import { flushPromises } from '../support/render';
import { renderApp } from '../support/render-app';

const LINK = 'https://benchmark.example/c/K7M2QX9P';
const INTRO_HEADING = { name: 'Same board as your friend' };
const NOT_FOUND_HEADING = { name: 'This challenge can’t be opened' };

function createServices(initialUrl: string | null = null) {
  const services = new FakeServices();
  services.apiClient.challenges = [createFakeChallenge()];
  services.links.initialUrl = initialUrl;
  return services;
}

async function openUrl(services: FakeServices, url: string) {
  await act(() => services.links.openUrl(url));
  await flushPromises();
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe.each([LINK, 'benchmark://c/k7m2qx9p'])('%s', (url) => {
  test('opens the challenge on a cold start', async () => {
    await renderApp({ services: createServices(url) });

    expect(await screen.findByRole('heading', INTRO_HEADING)).toBeOnTheScreen();
  });

  test('opens the challenge on a warm start', async () => {
    const { services } = await renderApp({ services: createServices() });

    await openUrl(services, url);

    expect(await screen.findByRole('heading', INTRO_HEADING)).toBeOnTheScreen();
  });
});

test('Back from the link of a cold start goes to Home', async () => {
  await renderApp({ services: createServices(LINK) });
  await screen.findByRole('heading', INTRO_HEADING);

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Benchmark' })).toBeOnTheScreen();
});

test.each(['benchmark://c', 'benchmark://c/', 'benchmark://c/K7M2', `${LINK}/extra`, 'benchmark://c/%E0%A4%A'])(
  'the malformed link %s cannot be opened',
  async (url) => {
    await renderApp({ services: createServices(url) });

    expect(await screen.findByRole('heading', NOT_FOUND_HEADING)).toBeOnTheScreen();
  },
);

test('a malformed link replaces the challenge that is open', async () => {
  const { services } = await renderApp({ services: createServices(LINK) });
  await screen.findByRole('heading', INTRO_HEADING);

  await openUrl(services, 'benchmark://c/');

  expect(await screen.findByRole('heading', NOT_FOUND_HEADING)).toBeOnTheScreen();
});

test('an unknown, deleted or expired link, which the server answers with 404, cannot be opened', async () => {
  await renderApp({ services: createServices('benchmark://c/ZZZZ2222') });

  expect(await screen.findByRole('heading', NOT_FOUND_HEADING)).toBeOnTheScreen();
});

test('a link opened offline offers Retry', async () => {
  const services = createServices(LINK);
  services.network.setConnected(false);

  await renderApp({ services });

  expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a link opened offline loads when the connection returns', async () => {
  const services = createServices(LINK);
  services.network.setConnected(false);
  await renderApp({ services });
  await screen.findByRole('button', { name: 'Retry' });

  await act(() => services.network.setConnected(true));

  expect(await screen.findByRole('heading', INTRO_HEADING)).toBeOnTheScreen();
});

test('a link opened before first launch is queued until Start', async () => {
  await renderApp({ services: createServices(LINK), settings: { phase: 'onboarding' } });

  await pressButton('Start');

  expect(await screen.findByRole('heading', INTRO_HEADING)).toBeOnTheScreen();
});

test('a link opened during a run is queued until the run ends', async () => {
  const { services } = await renderApp({ services: createServices() });
  await pressButton('Play');
  await pressButton('Begin');
  await screen.findByRole('button', { name: 'Quit' });

  await openUrl(services, LINK);
  expect(screen.queryByRole('heading', INTRO_HEADING)).toBeNull();
  await pressButton('Quit');

  expect(await screen.findByRole('heading', INTRO_HEADING)).toBeOnTheScreen();
});

test('the link of a cold start does not open again after "Delete all my data"', async () => {
  await renderApp({ services: createServices(LINK) });
  await screen.findByRole('heading', INTRO_HEADING);
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton('Delete all my data');

  await pressButton('Start');
  await flushPromises();

  expect(await screen.findByRole('heading', { name: 'Benchmark' })).toBeOnTheScreen();
});
