import type { TestId } from '@benchmark/engine';
import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { Screen, useBottomPadding } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import { TestTabs } from '../../components/test-tabs';
import type { ScreenProps } from '../../navigation/routes';
import { useHistoryStatistics, useLatestTest } from '../../queries/history';
import { SPACING } from '../../theme/tokens';
import { RunList } from './run-list';
import { MIN_TREND_SCORE_COUNT } from './trend';

interface TestHistoryProps extends Pick<ScreenProps<'History'>, 'navigation'> {
  test: TestId;
}

function TestHistory({ test, navigation }: TestHistoryProps): ReactElement {
  const statistics = useHistoryStatistics(test).data;
  const bottomPadding = useBottomPadding();
  const hasFewRuns = statistics !== undefined && statistics.trend.length < MIN_TREND_SCORE_COUNT;

  function openRun(runId: string): void {
    // Deleting the run can change the most recently played test; the parameter keeps `test` selected.
    navigation.setParams({ test });
    navigation.navigate('RunDetail', { runId });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="History"
          action={
            <IconButton icon={Download} label="Export my runs" onPress={() => navigation.navigate('ExportRuns')} />
          }
        />
      }
      footer={
        hasFewRuns && (
          <Button label="Take the test" icon={Play} onPress={() => navigation.navigate('TestIntro', { test })} />
        )
      }
    >
      <View style={styles.tabs}>
        <TestTabs selectedTest={test} onSelect={(nextTest) => navigation.setParams({ test: nextTest })} />
      </View>
      <RunList
        key={test}
        test={test}
        statistics={statistics}
        bottomPadding={hasFewRuns ? SPACING.margin : bottomPadding}
        onOpenRun={openRun}
      />
    </Screen>
  );
}

/** Without a `test` parameter, it opens on the most recently played test. */
export function HistoryScreen({ navigation, route }: ScreenProps<'History'>): ReactElement {
  const latestTest = useLatestTest().data;
  const test = route.params?.test ?? latestTest;
  if (test === undefined) {
    return <Screen header={<ScreenHeader title="History" />}>{null}</Screen>;
  }
  return <TestHistory test={test ?? 'reaction'} navigation={navigation} />;
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: SPACING.gap },
});
