import { readFileSync } from 'node:fs';
import { getChapterVerseIds } from '../../../src/data/verseIds.js';
import { getBestScore } from '../../../src/engine/quiz/historySummary.js';
import { createMemoryStorage } from '../../fakes/memoryStorage.js';
import { createDailyEntry } from '../../support/quizEntries.js';
import { getProblem, launchQuiz, playSession, readAllAttempts } from './support.js';

const FOUR_OF_FIVE = [true, false, true, true, true];

let storage;
let quiz;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00') });
  storage = createMemoryStorage();
  quiz = await launchQuiz(storage);
});

afterEach(() => jest.useRealTimers());

async function listResults() {
  return (await readAllAttempts(quiz)).map(({ mode, date, score }) => ({ mode, date, score }));
}

test('start-up loads no verses', () => {
  expect(quiz.loadVerses).not.toHaveBeenCalled();
});

describe('today’s quiz', () => {
  test('is the same on two phones', async () => {
    const otherQuiz = await launchQuiz(createMemoryStorage());

    expect(otherQuiz.startSession('daily').questions).toEqual(quiz.startSession('daily').questions);
  });

  test('stays the same when questions are missed later that day', async () => {
    const { questions } = quiz.startSession('daily');
    await playSession(quiz, quiz.startSession('practice'), [false, false]);

    expect(quiz.startSession('daily').questions).toEqual(questions);
  });

  test('resumes at the next question after a restart', async () => {
    await playSession(quiz, quiz.startSession('daily'), [true, false]);

    const session = (await launchQuiz(storage)).startSession('daily');

    expect(session.index).toBe(2);
    expect(session.answers.map(({ isCorrect }) => isCorrect)).toEqual([true, false]);
  });

  test('keeps a used 50:50 after a restart', async () => {
    const store = quiz.createSessionStore(quiz.startSession('daily'));
    store.removeTwoOptions();
    await quiz.daily.flush();

    const session = (await launchQuiz(storage)).startSession('daily');

    expect(session.removedIndexes).toEqual(store.getState().removedIndexes);
  });

  test('is scored once, and its retake is practice', async () => {
    await playSession(quiz, quiz.startSession('daily'), FOUR_OF_FIVE);
    await playSession(quiz, quiz.startSession('daily'), Array(5).fill(true));

    expect(await listResults()).toEqual([
      { mode: 'daily', date: '2027-01-11', score: 4 },
      { mode: 'practice', date: '2027-01-11', score: 5 },
    ]);
  });

  test('belongs to the day on which it began', async () => {
    jest.setSystemTime(new Date('2027-01-11T23:59'));
    const session = quiz.startSession('daily');
    jest.setSystemTime(new Date('2027-01-12T00:02'));

    await playSession(quiz, session, FOUR_OF_FIVE);

    expect(await listResults()).toEqual([{ mode: 'daily', date: '2027-01-11', score: 4 }]);
    expect(quiz.startSession('daily')).toMatchObject({ mode: 'daily', date: '2027-01-12', answers: [] });
  });

  test('is not scored again when travel brings its date back', async () => {
    await playSession(quiz, quiz.startSession('daily'), FOUR_OF_FIVE);
    jest.setSystemTime(new Date('2027-01-12T00:30'));
    await playSession(quiz, quiz.startSession('daily'), FOUR_OF_FIVE);
    jest.setSystemTime(new Date('2027-01-11T20:00'));

    expect(quiz.startSession('daily').mode).toBe('practice');
  });

  test('can be played again after a reset', async () => {
    await playSession(quiz, quiz.startSession('daily'), FOUR_OF_FIVE);

    await quiz.resetHistory();

    expect(quiz.startSession('daily')).toMatchObject({ mode: 'daily', answers: [] });
  });

  test('is rebuilt when a stored option does not fit its question', async () => {
    const [[key, text]] = Object.entries(createDailyEntry());
    storage.entries.set(key, text.replace('"Krishna"', '"2.47"'));

    quiz = await launchQuiz(storage);

    expect(getProblem(quiz)).toBe('corrupt');
    expect(quiz.startSession('daily').questions).toHaveLength(5);
  });
});

test('an abandoned set records its misses and no attempt', async () => {
  await playSession(quiz, quiz.startSession('practice'), [false, true]);

  expect(quiz.missed.getState().missedItems).toHaveLength(1);
  expect(await listResults()).toEqual([]);
});

test('a double tap on the last answer records one attempt', async () => {
  const session = quiz.startSession('chapter', 12);
  const store = quiz.createSessionStore({ ...session, questions: session.questions.slice(0, 1) });

  store.answer(0);
  store.answer(0);

  expect(await listResults()).toHaveLength(1);
});

test('keeps the best score of each chapter apart', async () => {
  await playSession(quiz, quiz.startSession('chapter', 12), FOUR_OF_FIVE);
  await playSession(quiz, quiz.startSession('chapter', 12), Array(5).fill(false));

  const { summary } = quiz.history.getState();
  expect([12, 15].map((chapter) => getBestScore(summary, 'chapter', chapter))).toEqual([4, undefined]);
});

test('offers the quizzes of two finished chapters one after the other', () => {
  [12, 15].flatMap(getChapterVerseIds).forEach(quiz.readMarks.markRead);
  const offeredChapters = [quiz.chapterPrompt.getState().chapter];

  for (const chapter of [12, 15]) {
    quiz.chapterPrompt.dismissPrompt(chapter);
    offeredChapters.push(quiz.chapterPrompt.getState().chapter);
  }

  expect(offeredChapters).toEqual([12, 15, null]);
});

test('loads the stored values of version 1 whole', async () => {
  const values = JSON.parse(readFileSync('test/fixtures/storageVersion1/quiz.json', 'utf8'));
  const getData = (key) => values[`nityaGita.quiz.${key}`].data;
  const entries = Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  quiz = await launchQuiz(createMemoryStorage(entries));
  const [pageId] = getData('history').pageIds;
  getChapterVerseIds(getData('prompts').chapters[0]).forEach(quiz.readMarks.markRead);

  expect(quiz.history.getState()).toEqual(getData('history'));
  expect(await quiz.history.readPage(pageId)).toEqual(getData(`page.${pageId}`).attempts);
  expect(quiz.missed.getState()).toEqual(getData('missed'));
  expect(quiz.daily.getState()).toEqual(getData('daily'));
  expect(quiz.chapterPrompt.getState().chapter).toBeNull();
  expect(getProblem(quiz)).toBeUndefined();
});
