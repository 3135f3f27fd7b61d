import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { countReadVerses, getOpeningVerseId } from '../engine/progress.js';
import { useAppModel } from './appModel.js';

/** Returns the chapter's count of read verses, and a function that opens it at its first unread verse. */
export function useChapterReading(chapterNumber) {
  const navigation = useNavigation();
  const { readMarks } = useAppModel();
  const readCount = useStore(readMarks, (state) => countReadVerses(state.readAtByVerseId, chapterNumber));

  function openChapter() {
    const verseId = getOpeningVerseId(readMarks.getState().readAtByVerseId, chapterNumber);
    navigation.navigate('Reader', { verseId });
  }

  return { readCount, openChapter };
}
