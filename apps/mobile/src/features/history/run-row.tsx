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
  const { isNarrow, hasLargeText } = useScreenMetrics();
  // The chip then shares the score's line, which leaves the full width to `description`.
  const isCompact = isNarrow || hasLargeText;
  const time = formatDayAndTime(new Date(run.startedAt), now);
  const boardLabel = getBoardLabel(run);
  const description = boardLabel === null ? time : `${time} · ${boardLabel}`;
  return (
    <Touchable
      label={`${formatScore(run.test, run.score)}, ${description}, ${getRunStatusLabel(run)}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={styles.headline}>
          <ScoreValue test={run.test} score={run.score} variant="heading" isTabular />
          {isCompact && <RunStatusChip run={run} />}
        </View>
        <Text variant="caption" isMuted>
          {description}
        </Text>
      </View>
      {!isCompact && <RunStatusChip run={run} />}
      <ChevronRight color={palette.mutedText} size={SIZE.icon} />
    </Touchable>
  );
}

export function RunRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.content, styles.skeletonLines]}>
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
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  skeletonLines: { gap: SPACING.small },
});
