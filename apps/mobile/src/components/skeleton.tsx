import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.5;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A pulsing placeholder. Reanimated stops the pulse when the system asks for reduced motion. */
export function Skeleton({ width = '100%', height, radius = RADIUS.small }: SkeletonProps): ReactElement {
  const palette = usePalette();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius: radius, backgroundColor: palette.border }, pulseStyle]}
    />
  );
}
