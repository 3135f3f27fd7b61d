import { memo } from 'react';
import { Text } from 'react-native';
import { colors } from '../theme/colors.js';
import { getTextStyle, hasDevanagari } from '../theme/textStyle.js';
import { DEVANAGARI_BASELINE_SHIFT_EM } from '../theme/typography.js';

/**
 * All of the app's text. The font follows the script of `children`, which is a string or a number.
 * `variant` is a key of `textVariants`, `color` a key of `colors`, and `face` regular, italic or semibold.
 */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'textPrimary',
  face,
  scale,
  align,
  style,
  children,
  ...textProps
}) {
  const isDevanagari = hasDevanagari(String(children));
  const textStyle = getTextStyle({ variant, isDevanagari, face, scale });
  const top = isDevanagari ? Math.round(textStyle.fontSize * DEVANAGARI_BASELINE_SHIFT_EM) : 0;
  return (
    <Text
      accessibilityLanguage={isDevanagari ? 'hi' : undefined}
      style={[textStyle, { top, color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
});
