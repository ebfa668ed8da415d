import { calculatePercentile, type Distribution, type TestId } from '@benchmark/engine';
import { useDistributions } from '../../queries/rankings';

/** Null until a distribution has been fetched or read from the cache. */
export function useDistribution(test: TestId): Distribution | null {
  return useDistributions().data?.find((distribution) => distribution.test === test) ?? null;
}

/** Null without a `score`, without a distribution, or under 50 players. */
export function usePercentile(test: TestId, score: number | null): number | null {
  const distribution = useDistribution(test);
  return distribution === null || score === null ? null : calculatePercentile(distribution, score);
}
