import { screen, userEvent } from '@testing-library/react-native';
import { createFakeChallenge } from '../../../dev/fakes/fake-challenge';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { HeadToHeadScreen } from '../../../src/features/challenges/head-to-head-screen';
import { renderScreen } from '../../support/render';

/** Renders a run of 230 ms against Player7310, whose score is 240 ms by default. */
function renderHeadToHead({ challengeFields = {}, runFields = {}, isOnServer = true, isConnected = true } = {}) {
  const services = new FakeServices();
  const challenge = createFakeChallenge({ creatorName: 'Player7310', ...challengeFields });
  services.apiClient.challenges = isOnServer ? [challenge] : [];
  services.network.setConnected(isConnected);
  const run = createFakeRun(services, {
    mode: 'challenge',
    challengeId: challenge.id,
    seed: challenge.seed,
    reactionTimesMs: [210, 250, 190, 300, 230],
  });
  return renderScreen('HeadToHead', HeadToHeadScreen, {
    services,
    receivedChallenges: challenge.isOwn ? [] : [challenge],
    runs: [{ ...run, ...runFields }],
    params: { runId: run.id },
  });
}

test.each([
  [240, 'You win'],
  [229, 'Player7310 wins'],
  [230, 'Tie'],
])('against %d ms, the heading is "%s"', async (creatorScore, expectedHeading) => {
  await renderHeadToHead({ challengeFields: { creatorScore } });

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('replaces a name of over 12 characters in the heading', async () => {
  await renderHeadToHead({ challengeFields: { creatorName: 'Thirteen_char', creatorScore: 229 } });

  expect(await screen.findByRole('heading', { name: 'Your friend wins' })).toBeOnTheScreen();
});

test('states the margin of a loss from the side of the winner', async () => {
  await renderHeadToHead({ challengeFields: { creatorScore: 221 } });

  expect(await screen.findByText('Reaction Time · same board · 9 ms faster')).toBeOnTheScreen();
});

test('shows both scores and marks the winner', async () => {
  await renderHeadToHead();

  expect(await screen.findByLabelText('You: 230 ms, winner')).toBeOnTheScreen();
  expect(screen.getByLabelText('Player7310: 240 ms')).toBeOnTheScreen();
});

test('shows the verdict offline', async () => {
  await renderHeadToHead({ runFields: { status: 'local' }, isConnected: false });

  expect(await screen.findByRole('heading', { name: 'You win' })).toBeOnTheScreen();
});

test('shows "Not sent" offline', async () => {
  await renderHeadToHead({ runFields: { status: 'local' }, isConnected: false });

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
});

test.each([
  [{ mode: 'practice' }, 'Practice run'],
  [{ status: 'rejected', rejectReason: 'challenge expired' }, 'Not counted'],
])('names no winner for a run with %j', async (runFields, expectedHeading) => {
  await renderHeadToHead({ runFields });

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/winner/)).toBeNull();
});

test('compares practice on the own link with the run that was sent', async () => {
  await renderHeadToHead({ challengeFields: { isOwn: true }, runFields: { mode: 'practice' } });

  expect(await screen.findByLabelText('The run you sent: 240 ms')).toBeOnTheScreen();
});

test('keeps the own score after the challenge is deleted', async () => {
  await renderHeadToHead({ isOnServer: false });

  await screen.findByRole('heading', { name: 'Challenge deleted' });
  expect(screen.getByLabelText('You: 230 ms')).toBeOnTheScreen();
});

test('removes the sender after the challenge is deleted', async () => {
  await renderHeadToHead({ isOnServer: false });

  await screen.findByRole('heading', { name: 'Challenge deleted' });
  expect(screen.queryByText(/Player7310/)).toBeNull();
});

test('keeps the verdict after the link expires', async () => {
  await renderHeadToHead({ challengeFields: { expiresAt: '2027-03-01T00:00:00.000Z' }, isOnServer: false });

  expect(await screen.findByRole('heading', { name: 'You win' })).toBeOnTheScreen();
});

test('"Send a new board" requests a free run that sends a challenge', async () => {
  const { navigation } = await renderHeadToHead();

  await userEvent.press(screen.getByRole('button', { name: 'Send a new board' }));

  expect(navigation.getCurrentRoute().params).toEqual({
    request: { kind: 'free', test: 'reaction', sendsChallenge: true },
  });
});
