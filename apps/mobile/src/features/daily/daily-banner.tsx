import { getDailyChallenge } from '@benchmark/engine';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Skeleton } from '../../components/skeleton';
import { TestIcon } from '../../components/test-icon';
import { Text } from '../../components/text';
import { TintedCard } from '../../components/tinted-card';
import type { Attempt } from '../../database/attempts';
import { useRootNavigation } from '../../navigation/routes';
import { useDailyAttempt } from '../../queries/daily';
import { useCurrentDate } from '../../services/use-current-date';
import { formatDailyDate } from '../../text/dates';
import { formatScore } from '../../text/numbers';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { formatTimeUntilNextDaily } from './daily-text';

const ICON_SIZE = 56;
const BUTTON_WIDTH = 112;

function AttemptStatus({ attempt }: { attempt: Attempt | undefined }): ReactElement {
  if (attempt === undefined || attempt.status === 'none') {
    return (
      <Text variant="caption" isMuted>
        Same board for everyone. One attempt.
      </Text>
    );
  }
  const score = attempt.status === 'played' ? formatScore(attempt.run.test, attempt.run.score) : 'Score deleted';
  return (
    <Text variant="caption" isMuted>
      <Text variant="caption" weight="semibold">
        Played ✓ {score}
      </Text>
      {' · now practice'}
    </Text>
  );
}

/** Reads only the clock and the local database, so it works offline. */
export function DailyBanner(): ReactElement {
  const navigation = useRootNavigation();
  const now = useCurrentDate();
  const { date, test } = getDailyChallenge(now);
  const { data: attempt } = useDailyAttempt(date);
  const hue = usePalette().testHues[test];
  const { isNarrow, hasLargeText } = useScreenMetrics();
  const isPractice = attempt?.status !== 'none';
  return (
    <TintedCard hue={hue} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="caption" weight="semibold" color={hue}>
            Daily challenge · {formatDailyDate(date)}
          </Text>
          <Text role="heading" variant="heading">
            {TEST_DESCRIPTIONS[test].name}
          </Text>
          <AttemptStatus attempt={attempt} />
        </View>
        {!isNarrow && !hasLargeText && <TestIcon test={test} size={ICON_SIZE} />}
      </View>
      <View style={hasLargeText ? styles.column : styles.row}>
        {attempt === undefined ? (
          <Skeleton width={BUTTON_WIDTH} height={SIZE.touchTarget} radius={RADIUS.pill} />
        ) : (
          <Button
            label={isPractice ? 'Practice' : 'Play'}
            icon={isPractice ? Repeat : Play}
            isCompact
            onPress={() => navigation.navigate('DailyIntro')}
            style={styles.button}
          />
        )}
        <Text variant="caption" isMuted isTabular style={!hasLargeText && styles.countdown}>
          {['New board in', formatTimeUntilNextDaily(now)].join(isNarrow ? '\n' : ' ')}
        </Text>
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.margin, gap: SPACING.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  column: { gap: SPACING.small },
  texts: { flex: 1, gap: 2 },
  button: { minWidth: BUTTON_WIDTH },
  countdown: { flex: 1, textAlign: 'right' },
});
