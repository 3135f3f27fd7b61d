import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { radii } from '../theme/radii.js';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';

export function VerseTag({ verseId }) {
  return (
    <View style={styles.tag}>
      <AppText variant="caption" face="semibold" color="accentText" align="center">
        {verseId}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minWidth: 52,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.accentTint,
  },
});
