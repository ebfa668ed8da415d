import { getScoreScale, type TestId } from '@benchmark/engine';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DetailRow } from '../../components/detail-row';
import { RowGroup } from '../../components/row-group';
import { Text } from '../../components/text';
import { usePersonalBests } from '../../queries/runs';
import { formatScore } from '../../text/numbers';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { usePercentile } from '../result/use-percentile';

function formatPersonalBest(test: TestId, score: number | null, percentile: number | null): string {
  if (score === null) {
    return 'Not taken yet';
  }
  return percentile === null ? formatScore(test, score) : `${formatScore(test, score)} · ahead of ${percentile}%`;
}

/** The name and rules of `test`, and what its score means. Its parent sets the gap between them. */
export function TestSummary({ test }: { test: TestId }): ReactElement {
  const { name, rules, scoreMeaning, duration } = TEST_DESCRIPTIONS[test];
  const { higherIsBetter } = getScoreScale(test);
  const DirectionIcon = higherIsBetter ? ArrowUp : ArrowDown;
  const hue = usePalette().testHues[test];
  const { isNarrow } = useScreenMetrics();
  const bestScore = usePersonalBests().data?.[test]?.score ?? null;
  const percentile = usePercentile(test, bestScore);
  return (
    <>
      <Text role="heading" variant={isNarrow ? 'heading' : 'title'} style={styles.title}>
        {name}
      </Text>
      <Text variant={isNarrow ? 'callout' : 'body'} style={styles.rules}>
        {rules}
      </Text>
      <RowGroup>
        <DetailRow label="Score" value={scoreMeaning} />
        <DetailRow
          label="Ranking"
          value={higherIsBetter ? 'Higher is better' : 'Lower is better'}
          icon={<DirectionIcon color={hue} size={SIZE.smallIcon} />}
        />
        <DetailRow label="Takes" value={duration} />
        <DetailRow label="Your best" value={formatPersonalBest(test, bestScore, percentile)} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.tiny, marginBottom: -SPACING.tiny },
  rules: { marginBottom: SPACING.small },
});
