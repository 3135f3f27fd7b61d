import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radii } from '../theme/radii.js';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  outline: { background: 'transparent', border: 'primary', content: 'primary' },
  accent: { background: 'onPrimaryAccent', border: 'onPrimaryAccent', content: 'primaryDark' },
  destructive: { background: 'error', border: 'error', content: 'surface' },
  disabled: { background: 'separator', border: 'separator', content: 'textMuted' },
};

export function Button({ label, icon, variant = 'primary', disabled, style, ...touchableProps }) {
  const { background, border, content } = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, { backgroundColor: colors[background], borderColor: colors[border] }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={content} />}
      <AppText variant="rowTitle" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
