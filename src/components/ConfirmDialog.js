import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { radii } from '../theme/radii.js';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { IconTile } from './IconTile.js';
import { Overlay } from './Overlay.js';

/** Asks before an action that cannot be undone. It is visible while it is mounted. */
export function ConfirmDialog({ icon, title, message, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onClose={onCancel} style={styles.layer}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.icon}>
            <IconTile icon={icon} size={52} isRound />
          </View>
          <AppText variant="heading" align="center" role="heading">
            {title}
          </AppText>
          <AppText color="textMuted" align="center" style={styles.message}>
            {message}
          </AppText>
          <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
          <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: radii.xl,
    backgroundColor: colors.screenBackground,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  icon: { alignSelf: 'center' },
  message: { marginBottom: spacing.sm },
});
