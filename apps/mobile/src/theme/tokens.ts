import type { TextStyle } from 'react-native';

export const SPACING = { tiny: 4, small: 8, gap: 10, medium: 12, margin: 16, card: 18, large: 24 };
export const RADIUS = { small: 12, field: 18, card: 22, pill: 999 };
export const SIZE = { touchTarget: 44, button: 54, icon: 20, smallIcon: 16 };

/** Text in controls and pinned bars scales less than content, so that the content keeps most of the screen. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

/** Each weight is its own family: Android would otherwise synthesise `fontWeight` from the regular face. */
export const FONT_FAMILIES = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
};

/** Each `lineHeight` is at least 1.15 × `fontSize`, so that neither platform clips Geist's ascenders. */
export const TEXT_STYLES = {
  score: { fontFamily: FONT_FAMILIES.semibold, fontSize: 96, lineHeight: 112, letterSpacing: -2 },
  display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 38, lineHeight: 45, letterSpacing: -1.2 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 30, lineHeight: 38, letterSpacing: -0.9 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 24 },
  callout: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
export type FontWeight = keyof typeof FONT_FAMILIES;
