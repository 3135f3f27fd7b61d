import { countSyllables, insertBreakOpportunities } from '../../src/engine/devanagari.js';
import { ALL_VERSES } from '../support/allVerses.js';

const ZERO_WIDTH_SPACE = '\u200b';
const allLines = ALL_VERSES.flatMap((verse) => verse.lines).join('\n');

test.each([
  ['धर्मक्षेत्रे', 4],
  ['सम्यक्', 2],
  ['सङ्गोऽस्त्वकर्मणि', 6],
  ['श्रद्धावाँल्लभते', 6],
  ['ॐ तत्सत्', 3],
])('counts the syllables of %s', (text, expectedCount) => {
  expect(countSyllables(text)).toBe(expectedCount);
});

test('leaves a word that fits unchanged', () => {
  expect(insertBreakOpportunities('मा फलेषु कदाचन', 4)).toBe('मा फलेषु कदाचन');
});

test('divides a long word into even segments', () => {
  expect(insertBreakOpportunities('कर्मण्येवाधिकारस्ते', 6).split(ZERO_WIDTH_SPACE)).toEqual([
    'कर्मण्येवा',
    'धिकारस्ते',
  ]);
});

test('starts a long word on a new line', () => {
  expect(insertBreakOpportunities('सर्वांस्तथा भूतविशेषसङ्घान्', 6)).toMatch(/^सर्वांस्तथा\nभूत/);
});

test.each([1, 3, 6])('never breaks inside a conjunct with a limit of %i aksharas', (maxAksharaCount) => {
  expect(insertBreakOpportunities(allLines, maxAksharaCount)).not.toMatch(/्\u200b|\u200b[\p{M}ऽ]/u);
});

test('changes no letter of any verse', () => {
  const removeSeparators = (text) => text.replace(/[\s\u200b]/g, '');

  expect(removeSeparators(insertBreakOpportunities(allLines, 3))).toBe(removeSeparators(allLines));
});
