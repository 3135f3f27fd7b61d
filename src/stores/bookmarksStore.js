import * as v from 'valibot';
import { assertMaxLength, MAX_NOTE_LENGTH } from '../engine/userText.js';
import { timestampSchema, verseIdSchema } from './schemas.js';

const bookmarkSchema = v.object({ verseId: verseIdSchema, note: v.string(), createdAt: timestampSchema });

export function selectBookmark(state, verseId) {
  return state.bookmarks.find((bookmark) => bookmark.verseId === verseId);
}

/** `bookmarks` is ordered newest first. */
export function createBookmarksStore(persistence) {
  const store = persistence.createPersistedStore({
    name: 'bookmarks',
    version: 1,
    schema: v.object({ bookmarks: v.array(bookmarkSchema) }),
    defaultState: { bookmarks: [] },
  });

  function getOtherBookmarks(verseId) {
    return store.getState().bookmarks.filter((bookmark) => bookmark.verseId !== verseId);
  }

  /** Inserts `bookmark` by its date, in place of any bookmark of the same verse. */
  function putBookmark(bookmark) {
    const bookmarks = [bookmark, ...getOtherBookmarks(bookmark.verseId)];
    store.setState({ bookmarks: bookmarks.sort((first, second) => second.createdAt - first.createdAt) });
  }

  function addBookmark(verseId) {
    if (!selectBookmark(store.getState(), verseId)) putBookmark({ verseId, note: '', createdAt: Date.now() });
  }

  /** Returns the removed bookmark, which `putBookmark` restores. */
  function removeBookmark(verseId) {
    const removedBookmark = selectBookmark(store.getState(), verseId);
    store.setState({ bookmarks: getOtherBookmarks(verseId) });
    return removedBookmark;
  }

  function saveNote(verseId, note) {
    assertMaxLength(note, MAX_NOTE_LENGTH);
    addBookmark(verseId);
    store.setState(({ bookmarks }) => ({
      bookmarks: bookmarks.map((bookmark) =>
        bookmark.verseId === verseId ? { ...bookmark, note } : bookmark,
      ),
    }));
  }

  return { ...store, addBookmark, putBookmark, removeBookmark, saveNote };
}
