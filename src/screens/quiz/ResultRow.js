import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { TextButton } from '../../components/TextButton.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { parseQuestionKey } from '../../engine/quiz/questionKey.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';
import { getCorrectText, getQuestionTitle, getReadableLine } from './questionText.js';

const ICON_SIZE = 24;
const TEXT_INDENT = ICON_SIZE + spacing.md;

export function ResultRow({ answer: { questionKey, isCorrect } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { kind, verseId } = parseQuestionKey(questionKey);
  const reference = t('common.verse', { verseId });

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <View
          accessible
          role="img"
          aria-label={t(isCorrect ? 'quiz.results.correct' : 'quiz.results.missed')}
        >
          <Icon
            name={isCorrect ? 'check-circle' : 'close-circle'}
            size={ICON_SIZE}
            color={isCorrect ? 'success' : 'error'}
          />
        </View>
        <View style={styles.titles}>
          <AppText>{getQuestionTitle(questionKey, t)}</AppText>
          <AppText variant="caption" color="textMuted">
            {reference}
          </AppText>
        </View>
        <TextButton
          label={t('quiz.results.readVerse')}
          aria-label={`${t('quiz.results.readVerse')} ${verseId}`}
          onPress={() => navigation.navigate('Reader', { verseId })}
        />
      </View>
      {kind !== 'chapterName' && (
        <AppText variant="control" face="italic" color="textMuted" numberOfLines={1} style={styles.indented}>
          {getReadableLine(verseId, 0, language)}
        </AppText>
      )}
      {!isCorrect && (
        <View style={[styles.indented, styles.correction]}>
          <AppText variant="control" color="success">
            {t('quiz.correctAnswer', { answer: getCorrectText(questionKey, language, t) })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  indented: { marginLeft: TEXT_INDENT },
  correction: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.successTint,
  },
});
