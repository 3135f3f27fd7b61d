import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { getLocalDate } from '../../engine/localDate.js';
import { createAttempt } from '../../engine/quiz/attempt.js';
import { buildQuestionSet, getDateSeed } from '../../engine/quiz/buildQuestionSet.js';
import { findDailyAttempt } from '../../engine/quiz/historySummary.js';
import {
  advanceSession,
  answerQuestion,
  applyFiftyFifty,
  applyTimeout,
  createSession,
  getCurrentAnswer,
  getCurrentQuestion,
  isComplete,
  isResumable,
  resumeSession,
} from '../../engine/quiz/session.js';
import { createChapterPromptStore } from './chapterPromptStore.js';
import { createHistoryStore } from './historyStore.js';
import { createMissedItemsStore } from './missedItemsStore.js';
import { sessionSchema } from './quizSchemas.js';

function createSeed() {
  return Math.floor(Math.random() * 2 ** 31);
}

function beginSession(details) {
  const now = Date.now();
  return createSession({ ...details, id: `${now.toString(36)}-${createSeed().toString(36)}`, now });
}

/** `loadVerses` returns all 701 verses. It is first called when a set is built, never at start-up. */
export function createQuiz({ persistence, storage, readMarks, loadVerses, onAnswer }) {
  const history = createHistoryStore(persistence, storage);
  const missed = createMissedItemsStore(persistence);
  const chapterPrompt = createChapterPromptStore(persistence, readMarks);
  const daily = persistence.createPersistedStore({
    name: 'quiz',
    key: 'quiz.daily',
    version: 1,
    schema: v.object({ session: v.nullable(sessionSchema) }),
    defaultState: { session: null },
  });

  function buildQuestions(mode, seed, chapter) {
    return buildQuestionSet({ verses: loadVerses(), mode, seed, chapter, ...missed.getState() });
  }

  function startDailySession(date) {
    const storedSession = daily.getState().session;
    const isStored = storedSession?.date === date;
    const questions = isStored ? storedSession.questions : buildQuestions('daily', getDateSeed(date));
    if (findDailyAttempt(history.getState().summary, date)) {
      return beginSession({ mode: 'practice', date, questions });
    }
    const session =
      isStored && isResumable(storedSession, date)
        ? resumeSession(storedSession, Date.now())
        : beginSession({ mode: 'daily', date, questions });
    daily.setState({ session });
    return session;
  }

  /** Returns a session for `createSessionStore`. Today's quiz resumes, and is practice once it is scored. */
  function startSession(mode, chapter) {
    const date = getLocalDate();
    if (mode === 'daily') return startDailySession(date);
    if (mode === 'chapter') chapterPrompt.dismissPrompt(chapter);
    return beginSession({ mode, chapter, date, questions: buildQuestions(mode, createSeed(), chapter) });
  }

  function saveProgress(session, previousSession) {
    if (session.mode === 'daily') daily.setState({ session });
    if (session.answers.length === previousSession.answers.length) return;
    const { isCorrect } = getCurrentAnswer(session);
    missed.recordAnswer(getCurrentQuestion(session).key, isCorrect);
    if (isComplete(session)) history.addAttempt(createAttempt(session));
    onAnswer(isCorrect);
  }

  /** Returns a store whose state is the session, and which saves each answer as it is given. */
  function createSessionStore(initialSession) {
    const store = createStore(() => initialSession);
    store.subscribe(saveProgress);
    return {
      ...store,
      answer: (chosenIndex) => store.setState((session) => answerQuestion(session, chosenIndex, Date.now())),
      checkTimeout: () => store.setState((session) => applyTimeout(session, Date.now())),
      removeTwoOptions: () => store.setState((session) => applyFiftyFifty(session, createSeed())),
      advance: () => store.setState((session) => advanceSession(session, Date.now())),
    };
  }

  /** Deletes the attempts and the missed items, and nothing else. Rejects unless that is in storage. */
  async function resetHistory() {
    await history.reset();
    missed.reset();
    const writeResults = await Promise.all([history.flush(), missed.flush()]);
    if (writeResults.includes(false)) throw new Error('The emptied quiz history could not be written.');
  }

  function load() {
    return Promise.all([history, missed, daily, chapterPrompt].map((store) => store.load()));
  }

  return { history, missed, daily, chapterPrompt, startSession, createSessionStore, resetHistory, load };
}
