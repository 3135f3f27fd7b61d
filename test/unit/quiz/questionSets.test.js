import { countKinds } from '../../../bench/quizFairness.js';
import { CHAPTERS } from '../../../src/data/chapters.js';
import { isVerseId } from '../../../src/data/verseIds.js';
import { buildQuestionSet } from '../../../src/engine/quiz/buildQuestionSet.js';
import { applyAnswerToMissedItems } from '../../../src/engine/quiz/missedItems.js';
import { parseQuestionKey } from '../../../src/engine/quiz/questionKey.js';
import { VERSES } from '../../support/quizVerses.js';

const SEEDS = Array.from({ length: 40 }, (_, seed) => seed);
const MISSED_KEYS = [
  'meaning:2.11',
  'meaning:2.22',
  'meaning:3.33',
  'meaning:4.4',
  'meaning:5.5',
  'meaning:6.5',
];

function recordMisses(questionKeys) {
  return questionKeys.reduce((items, key, now) => applyAnswerToMissedItems(items, key, false, now), []);
}

function buildSet(mode, { missedKeys = [], seed = 1, chapter } = {}) {
  return buildQuestionSet({ verses: VERSES, mode, seed, chapter, missedItems: recordMisses(missedKeys) });
}

function listReturningKeys(mode, missedKeys) {
  const keys = buildSet(mode, { missedKeys }).map(({ key }) => key);
  return missedKeys.filter((key) => keys.includes(key));
}

function listVerseIds(set) {
  return set.flatMap(({ key, options }) =>
    options.every(isVerseId) ? options : [parseQuestionKey(key).verseId],
  );
}

test.each([
  ['daily', 5],
  ['practice', 10],
  ['timed', 10],
])('a %s set has %i questions, with or without missed ones', (mode, questionCount) => {
  expect(buildSet(mode)).toHaveLength(questionCount);
  expect(buildSet(mode, { missedKeys: MISSED_KEYS })).toHaveLength(questionCount);
});

test('no verse appears twice in a set, as a source or as an option', () => {
  const missedKeys = ['speaker:6.5', 'meaning:6.5', 'chapterName:2', 'chapter:2.1'];

  const idLists = SEEDS.map((seed) => listVerseIds(buildSet('practice', { seed, missedKeys })));

  expect(idLists.filter((verseIds) => new Set(verseIds).size < verseIds.length)).toEqual([]);
});

test.each(CHAPTERS)('the quiz of chapter $number asks five questions on that chapter alone', ({ number }) => {
  for (const seed of SEEDS) {
    const sources = buildSet('chapter', { seed, chapter: number }).map(({ key }) => parseQuestionKey(key));

    expect(sources.filter(({ chapter, kind }) => chapter === number && kind !== 'chapter')).toHaveLength(5);
  }
});

test('practice brings back the newest miss and the three least recently seen', () => {
  expect(listReturningKeys('practice', MISSED_KEYS)).toEqual([
    ...MISSED_KEYS.slice(0, 3),
    MISSED_KEYS.at(-1),
  ]);
});

test('a daily set brings back two missed questions', () => {
  expect(listReturningKeys('daily', MISSED_KEYS)).toHaveLength(2);
});

test('a daily set keeps three kinds when every missed question is of one kind', () => {
  const kindCounts = SEEDS.map((seed) => countKinds(buildSet('daily', { seed, missedKeys: MISSED_KEYS })));

  expect(Math.min(...kindCounts)).toBeGreaterThanOrEqual(3);
});

test('the timed challenge brings back no missed question', () => {
  expect(buildSet('timed', { missedKeys: MISSED_KEYS })).toEqual(buildSet('timed'));
});

test('a missed question returns even if its verse is no longer eligible, so that it can be cleared', () => {
  expect(listReturningKeys('practice', ['speaker:1.21'])).toEqual(['speaker:1.21']);
});

test('a second miss counts up and makes the item the most recently seen', () => {
  expect(recordMisses(['speaker:6.5', 'meaning:2.47', 'speaker:6.5'])).toEqual([
    { questionKey: 'meaning:2.47', misses: 1, lastSeen: 1 },
    { questionKey: 'speaker:6.5', misses: 2, lastSeen: 2 },
  ]);
});

test('a correct answer removes only its own item', () => {
  const missedItems = applyAnswerToMissedItems(
    recordMisses(['speaker:6.5', 'meaning:6.5']),
    'speaker:6.5',
    true,
    9,
  );

  expect(missedItems.map(({ questionKey }) => questionKey)).toEqual(['meaning:6.5']);
});
