import { interpolateRgb } from 'd3-interpolate';
import type { Palette } from './palettes';

/** The strongest tint on which text in the same hue keeps a contrast of 4.5:1, in both palettes. */
const TINT_SHARE = 0.13;

/** Returns an opaque colour that is `share` (0–1) of the way from `baseColor` to `color`. */
export function mixColors(baseColor: string, color: string, share: number): string {
  return interpolateRgb(baseColor, color)(share);
}

/** The background of a chip or a highlighted row whose text is `hue`. */
export function getTintColor(palette: Palette, hue: string): string {
  return mixColors(palette.surface, hue, TINT_SHARE);
}
