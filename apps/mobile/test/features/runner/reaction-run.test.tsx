import { screen } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { pressButton } from '../../support/press-button';
import { HIDDEN } from './support/fake-phone';
import { CENTER, playReactionTrials, RUN_END_MS } from './support/players';
import { startRun, startRunInApp } from './support/start-run';

const OPEN_REACTION_TIME = [/^Reaction Time/, 'Begin'];

test('a false start shows "Too soon", restarts the trial and does not advance the count', async () => {
  const services = new FakeServices();
  services.network.setConnected(false);
  const settings = { phase: 'onboarding' };
  const { phone } = await startRunInApp(['Start', ...OPEN_REACTION_TIME], { services, settings });

  phone.queueTap(CENTER, (await phone.waitForLayer('red')) + 500);
  await phone.waitForLayer('idle');

  expect(screen.getByText('Too soon', HIDDEN)).toBeOnTheScreen();
  await phone.waitForLayer('red');
  expect(screen.getByText('Trial 1 of 5', HIDDEN)).toBeOnTheScreen();
});

test('shows the median, 230 ms, of trials of 210, 250, 190, 300 and 230 ms', async () => {
  const { phone } = await startRunInApp(OPEN_REACTION_TIME);

  await playReactionTrials(phone, [210, 250, 190, 300, 230]);
  await phone.advanceBy(RUN_END_MS);

  expect(screen.getByLabelText('230 ms')).toBeOnTheScreen();
});

test.each([
  [99, 'Too soon'],
  [100, '100 ms'],
])('a tap %i ms after green shows "%s"', async (reactionTimeMs, expectedText) => {
  const { phone } = await startRun('reaction');

  await playReactionTrials(phone, [reactionTimeMs]);
  await phone.waitForLayer('idle');

  expect(screen.getByText(expectedText, HIDDEN)).toBeOnTheScreen();
});

test('times the touch-down, not the release', async () => {
  const { phone } = await startRun('reaction');

  phone.queueTap(CENTER, (await phone.waitForLayer('green')) + 230, { holdMs: 170 });
  await phone.advanceBy(500);

  expect(screen.getByText('230 ms', HIDDEN)).toBeOnTheScreen();
});

test('a restarted trial has a different delay', async () => {
  const { phone } = await startRun('reaction');

  await playReactionTrials(phone, [50, 200]);

  const redTimesMs = phone.listChangeTimesMs('red', true);
  const delaysMs = phone.listChangeTimesMs('green', true).map((greenMs, index) => greenMs - redTimesMs[index]);
  expect(Math.abs(delaysMs[0] - delaysMs[1])).toBeGreaterThan(phone.frameIntervalMs);
});

test('shows "Too slow" without a tap within 2,000 ms of green', async () => {
  const { phone } = await startRun('reaction');

  await phone.advanceTo((await phone.waitForLayer('green')) + 2100);

  expect(screen.getByText('Too slow', HIDDEN)).toBeOnTheScreen();
});

test('a tap 100 ms after the last trial lands on the board, and Result follows', async () => {
  const { phone, navigation, finishRun } = await startRun('reaction');
  await playReactionTrials(phone, [210, 250, 190, 300, 230]);

  phone.queueTap(CENTER, performance.now() + 230 + 100);
  await phone.advanceBy(230 + 500);

  expect(navigation.getCurrentRoute().name).toBe('Runner');
  expect(await finishRun()).toMatchObject({ score: 230 });
  expect(navigation.getCurrentRoute().name).toBe('Result');
});

test('six runs through Retake show the sixth score, and leave six runs and only Home below', async () => {
  const { phone, services } = await startRunInApp(OPEN_REACTION_TIME, { refreshRateHz: 30 });

  for (const reactionTimeMs of [201, 202, 203, 204, 205, 206]) {
    if (reactionTimeMs > 201) {
      await pressButton('Retake');
      phone.observeLayers();
    }
    await playReactionTrials(phone, Array(5).fill(reactionTimeMs));
    await phone.advanceBy(RUN_END_MS);
  }

  expect(screen.getByLabelText('206 ms')).toBeOnTheScreen();
  expect([...services.apiClient.verifiedRuns.values()].map((run) => run.score)).toEqual([201, 202, 203, 204, 205, 206]);
  await pressButton('Home');
  await pressButton('History');
  expect(await screen.findAllByRole('button', { name: /20\d ms/ })).toHaveLength(6);
}, 120_000);
