import type { ReactionTrial } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatInteger } from '../../../text/numbers';
import { SIGNAL_COLORS } from '../../../theme/board-themes';
import { SPACING, TEXT_STYLES } from '../../../theme/tokens';
import { getTrialFeedback } from '../trial-feedback';
import { useBoardEnvironment } from './board-context';
import { BoardText } from './board-text';
import { PhaseLayer } from './phase-layer';

function ReactionFeedback({ trial }: { trial: ReactionTrial }): ReactElement {
  const { theme } = useBoardEnvironment();
  if (trial.reactionTimeMs === null) {
    return (
      <>
        <BoardText variant="display">{getTrialFeedback(trial)?.title}</BoardText>
        <BoardText isMuted>This trial starts again</BoardText>
      </>
    );
  }
  return (
    <BoardText variant="score" color={theme.accent}>
      {formatInteger(trial.reactionTimeMs)}
      <BoardText variant="heading" isMuted style={styles.unit}>
        {' ms'}
      </BoardText>
    </BoardText>
  );
}

interface ReactionBoardProps {
  /** The last trial that ended. Its feedback stays until the next red. */
  endedTrial: ReactionTrial | null;
}

export function ReactionBoard({ endedTrial }: ReactionBoardProps): ReactElement {
  const { theme } = useBoardEnvironment();
  return (
    <>
      <PhaseLayer phases={['idle']} testID="layer-idle" style={styles.message}>
        {endedTrial && <ReactionFeedback trial={endedTrial} />}
      </PhaseLayer>
      <PhaseLayer phases={['red']} testID="layer-red" style={[styles.message, styles.wait]}>
        <BoardText variant="display">Wait for green</BoardText>
        <BoardText isMuted>Then tap anywhere</BoardText>
      </PhaseLayer>
      <PhaseLayer phases={['green']} testID="layer-green" style={styles.go}>
        <BoardText variant="score" color={theme.screenBackground} style={styles.goLabel}>
          Tap
        </BoardText>
      </PhaseLayer>
    </>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.medium },
  // On Android, a nested text's smaller line height would apply to the whole line and clip the number.
  unit: { lineHeight: TEXT_STYLES.score.lineHeight },
  wait: { backgroundColor: SIGNAL_COLORS.wait },
  goLabel: { letterSpacing: 0 },
  go: { backgroundColor: SIGNAL_COLORS.go },
});
