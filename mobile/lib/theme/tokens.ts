import type { TextStyle } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { sm: 8, md: 12, lg: 20, full: 999 } as const;

export const sizes = {
  border: 1,
  borderStrong: 2,
  dot: 8,
  iconSmall: 14,
  icon: 20,
  iconLarge: 26,
  iconHero: 34,
  touchTarget: 44,
  control: 48,
  button: 52,
  row: 56,
  tabBar: 60,
  thumbnail: 56,
  emblem: 72,
  watchFace: 108,
  textArea: 132,
  planCard: 150,
  dialog: 420,
  greenCanvas: 260,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

export const durations = { fast: 150, normal: 250, slow: 500, pulse: 900 } as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_800ExtraBold',
  numeral: 'Fraunces_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.numeral, fontSize: 60, lineHeight: 66 },
  numeralLarge: { fontFamily: fontFamilies.numeral, fontSize: 34, lineHeight: 40 },
  numeral: { fontFamily: fontFamilies.numeral, fontSize: 26, lineHeight: 32 },
  // At these two sizes the numeral face's 3 reads as a 5.
  numeralSmall: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 22 },
  numeralTiny: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  sheetTitle: { fontFamily: fontFamilies.numeral, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper limit of the system text scale for text in a fixed-width cell, such as a table or tab. */
export const COMPACT_FONT_SCALE = 1.3;
