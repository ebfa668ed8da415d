import { screen } from '@testing-library/react-native';
import { HIDDEN } from './support/fake-phone';
import { CENTER, clearLevels, failLevels, playPrecisionTrials, readArrowPoint, watchFlash } from './support/players';
import { startRun } from './support/start-run';

async function startRecall(options = {}) {
  const run = await startRun('visual', options);
  return { ...run, ...(await watchFlash(run.phone)) };
}

test('two fingers on two correct cells at one time both count', async () => {
  const { phone, responseMs, targetPoints } = await startRecall();

  phone.queueTap(targetPoints.slice(0, 2), responseMs + 100);
  await phone.advanceBy(200);

  expect(screen.getByText('1 to go', HIDDEN)).toBeOnTheScreen();
});

test('two fingers on one cell cost no life', async () => {
  const { phone, responseMs, targetPoints } = await startRecall();

  phone.queueTap([targetPoints[0], targetPoints[0]], responseMs + 100);
  await phone.advanceBy(200);

  expect(screen.getByText('2 to go', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByLabelText('3 of 3 lives left')).toBeOnTheScreen();
});

test('a cell responds on touch-down, before the release', async () => {
  const { phone, services, responseMs, targetPoints } = await startRecall();

  phone.queueTap(targetPoints[0], responseMs + 100, { holdMs: 5000 });
  await phone.advanceTo(responseMs + 101);

  expect(screen.getByText('2 to go', HIDDEN)).toBeOnTheScreen();
  expect(services.haptics.playedKinds).toEqual(['tap']);
});

test('a wrong tap costs a life', async () => {
  const { phone } = await startRun('scan');

  await failLevels(phone, 1);
  await phone.advanceBy(200);

  expect(screen.getByLabelText('2 of 3 lives left')).toBeOnTheScreen();
});

test('a thumb that rests outside the grid is not recorded', async () => {
  const { phone, finishRun } = await startRun('visual');
  phone.queueTap({ x: 0.5, y: 1.2 }, (await phone.waitForLayer('flash')) + 1020);

  await failLevels(phone, 3);

  const { events } = await finishRun();
  expect(events.filter((event) => event.y === 1)).toEqual([]);
});

test('a tap during the countdown is ignored', async () => {
  const { phone } = await startRun('reaction');

  phone.queueTap(CENTER, 2900, { deliveryDelayMs: 200 });
  await phone.waitForLayer('green');

  expect(screen.queryByText('Too soon', HIDDEN)).toBeNull();
});

test('haptics confirm each tap, a cleared level and a mistake', async () => {
  const { phone, services } = await startRun('visual');

  await clearLevels(phone, 1);
  await failLevels(phone, 1);
  await phone.advanceBy(200);

  expect(services.haptics.playedKinds).toEqual(['tap', 'tap', 'success', 'error']);
});

test('a haptic confirms the result', async () => {
  const { phone, services, finishRun } = await startRun('visual');
  await failLevels(phone, 3);

  await finishRun();

  expect(services.haptics.playedKinds).toEqual(['error', 'error', 'error', 'success']);
});

test('no haptic marks an onset or a timeout', async () => {
  const { phone, services } = await startRun('filter');

  await phone.advanceTo((await phone.waitForLayer('arrow')) + 1400);

  expect(screen.getByText('Too slow', HIDDEN)).toBeOnTheScreen();
  expect(services.haptics.playedKinds).toEqual([]);
});

test('a tap between two Filter trials is not confirmed at the next timeout', async () => {
  const { phone, services } = await startRun('filter');
  phone.queueTap(CENTER, (await phone.waitForLayer('arrow')) + 1400);

  await phone.advanceTo((await phone.waitForLayer('arrow')) + 1400);

  expect(services.haptics.playedKinds).toEqual([]);
});

test('Precision shows the error after the tap', async () => {
  const { phone } = await startRun('precision');

  await playPrecisionTrials(phone, 1);
  await phone.advanceBy(200);

  expect(screen.getByText('3.00% off', HIDDEN)).toBeOnTheScreen();
});

test('Filter shows a tap on the wrong side', async () => {
  const { phone } = await startRun('filter');
  const arrowMs = await phone.waitForLayer('arrow');

  phone.queueTap({ x: 1 - readArrowPoint().x, y: 0.8 }, arrowMs + 400);
  await phone.advanceBy(500);

  expect(screen.getByText('Wrong side', HIDDEN)).toBeOnTheScreen();
});
