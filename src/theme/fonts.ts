export const FONT_FAMILY = {
  regular: 'Montserrat_400Regular',
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20 },
  row: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 17 },
  captionLabel: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 17 },
  captionBold: { fontFamily: FONT_FAMILY.bold, fontSize: 12, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** It has no line height, which misaligns the text of an iOS input. */
export const INPUT_FONT = { fontFamily: FONT_FAMILY.medium, fontSize: 16 } as const;
