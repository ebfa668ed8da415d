import { createArray, type CueColor, type GridTrial } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { useBoardEnvironment } from './board-context';
import { getCellState, GridCell } from './grid-cell';
import { LitTile } from './grid-tile';
import { PhaseLayer } from './phase-layer';

const CUE_SIZE_RATIO = 0.42;

function getDistractorColor(cueColor: CueColor | null): CueColor {
  return cueColor === 'blue' ? 'orange' : 'blue';
}

/** The board of Visual Memory, Overdrive and Scan. */
export function GridBoard({ trial, width }: { trial: GridTrial; width: number }): ReactElement {
  const { theme } = useBoardEnvironment();
  const { gridSize, cueColor } = trial;
  const grid = { gridSize, boardWidth: width };

  function renderFlashCells(cells: readonly number[], color: CueColor | null): ReactElement[] {
    return cells.map((cell) => (
      <GridCell key={cell} {...grid} cell={cell} state="lit" cueColor={color} testID={`${color ?? 'lit'}-${cell}`} />
    ));
  }

  return (
    <>
      {createArray(gridSize * gridSize, (cell) => (
        <GridCell
          key={cell}
          {...grid}
          cell={cell}
          state={getCellState(trial, cell)}
          cueColor={cueColor}
          testID={`cell-${cell}`}
        />
      ))}
      <PhaseLayer phases={['flash']} testID="layer-flash">
        {renderFlashCells(trial.targetCells, cueColor)}
        {renderFlashCells(trial.distractorCells, getDistractorColor(cueColor))}
      </PhaseLayer>
      {cueColor !== null && (
        <PhaseLayer phases={['cue']} testID="layer-cue" style={{ backgroundColor: theme.screenBackground }}>
          <LitTile size={width * CUE_SIZE_RATIO} cueColor={cueColor} />
        </PhaseLayer>
      )}
    </>
  );
}
