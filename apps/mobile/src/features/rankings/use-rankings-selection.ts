import type { LeaderboardPeriod } from '@benchmark/contracts';
import { getDailyChallenge, type TestId } from '@benchmark/engine';
import type { ScreenProps } from '../../navigation/routes';
import { useCurrentDate } from '../../services/use-current-date';

export interface RankingsSelection {
  test: TestId;
  period: LeaderboardPeriod;
}

interface RankingsSelectionControls extends RankingsSelection {
  selectTest: (test: TestId) => void;
  selectPeriod: (period: LeaderboardPeriod) => void;
}

/** Keeps the selection in the route's parameters. The daily period always shows the current UTC date's test. */
export function useRankingsSelection({ navigation, route }: ScreenProps<'Rankings'>): RankingsSelectionControls {
  const dailyTest = getDailyChallenge(useCurrentDate()).test;
  const { test: requestedTest = 'reaction', period = 'all-time' } = route.params ?? {};
  const test = period === 'daily' ? dailyTest : requestedTest;

  function selectTest(nextTest: TestId): void {
    const isLeavingDaily = period === 'daily' && nextTest !== dailyTest;
    navigation.setParams({ test: nextTest, period: isLeavingDaily ? 'all-time' : period });
  }

  function selectPeriod(nextPeriod: LeaderboardPeriod): void {
    navigation.setParams({ test, period: nextPeriod });
  }

  return { test, period, selectTest, selectPeriod };
}
