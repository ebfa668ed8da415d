import { createArray } from '@benchmark/engine';
import { act } from '@testing-library/react-native';
import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun } from '../../dev/fakes/seed-database';
import { useHistoryStatistics, useLatestTest, useRunHistory, useTotalRunCount } from '../../src/queries/history';
import { renderSessionHook } from '../support/render';

/** Reaction Time runs with the scores 200, 201 and so on, oldest first, then one Scan run. */
function createHistory(reactionRunCount: number) {
  const services = new FakeServices();
  const reactionRuns = createArray(reactionRunCount, (index) =>
    createFakeRun(services, { reactionTimesMs: Array(5).fill(200 + index) }),
  );
  return { services, runs: [...reactionRuns, createFakeRun(services, { test: 'scan' })] };
}

test('pages through the runs of one test, newest first', async () => {
  const { result } = await renderSessionHook(() => ({ ...useRunHistory('reaction') }), createHistory(60));
  const firstPageLength = result.current.data?.length;

  await act(() => result.current.fetchNextPage());

  expect(firstPageLength).toBe(50);
  expect(result.current.data?.map((run) => run.score)).toEqual(createArray(60, (index) => 259 - index));
  expect(result.current.hasNextPage).toBe(false);
});

test('keeps the order of play after the clock is set back', async () => {
  const options = createHistory(2);
  options.runs[1].startedAt = '2001-01-01T00:00:00.000Z';

  const { result } = await renderSessionHook(() => useRunHistory('reaction').data, options);

  expect(result.current?.map((run) => run.score)).toEqual([201, 200]);
});

test('the statistics cover all runs, with a trend of the last 100', async () => {
  const { result } = await renderSessionHook(() => useHistoryStatistics('reaction').data, createHistory(120));

  expect(result.current).toMatchObject({
    best: { score: 200 },
    runCount: 120,
    recentScores: [310, 311, 312, 313, 314, 315, 316, 317, 318, 319],
    trend: createArray(100, (index) => ({ score: 220 + index })),
  });
});

test('the statistics of a test without runs are empty', async () => {
  const { result } = await renderSessionHook(() => useHistoryStatistics('filter').data, createHistory(1));

  expect(result.current).toEqual({ best: null, runCount: 0, recentScores: [], trend: [] });
});

test('useTotalRunCount counts the runs of every test', async () => {
  const { result } = await renderSessionHook(() => useTotalRunCount().data, createHistory(2));

  expect(result.current).toBe(3);
});

test('useLatestTest is the test of the last run', async () => {
  const { result } = await renderSessionHook(() => useLatestTest().data, createHistory(2));

  expect(result.current).toBe('scan');
});
