import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';

const FADE_HEIGHT = SPACING.margin;

/** Fades the content that scrolls behind the top edge of its parent. */
export function BottomFade(): ReactElement {
  const { background } = usePalette();
  const gradientId = useId();
  return (
    <View style={styles.fade}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="1" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: -FADE_HEIGHT, left: 0, right: 0, pointerEvents: 'none' },
});
