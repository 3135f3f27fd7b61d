import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { CHAPTERS } from '../../data/chapters.js';
import { isChapterFinished } from '../../engine/progress.js';
import { chapterSchema } from './quizSchemas.js';

/**
 * Holds `chapter`, the finished chapter whose quiz is on offer, or null. An offer lasts until it is
 * dismissed or the app closes, and one that has been shown is never made again.
 */
export function createChapterPromptStore(persistence, readMarks) {
  const shownPrompts = persistence.createPersistedStore({
    name: 'quiz',
    key: 'quiz.prompts',
    version: 1,
    schema: v.object({ chapters: v.array(chapterSchema) }),
    defaultState: { chapters: [] },
  });
  const store = createStore(() => ({ chapter: null }));

  function isShown(chapter) {
    return shownPrompts.getState().chapters.includes(chapter);
  }

  function findPendingChapter() {
    const { readAtByVerseId } = readMarks.getState();
    return CHAPTERS.find(({ number }) => !isShown(number) && isChapterFinished(readAtByVerseId, number))
      ?.number;
  }

  function offerPendingChapter() {
    const chapter = findPendingChapter();
    if (chapter) store.setState({ chapter });
  }

  function markShown(chapter) {
    if (!isShown(chapter)) shownPrompts.setState(({ chapters }) => ({ chapters: [...chapters, chapter] }));
  }

  function dismissPrompt(chapter) {
    markShown(chapter);
    if (store.getState().chapter === chapter) store.setState({ chapter: findPendingChapter() ?? null });
  }

  /** Call it after `readMarks` has loaded. */
  async function load() {
    await shownPrompts.load();
    offerPendingChapter();
    readMarks.subscribe(offerPendingChapter);
  }

  return { ...store, load, markShown, dismissPrompt };
}
