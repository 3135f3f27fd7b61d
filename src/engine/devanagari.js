// An akshara is a consonant cluster or an independent vowel with its signs. A consonant that ends a word
// with a virama, and an avagraha, carry no vowel and stay with the preceding akshara.
const AKSHARA_PATTERN = /(?:(?:[क-ह]्ँ?)*[क-ह][ा-ौॢ]?(?!्)|[अ-औॠॐ])[ँंः]*(?:(?:[क-ह]्)+(?![ँक-ह]))?ऽ*/gu;

/** Returns each akshara of `text` as `{ start, end }` string offsets. One akshara is one syllable. */
export function findAksharas(text) {
  return Array.from(text.matchAll(AKSHARA_PATTERN), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function countSyllables(text) {
  return findAksharas(text).length;
}

export const ZERO_WIDTH_SPACE = '\u200b';

function splitLongWord(word, maxAksharaCount) {
  const aksharas = findAksharas(word);
  const segmentLength = Math.ceil(aksharas.length / Math.ceil(aksharas.length / maxAksharaCount));
  const segmentStarts = [0];
  for (let index = segmentLength; index < aksharas.length; index += segmentLength) {
    segmentStarts.push(aksharas[index].start);
  }
  return segmentStarts.map((start, index) => word.slice(start, segmentStarts[index + 1]));
}

/**
 * Divides each word longer than `maxAksharaCount` into even segments joined by a zero-width space.
 * Such a word also starts a new line, so that it breaks only when it cannot fit on a line of its own.
 */
export function insertBreakOpportunities(text, maxAksharaCount) {
  return text.replace(/( ?)([^ \n-]+)/g, (match, space, word) => {
    const segments = splitLongWord(word, maxAksharaCount);
    return segments.length === 1 ? match : (space && '\n') + segments.join(ZERO_WIDTH_SPACE);
  });
}
