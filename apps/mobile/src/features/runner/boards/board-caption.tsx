import type { GridTrial, Trial } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../text/numbers';
import { SPACING } from '../../../theme/tokens';
import { getTrialFeedback } from '../trial-feedback';
import { useBoardEnvironment } from './board-context';
import { BOARD_TEXT_COLORS, BoardText } from './board-text';
import { LitTile } from './grid-tile';
import { PhaseLayer } from './phase-layer';

const SWATCH_SIZE = 20;

function FeedbackCaption({ trial }: { trial: Trial }): ReactElement {
  const { theme } = useBoardEnvironment();
  const feedback = getTrialFeedback(trial);
  return (
    <PhaseLayer phases={['idle']} testID="layer-idle">
      {feedback && (
        <BoardText weight="semibold" color={feedback.isError ? BOARD_TEXT_COLORS.error : theme.accent}>
          {feedback.title}
        </BoardText>
      )}
    </PhaseLayer>
  );
}

function GridInstructions({ trial }: { trial: GridTrial }): ReactElement {
  const { cueColor, targetCells, selectedCells } = trial;
  const remainingCount = targetCells.length - selectedCells.length;
  const noun = cueColor === null ? 'cell' : `${cueColor} cell`;
  return (
    <>
      <PhaseLayer phases={['cue', 'blank', 'flash']} testID="layer-instruction" style={styles.row}>
        {cueColor === null ? (
          <BoardText isMuted>Remember {formatCount(targetCells.length, noun)}</BoardText>
        ) : (
          <>
            <BoardText isMuted>Remember only</BoardText>
            <LitTile size={SWATCH_SIZE} cueColor={cueColor} />
            <BoardText isMuted testID="cue-color">
              {cueColor}
            </BoardText>
          </>
        )}
      </PhaseLayer>
      <PhaseLayer phases={['response']} testID="layer-response">
        {trial.result === null && (
          <BoardText weight="medium">
            {selectedCells.length === 0 ? `Tap the ${formatCount(remainingCount, noun)}` : `${remainingCount} to go`}
          </BoardText>
        )}
      </PhaseLayer>
    </>
  );
}

/** The line below the board. It follows the phase on the UI runtime, like the stimulus. */
export function BoardCaption({ trial }: { trial: Trial }): ReactElement | null {
  switch (trial.kind) {
    case 'reaction':
      return null;
    case 'filter':
      return (
        <BoardText variant="callout" isMuted>
          Follow the arrow. Red means don’t tap.
        </BoardText>
      );
    case 'grid':
      return (
        <>
          <FeedbackCaption trial={trial} />
          <GridInstructions trial={trial} />
        </>
      );
    case 'precision':
      return (
        <>
          <FeedbackCaption trial={trial} />
          <PhaseLayer phases={['dot', 'blank']}>
            <BoardText isMuted>Remember the spot</BoardText>
          </PhaseLayer>
          <PhaseLayer phases={['prompt']}>
            <BoardText weight="medium">Tap where it was</BoardText>
          </PhaseLayer>
        </>
      );
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
});
