import { createQuizHistoryEntries, createSampleAttempts } from '../../../bench/quizHistory.js';
import { PAGE_SIZE } from '../../../src/stores/quiz/historyPages.js';
import { createMemoryStorage } from '../../fakes/memoryStorage.js';
import { createMissedEntry } from '../../support/quizEntries.js';
import { getProblem, HISTORY_KEY, launchQuiz, listPageKeys, readAllAttempts } from './support.js';

const ATTEMPTS = createSampleAttempts(2 * PAGE_SIZE + 3);
const FIRST_PAGE_KEY = `nityaGita.quiz.page.${ATTEMPTS[0].id}`;

async function addAttempts(storage, attempts) {
  const quiz = await launchQuiz(storage);
  for (const attempt of attempts) await quiz.history.addAttempt(attempt);
  return quiz;
}

async function readStoredAttempts(storage) {
  return readAllAttempts(await launchQuiz(storage));
}

describe('with 10,000 attempts', () => {
  const ENTRIES = createQuizHistoryEntries(10_000);

  test('storage stays under Android’s limits of 6 MB in all and 2 MB a value', () => {
    const byteCounts = Object.entries(ENTRIES).map(([key, text]) => Buffer.byteLength(key + text));

    expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(4_500_000);
    expect(Math.max(...byteCounts)).toBeLessThan(20_000);
  });

  test('every attempt can be read', async () => {
    expect(await readStoredAttempts(createMemoryStorage(ENTRIES))).toHaveLength(10_000);
  });

  test('neither start-up nor saving an attempt reads a page', async () => {
    const storage = createMemoryStorage(ENTRIES);
    const getItem = jest.spyOn(storage, 'getItem');

    const quiz = await addAttempts(storage, [ATTEMPTS[0]]);

    expect(quiz.history.getState().summary.attemptCount).toBe(10_001);
    expect(getItem.mock.calls.filter(([key]) => key.includes('.page.'))).toEqual([]);
  });
});

test('stores attempts in the layout that the benchmark seeds', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_799_630_000_000);
  const attempts = createSampleAttempts(60);
  const expectedEntries = createQuizHistoryEntries(60);
  Date.now.mockRestore();
  const storage = createMemoryStorage();

  await addAttempts(storage, attempts);

  expect(Object.fromEntries(storage.entries)).toEqual(expectedEntries);
});

test('keeps attempts that are added while a page is being written', async () => {
  const storage = createMemoryStorage();
  const { history } = await launchQuiz(storage);

  await Promise.all(ATTEMPTS.map(history.addAttempt));

  expect(await readStoredAttempts(storage)).toEqual(ATTEMPTS);
});

test('keeps the attempts of a page that could not be written, and archives them later', async () => {
  const storage = createMemoryStorage();
  storage.failingWriteKeys.add(FIRST_PAGE_KEY);
  const quiz = await addAttempts(storage, ATTEMPTS.slice(0, -1));
  expect(getProblem(quiz)).toBe('writeFailed');
  storage.failingWriteKeys.clear();

  await addAttempts(storage, ATTEMPTS.slice(-1));

  expect(listPageKeys(storage)).toHaveLength(2);
  expect(await readStoredAttempts(storage)).toEqual(ATTEMPTS);
});

