import { normalizeCoordinate, type Point } from './coordinates';
import type { Trial } from './rules';
import { getCellIndex } from './rules/grid-recall';
import { getStepEventType, type StimulusStep } from './rules/test-rules';
import type { InputEvent } from './types';

export function getTapCell(trial: Trial, { x, y }: Point): number | null {
  return trial.kind === 'grid' ? getCellIndex(x, y, trial.gridSize) : null;
}

/** `trial` is the run's `currentTrial` at time `t`; its grid determines `cell`. */
export function createTapEvent(trial: Trial, t: number, point: Point): InputEvent {
  const x = normalizeCoordinate(point.x);
  const y = normalizeCoordinate(point.y);
  return { t, type: 'tap', x, y, cell: getTapCell(trial, { x, y }) };
}

export function createReleaseEvent(t: number, point: Point): InputEvent {
  return { t, type: 'release', x: normalizeCoordinate(point.x), y: normalizeCoordinate(point.y), cell: null };
}

export function createStimulusEvent(t: number, step: StimulusStep): InputEvent {
  return { t, type: getStepEventType(step), x: 0, y: 0, cell: null };
}
