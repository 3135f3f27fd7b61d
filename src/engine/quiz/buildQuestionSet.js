import { SPEAKERS } from '../../data/speakers.js';
import { buildQuestion } from './buildQuestion.js';
import { isEligible } from './eligibility.js';
import { getMissedKeysByPriority } from './missedItems.js';
import { MODES } from './modes.js';
import { parseQuestionKey } from './questionKey.js';
import { createRandom } from './random.js';

// Krishna speaks 574 of the 701 verses, so a uniform draw would reward always answering "Krishna".
const SPEAKER_WEIGHTS = { Krishna: 40, Arjuna: 35, Sanjaya: 23, Dhritarashtra: 2 };

/** Returns the seed of a "yyyy-MM-dd" date. */
export function getDateSeed(localDate) {
  return Number(localDate.replaceAll('-', ''));
}

function pickEligibleVerse(kind, candidates, random) {
  for (const verse of random.drawItems(candidates)) {
    if (isEligible(kind, verse)) return verse;
  }
  throw new Error(`None of the ${candidates.length} candidates is eligible for kind "${kind}".`);
}

function pickVerse(kind, candidates, random) {
  if (kind !== 'speaker') return pickEligibleVerse(kind, candidates, random);
  const speakers = SPEAKERS.filter((name) =>
    candidates.some((verse) => verse.speaker === name && isEligible(kind, verse)),
  );
  const speaker = random.pickWeightedItem(speakers, (name) => SPEAKER_WEIGHTS[name]);
  return pickEligibleVerse(
    kind,
    candidates.filter((verse) => verse.speaker === speaker),
    random,
  );
}

/** Returns up to `maxCount` missed questions as `{ kind, verse }`, no two on the same verse. */
function chooseMissedSources(missedItems, maxCount, verses) {
  const sources = [];
  for (const key of getMissedKeysByPriority(missedItems)) {
    if (sources.length === maxCount) break;
    const { kind, verseId } = parseQuestionKey(key);
    if (sources.some(({ verse }) => verse.id === verseId)) continue;
    sources.push({ kind, verse: verses.find(({ id }) => id === verseId) });
  }
  return sources;
}

/** Each missed question takes a slot of its own kind when one is left, which keeps the set varied. */
function getRemainingKinds(kinds, missedSources, random) {
  const remainingKinds = random.shuffleItems(kinds);
  for (const { kind } of missedSources) remainingKinds.splice(Math.max(0, remainingKinds.indexOf(kind)), 1);
  // A chapter's name can cite only verse 1, so it chooses before another kind can take that verse.
  return remainingKinds.sort((first, second) => (second === 'chapterName') - (first === 'chapterName'));
}

/**
 * Builds the questions of a set from all `verses`. The same arguments give the same set, and no verse
 * appears twice in it, as a source or as an option. `chapter` limits the sources to one chapter.
 */
export function buildQuestionSet({ verses, mode, seed, chapter = null, missedItems = [] }) {
  const random = createRandom(seed);
  const { kinds, missedShare } = MODES[mode];
  const sources = chooseMissedSources(missedItems, Math.floor(kinds.length * missedShare), verses);
  const usedVerseIds = new Set(sources.map(({ verse }) => verse.id));
  const getUnusedVerses = () => verses.filter(({ id }) => !usedVerseIds.has(id));

  for (const kind of getRemainingKinds(kinds, sources, random)) {
    const candidates = getUnusedVerses().filter((verse) => chapter === null || verse.chapter === chapter);
    const verse = pickVerse(kind, candidates, random);
    sources.push({ kind, verse });
    usedVerseIds.add(verse.id);
  }

  return random.shuffleItems(sources).map(({ kind, verse }) => {
    const question = buildQuestion(kind, verse, getUnusedVerses(), random);
    question.options.forEach((option) => usedVerseIds.add(option));
    return question;
  });
}
