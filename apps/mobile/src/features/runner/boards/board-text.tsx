import type { ComponentProps, ReactElement } from 'react';
import { Text } from '../../../components/text';
import { DARK_PALETTE } from '../../../theme/palettes';

/** A board has a fixed layout, so its text scales little. */
const MAX_FONT_SCALE = 1.15;

/** Boards are dark in both palettes. */
export const BOARD_TEXT_COLORS = { text: DARK_PALETTE.text, muted: '#c9ced6', error: DARK_PALETTE.danger };

/** The surface of Quit and of a hint. It is dark enough for light text on Reaction Time's green. */
export const OVERLAY_STYLE = {
  backgroundColor: 'rgba(0, 0, 0, 0.55)',
  borderColor: 'rgba(255, 255, 255, 0.16)',
  borderWidth: 1,
};

export function BoardText({ isMuted, color, ...props }: ComponentProps<typeof Text>): ReactElement {
  const defaultColor = isMuted ? BOARD_TEXT_COLORS.muted : BOARD_TEXT_COLORS.text;
  return <Text isCentered maxFontSizeMultiplier={MAX_FONT_SCALE} color={color ?? defaultColor} {...props} />;
}
