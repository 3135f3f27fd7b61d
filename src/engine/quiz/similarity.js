// Dice coefficient of letter trigrams. The Gita's near-identical lines score 0.59 and above.
const MAX_LINE_SIMILARITY = 0.4;
const MAX_SHARED_KEYWORD_COUNT = 1;
// Neighbouring verses often continue one sentence or restate one thought.
const MIN_VERSE_DISTANCE = 4;
const STEM_LENGTH = 5;

const STOP_WORDS = new Set(
  `also among even from have into shall that their them then there these they this those
  through what when which who whoever whom whose will with without your`.split(/\s+/),
);

function countSharedItems(firstSet, secondSet) {
  return [...firstSet].filter((item) => secondSet.has(item)).length;
}

function getKeywords(verse) {
  const words = verse.meaningEn.toLowerCase().match(/[a-z]{4,}/g) ?? [];
  return new Set(words.filter((word) => !STOP_WORDS.has(word)).map((word) => word.slice(0, STEM_LENGTH)));
}

function getLineTrigrams(verse) {
  return verse.transliteration.split('\n').map((line) => {
    const letters = line.replaceAll(' ', '');
    const trigrams = new Set();
    for (let index = 0; index + 3 <= letters.length; index++) trigrams.add(letters.slice(index, index + 3));
    return trigrams;
  });
}

function getDiceCoefficient(firstSet, secondSet) {
  return (2 * countSharedItems(firstSet, secondSet)) / (firstSet.size + secondSet.size);
}

/** True when either line of `firstVerse` resembles either line of `secondVerse`. */
export function haveSimilarLines(firstVerse, secondVerse) {
  const secondLines = getLineTrigrams(secondVerse);
  return getLineTrigrams(firstVerse).some((firstLine) =>
    secondLines.some((secondLine) => getDiceCoefficient(firstLine, secondLine) > MAX_LINE_SIMILARITY),
  );
}

/**
 * True when one verse's meaning might be defended as the other's. The English meaning stands for both
 * languages, so that a question has the same options in each.
 */
export function haveSimilarMeanings(firstVerse, secondVerse) {
  const areNeighbours =
    firstVerse.chapter === secondVerse.chapter &&
    Math.abs(firstVerse.number - secondVerse.number) < MIN_VERSE_DISTANCE;
  return (
    areNeighbours ||
    countSharedItems(getKeywords(firstVerse), getKeywords(secondVerse)) > MAX_SHARED_KEYWORD_COUNT ||
    haveSimilarLines(firstVerse, secondVerse)
  );
}
