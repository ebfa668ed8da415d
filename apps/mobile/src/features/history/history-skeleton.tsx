import { createArray } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { RowGroup } from '../../components/row-group';
import { SectionLabel } from '../../components/section-label';
import { Skeleton } from '../../components/skeleton';
import { SPACING, TEXT_STYLES } from '../../theme/tokens';
import { RunRowSkeleton } from './run-row';
import { TREND_CHART_HEIGHT } from './trend-chart';

const ROW_COUNT = 6;
const STATISTICS_HEIGHT = TEXT_STYLES.title.lineHeight + 2 * TEXT_STYLES.caption.lineHeight;

export function HistorySkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading history" style={styles.skeleton}>
      <Card>
        <Skeleton height={STATISTICS_HEIGHT} />
        <Skeleton height={TREND_CHART_HEIGHT} />
      </Card>
      <SectionLabel>Newest first</SectionLabel>
      <RowGroup>
        {createArray(ROW_COUNT, (index) => (
          <RunRowSkeleton key={index} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', gap: SPACING.gap, paddingHorizontal: SPACING.margin },
});
