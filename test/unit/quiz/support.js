import { getCurrentQuestion } from '../../../src/engine/quiz/session.js';
import { createPersistence } from '../../../src/stores/persistence.js';
import { createQuiz } from '../../../src/stores/quiz/createQuiz.js';
import { createReadMarksStore } from '../../../src/stores/readMarksStore.js';
import { VERSES } from '../../support/quizVerses.js';

export const HISTORY_KEY = 'nityaGita.quiz.history';

/** Loads the quiz from `storage` as a launch of the app does. */
export async function launchQuiz(storage) {
  const persistence = createPersistence(storage);
  const readMarks = createReadMarksStore(persistence);
  const loadVerses = jest.fn(() => VERSES);
  const quiz = createQuiz({ persistence, storage, readMarks, loadVerses, onAnswer: jest.fn() });
  await readMarks.load();
  await quiz.load();
  return { ...quiz, persistence, readMarks, loadVerses };
}

/** Answers one question for each entry of `outcomes`, where true is correct, and waits for the writes. */
export async function playSession(quiz, session, outcomes) {
  const store = quiz.createSessionStore(session);
  for (const isCorrect of outcomes) {
    store.advance();
    store.answer((getCurrentQuestion(store.getState()).correctIndex + (isCorrect ? 0 : 1)) % 4);
  }
  await Promise.all([quiz.history, quiz.missed, quiz.daily].map(({ flush }) => flush()));
}

export async function readAllAttempts({ history }) {
  const { pageIds, recentAttempts } = history.getState();
  return [...(await Promise.all(pageIds.map(history.readPage))).flat(), ...recentAttempts];
}

export function listPageKeys(storage) {
  return [...storage.entries.keys()].filter((key) => /quiz\.page\.[^.]+$/.test(key));
}

export function getProblem(quiz) {
  return quiz.persistence.problems.getState().kindByName.quiz;
}
