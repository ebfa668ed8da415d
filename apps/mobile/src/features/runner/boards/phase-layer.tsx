import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Phase } from '../timing/presentation';
import { useBoardEnvironment } from './board-context';

interface PhaseLayerProps {
  /** The phases in which the layer is visible. */
  phases: readonly Phase[];
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fills its parent and stays mounted. The UI runtime switches its opacity in one frame, with no React commit. */
export function PhaseLayer({ phases, testID, style, children }: PhaseLayerProps): ReactElement {
  const { phase } = useBoardEnvironment();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: phases.includes(phase.get()) ? 1 : 0 }));
  return (
    <Animated.View testID={testID} style={[styles.layer, style, opacityStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
