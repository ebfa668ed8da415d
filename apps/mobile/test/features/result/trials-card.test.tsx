import {
  createFilterPlayer,
  createPerfectPlayer,
  createPrecisionPlayer,
  createRecallPlayer,
  playScoredRun,
} from '@benchmark/engine/simulation';
import { render, screen } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { TrialsCard } from '../../../src/features/result/trials-card';

async function renderTrials(test, player) {
  const run = { ...createFakeRun(new FakeServices()), ...playScoredRun({ test, seed: 'fixed', player }) };
  await render(<TrialsCard run={run} />);
}

test.each([
  ['visual', 'Levels cleared up to 4 cells. Lives lost at 5 cells, 5 cells, 5 cells.'],
  ['scan', 'Levels cleared up to 4 targets. Lives lost at 5 targets, 5 targets, 5 targets.'],
])('summarizes the levels and lost lives of %s', async (testId, expectedSummary) => {
  await renderTrials(testId, createRecallPlayer(4));

  expect(screen.getByLabelText(expectedSummary)).toBeOnTheScreen();
});

test('summarizes the time of each Overdrive level', async () => {
  // A level takes a 500 ms gap (except the first), a 1,000 ms flash and 200 ms for each of 3 to 12 taps.
  await renderTrials('overdrive', createPerfectPlayer(200));

  expect(
    screen.getByLabelText('Seconds for each level: 1.6, 2.3, 2.5, 2.7, 2.9, 3.1, 3.3, 3.5, 3.7, 3.9'),
  ).toBeOnTheScreen();
});

test('summarizes the offsets of the Precision taps', async () => {
  await renderTrials('precision', createPrecisionPlayer(2.5));

  expect(screen.getByLabelText('Your ten taps around their dots, all within 3% of the field')).toBeOnTheScreen();
});

test('summarizes the Filter staircase', async () => {
  // This player stops at a delay of 200 ms and fails at 250 ms, so the staircase alternates.
  await renderTrials('filter', createFilterPlayer(480, 240));

  expect(screen.getByLabelText('The delay before red over 20 stop trials, between 200 and 250 ms')).toBeOnTheScreen();
});
