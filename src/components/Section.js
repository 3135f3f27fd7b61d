import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText variant="label" color="accentText" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
