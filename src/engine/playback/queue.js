import { MOOD_LISTS } from '../../data/moods.js';
import { VERSE_IDS } from '../../data/verseIds.js';

/** Returns the verse ids in playing order: the curated list of `mood`, or chapter order when it is null. */
export function getQueueVerseIds(mood) {
  return mood ? MOOD_LISTS[mood].verseIds : VERSE_IDS;
}

/** Returns `mood` when its list holds `verseId`, and otherwise null, for chapter order. */
export function resolveQueueMood(verseId, mood) {
  return mood && getQueueVerseIds(mood).includes(verseId) ? mood : null;
}
