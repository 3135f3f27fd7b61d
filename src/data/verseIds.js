import { CHAPTERS } from './chapters.js';

const VERSE_IDS_BY_CHAPTER = CHAPTERS.map(({ number, verseCount }) =>
  Array.from({ length: verseCount }, (_, index) => `${number}.${index + 1}`),
);

/** All 701 verse ids in chapter order, from "1.1" to "18.78". */
export const VERSE_IDS = VERSE_IDS_BY_CHAPTER.flat();

const VERSE_ID_SET = new Set(VERSE_IDS);

export function isVerseId(value) {
  return VERSE_ID_SET.has(value);
}

export function getChapterVerseIds(chapterNumber) {
  return VERSE_IDS_BY_CHAPTER[chapterNumber - 1];
}

export function parseVerseId(verseId) {
  const [chapter, number] = verseId.split('.').map(Number);
  return { chapter, number };
}
