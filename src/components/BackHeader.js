import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { contentColumn } from '../theme/layout.js';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

/** The header of a pushed screen: the back button, an optional `title`, then `children`. */
export function BackHeader({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        size={30}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {title && (
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
});
