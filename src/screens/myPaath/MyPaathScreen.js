import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenTitle } from '../../components/ScreenTitle.js';
import { useAppModel } from '../../context/appModel.js';
import { contentColumn } from '../../theme/layout.js';
import { spacing } from '../../theme/spacing.js';
import { BookmarkRow } from './BookmarkRow.js';

export function MyPaathScreen({ navigation }) {
  const { t } = useTranslation();
  const model = useAppModel();
  const bookmarks = useStore(model.bookmarks, (state) => state.bookmarks);

  function continueReading() {
    const { verseId, mood } = model.position.getState();
    navigation.navigate('Reader', { verseId, mood });
  }

  if (bookmarks.length === 0) {
    return (
      <Screen>
        <View style={styles.content}>
          <ScreenTitle title={t('tabs.myPaath')} subtitle={t('myPaath.emptySubtitle')} />
        </View>
        <EmptyState
          icon="bookmark-outline"
          title={t('myPaath.emptyTitle')}
          message={t('myPaath.emptyMessage')}
        >
          <Button variant="outline" label={t('home.continueReading')} onPress={continueReading} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <FlatList
        data={bookmarks}
        keyExtractor={(bookmark) => bookmark.verseId}
        renderItem={({ item }) => <BookmarkRow bookmark={item} />}
        ListHeaderComponent={
          <ScreenTitle
            title={t('tabs.myPaath')}
            subtitle={t('myPaath.savedCount', { count: bookmarks.length })}
          />
        }
        contentContainerStyle={styles.content}
        initialNumToRender={4}
        windowSize={5}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.md, padding: spacing.lg },
});
