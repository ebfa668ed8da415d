import type { CueColor, GridTrial } from '@benchmark/engine';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIGNAL_COLORS } from '../../../theme/board-themes';
import { useBoardEnvironment } from './board-context';
import { getTileShape, LitTile } from './grid-tile';

const GAP_RATIO = 0.11;
const ICON_RATIO = 0.42;
const ICON_STROKE_WIDTH = 3;

type CellState = 'unlit' | 'lit' | 'cleared' | 'wrong' | 'missed';

/** The state of `cell` outside the flash. */
export function getCellState(trial: GridTrial, cell: number): CellState {
  if (trial.selectedCells.includes(cell)) {
    return trial.result === 'cleared' ? 'cleared' : 'lit';
  }
  if (cell === trial.wrongCell) {
    return 'wrong';
  }
  return trial.result === 'failed' && trial.targetCells.includes(cell) ? 'missed' : 'unlit';
}

interface TileProps {
  state: CellState;
  size: number;
  cueColor: CueColor | null;
}

function Tile({ state, size, cueColor }: TileProps): ReactElement {
  const { theme } = useBoardEnvironment();
  const shape = [styles.tile, getTileShape(size)];
  const iconProps = { size: size * ICON_RATIO, color: theme.screenBackground, strokeWidth: ICON_STROKE_WIDTH };
  switch (state) {
    case 'unlit':
      return <View style={[shape, { backgroundColor: theme.background }]} />;
    case 'lit':
      return <LitTile size={size} cueColor={cueColor} />;
    case 'missed': {
      const borderColor = cueColor === null ? theme.stimulus : SIGNAL_COLORS[cueColor];
      return <View style={[shape, styles.missed, { backgroundColor: theme.background, borderColor }]} />;
    }
    case 'cleared':
      return (
        <View style={[shape, { backgroundColor: theme.accent }]}>
          <Check {...iconProps} />
        </View>
      );
    case 'wrong':
      return (
        <View style={[shape, { backgroundColor: SIGNAL_COLORS.stop }]}>
          <X {...iconProps} />
        </View>
      );
  }
}

interface GridCellProps extends Omit<TileProps, 'size'> {
  cell: number;
  gridSize: number;
  boardWidth: number;
  testID: string;
}

/** Memoised, so that a tap renders one cell and not the whole grid. */
export const GridCell = memo(function GridCell({ cell, gridSize, boardWidth, testID, ...tileProps }: GridCellProps) {
  const pitch = boardWidth / gridSize;
  const position = { left: (cell % gridSize) * pitch, top: Math.floor(cell / gridSize) * pitch };
  return (
    <View testID={testID} style={[styles.cell, position, { width: pitch, height: pitch }]}>
      <Tile {...tileProps} size={pitch * (1 - GAP_RATIO)} />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  tile: { alignItems: 'center', justifyContent: 'center' },
  missed: { borderWidth: 3 },
});
