import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radii } from '../theme/radii.js';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function Chip({ icon, label, isSelected = false, style, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={18} />
      <AppText variant="control" face={isSelected ? 'semibold' : 'regular'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
});
