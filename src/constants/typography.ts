import type { TextStyle } from 'react-native';

/** Each weight is a font family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  condensed: 'BarlowCondensed_700Bold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.condensed, fontSize: 108, lineHeight: 116 },
  display: { fontFamily: fonts.condensed, fontSize: 56, lineHeight: 60 },
  title: { fontFamily: fonts.condensed, fontSize: 36, lineHeight: 42 },
  heading: { fontFamily: fonts.condensed, fontSize: 28, lineHeight: 33 },
  numeral: { fontFamily: fonts.condensed, fontSize: 20, lineHeight: 24 },
  button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  subheading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
