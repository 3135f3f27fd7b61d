import { TIME_LIMIT_MS } from './modes.js';
import { createRandom } from './random.js';

// A session is one pass through a set. Each transition returns the same object when it does not apply,
// which is what makes a double tap, or an answer that races the timeout, count once.

const FIFTY_FIFTY_BLOCK_LENGTH = 10;
const FIFTY_FIFTY_USES_PER_BLOCK = 3;
const REMOVED_OPTION_COUNT = 2;

/** `date` is the local date on which the session began, and `now` a timestamp. */
export function createSession({ id, mode, chapter = null, date, questions, now }) {
  return { id, mode, chapter, date, questions, answers: [], index: 0, removedIndexes: [], shownAt: now };
}

export function getCurrentQuestion(session) {
  return session.questions[session.index];
}

/** Returns undefined until the current question is answered. */
export function getCurrentAnswer(session) {
  return session.answers[session.index];
}

export function isComplete(session) {
  return session.answers.length === session.questions.length;
}

/** Only an unfinished daily quiz can be continued, and only on its own date. */
export function isResumable(session, today) {
  return session.mode === 'daily' && session.date === today && !isComplete(session);
}

function getElapsedMs(session, now) {
  // The device's clock can be set back while a question is open.
  return Math.max(0, now - session.shownAt);
}

/** Returns the time left on the current question of a timed session. It stops at the answer. */
export function getRemainingMs(session, now) {
  return Math.max(0, TIME_LIMIT_MS - (getCurrentAnswer(session)?.ms ?? getElapsedMs(session, now)));
}

function hasTimedOut(session, now) {
  return session.mode === 'timed' && getRemainingMs(session, now) === 0;
}

function appendAnswer(session, chosenIndex, ms) {
  const answer = {
    chosenIndex,
    isCorrect: chosenIndex === getCurrentQuestion(session).correctIndex,
    usedFiftyFifty: session.removedIndexes.length > 0,
    ms,
  };
  return { ...session, answers: [...session.answers, answer] };
}

/** Records a miss, whose `chosenIndex` is null, once the current question's time has run out. */
export function applyTimeout(session, now) {
  if (getCurrentAnswer(session) || !hasTimedOut(session, now)) return session;
  return appendAnswer(session, null, TIME_LIMIT_MS);
}

export function answerQuestion(session, chosenIndex, now) {
  if (getCurrentAnswer(session) || session.removedIndexes.includes(chosenIndex)) return session;
  if (hasTimedOut(session, now)) return applyTimeout(session, now);
  return appendAnswer(session, chosenIndex, getElapsedMs(session, now));
}

export function advanceSession(session, now) {
  if (!getCurrentAnswer(session) || isComplete(session)) return session;
  return { ...session, index: session.index + 1, removedIndexes: [], shownAt: now };
}

/** Continues a stored session at its first unanswered question. The time away is not counted. */
export function resumeSession(session, now) {
  return { ...advanceSession(session, now), shownAt: now };
}

/** Returns the uses of 50:50 that are left in the current block of ten questions. */
export function countFiftyFiftyLeft(session) {
  const blockStart = session.index - (session.index % FIFTY_FIFTY_BLOCK_LENGTH);
  const earlierAnswers = session.answers.slice(blockStart, session.index);
  const earlierUseCount = earlierAnswers.filter((answer) => answer.usedFiftyFifty).length;
  return FIFTY_FIFTY_USES_PER_BLOCK - earlierUseCount - (session.removedIndexes.length > 0 ? 1 : 0);
}

export function canApplyFiftyFifty(session) {
  return (
    !getCurrentAnswer(session) && session.removedIndexes.length === 0 && countFiftyFiftyLeft(session) > 0
  );
}

/** Removes two wrong options, chosen by `seed`. */
export function applyFiftyFifty(session, seed) {
  if (!canApplyFiftyFifty(session)) return session;
  const { options, correctIndex } = getCurrentQuestion(session);
  const wrongIndexes = [...options.keys()].filter((index) => index !== correctIndex);
  const removedIndexes = createRandom(seed).shuffleItems(wrongIndexes).slice(0, REMOVED_OPTION_COUNT);
  return { ...session, removedIndexes };
}
