import { TEST_IDS, type TestId } from '@benchmark/engine';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { findBestRun, listRankedScores, type TrendPoint } from '../database/ranked-runs';
import { countRuns, findLatestTest, listRunSummaries, type RunPage } from '../database/runs';
import type { RunSummary } from '../database/stored-run';
import { useSession } from '../session/session-context';
import { LOCAL_QUERY_KEY } from './query-client';
import { LOCAL_QUERY_OPTIONS, useLocalQuery } from './use-local-query';

const RECENT_SCORE_COUNT = 10;
const TREND_POINT_COUNT = 100;

export interface HistoryStatistics {
  best: RunSummary | null;
  /** Counts every stored run, ranked or not. */
  runCount: number;
  /** The last 10 ranked scores, oldest first. */
  recentScores: number[];
  /** The last 100 ranked runs, oldest first. */
  trend: TrendPoint[];
}

function flattenPages({ pages }: InfiniteData<RunPage<RunSummary>>): RunSummary[] {
  return pages.flatMap((page) => page.runs);
}

/** Newest first. `data` holds the runs of every page that has been fetched. */
export function useRunHistory(test: TestId): UseInfiniteQueryResult<RunSummary[]> {
  const { database } = useSession();
  return useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_KEY, 'history', test],
    queryFn: ({ pageParam }) => listRunSummaries(database, test, pageParam),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

export function useHistoryStatistics(test: TestId): UseQueryResult<HistoryStatistics> {
  return useLocalQuery(['history-statistics', test], async (database) => {
    const trend = await listRankedScores(database, test, TREND_POINT_COUNT);
    return {
      best: await findBestRun(database, test),
      runCount: await countRuns(database, [test]),
      recentScores: trend.slice(-RECENT_SCORE_COUNT).map((point) => point.score),
      trend,
    };
  });
}

export function useTotalRunCount(): UseQueryResult<number> {
  return useLocalQuery(['total-run-count'], (database) => countRuns(database, TEST_IDS));
}

/** The test of the run that was stored last. */
export function useLatestTest(): UseQueryResult<TestId | null> {
  return useLocalQuery(['latest-test'], findLatestTest);
}
