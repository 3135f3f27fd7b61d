import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components/SummaryCard.js';
import { useDailyQuiz } from '../../context/useDailyQuiz.js';
import { useQuizNavigation } from '../../context/useQuizNavigation.js';

export function QuizCard() {
  const { t } = useTranslation();
  const { attempt, answeredCount, total } = useDailyQuiz();
  const { startQuiz, openResults } = useQuizNavigation();

  function getSubtitle() {
    if (attempt) return t('quiz.daily.score', { score: attempt.score, total });
    if (answeredCount > 0) return t('quiz.daily.progress', { answeredCount, total });
    return t('quiz.questionCount', { count: total });
  }

  return (
    <SummaryCard
      icon={attempt ? 'check-circle-outline' : 'help-circle-outline'}
      title={t('quiz.modes.daily')}
      subtitle={getSubtitle()}
      onPress={() => (attempt ? openResults(attempt) : startQuiz('daily'))}
    />
  );
}
