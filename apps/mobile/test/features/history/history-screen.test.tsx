import { createRecallPlayer, playScoredRun } from '@benchmark/engine/simulation';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { HistoryScreen } from '../../../src/features/history/history-screen';
import { LOCAL_QUERY_KEY } from '../../../src/queries/query-client';
import { flushPromises, renderScreen } from '../../support/render';

/** `scores` are Reaction Time scores, oldest first. */
async function renderHistory(scores, fields = {}) {
  const services = new FakeServices();
  const runs = scores.map((score) => ({
    ...createFakeRun(services, { reactionTimesMs: Array(5).fill(score) }),
    ...fields,
  }));
  const view = await renderScreen('History', HistoryScreen, { services, runs });
  await flushPromises();
  return { ...view, runs };
}

function createVisualRun(services, score) {
  const run = createFakeRun(services, { test: 'visual' });
  return { ...run, ...playScoredRun({ test: 'visual', seed: run.seed, player: createRecallPlayer(score) }) };
}

function getListedScores() {
  return screen.getAllByRole('button', { name: /^\d+ ms, / }).map((row) => parseInt(row.props.accessibilityLabel));
}

describe('list', () => {
  test('orders runs newest first', async () => {
    await renderHistory([250, 210, 230]);

    expect(getListedScores()).toEqual([230, 210, 250]);
  });

  test('names the status of a run', async () => {
    await renderHistory([250], { status: 'rejected', rejectReason: 'not reproducible' });

    expect(screen.getByRole('button', { name: /^250 ms, Today, .*, Rejected$/ })).toBeOnTheScreen();
  });

  test('renders only the first rows of a long history', async () => {
    await renderHistory(Array(60).fill(250));

    expect(getListedScores().length).toBeLessThan(20);
  });

  test('reads the next page at the end of the list', async () => {
    const { session } = await renderHistory(Array(60).fill(250));

    await fireEvent(screen.getByText('Newest first'), 'endReached');
    await flushPromises();

    const { pages } = session.queryClient.getQueryData([LOCAL_QUERY_KEY, 'history', 'reaction']);
    expect(pages.map((page) => page.runs.length)).toEqual([50, 10]);
  });

  test('opens the detail of a run', async () => {
    const { navigation, runs } = await renderHistory([250, 210]);

    await fireEvent.press(screen.getByRole('button', { name: /^250 ms/ }));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'RunDetail', params: { runId: runs[0].id } });
  });
});

describe('statistics', () => {
  const SCORES = [150, 200, 210, 220, 230, 240, 250, 260, 270, 280, 290];

  test.each([
    ['the best of all runs', 'Best', 'Best150msToday'],
    ['the median and range of the last 10', 'Last 10, median', 'Last 10, median245msRange 200–290'],
    ['the run count', 'Runs', 'Runs11'],
  ])('shows %s', async (_, label, expectedText) => {
    await renderHistory(SCORES);

    expect(screen.getByText(label).parent).toHaveTextContent(expectedText);
  });

  test('keeps the half in the median of two counts', async () => {
    const services = new FakeServices();
    const runs = [7, 8].map((score) => createVisualRun(services, score));

    await renderScreen('History', HistoryScreen, { services, runs });

    expect(await screen.findByText('7.5')).toBeOnTheScreen();
  });

  test('summarises the trend chart in text', async () => {
    await renderHistory(SCORES);

    expect(screen.getByLabelText('Trend of 11 ranked runs. First 150 ms, latest 290 ms.')).toBeOnTheScreen();
  });

  test('shows no best while no run is ranked', async () => {
    await renderHistory([250], { mode: 'practice' });

    expect(screen.getByText('1 run, none ranked yet')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('opens on the most recently played test', async () => {
    const services = new FakeServices();
    const runs = [createFakeRun(services, { test: 'scan' }), createFakeRun(services, { test: 'precision' })];

    await renderScreen('History', HistoryScreen, { services, runs });

    expect(screen.getByRole('tab', { name: 'Precision' })).toBeSelected();
  });

  test('offers the selected test when it has no runs', async () => {
    const { navigation } = await renderHistory([250]);
    await fireEvent.press(screen.getByRole('tab', { name: 'Filter' }));
    await screen.findByText('No runs yet');

    await fireEvent.press(screen.getByRole('button', { name: 'Take the test' }));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'TestIntro', params: { test: 'filter' } });
  });

  test('opens the export from the header', async () => {
    const { navigation } = await renderHistory([250]);

    await fireEvent.press(screen.getByRole('button', { name: 'Export my runs' }));

    expect(navigation.getCurrentRoute().name).toBe('ExportRuns');
  });
});
