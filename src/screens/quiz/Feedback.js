import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { useAnnouncement } from '../../context/useAnnouncement.js';
import { getAnswerScore } from '../../engine/quiz/attempt.js';
import { parseQuestionKey } from '../../engine/quiz/questionKey.js';
import { formatVerseReference } from '../../i18n/formatters.js';
import { spacing } from '../../theme/spacing.js';
import { joinDetails } from './modeText.js';
import { getCorrectText } from './questionText.js';

const OUTCOME_ICONS = { correct: 'check-circle', wrong: 'close-circle', timeout: 'timer-sand-complete' };

// The other kinds' answers are too long to repeat. They are marked among the options, and announced.
const SHORT_ANSWER_KINDS = ['speaker', 'chapter'];

function getOutcome({ isCorrect, chosenIndex }) {
  if (isCorrect) return 'correct';
  return chosenIndex === null ? 'timeout' : 'wrong';
}

export function Feedback({ mode, questionKey, answer, language }) {
  const { t } = useTranslation(undefined, { lng: language });
  const { kind, verseId } = parseQuestionKey(questionKey);
  const outcome = getOutcome(answer);
  const verdict = t(`quiz.feedback.${outcome}`);
  const correctText = getCorrectText(questionKey, language, t);
  const details = joinDetails([
    formatVerseReference(t, verseId),
    !answer.isCorrect && t('quiz.feedback.askAgain'),
    answer.isCorrect &&
      mode === 'timed' &&
      t('quiz.feedback.pointsWon', { score: getAnswerScore(mode, answer) }),
  ]);
  const isAnswerRepeated = !answer.isCorrect && SHORT_ANSWER_KINDS.includes(kind);
  useAnnouncement(
    joinDetails([verdict, !answer.isCorrect && t('quiz.correctAnswer', { answer: correctText }), details]),
  );

  return (
    <View style={styles.feedback}>
      <Icon name={OUTCOME_ICONS[outcome]} size={28} color={answer.isCorrect ? 'success' : 'error'} />
      <View accessible role="alert" style={styles.text}>
        <AppText variant="rowTitle">
          {isAnswerRepeated ? `${verdict} ${t('quiz.feedback.answerIs', { answer: correctText })}` : verdict}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
