import { getScoreScale, type TestId } from '@benchmark/engine';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { max, median, min } from 'simple-statistics';
import { Card } from '../../components/card';
import { MessageState } from '../../components/message-state';
import { Statistic, StatisticRow } from '../../components/statistic';
import { Text } from '../../components/text';
import type { HistoryStatistics } from '../../queries/history';
import { useCurrentDate } from '../../services/use-current-date';
import { formatDay } from '../../text/dates';
import { formatCount, formatInteger, formatScoreValue } from '../../text/numbers';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { MIN_TREND_SCORE_COUNT } from './trend';
import { TrendChart } from './trend-chart';

/** Three longer values do not fit one row at the title size. */
const MAX_TITLE_VALUE_LENGTH = 5;

interface QuantityProps {
  value: string;
  unit?: string;
  detail?: string;
  isCompact: boolean;
}

function Quantity({ value, unit, detail, isCompact }: QuantityProps): ReactElement {
  return (
    <>
      <View style={styles.quantity}>
        <Text variant={isCompact ? 'heading' : 'title'}>{value}</Text>
        <Text variant={isCompact ? 'caption' : 'callout'} weight="medium" isMuted>
          {unit}
        </Text>
      </View>
      <Text variant="caption" isMuted>
        {detail}
      </Text>
    </>
  );
}

/** The median of an even number of counts can be a half, which rounding would misstate. */
function formatMedian(test: TestId, scores: number[]): string {
  const { unit } = getScoreScale(test);
  return unit === 'cells' || unit === 'targets' ? String(median(scores)) : formatScoreValue(test, median(scores));
}

function formatRange(test: TestId, scores: number[]): string {
  return `${formatScoreValue(test, min(scores))}–${formatScoreValue(test, max(scores))}`;
}

export function StatisticsCard({ test, statistics }: { test: TestId; statistics: HistoryStatistics }): ReactElement {
  const palette = usePalette();
  const now = useCurrentDate();
  const { isNarrow } = useScreenMetrics();
  const { best, runCount, recentScores, trend } = statistics;
  if (best === null) {
    return (
      <Card style={styles.messageCard}>
        <MessageState
          icon={ChartSpline}
          hue={palette.testHues[test]}
          title={`${formatCount(runCount, 'run')}, none ranked yet`}
          message="Practice, challenge, restarted and rejected runs don’t count towards your best or your trend."
        />
      </Card>
    );
  }

  const { unit } = getScoreScale(test);
  const medianValue = formatMedian(test, recentScores);
  const hasRange = recentScores.length > 1;
  const range = formatRange(test, recentScores);
  const hasLongValues = medianValue.length > MAX_TITLE_VALUE_LENGTH;
  const isCompact = isNarrow || hasLongValues;
  const rangeDetail = isNarrow && hasLongValues ? range : `Range ${range}`;
  return (
    <Card>
      <StatisticRow>
        <Statistic label="Best">
          <Quantity
            value={formatScoreValue(test, best.score)}
            unit={unit}
            detail={formatDay(new Date(best.startedAt), now)}
            isCompact={isCompact}
          />
        </Statistic>
        <Statistic label={hasRange ? `Last ${recentScores.length}, median` : 'Median'}>
          <Quantity value={medianValue} unit={unit} detail={hasRange ? rangeDetail : undefined} isCompact={isCompact} />
        </Statistic>
        <Statistic label="Runs">
          <Quantity value={formatInteger(runCount)} isCompact={isCompact} />
        </Statistic>
      </StatisticRow>
      <TrendChart test={test} runs={trend} />
      {trend.length < MIN_TREND_SCORE_COUNT && (
        <Text variant="caption" isMuted>
          A trend line appears after {MIN_TREND_SCORE_COUNT} ranked runs.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  messageCard: { padding: 0 },
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
