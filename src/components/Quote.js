import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { radii } from '../theme/radii.js';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';

/** The user's own words, shown exactly as typed. */
export function Quote({ children }) {
  return (
    <View style={styles.quote}>
      <AppText variant="control" face="italic" color="textMuted">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.readerBackground,
  },
});
