import { readFileSync } from 'node:fs';
import { CHAPTERS } from '../../src/data/chapters.js';

/** All 701 verses, read as files because the app's loader needs a bundler, which plain Node lacks. */
export const VERSES = CHAPTERS.flatMap(({ number }) =>
  JSON.parse(readFileSync(`src/data/verses/chapter${String(number).padStart(2, '0')}.json`, 'utf8')),
);

export function findVerse(verseId) {
  return VERSES.find(({ id }) => id === verseId);
}
