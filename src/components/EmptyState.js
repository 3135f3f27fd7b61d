import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { contentColumn } from '../theme/layout.js';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';
import { Medallion } from './art/Medallion.js';
import { Icon } from './Icon.js';

/** Fills the screen with an emblem, a message and the actions in `children`. `emblem` replaces `icon`. */
export function EmptyState({ icon, emblem, title, message, children }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Medallion size={Math.min(200, height / 4)}>{emblem ?? <Icon name={icon} size={34} />}</Medallion>
      <AppText variant="heading" align="center" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 340, marginBottom: spacing.sm },
});
