export const fonts = { regular: 'Mukta_400Regular', semibold: 'Mukta_600SemiBold' } as const;

// Line heights are at least 1.5 times the size; below that Android clips Devanagari vowel marks.
export const textVariants = {
  display: { fontFamily: fonts.semibold, fontSize: 36, lineHeight: 56 },
  metric: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 42 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 30 },
  title: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 26 },
  label: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  captionLabel: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
  tab: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 22 },
} as const;
export type TextVariant = keyof typeof textVariants;

/** Large text grows less than body text, as in Android's and iOS's own type scales. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, metric: 1.5, heading: 1.75 };
