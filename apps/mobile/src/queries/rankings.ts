import { distributionsSchema, leaderboardSchema, type Leaderboard, type LeaderboardPeriod } from '@benchmark/contracts';
import { getDailyChallenge, type Distribution, type TestId } from '@benchmark/engine';
import { useServices } from '../services/services-context';
import { useCachedResource, type CachedResource } from './cached-resource';

export function useDistributions(): CachedResource<Distribution[]> {
  return useCachedResource({
    key: 'distributions',
    schema: distributionsSchema,
    fetchData: (apiClient, token) => apiClient.getDistributions(token),
  });
}

export function useLeaderboard(test: TestId, period: LeaderboardPeriod): CachedResource<Leaderboard> {
  const { clock } = useServices();
  return useCachedResource({
    key: `leaderboard:${test}:${period}`,
    schema: leaderboardSchema,
    fetchData: (apiClient, token) => apiClient.getLeaderboard(token, test, period),
    // A daily ranking from an earlier date belongs to another board.
    isExpired: (fetchedAt) =>
      period === 'daily' && getDailyChallenge(fetchedAt).date !== getDailyChallenge(clock.getCurrentDate()).date,
  });
}
