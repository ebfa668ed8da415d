import type { PathRow, SpeedBand } from '@benchmark/engine';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/text';
import { getTintColor } from '../../theme/colors';
import { DARK_PALETTE } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';

const MARK_SIZE = 20;
const MARK_ICON_SIZE = 12;
const LABEL_WIDTH = 66;
const DENSE_LABEL_WIDTH = 42;
const SPEED_LABEL_WIDTH = 44;

/** The colours match the shared text's emoji in both palettes. The label beside each is the second cue. */
const SPEED_BAND_APPEARANCES: Record<SpeedBand, { label: string; color: string }> = {
  fast: { label: 'Fast', color: DARK_PALETTE.success },
  middle: { label: 'Middle', color: '#f8cf3c' },
  slow: { label: 'Slow', color: DARK_PALETTE.danger },
};

function AttemptMark({ isCorrect }: { isCorrect: boolean }): ReactElement {
  const palette = usePalette();
  const color = isCorrect ? palette.success : palette.danger;
  const Icon = isCorrect ? Check : X;
  return (
    <View style={[styles.mark, styles.attemptMark, { backgroundColor: getTintColor(palette, color) }]}>
      <Icon color={color} size={MARK_ICON_SIZE} strokeWidth={2.5} />
    </View>
  );
}

interface PathGridRowProps {
  row: PathRow;
  /** For Filter's rows of ten marks, which shrink to fit one line. */
  isDense: boolean;
}

export function PathGridRow({ row, isDense }: PathGridRowProps): ReactElement {
  const { isNarrow, hasLargeText } = useScreenMetrics();
  const { fontScale } = useWindowDimensions();
  const labelWidth = (isDense ? DENSE_LABEL_WIDTH : LABEL_WIDTH) * fontScale;
  const speedBand = SPEED_BAND_APPEARANCES[row.speedBand];
  const correctCount = row.attempts.filter(Boolean).length;
  const hasStackedMarks = hasLargeText || (isDense && isNarrow);
  const marks = (
    <View style={[styles.marks, isDense && styles.denseMarks, !hasStackedMarks && styles.inlineMarks]}>
      {row.attempts.map((isCorrect, index) => (
        <AttemptMark key={index} isCorrect={isCorrect} />
      ))}
    </View>
  );
  return (
    <View
      accessible
      aria-label={`${row.label}: ${correctCount} of ${row.attempts.length} correct. Speed: ${speedBand.label}`}
      style={hasStackedMarks && styles.stack}
    >
      <View style={styles.row}>
        <Text
          variant="caption"
          isMuted
          isTabular
          style={hasStackedMarks ? styles.stackedLabel : { minWidth: labelWidth }}
        >
          {row.label}
        </Text>
        {!hasStackedMarks && marks}
        <Text variant="caption" isMuted style={styles.speedLabel}>
          {speedBand.label}
        </Text>
        <View style={[styles.mark, { backgroundColor: speedBand.color }]} />
      </View>
      {hasStackedMarks && marks}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  stack: { gap: SPACING.tiny, paddingBottom: SPACING.small },
  stackedLabel: { flex: 1 },
  inlineMarks: { flex: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: 6, alignItems: 'center', justifyContent: 'center' },
  denseMarks: { flexWrap: 'nowrap', gap: 2 },
  attemptMark: { flexShrink: 1 },
  speedLabel: { minWidth: SPEED_LABEL_WIDTH, textAlign: 'right' },
});
