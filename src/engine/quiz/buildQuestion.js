import { CHAPTERS } from '../../data/chapters.js';
import { SPEAKERS } from '../../data/speakers.js';
import { countSyllables } from '../devanagari.js';
import { createQuestionKey } from './questionKey.js';
import { haveSimilarLines, haveSimilarMeanings } from './similarity.js';

export const OPTION_COUNT = 4;

// In characters, of the English and the Hindi meaning together.
const LENGTH_BAND_WIDTH = 20;
// A line has 16 syllables in the anushtubh metre and 22 in the trishtubh, give or take an irregular one.
const MIN_TRISHTUBH_SYLLABLE_COUNT = 20;

/** Returns the correct option of a question: a verse id, a speaker or a chapter number. */
export function getCorrectOption(kind, verse) {
  if (kind === 'speaker') return verse.speaker;
  return kind === 'meaning' || kind === 'nextLine' ? verse.id : verse.chapter;
}

/** Returns the ids of `verse` and of the first `candidates` that conflict with no verse chosen before. */
function collectVerseOptions(verse, candidates, haveConflict) {
  const chosenVerses = [verse];
  for (const candidate of candidates) {
    if (chosenVerses.some((chosenVerse) => haveConflict(chosenVerse, candidate))) continue;
    chosenVerses.push(candidate);
    if (chosenVerses.length === OPTION_COUNT) return chosenVerses.map(({ id }) => id);
  }
  throw new Error(`Verse ${verse.id} has fewer than ${OPTION_COUNT - 1} distractors.`);
}

/** Yields `otherVerses` in bands of growing difference in length from `verse`, each band in random order. */
function* drawByMeaningLength(verse, otherVerses, random) {
  const getBandIndex = ({ meaningEn, meaningHi }) =>
    Math.floor(
      (Math.abs(meaningEn.length - verse.meaningEn.length) +
        Math.abs(meaningHi.length - verse.meaningHi.length)) /
        LENGTH_BAND_WIDTH,
    );
  const bands = [];
  for (const otherVerse of otherVerses) (bands[getBandIndex(otherVerse)] ??= []).push(otherVerse);
  for (const band of bands) yield* random.drawItems(band ?? []);
}

function chooseMeaningOptions(verse, otherVerses, random) {
  return collectVerseOptions(verse, drawByMeaningLength(verse, otherVerses, random), haveSimilarMeanings);
}

function isTrishtubh(verse) {
  return countSyllables(verse.lines[1]) >= MIN_TRISHTUBH_SYLLABLE_COUNT;
}

function chooseLineOptions(verse, otherVerses, random) {
  return collectVerseOptions(
    verse,
    random.drawItems(otherVerses),
    (first, second) => isTrishtubh(first) !== isTrishtubh(second) || haveSimilarLines(first, second),
  );
}

function chooseChapterOptions(verse, _otherVerses, random) {
  const otherChapters = CHAPTERS.map(({ number }) => number).filter((number) => number !== verse.chapter);
  return [verse.chapter, ...random.shuffleItems(otherChapters).slice(0, OPTION_COUNT - 1)];
}

const OPTION_CHOOSERS = {
  meaning: chooseMeaningOptions,
  speaker: () => SPEAKERS,
  chapter: chooseChapterOptions,
  nextLine: chooseLineOptions,
  chapterName: chooseChapterOptions,
};

/**
 * Returns `{ key, options, correctIndex }`, with distractors from `otherVerses`. The options are references
 * and hold no text, so a stored question follows the language and any later correction of a verse.
 */
export function buildQuestion(kind, verse, otherVerses, random) {
  const options = random.shuffleItems(OPTION_CHOOSERS[kind](verse, otherVerses, random));
  return {
    key: createQuestionKey(kind, verse),
    options,
    correctIndex: options.indexOf(getCorrectOption(kind, verse)),
  };
}
