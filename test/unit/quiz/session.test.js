import { createAttempt, getAttemptAnswers } from '../../../src/engine/quiz/attempt.js';
import {
  advanceSession,
  answerQuestion,
  applyFiftyFifty,
  applyTimeout,
  canApplyFiftyFifty,
  countFiftyFiftyLeft,
  createSession,
  getRemainingMs,
} from '../../../src/engine/quiz/session.js';

const CORRECT_INDEX = 2;
const WRONG_INDEX = 0;

function startSession(mode, questionCount = 10) {
  const questions = Array.from({ length: questionCount }, (_, index) => ({
    key: `chapter:2.${index + 1}`,
    options: [5, 9, 2, 14],
    correctIndex: CORRECT_INDEX,
  }));
  return createSession({ id: 'test', mode, date: '2027-01-11', questions, now: 0 });
}

/** Answers `questionCount` questions correctly, asking for 50:50 on each. */
function playWithFiftyFifty(session, questionCount) {
  if (questionCount === 0) return session;
  const answeredSession = answerQuestion(applyFiftyFifty(session, 1), CORRECT_INDEX, 0);
  return playWithFiftyFifty(advanceSession(answeredSession, 0), questionCount - 1);
}

describe('answering', () => {
  test('counts a double tap once', () => {
    const session = answerQuestion(startSession('practice'), WRONG_INDEX, 100);

    expect(answerQuestion(session, CORRECT_INDEX, 110)).toBe(session);
  });

  test('does not skip a question on a double tap of Next', () => {
    const session = advanceSession(answerQuestion(startSession('practice'), WRONG_INDEX, 100), 200);

    expect(advanceSession(session, 210).index).toBe(1);
  });

  test('has no time limit outside the timed challenge', () => {
    const session = answerQuestion(applyTimeout(startSession('practice'), 90_000), CORRECT_INDEX, 90_000);

    expect(session.answers).toEqual([{ chosenIndex: 2, isCorrect: true, usedFiftyFifty: false, ms: 90_000 }]);
  });
});

describe('50:50', () => {
  test.each([1, 2, 3, 4, 5])('removes two wrong options with seed %i', (seed) => {
    const { removedIndexes } = applyFiftyFifty(startSession('practice'), seed);

    expect(new Set(removedIndexes).size).toBe(2);
    expect(removedIndexes).not.toContain(CORRECT_INDEX);
  });

  test('costs one use on a double tap', () => {
    expect(countFiftyFiftyLeft(applyFiftyFifty(applyFiftyFifty(startSession('practice'), 1), 2))).toBe(2);
  });

  test('is not available after the answer', () => {
    expect(canApplyFiftyFifty(answerQuestion(startSession('practice'), WRONG_INDEX, 0))).toBe(false);
  });

  test('ignores a tap on a removed option', () => {
    const session = applyFiftyFifty(startSession('practice'), 1);

    expect(answerQuestion(session, session.removedIndexes[0], 0)).toBe(session);
  });

  test.each([5, 10])('allows three uses in a set of %i', (questionCount) => {
    const { answers } = playWithFiftyFifty(startSession('practice', questionCount), questionCount);

    expect(answers.filter((answer) => answer.usedFiftyFifty)).toHaveLength(3);
  });

  test('renews its allowance at question 11', () => {
    const session = startSession('practice', 20);

    expect(countFiftyFiftyLeft(playWithFiftyFifty(session, 9))).toBe(0);
    expect(countFiftyFiftyLeft(playWithFiftyFifty(session, 10))).toBe(3);
  });
});

describe('the timed challenge', () => {
  const TIMEOUT_ANSWER = { chosenIndex: null, isCorrect: false, usedFiftyFifty: false, ms: 20_000 };

  test('times out at 20 s and not before', () => {
    expect(applyTimeout(startSession('timed'), 19_999).answers).toEqual([]);
    expect(applyTimeout(startSession('timed'), 20_000).answers).toEqual([TIMEOUT_ANSWER]);
  });

  test('counts a late answer that arrives before the timer’s tick as the timeout', () => {
    const session = answerQuestion(startSession('timed'), CORRECT_INDEX, 20_040);

    expect(applyTimeout(session, 20_100).answers).toEqual([TIMEOUT_ANSWER]);
  });

  test('keeps an answer that arrives just before the timeout', () => {
    const session = answerQuestion(startSession('timed'), CORRECT_INDEX, 19_990);

    expect(applyTimeout(session, 20_000)).toBe(session);
  });

  test('stops the clock at the answer', () => {
    expect(getRemainingMs(answerQuestion(startSession('timed'), CORRECT_INDEX, 6000), 60_000)).toBe(14_000);
  });

  test('gives the next question its own 20 s', () => {
    const session = advanceSession(answerQuestion(startSession('timed'), CORRECT_INDEX, 6000), 60_000);

    expect(getRemainingMs(session, 61_000)).toBe(19_000);
  });

  test.each([
    ['a correct answer after 6.4 s', CORRECT_INDEX, 6400, 23],
    ['a correct answer in the last second', CORRECT_INDEX, 19_500, 10],
    ['a correct answer after the clock was set back', CORRECT_INDEX, -3_600_000, 30],
    ['a wrong answer', WRONG_INDEX, 1000, 0],
    ['a timeout', CORRECT_INDEX, 25_000, 0],
  ])('scores %s', (_description, chosenIndex, now, expectedScore) => {
    expect(createAttempt(answerQuestion(startSession('timed', 1), chosenIndex, now)).score).toBe(
      expectedScore,
    );
  });
});

test('an attempt keeps every detail of an answer', () => {
  const session = answerQuestion(applyFiftyFifty(startSession('daily', 1), 1), CORRECT_INDEX, 4200);

  expect(getAttemptAnswers(createAttempt(session))).toEqual([
    { questionKey: 'chapter:2.1', chosenIndex: 2, isCorrect: true, usedFiftyFifty: true, ms: 4200 },
  ]);
});
