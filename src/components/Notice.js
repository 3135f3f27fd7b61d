import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../context/useAnnouncement.js';
import { colors } from '../theme/colors.js';
import { MIN_TOUCH_SIZE } from '../theme/layout.js';
import { radii } from '../theme/radii.js';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { TextButton } from './TextButton.js';

/** An inline message that screen readers announce. `action` is an optional `{ label, onPress }`. */
export function Notice({ icon, message, isError = false, action, onDismiss }) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, isError && styles.error, !onDismiss && styles.withoutDismissButton]}>
      <Icon name={icon} size={20} color={isError ? 'error' : 'accentText'} />
      <View style={styles.body}>
        <AppText variant="caption" role="alert" style={styles.message}>
          {message}
        </AppText>
        {action && <TextButton label={action.label} onPress={action.onPress} style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={18}
          color="textMuted"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  error: { borderColor: colors.error, backgroundColor: colors.errorTint },
  withoutDismissButton: { paddingRight: spacing.md },
  // A long message pushes the action to a row of its own.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginLeft: spacing.md,
  },
  message: { flexShrink: 1, paddingVertical: 10 },
  action: { paddingHorizontal: 0 },
});
