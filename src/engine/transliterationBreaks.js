import { ZERO_WIDTH_SPACE } from './devanagari.js';

// A shorter word fits a line on a 320 pt screen.
const LONG_WORD_PATTERN = /[^ \n]{24,}/g;
const SYLLABLE_END_PATTERN = /[aāiīuūṛṝeo][ṃḥ]?(?![iuṃḥ])/;

/** Lets each long IAST word wrap after a syllable near its middle, where the platform would cut it anywhere. */
export function insertTransliterationBreaks(text) {
  return text.replace(LONG_WORD_PATTERN, (word) => {
    const middleIndex = Math.floor(word.length / 2);
    return (
      word.slice(0, middleIndex) +
      word.slice(middleIndex).replace(SYLLABLE_END_PATTERN, `$&${ZERO_WIDTH_SPACE}`)
    );
  });
}
