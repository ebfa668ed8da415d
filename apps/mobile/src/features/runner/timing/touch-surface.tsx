import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { getBoardPoint, isInsideBoard, type BoardRectangle } from '../boards/board-layout';
import type { BoardTouch } from './run-record';

interface TouchSurfaceProps {
  label: string;
  board: BoardRectangle;
  onTouches: (touches: BoardTouch[]) => void;
  /** The system took over a touch, for a gesture of its own. */
  onCancel: () => void;
}

/**
 * Covers the screen and has no children. Android sends every later finger to the first finger's view, so with a
 * smaller surface a thumb that rests outside the board would capture all taps.
 */
export function TouchSurface({ label, board, onTouches, onCancel }: TouchSurfaceProps): ReactElement {
  const screenFrame = useSafeAreaFrame();
  const [boardTouchIds] = useState(() => new Set<string | number>());

  function handleStart({ nativeEvent }: GestureResponderEvent): void {
    const taps: BoardTouch[] = [];
    for (const touch of nativeEvent.changedTouches) {
      const point = getBoardPoint(board, screenFrame, touch);
      if (isInsideBoard(point)) {
        boardTouchIds.add(touch.identifier);
        taps.push({ ...point, type: 'tap', timestampMs: touch.timestamp });
      }
    }
    onTouches(taps);
  }

  function handleEnd({ nativeEvent }: GestureResponderEvent): void {
    const releases: BoardTouch[] = [];
    for (const touch of nativeEvent.changedTouches) {
      if (boardTouchIds.delete(touch.identifier)) {
        releases.push({ ...getBoardPoint(board, screenFrame, touch), type: 'release', timestampMs: touch.timestamp });
      }
    }
    onTouches(releases);
  }

  return (
    <View
      accessible
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={handleStart}
      onResponderEnd={handleEnd}
      onResponderTerminate={onCancel}
    />
  );
}
