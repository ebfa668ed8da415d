import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { MessageState } from '../../components/message-state';
import { Notice } from '../../components/notice';
import { useRefreshControl } from '../../components/use-refresh-control';
import { useSentChallenges, type SentChallenges } from '../../queries/challenges';
import { useRefetchOnFocus } from '../../queries/use-refetch-on-focus';
import { useCurrentDate } from '../../services/use-current-date';
import { formatDayAndTime } from '../../text/dates';
import { SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { listStyles } from './list-styles';
import { SentChallengeCard, SentChallengeSkeleton } from './sent-challenge-card';

function EmptySentList({ sentChallenges }: { sentChallenges: SentChallenges }): ReactElement {
  const palette = usePalette();
  const { data, isLoading, isFetching, refetch } = sentChallenges;
  if (isLoading) {
    return (
      <View accessible role="progressbar" aria-label="Loading sent challenges" style={styles.skeleton}>
        <SentChallengeSkeleton />
        <SentChallengeSkeleton />
        <SentChallengeSkeleton />
      </View>
    );
  }
  if (data === undefined) {
    return (
      <MessageState
        icon={CloudOff}
        title="Challenges unavailable"
        message="Your friends’ results come from the server. Check your connection and try again."
      >
        <Button
          label="Retry"
          variant="secondary"
          isCompact
          isBusy={isFetching}
          onPress={() => void refetch()}
          style={styles.retry}
        />
      </MessageState>
    );
  }
  return (
    <MessageState
      icon={Send}
      hue={palette.testHues.visual}
      title="No challenges sent"
      message="Take a test, then tap “Challenge a friend”. Their result on the same board will show here."
    />
  );
}

export function SentChallengeList(): ReactElement {
  const now = useCurrentDate();
  const sentChallenges = useSentChallenges();
  const { data, fetchedAt, hasFailed, refetch, unseenCountByChallengeId } = sentChallenges;
  const refreshControl = useRefreshControl(refetch);
  useRefetchOnFocus(refetch);

  // Results are marked as seen on unmount, so that "New" stays on them for the whole visit.
  const markResultsSeen = useEffectEvent(sentChallenges.markResultsSeen);
  useEffect(() => () => markResultsSeen(), []);

  return (
    <FlatList
      data={data}
      keyExtractor={(challenge) => challenge.id}
      renderItem={({ item: challenge }) => (
        <SentChallengeCard challenge={challenge} unseenCount={unseenCountByChallengeId[challenge.id] ?? 0} now={now} />
      )}
      ListHeaderComponent={
        hasFailed && fetchedAt !== null ? (
          <Notice
            icon={CloudOff}
            title="Couldn’t check for results"
            message={`Last updated: ${formatDayAndTime(fetchedAt, now)}`}
            action={{ label: 'Retry', onPress: () => void refetch() }}
          />
        ) : undefined
      }
      ListEmptyComponent={<EmptySentList sentChallenges={sentChallenges} />}
      refreshControl={refreshControl}
      contentContainerStyle={listStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.gap },
  retry: { marginTop: SPACING.small, paddingHorizontal: SPACING.large },
});
