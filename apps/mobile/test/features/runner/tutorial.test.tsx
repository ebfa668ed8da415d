import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/press-button';
import {
  CENTER,
  clearLevels,
  failLevels,
  playFilterTrials,
  playPrecisionTrials,
  playReactionTrials,
} from './support/players';
import { startRun } from './support/start-run';

test.each([
  ['reaction', (phone) => playReactionTrials(phone, [200, 200, 200])],
  ['visual', (phone) => failLevels(phone, 3)],
  ['overdrive', (phone) => clearLevels(phone, 3)],
  ['precision', (phone) => playPrecisionTrials(phone, 3)],
  ['filter', (phone) => playFilterTrials(phone, 6).then(() => phone.advanceBy(1000))],
  ['scan', (phone) => clearLevels(phone, 3)],
])('the %s tutorial ends on Begin and stores nothing', async (test, playTutorial) => {
  const { phone, finishRun } = await startRun({ kind: 'tutorial', test }, { refreshRateHz: 30 });

  await playTutorial(phone);

  expect(await finishRun()).toBeUndefined();
  expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});

test.each([
  [undefined, { kind: 'free', test: 'visual' }],
  [{ kind: 'daily' }, { kind: 'daily' }],
])('with nextRequest %j, Begin starts %j', async (nextRequest, expectedRequest) => {
  const { phone, navigation, finishRun } = await startRun({ kind: 'tutorial', test: 'visual', nextRequest });
  await failLevels(phone, 3);
  await finishRun();

  await pressButton('Begin');

  expect(navigation.getCurrentRoute().params).toEqual({ request: expectedRequest });
});

test('a mistake replaces the hint with an explanation', async () => {
  const { phone } = await startRun({ kind: 'tutorial', test: 'visual' });

  await failLevels(phone, 1);
  await phone.advanceBy(200);

  expect(screen.getByText(/a wrong tap costs one of three lives/)).toBeOnTheScreen();
});

test.each([
  ['tutorial', ['Too soon']],
  ['free', []],
])('a false start in a %s run shows the toasts %j', async (kind, expectedTitles) => {
  const { phone, services } = await startRun({ kind, test: 'reaction' });

  phone.queueTap(CENTER, (await phone.waitForLayer('red')) + 100);
  await phone.waitForLayer('red');

  expect(services.toast.titles).toEqual(expectedTitles);
});

test('the Filter tutorial has stop signals on its fourth and sixth trials', async () => {
  const { phone } = await startRun({ kind: 'tutorial', test: 'filter' });

  await playFilterTrials(phone, 6);

  const arrowTimesMs = phone.listChangeTimesMs('arrow', true);
  const stopTrialNumbers = phone
    .listChangeTimesMs('stopSignal', true)
    .map((stopSignalMs) => arrowTimesMs.filter((arrowMs) => arrowMs < stopSignalMs).length);
  expect(stopTrialNumbers).toEqual([4, 6]);
});
