import { filterGrayscale, wcagContrast } from 'culori';
import { BOARD_TEXT_COLORS } from '../../src/features/runner/boards/board-text';
import { BOARD_THEME_IDS, BOARD_THEMES, SIGNAL_COLORS } from '../../src/theme/board-themes';

const MIN_TEXT_CONTRAST = 4.5;

function expectContrast(firstColor: string, secondColor: string, expectedRatio: number) {
  expect(Math.abs(wcagContrast(firstColor, secondColor) - expectedRatio)).toBeLessThanOrEqual(0.1);
}

test('there are four board themes', () => {
  expect(Object.keys(BOARD_THEMES)).toEqual(['graphite', 'ocean', 'forest', 'plum']);
});

describe.each(BOARD_THEME_IDS)('%s', (themeId) => {
  const theme = BOARD_THEMES[themeId];

  test('has a stimulus-to-background contrast within 6.9–7.1', () => {
    expectContrast(theme.stimulus, theme.background, 7);
  });

  test.each([
    ['blue', 7],
    ['orange', 7],
    ['stop', 4.2],
  ])('gives the %s signal a contrast of %d', (signal, expectedRatio) => {
    expectContrast(SIGNAL_COLORS[signal], theme.background, expectedRatio);
  });

  test('keeps every text colour of the board at a contrast of 4.5 or more', () => {
    const ratios = [...Object.values(BOARD_TEXT_COLORS), theme.accent].flatMap((color) => [
      wcagContrast(color, theme.background),
      wcagContrast(color, theme.screenBackground),
    ]);

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test('wait and go have a contrast of 7', () => {
  expectContrast(SIGNAL_COLORS.wait, SIGNAL_COLORS.go, 7);
});

test('wait and go still differ in greyscale', () => {
  const toGrayscale = filterGrayscale(1);

  expect(wcagContrast(toGrayscale(SIGNAL_COLORS.wait), toGrayscale(SIGNAL_COLORS.go))).toBeGreaterThan(
    MIN_TEXT_CONTRAST,
  );
});
