import { colors } from '../../src/theme/colors.js';
import { getTextStyle } from '../../src/theme/textStyle.js';
import { textVariants } from '../../src/theme/typography.js';

// The WCAG 2 definition.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

// axe cannot measure text over a gradient, so the gradient's lightest colour is checked here.
test.each(['onPrimary', 'onPrimaryMuted', 'onPrimaryAccent'])(
  '%s has a contrast of 4.5 on the hero gradient',
  (name) => {
    const contrast = (getLuminance(colors[name]) + 0.05) / (getLuminance(colors.primaryGradientEnd) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(Object.keys(textVariants))('the %s variant leaves room for Devanagari vowel marks', (variant) => {
  const { fontSize, lineHeight } = getTextStyle({ variant, isDevanagari: true, scale: 0.85 });

  expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.6);
});

test('a label in Devanagari takes no letter spacing', () => {
  expect(getTextStyle({ variant: 'label', isDevanagari: true })).not.toHaveProperty('letterSpacing');
});
