import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { TestId } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/row-group';
import { ScoreValue } from '../../components/score-value';
import { SectionLabel } from '../../components/section-label';
import { TestIcon } from '../../components/test-icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { Attempt } from '../../database/attempts';
import { useRootNavigation } from '../../navigation/routes';
import { useRecentDailies } from '../../queries/daily';
import { formatDailyDate } from '../../text/dates';
import { formatScore } from '../../text/numbers';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';

const ICON_SIZE = 28;
const UNSCORED_LABELS = { none: 'Not played', deleted: 'Deleted' };

interface RecentDailyRowProps {
  dateLabel: string;
  test: TestId;
  attempt: Attempt;
}

function RecentDailyRow({ dateLabel, test, attempt }: RecentDailyRowProps): ReactElement {
  const navigation = useRootNavigation();
  const palette = usePalette();
  const { hasLargeText } = useScreenMetrics();
  const testName = TEST_DESCRIPTIONS[test].name;
  const content = (
    <>
      <TestIcon test={test} size={ICON_SIZE} />
      <View style={[styles.content, !hasLargeText && styles.inlineContent]}>
        <View style={styles.texts}>
          <Text variant="callout" weight="medium">
            {testName}
          </Text>
          <Text variant="caption" isMuted>
            {dateLabel}
          </Text>
        </View>
        {attempt.status === 'played' ? (
          <ScoreValue test={test} score={attempt.run.score} variant="body" isTabular />
        ) : (
          <Text variant="caption" isMuted>
            {UNSCORED_LABELS[attempt.status]}
          </Text>
        )}
      </View>
    </>
  );
  if (attempt.status !== 'played') {
    return (
      <View accessible aria-label={`${dateLabel}, ${testName}: ${UNSCORED_LABELS[attempt.status]}`} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={`${dateLabel}, ${testName}: ${formatScore(test, attempt.run.score)}`}
      onPress={() => navigation.navigate('Result', { runId: attempt.run.id })}
      style={styles.row}
    >
      {content}
      <ChevronRight color={palette.mutedText} size={SIZE.smallIcon} />
    </Touchable>
  );
}

/** The seven dailies that end with the UTC date `today`. A played one opens its result. */
export function RecentDailies({ today }: { today: string }): ReactElement | null {
  const { data: dailies } = useRecentDailies(today);
  if (dailies === undefined) {
    return null;
  }
  return (
    <>
      <SectionLabel>Last seven dailies</SectionLabel>
      <RowGroup>
        {dailies.map(({ date, test, attempt }) => (
          <RecentDailyRow
            key={date}
            dateLabel={date === today ? 'Today' : formatDailyDate(date)}
            test={test}
            attempt={attempt}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.gap },
  content: { flex: 1 },
  inlineContent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.gap },
  texts: { flexShrink: 1 },
});
