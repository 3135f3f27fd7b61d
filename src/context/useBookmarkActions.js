import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppModel } from './appModel.js';

export function useBookmarkActions(verseId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bookmarks, toast, services } = useAppModel();

  function editNote() {
    navigation.navigate('NoteEditor', { verseId });
  }

  function saveBookmark() {
    bookmarks.addBookmark(verseId);
    services.haptics.signalSave();
    toast.showToast({
      icon: 'bookmark-check',
      message: t('myPaath.saved'),
      action: { label: t('myPaath.addNote'), onPress: editNote },
    });
  }

  function removeBookmark() {
    const removedBookmark = bookmarks.removeBookmark(verseId);
    // A second tap can arrive before the row unmounts; the first tap's Undo stays.
    if (!removedBookmark) return;
    toast.showToast({
      icon: 'bookmark-remove-outline',
      message: t('myPaath.removed', { verseId }),
      action: { label: t('common.undo'), onPress: () => bookmarks.putBookmark(removedBookmark) },
    });
  }

  return { saveBookmark, removeBookmark, editNote };
}
