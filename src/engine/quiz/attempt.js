import { TIME_LIMIT_MS } from './modes.js';

const POINTS_PER_CORRECT_ANSWER = 10;

/** Returns what an answer scores: 1, or in a timed set 10 plus the whole seconds left. A miss scores 0. */
export function getAnswerScore(mode, { isCorrect, ms }) {
  if (!isCorrect) return 0;
  return mode === 'timed' ? POINTS_PER_CORRECT_ANSWER + Math.floor((TIME_LIMIT_MS - ms) / 1000) : 1;
}

/** Turns a complete session into its record. Answers are tuples, which take a third of the storage. */
export function createAttempt({ id, mode, chapter, date, questions, answers }) {
  return {
    id,
    mode,
    chapter,
    date,
    score: answers.reduce((score, answer) => score + getAnswerScore(mode, answer), 0),
    total: questions.length,
    answers: answers.map(({ chosenIndex, isCorrect, usedFiftyFifty, ms }, index) => [
      questions[index].key,
      chosenIndex,
      Number(isCorrect),
      Number(usedFiftyFifty),
      ms,
    ]),
  };
}

export function getAttemptAnswers(attempt) {
  return attempt.answers.map(([questionKey, chosenIndex, isCorrect, usedFiftyFifty, ms]) => ({
    questionKey,
    chosenIndex,
    isCorrect: Boolean(isCorrect),
    usedFiftyFifty: Boolean(usedFiftyFifty),
    ms,
  }));
}

export function countCorrectAnswers(attempt) {
  return getAttemptAnswers(attempt).filter((answer) => answer.isCorrect).length;
}
