import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { MessageState } from '../../components/message-state';
import { useReceivedChallenges } from '../../queries/received-challenges';
import { useCurrentDate } from '../../services/use-current-date';
import { usePalette } from '../../theme/use-palette';
import { listStyles } from './list-styles';
import { ReceivedChallengeRow } from './received-challenge-row';

export function ReceivedChallengeList(): ReactElement | null {
  const palette = usePalette();
  const now = useCurrentDate();
  const { data: challenges } = useReceivedChallenges();
  if (challenges === undefined) {
    return null;
  }
  return (
    <FlatList
      data={challenges}
      keyExtractor={(challenge) => challenge.id}
      renderItem={({ item: challenge }) => <ReceivedChallengeRow challenge={challenge} now={now} />}
      ListEmptyComponent={
        <MessageState
          icon={Inbox}
          hue={palette.testHues.scan}
          title="No challenges received"
          message="Open a friend’s link, or enter its code. The ones you open are kept here."
        />
      }
      contentContainerStyle={listStyles.content}
    />
  );
}
