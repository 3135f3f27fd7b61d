import { Text } from 'react-native';
import { colors } from '../theme/colors.js';
import { getTextStyle, hasDevanagari } from '../theme/textStyle.js';

/**
 * All of the app's text. The font follows the script of `children`, which is a string or a number.
 * `variant` is a key of `textVariants`, `color` a key of `colors`, and `face` regular, italic or semibold.
 */
export function AppText({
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
  return (
    <Text
      accessibilityLanguage={isDevanagari ? 'hi' : undefined}
      style={[
        getTextStyle({ variant, isDevanagari, face, scale }),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
