import type { Leaderboard } from '@benchmark/contracts';
import { getDailyChallenge } from '@benchmark/engine';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { useRootNavigation } from '../../navigation/routes';
import type { CachedResource } from '../../queries/cached-resource';
import { useDailyAttempt } from '../../queries/daily';
import { useCurrentDate } from '../../services/use-current-date';
import { useSyncStatus } from '../../sync/use-sync';
import { getTintColor } from '../../theme/colors';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { EntryRow, EntryRowSkeleton } from './entry-row';
import { PERIOD_TEXTS } from './period-texts';
import type { RankingsSelection } from './use-rankings-selection';

interface RankingsFooterProps extends RankingsSelection {
  leaderboard: CachedResource<Leaderboard>;
}

interface NotRankedPrompt {
  message: string;
  actionLabel: string;
  runAction: () => void;
}

/** Why the player has no entry, and the action that leads to one. */
function useNotRankedPrompt({ test, period }: RankingsSelection): NotRankedPrompt {
  const navigation = useRootNavigation();
  const { waitingCount, retryNow } = useSyncStatus();
  const dailyAttempt = useDailyAttempt(getDailyChallenge(useCurrentDate()).date).data;
  const message = PERIOD_TEXTS[period].notRankedMessage;
  const openDailyIntro = (): void => navigation.navigate('DailyIntro');

  if (waitingCount > 0) {
    return { message: 'Runs are ranked once they sync.', actionLabel: 'Sync now', runAction: retryNow };
  }
  if (period !== 'daily') {
    return { message, actionLabel: 'Take the test', runAction: () => navigation.navigate('TestIntro', { test }) };
  }
  if (dailyAttempt !== undefined && dailyAttempt.status !== 'none') {
    return { message: 'Today’s attempt is used.', actionLabel: 'Practice', runAction: openDailyIntro };
  }
  return { message, actionLabel: 'Play the daily', runAction: openDailyIntro };
}

/** The player's own row, or the action that applies while there is none. */
export function RankingsFooter({ test, period, leaderboard }: RankingsFooterProps): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useScreenMetrics();
  const { message, actionLabel, runAction } = useNotRankedPrompt({ test, period });
  const { data, isLoading, isFetching, refetch } = leaderboard;
  const neutralColors = { backgroundColor: palette.surface, borderColor: palette.border };

  if (isLoading) {
    return (
      <View style={[styles.pinnedRow, neutralColors]}>
        <EntryRowSkeleton />
      </View>
    );
  }
  if (data === undefined) {
    return <Button label="Try again" icon={RefreshCw} isBusy={isFetching} onPress={() => void refetch()} />;
  }
  if (data.ownEntry !== null) {
    const hue = palette.testHues[test];
    return (
      <View style={[styles.pinnedRow, { backgroundColor: getTintColor(palette, hue), borderColor: hue }]}>
        <EntryRow entry={data.ownEntry} title="You" />
      </View>
    );
  }
  if (data.entries.length === 0) {
    return <Button label={actionLabel} icon={Play} onPress={runAction} />;
  }
  return (
    <View style={[styles.pinnedRow, styles.prompt, !hasLargeText && styles.inlinePrompt, neutralColors]}>
      <View style={styles.promptTexts}>
        <Text variant="callout" weight="semibold">
          You’re not ranked
        </Text>
        {!hasLargeText && (
          <Text variant="caption" isMuted>
            {message}
          </Text>
        )}
      </View>
      <Button label={actionLabel} isCompact onPress={runAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  pinnedRow: { paddingHorizontal: SPACING.margin - 1, paddingVertical: 2, borderRadius: RADIUS.card, borderWidth: 1 },
  prompt: { minHeight: SIZE.button, gap: SPACING.small, paddingVertical: SPACING.small, paddingRight: SPACING.small },
  inlinePrompt: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  promptTexts: { flexShrink: 1 },
});
