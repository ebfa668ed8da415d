import { screen, userEvent } from '@testing-library/react-native';
import { createFakeChallenge } from '../../../dev/fakes/fake-challenge';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { NetworkError } from '../../../src/api/errors';
import { ChallengeIntroScreen } from '../../../src/features/challenges/challenge-intro-screen';
import { renderScreen } from '../../support/render';

const CHALLENGE = createFakeChallenge({ creatorName: 'Player7310', creatorScore: 247 });

function renderIntro(challengeFields = {}, { services = new FakeServices(), ...seed } = {}) {
  services.apiClient.challenges = [{ ...CHALLENGE, ...challengeFields }];
  const params = { challengeId: CHALLENGE.id };
  return renderScreen('ChallengeIntro', ChallengeIntroScreen, { services, params, ...seed });
}

test('shows a skeleton while the challenge loads', async () => {
  const services = new FakeServices();
  services.apiClient.failures.getChallenge = 'hang';

  await renderIntro({}, { services });

  expect(screen.getByRole('progressbar', { name: 'Loading the challenge' })).toBeOnTheScreen();
});

test('shows the test, the sender and "Same board as your friend"', async () => {
  await renderIntro();

  expect(await screen.findByRole('heading', { name: 'Same board as your friend' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Reaction Time' })).toBeOnTheScreen();
  expect(screen.getByText('From Player7310')).toBeOnTheScreen();
});

test('hides the score of the sender', async () => {
  await renderIntro();
  await screen.findByRole('button', { name: 'Begin' });

  expect(screen.queryByText(/247/)).toBeNull();
});

test('Begin requests the board of the challenge', async () => {
  const { navigation } = await renderIntro();

  await userEvent.press(await screen.findByRole('button', { name: 'Begin' }));

  expect(navigation.getCurrentRoute().params).toEqual({ request: { kind: 'challenge', challengeId: 'K7M2QX9P' } });
});

test('Retry loads the challenge after a network failure', async () => {
  const services = new FakeServices();
  services.apiClient.failures.getChallenge = new NetworkError('The request timed out');
  await renderIntro({}, { services });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  services.apiClient.failures = {};
  await userEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});

test('asks for an update if the engine version is newer', async () => {
  await renderIntro({ engineVersion: '99.0.0' });

  expect(await screen.findByRole('heading', { name: 'Update needed' })).toBeOnTheScreen();
});

test.each([
  ['the own link', { isOwn: true }, {}],
  ['a board that was already seen', {}, { seenSeeds: [CHALLENGE.seed] }],
])('offers only practice for %s', async (_description, challengeFields, seed) => {
  await renderIntro(challengeFields, seed);

  expect(await screen.findByRole('button', { name: 'Begin practice' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Begin' })).toBeNull();
});

test('opens the standing result of a challenge that was already played', async () => {
  const services = new FakeServices();
  const run = createFakeRun(services, { mode: 'challenge', challengeId: CHALLENGE.id, seed: CHALLENGE.seed });
  const { navigation } = await renderIntro({}, { services, receivedChallenges: [CHALLENGE], runs: [run] });

  await userEvent.press(await screen.findByRole('button', { name: 'See result' }));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'HeadToHead', params: { runId: run.id } });
});

test('warns if the board is the current daily board', async () => {
  await renderIntro({ test: 'scan', seed: 'daily:2027-03-14' });

  expect(await screen.findByText(/also today’s daily board/)).toBeOnTheScreen();
});
