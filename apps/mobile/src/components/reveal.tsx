import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** The delay between the reveals of two consecutive cards. */
export const CARD_STAGGER_MS = 100;
const FADE_DURATION_MS = 300;
const RISE_DISTANCE = 10;

/** Goes from 0 to 1 once, after mounting. Reanimated jumps to 1 when the system asks for reduced motion. */
export function useRevealProgress(delayMs: number, durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) })));
  }, [progress, delayMs, durationMs]);
  return progress;
}

interface RevealProps {
  delayMs: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Reveal({ delayMs, style, children }: RevealProps): ReactElement {
  const progress = useRevealProgress(delayMs, FADE_DURATION_MS);
  const revealStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={[style, revealStyle]}>{children}</Animated.View>;
}
