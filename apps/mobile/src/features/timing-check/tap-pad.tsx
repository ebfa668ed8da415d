import { createArray } from '@benchmark/engine';
import Pointer from 'lucide-react-native/icons/pointer';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useFrameCallback, useSharedValue, type FrameInfo } from 'react-native-reanimated';
import { Card } from '../../components/card';
import { Illustration } from '../../components/illustration';
import { Text } from '../../components/text';
import { useHaptics } from '../../session/use-haptics';
import { RADIUS, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { advanceFrameClock, INITIAL_FRAME_CLOCK } from '../runner/timing/frame-clock';
import type { TapSample } from './timing-report';

const TAP_COUNT = 10;
const DOT_DIAMETER = 10;

/** Measures frames as the runner does, and calls `onComplete` after the last tap. */
export function TapPad({ onComplete }: { onComplete: (samples: TapSample[]) => void }): ReactElement {
  const palette = usePalette();
  const hue = palette.testHues.precision;
  const playHaptic = useHaptics();
  const [samples, setSamples] = useState<TapSample[]>([]);
  const frameClock = useSharedValue(INITIAL_FRAME_CLOCK);
  const handleFrame = useCallback(
    ({ timestamp }: FrameInfo) => {
      'worklet';
      frameClock.set(advanceFrameClock(frameClock.get(), timestamp));
    },
    [frameClock],
  );
  useFrameCallback(handleFrame);

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    const sample = { deliveryMs: performance.now(), touchMs: nativeEvent.timestamp, frameClock: frameClock.get() };
    const nextSamples = [...samples, sample];
    setSamples(nextSamples);
    playHaptic('tap');
    if (nextSamples.length === TAP_COUNT) {
      onComplete(nextSamples);
    }
  }

  return (
    <Card
      accessible
      role="button"
      aria-label={`Tap here, ${TAP_COUNT - samples.length} to go`}
      style={styles.pad}
      onStartShouldSetResponder={() => true}
      onResponderStart={handleTouch}
    >
      <Illustration icon={Pointer} hue={hue} />
      <Text variant="heading" isCentered>
        Tap here ten times
      </Text>
      <View style={styles.dots}>
        {createArray(TAP_COUNT, (index) => (
          <View key={index} style={[styles.dot, { backgroundColor: index < samples.length ? hue : palette.border }]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.margin, userSelect: 'none' },
  dots: { flexDirection: 'row', gap: SPACING.small },
  dot: { width: DOT_DIAMETER, height: DOT_DIAMETER, borderRadius: RADIUS.pill },
});
