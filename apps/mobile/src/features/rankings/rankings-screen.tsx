import { LEADERBOARD_PERIODS } from '@benchmark/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import { SegmentedControl } from '../../components/segmented-control';
import { TestTabs } from '../../components/test-tabs';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaderboard } from '../../queries/rankings';
import { useRefetchOnFocus } from '../../queries/use-refetch-on-focus';
import { SPACING } from '../../theme/tokens';
import { LeaderboardList } from './leaderboard-list';
import { PERIOD_TEXTS } from './period-texts';
import { RankingsFooter } from './rankings-footer';
import { useRankingsSelection } from './use-rankings-selection';

const PERIOD_OPTIONS = LEADERBOARD_PERIODS.map((value) => ({ value, label: PERIOD_TEXTS[value].label }));

export function RankingsScreen(props: ScreenProps<'Rankings'>): ReactElement {
  const { test, period, selectTest, selectPeriod } = useRankingsSelection(props);
  const leaderboard = useLeaderboard(test, period);
  useRefetchOnFocus(leaderboard.refetch);

  return (
    <Screen
      header={<ScreenHeader title="Rankings" />}
      footer={<RankingsFooter test={test} period={period} leaderboard={leaderboard} />}
    >
      <TestTabs selectedTest={test} onSelect={selectTest} />
      <View style={styles.periods}>
        <SegmentedControl options={PERIOD_OPTIONS} selectedValue={period} onSelect={selectPeriod} />
      </View>
      {/* A new `key` resets the scroll position. */}
      <LeaderboardList key={`${test}:${period}`} test={test} period={period} leaderboard={leaderboard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: SPACING.margin, paddingVertical: SPACING.gap },
});
