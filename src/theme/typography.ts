import type { TextStyle } from 'react-native';

/** One family for each weight: Android resolves a custom font by file name, not by `fontWeight`. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  mono: 'JetBrainsMono-Regular',
  monoMedium: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 34, letterSpacing: -0.75 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 30, letterSpacing: -0.75 },
  sheetTitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 20, letterSpacing: -0.15 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 19 },
  value: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  /** No `lineHeight`: it misplaces the text of a single-line input on iOS. */
  input: { fontFamily: fonts.medium, fontSize: 15 },
  amountInput: { fontFamily: fonts.bold, fontSize: 30, letterSpacing: -0.75 },
  sectionLabel: {
    fontFamily: fonts.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'lowercase',
  },
  mono: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
  monoMedium: { fontFamily: fonts.monoMedium, fontSize: 12, lineHeight: 16 },
  table: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  tableStrong: { fontFamily: fonts.monoBold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text follows the system font size up to this factor. */
export const MAX_FONT_SCALE = 2;