describe('after the app closed between writing a page and updating the history', () => {
  async function createInterruptedStorage() {
    const storage = createMemoryStorage();
    const { setItem } = storage;
    storage.setItem = async (key, text) => {
      await setItem(key, text);
      if (key === FIRST_PAGE_KEY) storage.failingWriteKeys.add(HISTORY_KEY);
    };
    await addAttempts(storage, ATTEMPTS.slice(0, PAGE_SIZE));
    return createMemoryStorage(Object.fromEntries(storage.entries));
  }

  test('no attempt is lost or doubled', async () => {
    const storage = await createInterruptedStorage();

    await addAttempts(storage, ATTEMPTS.slice(PAGE_SIZE));

    expect(await readStoredAttempts(storage)).toEqual(ATTEMPTS);
  });

  test('the page is not overwritten while it cannot be read', async () => {
    const storage = await createInterruptedStorage();
    storage.failingReadKeys.add(FIRST_PAGE_KEY);
    const setItem = jest.spyOn(storage, 'setItem');

    await addAttempts(storage, ATTEMPTS.slice(PAGE_SIZE));

    expect(setItem).not.toHaveBeenCalledWith(FIRST_PAGE_KEY, expect.anything());
    expect(await readStoredAttempts(storage)).toEqual(ATTEMPTS);
  });
});

test('writes nothing while the history cannot be read', async () => {
  const entries = createQuizHistoryEntries(30);
  const storage = createMemoryStorage(entries);
  storage.failingReadKeys.add(HISTORY_KEY);

  const quiz = await addAttempts(storage, ATTEMPTS);

  expect(getProblem(quiz)).toBe('readFailed');
  expect(Object.fromEntries(storage.entries)).toEqual(entries);
});

test('rebuilds a corrupt history from its pages', async () => {
  const storage = createMemoryStorage();
  await addAttempts(storage, ATTEMPTS);
  storage.entries.set(HISTORY_KEY, '{"version":1,');

  const quiz = await launchQuiz(storage);

  expect(getProblem(quiz)).toBe('corrupt');
  expect(quiz.history.getState().summary.attemptCount).toBe(2 * PAGE_SIZE);
  expect(await readAllAttempts(quiz)).toEqual(ATTEMPTS.slice(0, 2 * PAGE_SIZE));
});

test('keeps a copy of a corrupt page, and still reads the others', async () => {
  const storage = createMemoryStorage();
  await addAttempts(storage, ATTEMPTS);
  storage.entries.set(FIRST_PAGE_KEY, 'damaged');

  expect(await readStoredAttempts(storage)).toEqual(ATTEMPTS.slice(PAGE_SIZE));
  expect([...storage.entries.values()]).toContain('damaged');
});

describe('reset', () => {
  test('deletes every attempt, page and missed item', async () => {
    const storage = createMemoryStorage({
      ...createQuizHistoryEntries(60),
      ...createMissedEntry(['speaker:6.5']),
    });
    const quiz = await launchQuiz(storage);

    await quiz.resetHistory();

    const relaunchedQuiz = await launchQuiz(storage);
    expect(listPageKeys(storage)).toEqual([]);
    expect(await readAllAttempts(relaunchedQuiz)).toEqual([]);
    expect(relaunchedQuiz.missed.getState().missedItems).toEqual([]);
  });

  test('leaves no page behind when it follows an attempt that fills one', async () => {
    const storage = createMemoryStorage();
    const quiz = await addAttempts(storage, ATTEMPTS.slice(0, PAGE_SIZE - 1));

    await Promise.all([quiz.history.addAttempt(ATTEMPTS[PAGE_SIZE - 1]), quiz.resetHistory()]);

    expect(listPageKeys(storage)).toEqual([]);
  });

  test('rejects when the emptied history cannot be written', async () => {
    const storage = createMemoryStorage(createQuizHistoryEntries(3));
    storage.failingWriteKeys.add(HISTORY_KEY);
    const quiz = await launchQuiz(storage);

    await expect(quiz.resetHistory()).rejects.toThrow('could not be written');
  });

  test('rejects and deletes nothing while the history cannot be read', async () => {
    const entries = createQuizHistoryEntries(30);
    const storage = createMemoryStorage(entries);
    storage.failingReadKeys.add(HISTORY_KEY);
    const quiz = await launchQuiz(storage);

    await expect(quiz.resetHistory()).rejects.toThrow('readFailed');

    expect(Object.fromEntries(storage.entries)).toEqual(entries);
  });
});
