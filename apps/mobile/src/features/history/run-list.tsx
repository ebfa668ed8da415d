import type { TestId } from '@benchmark/engine';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListCell } from '../../components/list-cell';
import { MessageState } from '../../components/message-state';
import { SectionLabel } from '../../components/section-label';
import { useRunHistory, type HistoryStatistics } from '../../queries/history';
import { useCurrentDate } from '../../services/use-current-date';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { HistorySkeleton } from './history-skeleton';
import { RunRow } from './run-row';
import { StatisticsCard } from './statistics-card';

interface RunListProps {
  test: TestId;
  /** Undefined while loading. */
  statistics: HistoryStatistics | undefined;
  bottomPadding: number;
  onOpenRun: (runId: string) => void;
}

export function RunList({ test, statistics, bottomPadding, onOpenRun }: RunListProps): ReactElement {
  const palette = usePalette();
  const now = useCurrentDate();
  const { data: runs, hasNextPage, isFetching, fetchNextPage } = useRunHistory(test);
  const [runCountAtEnd, setRunCountAtEnd] = useState<number | null>(null);
  const needsNextPage = hasNextPage && runCountAtEnd === runs?.length;

  // `onEndReached` fires once. The request waits for a refetch in progress, which it would otherwise cancel.
  useEffect(() => {
    if (needsNextPage && !isFetching) {
      void fetchNextPage();
    }
  }, [needsNextPage, isFetching, fetchNextPage]);

  if (runs === undefined || statistics === undefined) {
    return <HistorySkeleton />;
  }

  return (
    <FlatList
      data={runs}
      keyExtractor={(run) => run.id}
      renderItem={({ item: run, index }) => (
        <ListCell index={index} count={statistics.runCount}>
          <RunRow run={run} now={now} onPress={() => onOpenRun(run.id)} />
        </ListCell>
      )}
      onEndReached={() => setRunCountAtEnd(runs.length)}
      ListHeaderComponent={
        runs.length === 0 ? undefined : (
          <View style={styles.header}>
            <StatisticsCard test={test} statistics={statistics} />
            <SectionLabel>Newest first</SectionLabel>
          </View>
        )
      }
      ListEmptyComponent={
        <MessageState
          icon={ChartSpline}
          hue={palette.testHues[test]}
          title="No runs yet"
          message={`Your ${TEST_DESCRIPTIONS[test].name} runs will be listed here, with your best and your trend.`}
        />
      }
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.margin },
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
