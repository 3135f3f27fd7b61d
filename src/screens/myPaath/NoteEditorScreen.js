import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText.js';
import { SanskritText } from '../../components/SanskritText.js';
import { TextEditor } from '../../components/TextEditor.js';
import { useAppModel } from '../../context/appModel.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { getMeaning, getVerse } from '../../data/verses.js';
import { MAX_NOTE_LENGTH } from '../../engine/userText.js';
import { selectBookmark } from '../../stores/bookmarksStore.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';

/** Route params: `verseId`. */
export function NoteEditorScreen({ route }) {
  const { t } = useTranslation();
  const { bookmarks } = useAppModel();
  const language = useLanguage();
  const { verseId } = route.params;
  const verse = getVerse(verseId);
  const note = useStore(bookmarks, (state) => selectBookmark(state, verseId)?.note ?? '');

  return (
    <TextEditor
      isMultiline
      title={t('common.verse', { verseId })}
      label={t('myPaath.noteFieldLabel')}
      placeholder={t('myPaath.notePlaceholder')}
      initialText={note}
      maxLength={MAX_NOTE_LENGTH}
      onSave={(text) => bookmarks.saveNote(verseId, text)}
    >
      <View style={styles.verse}>
        <SanskritText color="primaryDark" horizontalInset={4 * spacing.lg}>
          {verse.lines[0]}
        </SanskritText>
        <AppText color="textMuted">{getMeaning(verse, language)}</AppText>
      </View>
    </TextEditor>
  );
}

const styles = StyleSheet.create({
  verse: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.readerBackground,
  },
});
