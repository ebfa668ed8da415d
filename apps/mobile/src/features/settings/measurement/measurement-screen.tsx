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
import { SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/use-palette';
import { FormulaCard } from './formula-card';
import { LatencyCard } from './latency-card';
import { PercentileCard } from './percentile-card';
import { VerificationCard } from './verification-card';

export function MeasurementScreen({ navigation }: ScreenProps<'Measurement'>): ReactElement {
  const palette = usePalette();
  const [test, setTest] = useState<TestId>('reaction');
  const hue = palette.testHues[test];
  return (
    <ScrollScreen header={<ScreenHeader title="How scores are measured" />}>
      <SectionLabel>The score</SectionLabel>
      <View style={styles.fullWidth}>
        <TestTabs selectedTest={test} onSelect={setTest} />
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
