import { CHAPTERS } from '../../../src/data/chapters.js';
import { MOOD_LISTS } from '../../../src/data/moods.js';
import { isVerseId, VERSE_IDS } from '../../../src/data/verseIds.js';
import { getChapterVerses, getVerse } from '../../../src/data/verses.js';
import { ALL_VERSES, findVerseIds } from '../../support/allVerses.js';

// Counts vowels in the IAST, independently of the Devanagari splitter that the build uses.
function countIastSyllables(text) {
  return text.match(/ai|au|[aāiīuūṛṝḷeo]/g).length;
}

function countBy(getKey) {
  const counts = {};
  for (const verse of ALL_VERSES) counts[getKey(verse)] = (counts[getKey(verse)] ?? 0) + 1;
  return counts;
}

test('has the verse count of each chapter', () => {
  expect(CHAPTERS.map(({ number }) => getChapterVerses(number).length)).toEqual([
    47, 72, 43, 42, 29, 47, 30, 28, 34, 42, 55, 20, 35, 27, 20, 24, 28, 78,
  ]);
});

test('has 701 verses in id order', () => {
  expect(ALL_VERSES).toHaveLength(701);
  expect(ALL_VERSES.map((verse) => verse.id)).toEqual(VERSE_IDS);
});

test('opens chapter 13 with Arjuna’s question', () => {
  expect(getVerse('13.1')).toMatchObject({
    speaker: 'Arjuna',
    transliteration: expect.stringMatching(/^prakṛtiṃ puruṣaṃ caiva/),
  });
});

test('has the traditional total for each speaker', () => {
  expect(countBy((verse) => verse.speaker)).toEqual({
    Krishna: 574,
    Arjuna: 86,
    Sanjaya: 40,
    Dhritarashtra: 1,
  });
});

test('changes speaker within a verse only in 1.21 and 1.28', () => {
  expect(findVerseIds((verse) => verse.firstLineSpeaker)).toEqual(['1.21', '1.28']);
});

test('has the metre of every verse', () => {
  expect(countBy((verse) => countIastSyllables(verse.transliteration))).toEqual({
    32: 645,
    33: 1,
    44: 51,
    45: 3,
    46: 1,
  });
});

test('has padas of unequal length only in the five irregular verses', () => {
  const hasUnequalPadas = ({ padas }) => new Set(padas.map((pada) => countIastSyllables(pada.iast))).size > 1;

  expect(findVerseIds(hasUnequalPadas)).toEqual(['2.6', '2.29', '8.10', '11.1', '15.3']);
});

test('has padas that rejoin to the lines', () => {
  const joinPadas = (first, second) =>
    `${first.devanagari} ${second.devanagari}`.replace('- ', '').replace(/\u00a0[।॥]$/, '');
  const isBroken = ({ padas, lines }) =>
    joinPadas(padas[0], padas[1]) !== lines[0] || joinPadas(padas[2], padas[3]) !== lines[1];

  expect(findVerseIds(isBroken)).toEqual([]);
});

test('never splits a pada inside a conjunct', () => {
  const isSplitInside = ({ devanagari }) => /्-$|^[\p{M}ऽ]/u.test(devanagari);

  expect(findVerseIds(({ padas }) => padas.some(isSplitInside))).toEqual([]);
});

test('is in Unicode normalisation form C', () => {
  expect(findVerseIds((verse) => JSON.stringify(verse) !== JSON.stringify(verse).normalize('NFC'))).toEqual(
    [],
  );
});

test('has no vowel sign or virama without a consonant to carry it', () => {
  expect(findVerseIds((verse) => /(?<![क-ह़])[ा-्ॢ]/u.test(JSON.stringify(verse)))).toEqual([]);
});

test('has no invisible character', () => {
  expect(findVerseIds((verse) => /[\p{Cf}\p{Cs}\ufffd]/u.test(JSON.stringify(verse)))).toEqual([]);
});

test.each(['meaningEn', 'meaningHi'])('shares no %s between verses', (field) => {
  expect(new Set(ALL_VERSES.map((verse) => verse[field])).size).toBe(701);
});

describe.each(Object.entries(MOOD_LISTS))('the %s list', (mood, { verseIds }) => {
  test('has 8 to 12 distinct, valid verse ids', () => {
    expect([...new Set(verseIds.filter(isVerseId))]).toEqual(verseIds);
    expect(verseIds.length).toBeGreaterThanOrEqual(8);
    expect(verseIds.length).toBeLessThanOrEqual(12);
  });

  test('is not in ascending order', () => {
    expect(verseIds).not.toEqual(VERSE_IDS.filter((verseId) => verseIds.includes(verseId)));
  });
});
