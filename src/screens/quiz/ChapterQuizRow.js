import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChapterBadge } from '../../components/ChapterBadge.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { useAppModel } from '../../context/appModel.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { useChapterReading } from '../../context/useChapterReading.js';
import { useQuizNavigation } from '../../context/useQuizNavigation.js';
import { getBestScore } from '../../engine/quiz/historySummary.js';
import { getQuestionCount } from '../../engine/quiz/modes.js';
import { formatScore, joinDetails } from './modeText.js';

/** Starts the chapter's quiz. While that is locked, the row opens the first unread verse. */
export function ChapterQuizRow({ chapter: { number, nameSa, nameEn, verseCount } }) {
  const { t } = useTranslation();
  const { quiz } = useAppModel();
  const { startQuiz } = useQuizNavigation();
  const { readCount, openChapter } = useChapterReading(number);
  const unreadCount = verseCount - readCount;
  const bestScore = useStore(quiz.history, ({ summary }) => getBestScore(summary, 'chapter', number));
  const name = useLanguage() === 'hi' ? nameSa : nameEn;
  const isLocked = unreadCount > 0;
  const questionCount = getQuestionCount('chapter');

  function getStatus() {
    if (isLocked) return t('quiz.chapterLocked', { count: unreadCount });
    if (bestScore !== undefined) return t('quiz.best', { score: formatScore(t, 'chapter', bestScore) });
    return joinDetails([t('quiz.chapterUnlocked'), t('quiz.questionCount', { count: questionCount })]);
  }

  function getTrailingIcon() {
    if (isLocked) return <Icon name="lock-outline" color="textMuted" />;
    if (bestScore === questionCount) return <Icon name="check-circle" size={24} color="success" />;
    return <Icon name="chevron-right" color="textMuted" />;
  }

  return (
    <ListRow
      aria-label={`${t('quiz.modes.chapter', { chapter: number })}, ${name}, ${getStatus()}`}
      leading={<ChapterBadge chapterNumber={number} />}
      title={name}
      subtitle={getStatus()}
      trailing={getTrailingIcon()}
      onPress={isLocked ? openChapter : () => startQuiz('chapter', number)}
    />
  );
}
