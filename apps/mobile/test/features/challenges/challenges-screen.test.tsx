import { screen, userEvent } from '@testing-library/react-native';
import { createFakeChallenge } from '../../../dev/fakes/fake-challenge';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { NetworkError } from '../../../src/api/errors';
import { ChallengesScreen } from '../../../src/features/challenges/challenges-screen';
import { renderScreen } from '../../support/render';
import { renderApp } from '../../support/render-app';
import { renderScenario } from '../../support/render-scenario';

/** Serves one sent challenge of 240 ms, with a result from Player1, Player2 and so on for each of `scores`. */
function createServicesWithResults(scores: number[], challengeFields = {}) {
  const services = new FakeServices();
  const results = scores.map((score, index) => ({
    runId: `run-${index}`,
    displayName: `Player${index + 1}`,
    score,
    verifiedAt: '2027-03-14T09:00:00.000Z',
  }));
  const challenge = createFakeChallenge({ isOwn: true, ...challengeFields });
  services.apiClient.sentChallenges = [{ ...challenge, results, resultCount: results.length }];
  return services;
}

describe('Sent', () => {
  test('says how to send a challenge if there is none', async () => {
    await renderScreen('Challenges', ChallengesScreen);

    expect(await screen.findByRole('heading', { name: 'No challenges sent' })).toBeOnTheScreen();
  });

  test.each([
    [250, 'Player1: 250 ms. You won. New'],
    [230, 'Player1: 230 ms. They won. New'],
    [240, 'Player1: 240 ms. Tie. New'],
  ])('shows who won against a result of %d ms', async (score, expectedLabel) => {
    await renderScreen('Challenges', ChallengesScreen, { services: createServicesWithResults([score]) });

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('shows a fourth seen result on request', async () => {
    const services = createServicesWithResults([250, 251, 252, 253]);
    const settings = { lastSeenResultAt: '2027-03-14T09:00:00.000Z' };
    await renderScreen('Challenges', ChallengesScreen, { services, settings });

    await userEvent.press(await screen.findByRole('button', { name: 'Show 1 more' }));

    expect(screen.getByLabelText('Player4: 253 ms. You won')).toBeOnTheScreen();
  });

  test('shares the same link again', async () => {
    const { services } = await renderScreen('Challenges', ChallengesScreen, {
      services: createServicesWithResults([]),
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Share the Reaction Time challenge again' }));

    expect(services.sharing.texts).toEqual([expect.stringContaining('https://benchmark.example/c/K7M2QX9P')]);
  });

  test('does not offer to share an expired link', async () => {
    const services = createServicesWithResults([], { createdAt: '2027-02-01T12:00:00.000Z' });

    await renderScreen('Challenges', ChallengesScreen, { services });

    expect(await screen.findByText(/Link expired/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Share/ })).toBeNull();
  });

  test('shows the time of the saved list when a refresh fails', async () => {
    await renderScenario('challenges-sent-cached');

    expect(await screen.findByText(/^Last updated: Today/)).toBeOnTheScreen();
  });

  test('keeps the saved results when a refresh fails', async () => {
    await renderScenario('challenges-sent-cached');

    await screen.findByText('Couldn’t check for results');
    expect(screen.getByLabelText('north_star: 209 ms. They won')).toBeOnTheScreen();
  });

  test('Retry loads the list after a network failure', async () => {
    const services = createServicesWithResults([]);
    services.apiClient.failures.getSentChallenges = new NetworkError('The request timed out');
    await renderScreen('Challenges', ChallengesScreen, { services });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    services.apiClient.failures = {};
    await userEvent.press(retryButton);

    expect(await screen.findByText('No results yet')).toBeOnTheScreen();
  });
});

describe('Received', () => {
  const challenge = createFakeChallenge({ creatorName: 'Player7310' });

  async function renderReceived(seed, services = new FakeServices()) {
    services.apiClient.challenges = [challenge];
    const view = await renderScreen('Challenges', ChallengesScreen, { services, ...seed });
    await userEvent.press(screen.getByRole('tab', { name: 'Received' }));
    return view;
  }

  test('says how to receive a challenge if there is none', async () => {
    await renderReceived({});

    expect(await screen.findByRole('heading', { name: 'No challenges received' })).toBeOnTheScreen();
  });

  test('opens the intro of an unplayed challenge', async () => {
    const { navigation } = await renderReceived({ receivedChallenges: [challenge] });

    await userEvent.press(await screen.findByRole('button', { name: /^Player7310, Reaction Time.*Not played$/ }));

    expect(navigation.getCurrentRoute().name).toBe('ChallengeIntro');
  });

  test('opens the head-to-head screen of a played challenge', async () => {
    const services = new FakeServices();
    const run = createFakeRun(services, {
      mode: 'challenge',
      challengeId: challenge.id,
      seed: challenge.seed,
      reactionTimesMs: [210, 250, 190, 300, 230],
    });
    const { navigation } = await renderReceived({ receivedChallenges: [challenge], runs: [run] }, services);

    await userEvent.press(await screen.findByRole('button', { name: /^Player7310.*You won$/ }));

    expect(navigation.getCurrentRoute().name).toBe('HeadToHead');
  });
});

test('the count of new results on Home clears after a visit to Sent', async () => {
  await renderApp({ services: createServicesWithResults([250, 230]) });

  await userEvent.press(await screen.findByRole('button', { name: 'Challenges, 2 new results' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Challenges' })).toBeOnTheScreen();
});
