/** One family name per weight: Android cannot select a bundled weight through `fontWeight`. */
export const fontFamilies = {
  light: 'NotoSans_300Light',
  regular: 'NotoSans_400Regular',
  semiBold: 'NotoSans_600SemiBold',
  serif: 'Lora_400Regular',
} as const;

export const textVariants = {
  numeral: { fontFamily: fontFamilies.light, fontSize: 38, lineHeight: 46 },
  numeralSmall: { fontFamily: fontFamilies.light, fontSize: 26, lineHeight: 32 },
  display: { fontFamily: fontFamilies.serif, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: fontFamilies.serif, fontSize: 30, lineHeight: 38 },
  quote: { fontFamily: fontFamilies.serif, fontSize: 24, lineHeight: 33 },
  heading: { fontFamily: fontFamilies.serif, fontSize: 20, lineHeight: 28 },
  story: { fontFamily: fontFamilies.serif, fontSize: 17, lineHeight: 27 },
  tileTitle: { fontFamily: fontFamilies.serif, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.regular,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  small: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: fontFamilies.semiBold, fontSize: 10, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof textVariants;
