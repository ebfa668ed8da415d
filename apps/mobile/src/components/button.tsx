import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { getTintColor } from '../theme/colors';
import type { Palette } from '../theme/palettes';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { useScreenMetrics } from '../theme/use-screen-metrics';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

/** Buttons are pinned over the content, so their text scales less than body text. */
const MAX_FONT_SCALE = 1.5;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** 44 points high instead of 54, for a button inside a card. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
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
    case 'danger':
      return { backgroundColor: getTintColor(palette, palette.danger), color: palette.danger };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = getButtonColors(usePalette(), variant);
  const { isNarrow } = useScreenMetrics();
  const minHeight = isCompact || isNarrow || variant === 'plain' ? SIZE.touchTarget : SIZE.button;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor, minHeight }, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={color} /> : Icon && <Icon color={color} size={SIZE.icon} />}
      <Text
        variant={isNarrow ? 'callout' : 'body'}
        weight={variant === 'plain' ? 'medium' : 'semibold'}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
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
