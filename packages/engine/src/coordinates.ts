/** Coordinates have 4 decimals. */
export const COORDINATE_SCALE = 10_000;

/** Fractions of the board's width and height, from its top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** Clamps `coordinate` to 0–1 and rounds it to 4 decimals. */
export function normalizeCoordinate(coordinate: number): number {
  return Math.round(Math.min(Math.max(coordinate, 0), 1) * COORDINATE_SCALE) / COORDINATE_SCALE;
}
