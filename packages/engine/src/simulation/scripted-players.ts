import { createArray, getElement } from '../arrays';
import type { Point } from '../coordinates';
import type { Trial } from '../rules';
import type { FilterTrial, Side } from '../rules/filter-trial';
import { getCellCenter, type GridTrial } from '../rules/grid-recall';
import type { Player, Touch } from './driver';

const DEFAULT_RESPONSE_TIME_MS = 250;
const BOARD_CENTER: Point = { x: 0.5, y: 0.5 };
const POINT_BY_SIDE: Record<Side, Point> = { left: { x: 0.25, y: 0.5 }, right: { x: 0.75, y: 0.5 } };

/** The points to tap, in order. Empty for a stop trial. */
export function getCorrectPoints(trial: Trial): Point[] {
  switch (trial.kind) {
    case 'reaction':
      return [BOARD_CENTER];
    case 'grid':
      return trial.targetCells.map((cell) => getCellCenter(cell, trial.gridSize));
    case 'precision':
      return [trial.target];
    case 'filter':
      return trial.isStopTrial ? [] : [POINT_BY_SIDE[trial.side]];
  }
}

/** The centre of the first cell that is not a target, or the side opposite the arrow. */
export function getWrongPoint(trial: GridTrial | FilterTrial): Point {
  if (trial.kind === 'filter') {
    return POINT_BY_SIDE[trial.side === 'left' ? 'right' : 'left'];
  }
  const cells = createArray(trial.gridSize * trial.gridSize, (cell) => cell);
  const wrongCells = cells.filter((cell) => !trial.targetCells.includes(cell));
  return getCellCenter(getElement(wrongCells, 0), trial.gridSize);
}

/** One touch every `intervalMs`, the first of them `intervalMs` after the response step. */
export function createTouches(points: Point[], intervalMs = DEFAULT_RESPONSE_TIME_MS): Touch[] {
  return points.map((point, index) => ({ ...point, delayMs: (index + 1) * intervalMs }));
}

/** Never makes a mistake. In Filter that gives no score, because the staircase needs failed stops. */
export function createPerfectPlayer(intervalMs?: number): (trial: Trial) => Touch[] {
  return (trial) => createTouches(getCorrectPoints(trial), intervalMs);
}

/** Each element of `attemptTimesMs` is one attempt: a tap that long after green, or null for no tap. */
export function createReactionPlayer(attemptTimesMs: readonly (number | null)[]): Player<'reaction'> {
  let attemptIndex = -1;
  return () => {
    attemptIndex += 1;
    const delayMs = getElement(attemptTimesMs, attemptIndex);
    return delayMs === null ? [] : [{ ...BOARD_CENTER, delayMs }];
  };
}

/** Clears each level of at most `maxTargetCount` targets and fails the next, so it scores `maxTargetCount`. */
export function createRecallPlayer(maxTargetCount: number): (trial: GridTrial) => Touch[] {
  return (trial) =>
    createTouches(trial.targetCells.length <= maxTargetCount ? getCorrectPoints(trial) : [getWrongPoint(trial)]);
}

/** Taps `errorPercent` (at most 50) of the field's width beside each dot, so it scores `errorPercent`. */
export function createPrecisionPlayer(errorPercent: number): Player<'precision'> {
  return ({ target }) => {
    const direction = target.x < BOARD_CENTER.x ? 1 : -1;
    return createTouches([{ x: target.x + (direction * errorPercent) / 100, y: target.y }]);
  };
}

/** The race model: the tap at `goTimeMs` is withheld if the stop signal precedes it by more than `stopTimeMs`. */
export function createFilterPlayer(goTimeMs: number, stopTimeMs: number): Player<'filter'> {
  return (trial) => {
    const isWithheld = trial.isStopTrial && trial.stopSignalDelayMs + stopTimeMs < goTimeMs;
    return isWithheld ? [] : createTouches([POINT_BY_SIDE[trial.side]], goTimeMs);
  };
}
