import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Chip } from '../../components/chip';
import { TestIcon } from '../../components/test-icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { ReceivedChallenge } from '../../database/received-challenges';
import { useRootNavigation } from '../../navigation/routes';
import { formatDay } from '../../text/dates';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { getVerdict, VERDICT_LABELS } from './verdict';
import { VerdictChip } from './verdict-chip';

const ICON_SIZE = 32;
const STATUS_LABELS = {
  ...VERDICT_LABELS,
  open: 'Not played',
  expired: 'Expired',
  deleted: 'Deleted',
  rejected: 'Not counted',
};

/** `expired` is by the phone's clock and only a hint: the server decides when the row is opened. */
function getReceivedStatus(challenge: ReceivedChallenge, now: Date): keyof typeof STATUS_LABELS {
  const { test, sender, attempt, expiresAt } = challenge;
  if (sender === null || attempt.status === 'deleted') {
    return 'deleted';
  }
  if (attempt.status === 'played') {
    return attempt.run.status === 'rejected' ? 'rejected' : getVerdict(test, attempt.run.score, sender.score);
  }
  return new Date(expiresAt) <= now ? 'expired' : 'open';
}

export function ReceivedChallengeRow({ challenge, now }: { challenge: ReceivedChallenge; now: Date }): ReactElement {
  const navigation = useRootNavigation();
  const palette = usePalette();
  const { isNarrow, hasLargeText } = useScreenMetrics();
  const { test, attempt } = challenge;
  const status = getReceivedStatus(challenge, now);
  const senderName = challenge.sender?.name ?? 'A friend';
  const description = `${TEST_DESCRIPTIONS[test].name} · ${formatDay(new Date(challenge.openedAt), now)}`;

  function openChallenge(): void {
    if (attempt.status === 'played') {
      navigation.navigate('HeadToHead', { runId: attempt.run.id });
    } else {
      navigation.navigate('ChallengeIntro', { challengeId: challenge.id });
    }
  }

  return (
    <Touchable label={`${senderName}, ${description}, ${STATUS_LABELS[status]}`} onPress={openChallenge}>
      <Card style={styles.card}>
        {!hasLargeText && <TestIcon test={test} size={ICON_SIZE} />}
        <View style={isNarrow || hasLargeText ? styles.column : styles.row}>
          <View style={styles.texts}>
            <Text weight="medium" numberOfLines={1} isMuted={challenge.sender === null}>
              {senderName}
            </Text>
            <Text variant="caption" isMuted>
              {description}
            </Text>
          </View>
          <View style={styles.status}>
            {status === 'win' || status === 'loss' || status === 'tie' ? (
              <VerdictChip verdict={status} />
            ) : (
              <Chip
                label={STATUS_LABELS[status]}
                hue={status === 'open' ? palette.testHues[test] : palette.mutedText}
              />
            )}
          </View>
        </View>
        <ChevronRight color={palette.mutedText} size={SIZE.smallIcon} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.margin, paddingRight: SPACING.medium },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.small },
  column: { flex: 1, gap: SPACING.small },
  texts: { flexShrink: 1 },
  status: { flexDirection: 'row' },
});
