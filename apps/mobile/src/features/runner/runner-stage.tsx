import type { TestId } from '@benchmark/engine';
import { NavigationBar } from 'expo-navigation-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import type { BoardView } from './board-view';
import { Board } from './boards/board';
import { BoardCaption } from './boards/board-caption';
import { useBoardEnvironment } from './boards/board-context';
import { CAPTION_HEIGHT, getBoardRectangle, HEADER_HEIGHT, type BoardRectangle } from './boards/board-layout';
import { PhaseLayer } from './boards/phase-layer';
import type { RunProgress } from './run-progress';
import { QuitButton, RunStatus } from './runner-header';
import type { Phase } from './timing/presentation';
import { TutorialHint } from './tutorial-hint';

/** Every phase but Reaction Time's green, on which light text is unreadable. */
const DARK_PHASES: Phase[] = [
  'idle',
  'red',
  'cue',
  'blank',
  'flash',
  'dot',
  'prompt',
  'arrow',
  'stopSignal',
  'response',
];

export function useBoardRectangle(test: TestId): BoardRectangle {
  return getBoardRectangle(test, useScreenMetrics(), useSafeAreaInsets());
}

interface RunnerStageProps {
  test: TestId;
  view: BoardView;
  progress: RunProgress;
  /** Null outside a tutorial. */
  hint: string | null;
  onQuit: () => void;
  /** Drawn above the board and below Quit. */
  children?: ReactNode;
}

/** The layout of a run in progress. It needs a `BoardContext`. */
export function RunnerStage({ test, view, progress, hint, onQuit, children }: RunnerStageProps): ReactElement {
  const { theme } = useBoardEnvironment();
  const insets = useSafeAreaInsets();
  const board = useBoardRectangle(test);
  // Filter's tall board leaves no room for both its caption and a hint.
  const hasCaption = test !== 'filter' || hint === null;
  return (
    <View testID="runner" style={[styles.stage, { backgroundColor: theme.screenBackground }]}>
      <NavigationBar style="light" />
      {/* A screen reader ignores opacity, and would read every layer at once. */}
      <View aria-hidden testID="board" style={[styles.board, board]}>
        <Board view={view} size={board} />
      </View>
      {hasCaption && (
        <View aria-hidden style={[styles.caption, { top: board.top + board.height }]}>
          <BoardCaption trial={view.trial} />
        </View>
      )}
      {hint !== null && (
        <View style={[styles.caption, { bottom: insets.bottom + SPACING.small }]}>
          <TutorialHint hint={hint} />
        </View>
      )}
      <View style={[styles.header, { top: insets.top }]}>
        <PhaseLayer phases={DARK_PHASES}>
          <RunStatus progress={progress} />
        </PhaseLayer>
      </View>
      {children}
      <QuitButton top={insets.top + SPACING.small} onPress={onQuit} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, userSelect: 'none' },
  board: { position: 'absolute' },
  caption: {
    position: 'absolute',
    left: SPACING.margin,
    right: SPACING.margin,
    height: CAPTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: { position: 'absolute', left: 0, right: 0, height: HEADER_HEIGHT },
});
