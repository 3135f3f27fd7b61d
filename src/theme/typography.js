export const FONT_FAMILIES = {
  latin: {
    regular: 'NotoSerif_400Regular',
    italic: 'NotoSerif_400Regular_Italic',
    semibold: 'NotoSerif_600SemiBold',
  },
  devanagari: {
    regular: 'NotoSerifDevanagari_400Regular',
    italic: 'NotoSerifDevanagari_400Regular',
    semibold: 'NotoSerifDevanagari_600SemiBold',
  },
};

// Android clips Devanagari vowel marks below this ratio of line height to font size.
export const MIN_DEVANAGARI_LINE_RATIO = 1.6;

// The font reserves a deep descent for stacked conjuncts, which lifts its letters above the line's centre.
export const DEVANAGARI_BASELINE_SHIFT_EM = 0.15;

// Small Devanagari is set one point larger, to be as legible as the Latin beside it.
export const textVariants = {
  verse: { fontSize: 26, lineHeight: 45 },
  verseLine: { fontSize: 18, lineHeight: 31 },
  transliteration: { fontSize: 15, lineHeight: 24, face: 'italic' },
  meaning: { fontSize: 18, lineHeight: 29, devanagariLineHeight: 32 },
  screenTitle: { fontSize: 26, lineHeight: 36, face: 'semibold' },
  heading: { fontSize: 20, lineHeight: 28, face: 'semibold' },
  rowTitle: { fontSize: 16, lineHeight: 23, face: 'semibold', devanagariFontSize: 17 },
  body: { fontSize: 15, lineHeight: 23, devanagariFontSize: 16 },
  control: { fontSize: 14, lineHeight: 20, devanagariFontSize: 15 },
  caption: { fontSize: 13, lineHeight: 19, devanagariFontSize: 14 },
  tabLabel: { fontSize: 12, lineHeight: 21, devanagariFontSize: 13 },
  label: { fontSize: 12, lineHeight: 22, face: 'semibold', devanagariFontSize: 14, isCapitalized: true },
};
