import {
  CAPTION_HEIGHT,
  getBoardPoint,
  getBoardRectangle,
  HEADER_HEIGHT,
} from '../../../../src/features/runner/boards/board-layout';

const INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

test.each(['visual', 'overdrive', 'precision', 'filter', 'scan'])(
  'the %s board and its caption fit 320×568',
  (test) => {
    const { left, top, width, height } = getBoardRectangle(test, { width: 320, height: 568 }, INSETS);

    expect({ left, width }).toEqual({ left: 16, width: 288 });
    expect(top).toBeGreaterThanOrEqual(INSETS.top + HEADER_HEIGHT);
    expect(top + height + CAPTION_HEIGHT).toBeLessThanOrEqual(568);
  },
);

test('the Precision field is a square of at most 360 points', () => {
  expect(getBoardRectangle('precision', { width: 430, height: 932 }, INSETS)).toMatchObject({
    width: 360,
    height: 360,
  });
});

test('the Reaction Time board is the whole screen', () => {
  const board = getBoardRectangle('reaction', { width: 390, height: 844 }, INSETS);

  expect(board).toEqual({ left: 0, top: 0, width: 390, height: 844 });
});

test("converts page coordinates relative to the screen's own origin", () => {
  const board = { left: 10, top: 100, width: 200, height: 400 };

  expect(getBoardPoint(board, { x: 500, y: 20 }, { pageX: 560, pageY: 320 })).toEqual({ x: 0.25, y: 0.5 });
});
