import { getTappedSide, type FilterTrial, type Point, type Side } from '@benchmark/engine';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { getTrialFeedback } from '../trial-feedback';
import { useBoardEnvironment } from './board-context';
import type { Size } from './board-layout';
import { BOARD_TEXT_COLORS, BoardText } from './board-text';
import { FilterSignal } from './filter-signal';
import { PhaseLayer } from './phase-layer';

const PANEL_HEIGHT_RATIO = 0.58;
const SIGNAL_SIZE_RATIO = 0.9;
const PAD_ICON_SIZE = 32;
const FIXATION_DIAMETER = 8;
const SIDES: Side[] = ['left', 'right'];
const PAD_ICONS = { left: ChevronLeft, right: ChevronRight };

/** `isCorrect` is null unless this pad was tapped. */
function ResponsePad({ side, isCorrect }: { side: Side; isCorrect: boolean | null }): ReactElement {
  const { theme } = useBoardEnvironment();
  const feedbackIcon = isCorrect ? Check : X;
  const feedbackColor = isCorrect ? theme.accent : BOARD_TEXT_COLORS.error;
  const Icon = isCorrect === null ? PAD_ICONS[side] : feedbackIcon;
  const borderColor = isCorrect === null ? theme.background : feedbackColor;
  return (
    <View testID={`pad-${side}`} style={[styles.pad, { backgroundColor: theme.background, borderColor }]}>
      <Icon size={PAD_ICON_SIZE} color={isCorrect === null ? BOARD_TEXT_COLORS.muted : feedbackColor} />
    </View>
  );
}

interface FilterBoardProps {
  trial: FilterTrial;
  tap: Point | null;
  size: Size;
}

export function FilterBoard({ trial, tap, size }: FilterBoardProps): ReactElement {
  const { theme } = useBoardEnvironment();
  const panelHeight = size.height * PANEL_HEIGHT_RATIO;
  const signalSize = Math.min(panelHeight, size.width) * SIGNAL_SIZE_RATIO;
  const feedback = getTrialFeedback(trial);
  const tappedSide = tap && getTappedSide(tap.x);
  return (
    <View style={styles.board}>
      <View style={[styles.panel, { height: panelHeight, backgroundColor: theme.background }]}>
        <PhaseLayer phases={['idle']} testID="layer-idle">
          {/* A correct tap is confirmed on its pad, which keeps the point of fixation still. */}
          {feedback === null || trial.result === 'correct' ? (
            <View style={styles.fixation} />
          ) : (
            <BoardText variant="heading" color={feedback.isError ? undefined : theme.accent}>
              {feedback.title}
            </BoardText>
          )}
        </PhaseLayer>
        <PhaseLayer phases={['arrow']} testID="layer-arrow">
          <FilterSignal side={trial.side} size={signalSize} />
        </PhaseLayer>
        <PhaseLayer phases={['stopSignal']} testID="layer-stopSignal">
          <FilterSignal side={trial.side} size={signalSize} isStopSignal />
        </PhaseLayer>
      </View>
      <View style={styles.pads}>
        {SIDES.map((side) => (
          <ResponsePad key={side} side={side} isCorrect={side === tappedSide ? trial.result === 'correct' : null} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: SPACING.small },
  panel: { borderRadius: RADIUS.card },
  fixation: {
    width: FIXATION_DIAMETER,
    height: FIXATION_DIAMETER,
    borderRadius: RADIUS.pill,
    backgroundColor: BOARD_TEXT_COLORS.muted,
  },
  pads: { flex: 1, flexDirection: 'row', gap: SPACING.small },
  pad: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card, borderWidth: 2 },
});
