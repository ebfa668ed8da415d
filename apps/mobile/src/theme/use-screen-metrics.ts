import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

interface ScreenMetrics {
  isNarrow: boolean;
  /** Rows of side-by-side text must stack when this is true. */
  hasLargeText: boolean;
}

export function useScreenMetrics(): ScreenMetrics {
  const { width, fontScale } = useWindowDimensions();
  return { isNarrow: width < NARROW_WIDTH, hasLargeText: fontScale > LARGE_FONT_SCALE };
}
