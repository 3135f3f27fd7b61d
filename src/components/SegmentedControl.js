import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { radii } from '../theme/radii.js';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** A pill of radio buttons. Each option is `{ value, label, accessibilityLabel }`. */
export function SegmentedControl({ label, options, selectedValue, onSelect, isStretched = false }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isStretched && styles.stretched]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="control"
                face="semibold"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  segment: { padding: 3 },
  stretched: { flex: 1 },
  thumb: {
    // Keeps the view from being flattened, after which Android would draw its background without the radius.
    overflow: 'hidden',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selectedThumb: { backgroundColor: colors.primary },
});
