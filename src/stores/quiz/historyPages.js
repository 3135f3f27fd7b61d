import * as v from 'valibot';
import { attemptSchema } from './quizSchemas.js';

export const PAGE_SIZE = 25;

const PAGE_KEY_PATTERN = /\.quiz\.page\.([^.]+)$/;
const pageSchema = v.object({ attempts: v.array(attemptSchema) });

/** True when a store's `load()` left its stored value unread, so that it must not be replaced. */
export function isUnreadable(loadOutcome) {
  return loadOutcome === 'readFailed' || loadOutcome === 'newerVersion';
}

/** The archive of older attempts. A page is written once, and its id is that of its first attempt. */
export function createHistoryPages(persistence, storage) {
  // A store loads only once, so each call gets a new one and a failed read can be retried.
  async function openPage(pageId) {
    const store = persistence.createPersistedStore({
      name: 'quiz',
      key: `quiz.page.${pageId}`,
      version: 1,
      schema: pageSchema,
      defaultState: { attempts: [] },
    });
    return { store, outcome: await store.load() };
  }

  /** Resolves to the page's attempts, oldest first, or to null when the page cannot be read. */
  async function readPage(pageId) {
    const { store, outcome } = await openPage(pageId);
    return isUnreadable(outcome) ? null : store.getState().attempts;
  }

  /** Resolves to true when the page is in storage. It is there already if the app closed just after a write. */
  async function writePage(pageId, attempts) {
    const { store, outcome } = await openPage(pageId);
    if (outcome === 'loaded') return true;
    store.setState({ attempts });
    return store.flush();
  }

  async function listPageKeys() {
    return (await storage.getAllKeys()).filter((key) => PAGE_KEY_PATTERN.test(key));
  }

  /** Attempt ids start with their time, so the sorted page ids run from oldest to newest. */
  async function listPageIds() {
    return (await listPageKeys()).map((key) => key.match(PAGE_KEY_PATTERN)[1]).sort();
  }

  async function removePages() {
    await Promise.all((await listPageKeys()).map((key) => storage.removeItem(key)));
  }

  return { readPage, writePage, listPageIds, removePages };
}
