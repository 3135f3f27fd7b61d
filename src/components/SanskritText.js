import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { insertBreakOpportunities } from '../engine/devanagari.js';
import { MAX_CONTENT_WIDTH } from '../theme/layout.js';
import { textVariants } from '../theme/typography.js';
import { AppText } from './AppText.js';

// An upper estimate of a word's mean akshara width in Noto Serif Devanagari, in em.
const AKSHARA_WIDTH_EM = 1.05;

/**
 * Sanskrit whose long words wrap between aksharas, where the platform could break inside a conjunct.
 * `horizontalInset` is the part of the content column's width that is not available to the text.
 */
export const SanskritText = memo(function SanskritText({
  variant = 'verseLine',
  scale = 1,
  horizontalInset,
  children,
  ...textProps
}) {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - horizontalInset;
  const aksharaWidth = textVariants[variant].fontSize * scale * fontScale * AKSHARA_WIDTH_EM;
  return (
    <AppText variant={variant} scale={scale} {...textProps}>
      {insertBreakOpportunities(children, Math.max(1, Math.floor(availableWidth / aksharaWidth)))}
    </AppText>
  );
});
