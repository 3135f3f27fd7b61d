import { getChapterVerseIds } from '../data/verseIds.js';

export function countReadVerses(readAtByVerseId, chapterNumber) {
  return getChapterVerseIds(chapterNumber).filter((verseId) => verseId in readAtByVerseId).length;
}

export function isChapterFinished(readAtByVerseId, chapterNumber) {
  return getChapterVerseIds(chapterNumber).every((verseId) => verseId in readAtByVerseId);
}

/** Rounds down, so 100 always means complete. */
export function getPercent(count, total) {
  return Math.floor((100 * count) / total);
}

/** Returns the verse that a chapter opens at: its first unread verse, or verse 1 once it is finished. */
export function getOpeningVerseId(readAtByVerseId, chapterNumber) {
  const verseIds = getChapterVerseIds(chapterNumber);
  return verseIds.find((verseId) => !(verseId in readAtByVerseId)) ?? verseIds[0];
}
