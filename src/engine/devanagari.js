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
