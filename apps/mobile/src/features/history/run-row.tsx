import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRunStatusLabel, RunStatusChip } from '../../components/run-status-chip';
import { ScoreValue } from '../../components/score-value';
import { Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { RunSummary } from '../../database/stored-run';
import { formatDayAndTime } from '../../text/dates';
import { formatScore } from '../../text/numbers';
import { SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { getBoardLabel } from './run-mode';

const ROW_HEIGHT = 66;

interface RunRowProps {
  run: RunSummary;
  now: Date;
  onPress: () => void;
}

export function RunRow({ run, now, onPress }: RunRowProps): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useScreenMetrics();
  const time = formatDayAndTime(new Date(run.startedAt), now);
  const boardLabel = getBoardLabel(run);
  const description = boardLabel === null ? time : `${time} · ${boardLabel}`;
  return (
    <Touchable
      label={`${formatScore(run.test, run.score)}, ${description}, ${getRunStatusLabel(run)}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.content, hasLargeText ? styles.stackedContent : styles.inlineContent]}>
        <View style={!hasLargeText && styles.content}>
          <ScoreValue test={run.test} score={run.score} variant="heading" isTabular />
          <Text variant="caption" isMuted>
            {description}
          </Text>
        </View>
        <RunStatusChip run={run} />
      </View>
      <ChevronRight color={palette.mutedText} size={SIZE.icon} />
    </Touchable>
  );
}

export function RunRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.content, styles.stackedContent]}>
        <Skeleton width="35%" height={SPACING.card} />
        <Skeleton width="50%" height={SPACING.medium} />
      </View>
      <Skeleton width="28%" height={SPACING.large} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    minHeight: ROW_HEIGHT,
    paddingVertical: SPACING.small,
  },
  content: { flex: 1 },
  inlineContent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  stackedContent: { alignItems: 'flex-start', gap: SPACING.small },
});
