import type { Point, TestId } from '@benchmark/engine';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '../../../theme/tokens';

export const HEADER_HEIGHT = SIZE.touchTarget + 2 * SPACING.small;
/** Two lines of text below the board. */
export const CAPTION_HEIGHT = 68;
const MAX_BOARD_WIDTH = 480;
const MAX_PRECISION_FIELD_WIDTH = 360;
const FILTER_HEIGHT_RATIO = 1.45;

export interface Size {
  width: number;
  height: number;
}

/** Relative to the screen. The same rectangle positions the board and converts its touches. */
export interface BoardRectangle extends Size {
  left: number;
  top: number;
}

function getBoardSize(test: TestId, available: Size): Size {
  const width = Math.min(available.width, test === 'precision' ? MAX_PRECISION_FIELD_WIDTH : MAX_BOARD_WIDTH);
  if (test === 'filter') {
    return { width, height: Math.min(available.height, Math.floor(width * FILTER_HEIGHT_RATIO)) };
  }
  const side = Math.min(width, available.height);
  return { width: side, height: side };
}

/** Reaction Time's board is the whole `screen`. Any other is centred, with its caption, below the header. */
export function getBoardRectangle(test: TestId, screen: Size, insets: EdgeInsets): BoardRectangle {
  if (test === 'reaction') {
    return { left: 0, top: 0, width: screen.width, height: screen.height };
  }
  const availableTop = insets.top + HEADER_HEIGHT;
  const available = {
    width: screen.width - 2 * SPACING.margin,
    height: screen.height - availableTop - CAPTION_HEIGHT - insets.bottom - SPACING.small,
  };
  const size = getBoardSize(test, available);
  return {
    ...size,
    left: Math.round((screen.width - size.width) / 2),
    top: Math.round(availableTop + (available.height - size.height) / 2),
  };
}

/** `screenOrigin` is the screen's top left corner in page coordinates. */
export function getBoardPoint(
  board: BoardRectangle,
  screenOrigin: Point,
  touch: { pageX: number; pageY: number },
): Point {
  return {
    x: (touch.pageX - screenOrigin.x - board.left) / board.width,
    y: (touch.pageY - screenOrigin.y - board.top) / board.height,
  };
}

export function isInsideBoard({ x, y }: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}
