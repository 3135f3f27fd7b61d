import { FONT_FAMILIES, MIN_DEVANAGARI_LINE_RATIO, textVariants } from './typography.js';

const CAPITALS = { textTransform: 'uppercase', letterSpacing: 1.2 };

export function hasDevanagari(text) {
  return /[\u0900-\u097f]/.test(text);
}

/** Returns the font and metrics of `variant` for one script. Devanagari takes no capitals or italics. */
export function getTextStyle({ variant, isDevanagari, face, scale = 1 }) {
  const metrics = textVariants[variant];
  const faceName = face ?? metrics.face ?? 'regular';
  if (!isDevanagari) {
    return {
      fontFamily: FONT_FAMILIES.latin[faceName],
      fontSize: metrics.fontSize * scale,
      lineHeight: Math.ceil(metrics.lineHeight * scale),
      ...(metrics.isCapitalized && CAPITALS),
    };
  }
  const fontSize = metrics.devanagariFontSize ?? metrics.fontSize;
  const lineHeight = Math.max(
    metrics.devanagariLineHeight ?? metrics.lineHeight,
    fontSize * MIN_DEVANAGARI_LINE_RATIO,
  );
  return {
    fontFamily: FONT_FAMILIES.devanagari[faceName],
    fontSize: fontSize * scale,
    lineHeight: Math.ceil(lineHeight * scale),
  };
}
