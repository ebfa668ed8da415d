import type { Leaderboard, LeaderboardPeriod } from '@benchmark/contracts';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardCaption } from '../../components/card';
import { Notice } from '../../components/notice';
import type { CachedResource } from '../../queries/cached-resource';
import { useCurrentDate } from '../../services/use-current-date';
import { formatDayAndTime } from '../../text/dates';
import { formatCount } from '../../text/numbers';
import { SPACING } from '../../theme/tokens';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { PERIOD_TEXTS } from './period-texts';

interface LeaderboardCaptionProps {
  period: LeaderboardPeriod;
  leaderboard: CachedResource<Leaderboard>;
}

function formatFetchTime(fetchedAt: Date, now: Date): string {
  return differenceInMinutes(now, fetchedAt) < 1 ? 'Just now' : formatDayAndTime(fetchedAt, now);
}

/** Says what the list holds and how current it is. */
export function LeaderboardCaption({ period, leaderboard }: LeaderboardCaptionProps): ReactElement {
  const now = useCurrentDate();
  const { isNarrow } = useScreenMetrics();
  const { data, fetchedAt, hasFailed, isFetching, refetch } = leaderboard;
  const { scope } = PERIOD_TEXTS[period];
  return (
    <View style={styles.container}>
      {hasFailed && fetchedAt !== null && (
        <Notice
          icon={CloudOff}
          title="Showing saved rankings"
          message={`Updated: ${formatDayAndTime(fetchedAt, now)}`}
          action={{ label: isFetching ? 'Retrying…' : 'Retry', onPress: () => void refetch() }}
        />
      )}
      <View style={styles.caption}>
        <CardCaption
          title={data === undefined ? scope : `${scope} · ${formatCount(data.playerCount, 'player')}`}
          detail={isNarrow || hasFailed || fetchedAt === null ? undefined : formatFetchTime(fetchedAt, now)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  caption: { paddingHorizontal: SPACING.tiny },
});
