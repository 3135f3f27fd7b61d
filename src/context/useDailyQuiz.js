import { useStore } from 'zustand';
import { useAppModel, useToday } from './appModel.js';
import { findDailyAttempt } from '../engine/quiz/historySummary.js';
import { getQuestionCount } from '../engine/quiz/modes.js';
import { isResumable } from '../engine/quiz/session.js';

/** Returns the state of today's quiz. `attempt` is set once it is scored. */
export function useDailyQuiz() {
  const { quiz } = useAppModel();
  const today = useToday();
  const attempt = useStore(quiz.history, ({ summary }) => findDailyAttempt(summary, today));
  const answeredCount = useStore(quiz.daily, ({ session }) =>
    session && isResumable(session, today) ? session.answers.length : 0,
  );
  return { attempt, answeredCount, total: getQuestionCount('daily') };
}
