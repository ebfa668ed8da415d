import { countEntries, createArray, MIN_DISTRIBUTION_ENTRY_COUNT, type TestId } from '@benchmark/engine';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Illustration } from '../../components/illustration';
import { Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import { useDistributions } from '../../queries/rankings';
import { formatCount } from '../../text/numbers';
import { SPACING, TEXT_STYLES } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { DISTRIBUTION_CHART_HEIGHT, DistributionChart } from './distribution-chart';
import { useDistribution, usePercentile } from './use-percentile';

const SLOTS_PER_ROW = 10;

function CardHeading({ title, caption, detail }: { title: string; caption: string; detail?: string }): ReactElement {
  const { hasLargeText } = useScreenMetrics();
  return (
    <View style={!hasLargeText && styles.inlineHeading}>
      <View style={styles.headingTexts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" isMuted>
          {caption}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="caption" isMuted>
          {detail}
        </Text>
      )}
    </View>
  );
}

/** One slot for each of the players that a curve needs, lit for those who have played. */
function PlayerSlots({ playerCount, hue }: { playerCount: number; hue: string }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.slots}>
      {createArray(MIN_DISTRIBUTION_ENTRY_COUNT, (index) => (
        <View key={index} style={styles.slotCell}>
          <View style={[styles.slot, { backgroundColor: index < playerCount ? hue : palette.surfaceElevated }]} />
        </View>
      ))}
    </View>
  );
}

export function DistributionCard({ test, score }: { test: TestId; score: number }): ReactElement {
  const palette = usePalette();
  const { isLoading } = useDistributions();
  const distribution = useDistribution(test);
  const percentile = usePercentile(test, score);
  if (isLoading) {
    return (
      <Card accessible role="progressbar" aria-label="Loading the curve">
        <Skeleton width="55%" height={TEXT_STYLES.heading.lineHeight + TEXT_STYLES.caption.lineHeight} />
        <Skeleton height={DISTRIBUTION_CHART_HEIGHT} />
      </Card>
    );
  }
  if (distribution === null) {
    return (
      <Card>
        <CardHeading title="Rankings unavailable" caption="Your percentile appears once you’re back online." />
        <View style={styles.placeholder}>
          <Illustration icon={CloudOff} hue={palette.testHues[test]} />
        </View>
      </Card>
    );
  }
  const playerCount = countEntries(distribution.buckets);
  if (percentile === null) {
    return (
      <Card>
        <CardHeading
          title="Not enough players yet"
          caption={`${formatCount(playerCount, 'player')} so far. The curve appears at ${MIN_DISTRIBUTION_ENTRY_COUNT}.`}
        />
        <PlayerSlots playerCount={playerCount} hue={palette.testHues[test]} />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeading
        title={`Ahead of ${percentile}%`}
        caption="of players’ latest runs"
        detail={formatCount(playerCount, 'player')}
      />
      <DistributionChart distribution={distribution} score={score} />
    </Card>
  );
}

const styles = StyleSheet.create({
  inlineHeading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: SPACING.tiny },
  headingTexts: { flexShrink: 1 },
  placeholder: { height: DISTRIBUTION_CHART_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  slots: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  slotCell: {
    width: `${100 / SLOTS_PER_ROW}%`,
    height: DISTRIBUTION_CHART_HEIGHT / (MIN_DISTRIBUTION_ENTRY_COUNT / SLOTS_PER_ROW),
    padding: 3,
  },
  slot: { flex: 1, borderRadius: SPACING.small },
});
