import { applyNumbering } from '../../../server/importer/applyNumbering.js';
import { getChapterVerseIds } from '../../../src/data/verseIds.js';

const CHAPTER_13 = getChapterVerseIds(13);

function numberVerses(verseIds, numbering) {
  const recordings = verseIds.map((verseId) => ({ verseId, relativePath: `${verseId}.mp3` }));
  return applyNumbering(recordings, numbering).map(({ verseId }) => verseId);
}

test.each([34, 20])('asks for the numbering when chapter 13 ends at verse %i', (fileCount) => {
  expect(() => numberVerses(CHAPTER_13.slice(0, fileCount))).toThrow(/--numbering 700.*--numbering 701/s);
});

test.each([
  ['holds 13.35', CHAPTER_13.slice(1)],
  ['has no chapter 13', ['12.20', '14.1']],
])('needs no numbering for a set that %s', (_description, verseIds) => {
  expect(numberVerses(verseIds)).toEqual(verseIds);
});

test('shifts only chapter 13 under the 700-verse numbering', () => {
  expect(numberVerses(['12.20', '13.1', '13.34', '14.1'], 700)).toEqual(['12.20', '13.2', '13.35', '14.1']);
});

test('shifts nothing under the 701-verse numbering', () => {
  expect(numberVerses(['13.1', '13.34'], 701)).toEqual(['13.1', '13.34']);
});

test('rejects the 700-verse numbering for a set that holds 13.35', () => {
  expect(() => numberVerses(CHAPTER_13, 700)).toThrow('the input holds "13.35.mp3"');
});
