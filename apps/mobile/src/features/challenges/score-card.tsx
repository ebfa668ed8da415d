import type { TestId } from '@benchmark/engine';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { ScoreValue } from '../../components/score-value';
import { Text } from '../../components/text';
import { TintedCard } from '../../components/tinted-card';
import { formatScore } from '../../text/numbers';
import { SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';

/** The width of a half-width card's content, less the unit beside a long number. */
const MAX_NUMBER_WIDTH = 116;
const NARROW_MAX_NUMBER_WIDTH = 84;

interface ScoreCardProps {
  name: string;
  test: TestId;
  score: number;
  isWinner: boolean;
}

/** One player's half of the head-to-head screen. */
export function ScoreCard({ name, test, score, isWinner }: ScoreCardProps): ReactElement {
  const palette = usePalette();
  const hue = palette.testHues[test];
  const { isNarrow, hasLargeText } = useScreenMetrics();
  const maxNumberWidth = isNarrow ? NARROW_MAX_NUMBER_WIDTH : MAX_NUMBER_WIDTH;
  const label = `${name}: ${formatScore(test, score)}`;
  const content = (
    <>
      <View style={styles.nameRow}>
        <Text variant="callout" weight="medium" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {isWinner && <Crown color={hue} size={SIZE.icon} />}
      </View>
      <ScoreValue
        test={test}
        score={score}
        variant="display"
        maxNumberWidth={hasLargeText ? undefined : maxNumberWidth}
      />
    </>
  );
  if (isWinner) {
    return (
      <TintedCard hue={hue} accessible aria-label={`${label}, winner`} style={[styles.card, { borderColor: hue }]}>
        {content}
      </TintedCard>
    );
  }
  return (
    <Card accessible aria-label={label} style={[styles.card, { borderColor: palette.surface }]}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', flexGrow: 1, padding: SPACING.medium, borderWidth: 1.5 },
  nameRow: { flexDirection: 'row', gap: SPACING.tiny },
  name: { flex: 1 },
});
