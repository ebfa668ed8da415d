import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeRun, type SeededRun } from '../../../dev/fakes/seed-database';
import { ResultScreen } from '../../../src/features/result/result-screen';
import { createServicesWithPlayers } from '../../support/distributions';
import { flushPromises, renderScreen } from '../../support/render';

/** Shows a Reaction Time run that scored 210 ms. */
async function renderResult({
  services = createServicesWithPlayers(100),
  previousScores = [] as number[],
  fields = {} as Partial<SeededRun>,
  sendsChallenge = false,
} = {}) {
  const previousRuns = previousScores.map((score) =>
    createFakeRun(services, { reactionTimesMs: Array(5).fill(score) }),
  );
  const run = { ...createFakeRun(services, { reactionTimesMs: [250, 190, 210, 300, 205] }), ...fields };
  const view = await renderScreen('Result', ResultScreen, {
    services,
    runs: [...previousRuns, run],
    params: { runId: run.id, sendsChallenge },
  });
  await flushPromises();
  return view;
}

test('shows the percentile', async () => {
  await renderResult();

  expect(screen.getByRole('heading', { name: 'Ahead of 90%' })).toBeOnTheScreen();
});

test('shows the player count instead of a curve under 50 players', async () => {
  await renderResult({ services: createServicesWithPlayers(49) });

  expect(screen.getByText('49 players so far. The curve appears at 50.')).toBeOnTheScreen();
});

test('lists the five trials in order', async () => {
  await renderResult();

  expect(screen.getByLabelText('Trials in ms: 250, 190, 210, 300, 205. The median is 210.')).toBeOnTheScreen();
});

test('shows the refresh rate and the dropped frames', async () => {
  await renderResult({ fields: { refreshRateHz: 90, droppedFrameCount: 2 } });

  expect(screen.getByText('90 Hz · 2 dropped frames')).toBeOnTheScreen();
});

test.each([
  [[], 'First result'],
  [[240, 219], 'New best · 9 ms faster'],
  [[210], 'Equals your best'],
  [[198, 260], '12 ms slower than your best'],
])('after the scores %j shows %j', async (previousScores, expectedText) => {
  await renderResult({ previousScores });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the reason for a rejection', async () => {
  await renderResult({ fields: { status: 'rejected', rejectReason: 'not reproducible' } });

  expect(screen.getByText('Rejected: not reproducible')).toBeOnTheScreen();
});

test('announces the score to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();

  await renderResult();

  expect(announce).toHaveBeenCalledWith('Your result: 210 ms', { queue: true });
});

test('shares the score and the percentile as text', async () => {
  const { services } = await renderResult();

  await fireEvent.press(screen.getByRole('button', { name: 'Share score' }));

  expect(services.sharing.texts).toEqual(['Benchmark · Reaction Time: 210 ms, ahead of 90% of players’ latest runs']);
});

test('shares one challenge link when opened with sendsChallenge', async () => {
  const { services } = await renderResult({ sendsChallenge: true });

  expect(services.sharing.texts).toEqual([expect.stringContaining('https://benchmark.example/c/')]);
});

test('clears sendsChallenge once it has been handled', async () => {
  const { navigation } = await renderResult({ sendsChallenge: true });

  expect(navigation.getCurrentRoute().params.sendsChallenge).toBe(false);
});

test('starts a free run of the same test on Retake', async () => {
  const { navigation } = await renderResult();

  await fireEvent.press(screen.getByRole('button', { name: 'Retake' }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Runner',
    params: { request: { kind: 'free', test: 'reaction' } },
  });
});
