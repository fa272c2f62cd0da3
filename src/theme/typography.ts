/** PostScript names, which are also the file names in assets/fonts. */
export const FONTS = {
  sans: 'Inter-Regular',
  sansMedium: 'Inter-Medium',
  sansSemiBold: 'Inter-SemiBold',
  serif: 'SourceSerif4-Regular',
  serifSemiBold: 'SourceSerif4-SemiBold',
  mono: 'JetBrainsMono-Regular',
} as const;
export type FontName = (typeof FONTS)[keyof typeof FONTS];

export const textStyles = {
  timer: { fontFamily: FONTS.sans, fontSize: 64, lineHeight: 76 },
  keypad: { fontFamily: FONTS.sans, fontSize: 28, lineHeight: 34 },
  display: { fontFamily: FONTS.serifSemiBold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.serifSemiBold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.serifSemiBold, fontSize: 20, lineHeight: 26 },
  prose: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 25 },
  proseSmall: { fontFamily: FONTS.serif, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.sansMedium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.sansSemiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.sans, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: FONTS.sansMedium, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONTS.sansSemiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.sansMedium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.sansSemiBold, fontSize: 12, lineHeight: 16 },
  hash: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 18 },
} as const;
export type TextVariant = keyof typeof textStyles;
