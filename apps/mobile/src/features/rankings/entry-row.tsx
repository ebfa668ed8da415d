import type { LeaderboardEntry } from '@benchmark/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScoreValue } from '../../components/score-value';
import { Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import { formatInteger, formatScore } from '../../text/numbers';
import { getTintColor } from '../../theme/colors';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';

const MAX_HIGHLIGHTED_RANK = 3;
const RANK_BADGE_SIZE = 30;
const MAX_RANK_FONT_SCALE = 1.3;

interface EntryRowProps {
  entry: LeaderboardEntry;
  /** Replaces the entry's display name. */
  title?: string;
}

function RankBadge({ entry }: { entry: LeaderboardEntry }): ReactElement {
  const palette = usePalette();
  const hue = palette.testHues[entry.test];
  const isHighlighted = entry.rank <= MAX_HIGHLIGHTED_RANK;
  return (
    <View style={[styles.rank, isHighlighted && { backgroundColor: getTintColor(palette, hue) }]}>
      <Text
        variant="callout"
        weight="semibold"
        color={isHighlighted || entry.isOwn ? hue : palette.mutedText}
        isTabular
        maxFontSizeMultiplier={MAX_RANK_FONT_SCALE}
      >
        {formatInteger(entry.rank)}
      </Text>
    </View>
  );
}

export function EntryRow({ entry, title = entry.displayName }: EntryRowProps): ReactElement {
  const { isNarrow, hasLargeText } = useScreenMetrics();
  const { test, rank, score, isRepeatBoard } = entry;
  const label = `Rank ${formatInteger(rank)}, ${title}, ${formatScore(test, score)}`;
  return (
    <View accessible aria-label={isRepeatBoard ? `${label}, restarted` : label} style={styles.row}>
      <RankBadge entry={entry} />
      <View style={[styles.content, !hasLargeText && styles.inlineContent]}>
        <View style={styles.name}>
          <Text variant={isNarrow ? 'callout' : 'body'} weight="medium" numberOfLines={1}>
            {title}
          </Text>
          {isRepeatBoard && (
            <Text variant="caption" isMuted>
              Restarted
            </Text>
          )}
        </View>
        <ScoreValue test={test} score={score} variant={isNarrow ? 'body' : 'heading'} isTabular />
      </View>
    </View>
  );
}

export function EntryRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={RANK_BADGE_SIZE} height={RANK_BADGE_SIZE} radius={RADIUS.pill} />
      <View style={[styles.content, styles.inlineContent]}>
        <Skeleton width="45%" height={SPACING.margin} />
        <Skeleton width="22%" height={SPACING.card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZE.button,
    paddingVertical: SPACING.tiny,
  },
  rank: {
    minWidth: RANK_BADGE_SIZE,
    minHeight: RANK_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  content: { flex: 1 },
  inlineContent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.small },
  name: { flexShrink: 1 },
});
