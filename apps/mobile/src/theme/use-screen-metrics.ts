import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

interface ScreenMetrics {
  /** The size of the app's root view, safe area insets included. */
  width: number;
  height: number;
  isNarrow: boolean;
  /** Rows of side-by-side text must stack when this is true. */
  hasLargeText: boolean;
}

export function useScreenMetrics(): ScreenMetrics {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return { width, height, isNarrow: width < NARROW_WIDTH, hasLargeText: fontScale > LARGE_FONT_SCALE };
}
