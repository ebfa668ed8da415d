import type { TestId } from '@benchmark/engine';
import Activity from 'lucide-react-native/icons/activity';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '../../../components/action-row';
import { RowGroup } from '../../../components/row-group';
import { ScrollScreen } from '../../../components/screen';
import { ScreenHeader } from '../../../components/screen-header';
import { SectionLabel } from '../../../components/section-label';
import { TestTabs } from '../../../components/test-tabs';
import type { ScreenProps } from '../../../navigation/routes';
import { useLatestTest } from '../../../queries/history';
import { SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/use-palette';
import { FormulaCard } from './formula-card';
import { LatencyCard } from './latency-card';
import { PercentileCard } from './percentile-card';
import { VerificationCard } from './verification-card';

/** Opens on the formula of the most recently played test. */
export function MeasurementScreen({ navigation }: ScreenProps<'Measurement'>): ReactElement {
  const palette = usePalette();
  const latestTest = useLatestTest().data;
  const [selectedTest, setSelectedTest] = useState<TestId | null>(null);
  const test = selectedTest ?? latestTest ?? 'reaction';
  const hue = palette.testHues[test];
  return (
    <ScrollScreen header={<ScreenHeader title="How scores are measured" />}>
      <SectionLabel>The score</SectionLabel>
      <View style={styles.fullWidth}>
        <TestTabs selectedTest={test} onSelect={setSelectedTest} />
      </View>
      <FormulaCard test={test} />
      <SectionLabel>The percentile</SectionLabel>
      <PercentileCard hue={hue} />
      <SectionLabel>Verification</SectionLabel>
      <VerificationCard />
      <SectionLabel>Device latency</SectionLabel>
      <LatencyCard hue={hue} />
      <RowGroup>
        <ActionRow icon={Activity} label="Run the timing check" onPress={() => navigation.navigate('TimingCheck')} />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.margin },
});
