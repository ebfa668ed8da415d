import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { getTintColor, mixColors } from '../theme/colors';
import { usePalette } from '../theme/use-palette';
import { Card } from './card';

const END_TINT_SHARE = 0.03;

/** A card whose background fades from a tint of `hue` at its top left corner. */
export function TintedCard({ hue, style, children, ...props }: ViewProps & { hue: string }): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <Card style={[styles.card, style]} {...props}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0.2" stopColor={getTintColor(palette, hue)} />
              <Stop offset="1" stopColor={mixColors(palette.surface, hue, END_TINT_SHARE)} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
