export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typeScale = {
  hero: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 44 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  hint: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typeScale;

// Under 16, Safari zooms the page when a field takes focus.
export const inputType = { fontFamily: fonts.regular, fontSize: 16 } as const;
