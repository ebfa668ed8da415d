import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Palette } from '../theme/palettes';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SIZE, SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { useScreenMetrics } from '../theme/use-screen-metrics';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** 44 points high instead of 54, for a button inside a card. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(palette: Palette, variant: ButtonVariant): { backgroundColor: string; color: string } {
  switch (variant) {
    case 'primary':
      return { backgroundColor: palette.text, color: palette.background };
    case 'secondary':
      return { backgroundColor: palette.surfaceElevated, color: palette.text };
    case 'plain':
      return { backgroundColor: 'transparent', color: palette.mutedText };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = getButtonColors(usePalette(), variant);
  const { isNarrow } = useScreenMetrics();
  const minHeight = isCompact || isNarrow || variant === 'plain' ? SIZE.touchTarget : SIZE.button;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor, minHeight }, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={color} /> : Icon && <Icon color={color} size={SIZE.icon} />}
      <Text
        variant={isNarrow ? 'callout' : 'body'}
        weight={variant === 'plain' ? 'medium' : 'semibold'}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
