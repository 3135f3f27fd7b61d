import { getQuestionCount } from '../../engine/quiz/modes.js';

// A chapter quiz shows its chapter's badge in place of an icon.
export const MODE_ICONS = {
  daily: 'calendar-today',
  practice: 'book-open-page-variant-outline',
  timed: 'timer-outline',
};

/** Names the mode of a past attempt, which "Today's quiz" would not fit. */
export function formatModeName(t, { mode, chapter }) {
  return mode === 'daily' ? t('quiz.dailyQuiz') : t(`quiz.modes.${mode}`, { chapter });
}

/** Returns "184 points" for the timed challenge, and "4 of 5" for the other modes. */
export function formatScore(t, mode, score) {
  if (mode === 'timed') return t('quiz.points', { score });
  return t('quiz.fraction', { value: score, total: getQuestionCount(mode) });
}

/** Joins the `details` that are set into one line. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
