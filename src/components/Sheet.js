import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors.js';
import { contentColumn } from '../theme/layout.js';
import { radii } from '../theme/radii.js';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';

/** A bottom sheet, visible while it is mounted. It fits its content unless `isTall` is set. */
export function Sheet({ title, isTall = false, onClose, children }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={styles.layer}>
      <View style={[styles.sheet, isTall && styles.tall, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" size={24} label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  sheet: {
    ...contentColumn,
    maxHeight: '88%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.screenBackground,
  },
  tall: { height: '88%' },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
});
