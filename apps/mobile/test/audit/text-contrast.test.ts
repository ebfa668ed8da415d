import { wcagContrast } from 'culori';
import { getTintColor } from '../../src/theme/colors';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/palettes';

const MIN_TEXT_CONTRAST = 4.5;

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette', (_name, palette) => {
  const { text, mutedText, success, warning, danger, testHues } = palette;
  const textColors = Object.entries({ text, mutedText, success, warning, danger, ...testHues });

  describe.each(['background', 'surface', 'surfaceElevated'])('on %s', (backgroundName) => {
    test.each(textColors)('gives %s text a contrast of at least 4.5:1', (_colorName, color) => {
      expect(wcagContrast(color, palette[backgroundName])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  test.each(textColors)('gives %s text on its own tint a contrast of at least 4.5:1', (_colorName, color) => {
    expect(wcagContrast(color, getTintColor(palette, color))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(testHues))('gives muted text on the %s tint a contrast of at least 4.5:1', (_test, hue) => {
    expect(wcagContrast(mutedText, getTintColor(palette, hue))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
