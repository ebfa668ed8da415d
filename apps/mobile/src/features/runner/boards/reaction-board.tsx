import type { ReactionTrial } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIGNAL_COLORS } from '../../../theme/board-themes';
import { SPACING } from '../../../theme/tokens';
import { getTrialFeedback } from '../trial-feedback';
import { useBoardEnvironment } from './board-context';
import { BoardText } from './board-text';
import { PhaseLayer } from './phase-layer';

interface ReactionBoardProps {
  /** The last trial that ended. Its feedback stays until the next red. */
  endedTrial: ReactionTrial | null;
}

export function ReactionBoard({ endedTrial }: ReactionBoardProps): ReactElement {
  const { theme } = useBoardEnvironment();
  const feedback = endedTrial && getTrialFeedback(endedTrial);
  return (
    <>
      <PhaseLayer phases={['idle']} testID="layer-idle" style={styles.message}>
        {feedback && (
          <>
            <BoardText variant="display" color={feedback.isError ? undefined : theme.accent}>
              {feedback.title}
            </BoardText>
            {feedback.isError && <BoardText isMuted>This trial starts again</BoardText>}
          </>
        )}
      </PhaseLayer>
      <PhaseLayer phases={['red']} testID="layer-red" style={[styles.message, styles.wait]}>
        <BoardText variant="display">Wait for green</BoardText>
        <BoardText isMuted>Then tap anywhere</BoardText>
      </PhaseLayer>
      <PhaseLayer phases={['green']} testID="layer-green" style={styles.go}>
        <BoardText variant="score" color={theme.screenBackground}>
          Tap
        </BoardText>
      </PhaseLayer>
    </>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.medium },
  wait: { backgroundColor: SIGNAL_COLORS.wait },
  go: { backgroundColor: SIGNAL_COLORS.go },
});
