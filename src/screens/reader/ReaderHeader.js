import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText.js';
import { BackHeader } from '../../components/BackHeader.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { LanguageToggle } from '../../components/LanguageToggle.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Touchable } from '../../components/Touchable.js';
import { useAppModel } from '../../context/appModel.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { useBookmarkActions } from '../../context/useBookmarkActions.js';
import { useIsNarrow } from '../../context/useIsNarrow.js';
import { getPercent } from '../../engine/progress.js';
import { formatQueueTitle, formatVerseReference } from '../../i18n/formatters.js';
import { selectBookmark } from '../../stores/bookmarksStore.js';

function BookmarkButton({ verseId, disabled }) {
  const { t } = useTranslation();
  const isSaved = useStore(useAppModel().bookmarks, (state) => Boolean(selectBookmark(state, verseId)));
  const { saveBookmark, removeBookmark } = useBookmarkActions(verseId);
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'reader.unsave' : 'reader.save')}
      color="accentText"
      disabled={disabled}
      onPress={isSaved ? removeBookmark : saveBookmark}
    />
  );
}

export function ReaderHeader({ page, onOpenSheet }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrow();
  const { verseId, ordinal } = page;
  const reference = formatVerseReference(t, verseId);

  return (
    <View>
      <BackHeader>
        <Touchable
          aria-label={`${reference}. ${t('reader.chooseVerse')}`}
          onPress={onOpenSheet}
          style={styles.title}
        >
          <View style={styles.referenceRow}>
            <AppText variant="rowTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.reference}>
              {isNarrow ? t('common.verse', { verseId }) : reference}
            </AppText>
            <Icon name="menu-down" />
          </View>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {formatQueueTitle(page, language)}
          </AppText>
        </Touchable>
        <LanguageToggle />
        <BookmarkButton verseId={verseId} disabled={page.isEndPage} />
      </BackHeader>
      <ProgressBar
        percent={getPercent(ordinal.number, ordinal.total)}
        height={2}
        trackColor="border"
        style={styles.progress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, justifyContent: 'center', paddingRight: 4 },
  referenceRow: { flexDirection: 'row', alignItems: 'center' },
  reference: { flexShrink: 1 },
  progress: { borderRadius: 0 },
});
