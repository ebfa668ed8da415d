import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONT_FAMILIES, TEXT_STYLES, type FontWeight, type TextVariant } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';

/** Text that is already large scales less, so that a word or a score still fits the screen's width. */
const MAX_FONT_SCALES: Record<TextVariant, number> = {
  score: 1,
  display: 1.25,
  title: 1.4,
  heading: 1.6,
  body: 2,
  callout: 2,
  caption: 2,
};

/** Lowers the maximum font scale of every `Text` below its provider. */
export const MaxFontScaleContext = createContext(Infinity);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  /** Overrides `isMuted`. */
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
  /** Gives all digits the same width, for lists and timers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color,
  isMuted,
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const maxFontScale = Math.min(MAX_FONT_SCALES[variant], use(MaxFontScaleContext));
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        TEXT_STYLES[variant],
        { color: color ?? (isMuted ? palette.mutedText : palette.text) },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
