import { CHAPTERS } from '../../src/data/chapters.js';
import { getChapterVerses } from '../../src/data/verses.js';

export const ALL_VERSES = CHAPTERS.flatMap(({ number }) => getChapterVerses(number));

export function findVerseIds(predicate) {
  return ALL_VERSES.filter(predicate).map((verse) => verse.id);
}
