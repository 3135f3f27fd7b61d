import * as v from 'valibot';
import { addToSummary, EMPTY_SUMMARY } from '../../engine/quiz/historySummary.js';
import { countSchema } from '../schemas.js';
import { createHistoryPages, isUnreadable, PAGE_SIZE } from './historyPages.js';
import { attemptSchema } from './quizSchemas.js';

const EMPTY_HISTORY = { summary: EMPTY_SUMMARY, recentAttempts: [], pageIds: [] };

const historySchema = v.object({
  summary: v.object({
    attemptCount: countSchema,
    bestScores: v.record(v.string(), countSchema),
    dailyAttempts: v.array(attemptSchema),
  }),
  recentAttempts: v.array(attemptSchema),
  pageIds: v.array(v.string()),
});

/**
 * One value holds the summary and the newest attempts, so an attempt is saved in a single write.
 * Attempts leave it only after their page is in storage. Both lists run from oldest to newest.
 */
export function createHistoryStore(persistence, storage) {
  const pages = createHistoryPages(persistence, storage);
  const store = persistence.createPersistedStore({
    name: 'quiz',
    key: 'quiz.history',
    version: 1,
    schema: historySchema,
    defaultState: EMPTY_HISTORY,
  });
  let lastPageTask = Promise.resolve();

  // Archiving and resetting both change the pages, so they take turns.
  function enqueuePageTask(task) {
    const result = lastPageTask.then(task);
    lastPageTask = Promise.allSettled([result]);
    return result;
  }

  async function archiveFullPages() {
    while ((await store.flush()) && store.getState().recentAttempts.length >= PAGE_SIZE) {
      const attempts = store.getState().recentAttempts.slice(0, PAGE_SIZE);
      const pageId = attempts[0].id;
      if (!(await pages.writePage(pageId, attempts))) return;
      store.setState(({ recentAttempts, pageIds }) => ({
        recentAttempts: recentAttempts.slice(PAGE_SIZE),
        pageIds: [...pageIds, pageId],
      }));
    }
  }

  /** Changes the state at once, and resolves when the writes have settled. */
  function addAttempt(attempt) {
    store.setState(({ summary, recentAttempts }) => ({
      summary: addToSummary(summary, attempt),
      recentAttempts: [...recentAttempts, attempt],
    }));
    return enqueuePageTask(archiveFullPages);
  }

  async function rebuildFromPages() {
    const pageIds = await pages.listPageIds();
    const attempts = (await Promise.all(pageIds.map(pages.readPage))).flatMap((page) => page ?? []);
    store.setState({ summary: attempts.reduce(addToSummary, EMPTY_SUMMARY), pageIds });
  }

  async function load() {
    // A failed rebuild must not stop the launch. The corrupt value is reported already, and the pages stay.
    if ((await store.load()) === 'corrupt') await Promise.allSettled([rebuildFromPages()]);
  }

  /** Rejects when the stored history could not be read, or a page could not be removed. */
  function reset() {
    return enqueuePageTask(async () => {
      const outcome = await store.load();
      if (isUnreadable(outcome))
        throw new Error(`Cannot reset a quiz history whose load ended in ${outcome}.`);
      await pages.removePages();
      store.setState(EMPTY_HISTORY);
    });
  }

  return { ...store, load, addAttempt, readPage: pages.readPage, reset };
}
