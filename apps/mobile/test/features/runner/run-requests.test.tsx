import { act, screen } from '@testing-library/react-native';
import { createFakeChallenge } from '../../../dev/fakes/fake-challenge';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { findAttempt } from '../../../src/database/attempts';
import { isSeenBoard } from '../../../src/database/seen-boards';
import { pressButton } from '../../support/press-button';
import { failLevels } from './support/players';
import { startRun } from './support/start-run';

/** A date whose daily test is Visual Memory. */
const DATE = '2027-01-14';
const DAILY_SEED = `daily:${DATE}`;

function startDaily(time = '09:00:00') {
  const services = new FakeServices();
  services.clock.currentDate = new Date(`${DATE}T${time}Z`);
  return startRun({ kind: 'daily' }, { services });
}

test('a free run opens its Result above Home, and passes on sendsChallenge', async () => {
  const { phone, navigation, finishRun } = await startRun({ kind: 'free', test: 'visual', sendsChallenge: true });

  await failLevels(phone, 3);

  const { id } = await finishRun();
  expect(navigation.getRootState().routes).toMatchObject([
    { name: 'Home' },
    { name: 'Result', params: { runId: id, sendsChallenge: true } },
  ]);
});

test('a challenge run opens the head-to-head screen', async () => {
  const challenge = createFakeChallenge({ test: 'visual' });
  const request = { kind: 'challenge', challengeId: challenge.id };
  const { phone, navigation, finishRun } = await startRun(request, { receivedChallenges: [challenge] });

  await failLevels(phone, 3);

  expect(await finishRun()).toMatchObject({ mode: 'challenge', seed: challenge.seed, challengeId: challenge.id });
  expect(navigation.getCurrentRoute().name).toBe('HeadToHead');
});

test('a daily that ends after midnight counts for the date of Begin', async () => {
  const { phone, services, finishRun } = await startDaily('23:59:50');
  services.clock.currentDate = new Date('2027-01-15T00:00:20Z');

  await failLevels(phone, 3);

  expect(await finishRun()).toMatchObject({ mode: 'daily', dailyDate: DATE, startedAt: `${DATE}T23:59:50.000Z` });
});

test('background during the daily shows "Run interrupted" and leaves the attempt available', async () => {
  const { phone, services, session } = await startDaily();
  await phone.waitForLayer('flash');

  await act(() => services.lifecycle.emitInterruption('background'));

  expect(screen.getByRole('heading', { name: 'Run interrupted' })).toBeOnTheScreen();
  expect(await findAttempt(session.database, DATE)).toEqual({ status: 'none' });
});

test('a daily that is retaken after its first flash is stored as a repeated board', async () => {
  const { phone, services, finishRun } = await startDaily();
  await phone.waitForLayer('flash');
  await act(() => services.lifecycle.emitInterruption('background'));

  await pressButton('Retake');
  phone.observeLayers();
  await failLevels(phone, 3);

  expect(await finishRun()).toMatchObject({ mode: 'daily', isRepeatBoard: true });
});

test('quitting during the countdown leaves the board unseen', async () => {
  const { phone, session } = await startDaily();
  await phone.advanceTo(2500);

  await pressButton('Quit');
  await phone.advanceBy(1000);

  expect(await isSeenBoard(session.database, DAILY_SEED)).toBe(false);
});

test('shows no stimulus if the board cannot be marked as seen', async () => {
  const { phone, services } = await startDaily();
  services.databaseFile.failingSqlPattern = /insert/;

  await phone.advanceBy(4000);

  expect(screen.getByText(/nothing can be saved/)).toBeOnTheScreen();
  expect(phone.listChangeTimesMs('flash', true)).toEqual([]);
});
