import type { ReactElement } from 'react';
import { getLastEndedTrial, type BoardView } from '../board-view';
import type { Size } from './board-layout';
import { FilterBoard } from './filter-board';
import { GridBoard } from './grid-board';
import { PrecisionBoard } from './precision-board';
import { ReactionBoard } from './reaction-board';

/** Fills a parent of `size`, and needs a `BoardContext`. It only draws: `TouchSurface` takes the input. */
export function Board({ view, size }: { view: BoardView; size: Size }): ReactElement {
  const { trial, tap } = view;
  switch (trial.kind) {
    case 'reaction': {
      const endedTrial = getLastEndedTrial(view);
      return <ReactionBoard endedTrial={endedTrial?.kind === 'reaction' ? endedTrial : null} />;
    }
    case 'grid':
      return <GridBoard trial={trial} width={size.width} />;
    case 'precision':
      return <PrecisionBoard trial={trial} width={size.width} />;
    case 'filter':
      return <FilterBoard trial={trial} tap={tap} size={size} />;
  }
}
