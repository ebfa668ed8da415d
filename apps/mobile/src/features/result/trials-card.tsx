import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import type { StoredRun } from '../../database/stored-run';
import { formatCount, formatInteger } from '../../text/numbers';
import { SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { FilterStaircase } from './trial-charts/filter-staircase';
import { OverdriveLevels } from './trial-charts/overdrive-levels';
import { PrecisionOffsets } from './trial-charts/precision-offsets';
import { ReactionTrials } from './trial-charts/reaction-trials';
import { RecallLevels } from './trial-charts/recall-levels';

function TrialChart({ run }: { run: StoredRun }): ReactElement {
  switch (run.test) {
    case 'reaction':
      return <ReactionTrials run={run} />;
    case 'visual':
    case 'scan':
      return <RecallLevels run={run} test={run.test} />;
    case 'overdrive':
      return <OverdriveLevels run={run} />;
    case 'precision':
      return <PrecisionOffsets run={run} />;
    case 'filter':
      return <FilterStaircase run={run} />;
  }
}

/** Explains the score from the run's trials, and reports the display's timing quality. */
export function TrialsCard({ run }: { run: StoredRun }): ReactElement {
  const palette = usePalette();
  const droppedFrames =
    run.droppedFrameCount === 0 ? 'no dropped frames' : formatCount(run.droppedFrameCount, 'dropped frame');
  return (
    <Card>
      <TrialChart run={run} />
      <View style={styles.quality}>
        <Activity color={palette.mutedText} size={SIZE.smallIcon} />
        <Text variant="caption" isMuted style={styles.qualityText}>
          {`${formatInteger(run.refreshRateHz)} Hz · ${droppedFrames}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  quality: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  qualityText: { flex: 1 },
});
