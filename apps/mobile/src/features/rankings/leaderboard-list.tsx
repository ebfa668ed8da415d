import type { Leaderboard } from '@benchmark/contracts';
import { createArray } from '@benchmark/engine';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListCell } from '../../components/list-cell';
import { MessageState } from '../../components/message-state';
import { RowGroup } from '../../components/row-group';
import { useRefreshControl } from '../../components/use-refresh-control';
import type { CachedResource } from '../../queries/cached-resource';
import { getTintColor } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { EntryRow, EntryRowSkeleton } from './entry-row';
import { LeaderboardCaption } from './leaderboard-caption';
import { PERIOD_TEXTS } from './period-texts';
import type { RankingsSelection } from './use-rankings-selection';

/** Enough rows to fill the tallest phone. */
const SCREEN_ROW_COUNT = 12;

interface LeaderboardListProps extends RankingsSelection {
  leaderboard: CachedResource<Leaderboard>;
}

function EmptyList({ test, period, leaderboard }: LeaderboardListProps): ReactElement {
  const palette = usePalette();
  if (leaderboard.isLoading) {
    return (
      <View accessible role="progressbar" aria-label="Loading rankings">
        <RowGroup>
          {createArray(SCREEN_ROW_COUNT, (index) => (
            <EntryRowSkeleton key={index} />
          ))}
        </RowGroup>
      </View>
    );
  }
  if (leaderboard.data === undefined) {
    return (
      <MessageState
        icon={CloudOff}
        title="Rankings unavailable"
        message="The server can’t be reached. The tests still work, and your runs will sync later."
      />
    );
  }
  return (
    <MessageState
      icon={Trophy}
      hue={palette.testHues[test]}
      title="No scores yet"
      message={PERIOD_TEXTS[period].emptyMessage}
    />
  );
}

export function LeaderboardList({ test, period, leaderboard }: LeaderboardListProps): ReactElement {
  const palette = usePalette();
  const refreshControl = useRefreshControl(leaderboard.refetch);
  const entries = leaderboard.data?.entries ?? [];
  const hasCaption = leaderboard.isLoading || leaderboard.data !== undefined;

  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.runId}
      initialNumToRender={SCREEN_ROW_COUNT}
      renderItem={({ item: entry, index }) => (
        <ListCell
          index={index}
          count={entries.length}
          backgroundColor={entry.isOwn ? getTintColor(palette, palette.testHues[test]) : undefined}
        >
          <EntryRow entry={entry} />
        </ListCell>
      )}
      ListHeaderComponent={hasCaption ? <LeaderboardCaption period={period} leaderboard={leaderboard} /> : undefined}
      ListEmptyComponent={<EmptyList test={test} period={period} leaderboard={leaderboard} />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.margin, paddingBottom: SPACING.margin },
});
