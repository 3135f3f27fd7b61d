import { countSyllables, findAksharas } from '../../src/engine/devanagari.js';

const REGULAR_PADA_LENGTHS = [
  [8, 8, 8, 8],
  [11, 11, 11, 11],
];

const IRREGULAR_PADA_LENGTHS = {
  2.6: [12, 12, 11, 11],
  2.29: [11, 12, 11, 11],
  '8.10': [11, 11, 11, 12],
  11.1: [9, 8, 8, 8],
  15.3: [12, 11, 11, 11],
};

/** Returns the syllable count of each pada, or undefined when `lines` fit no metre allowed for `verseId`. */
export function findPadaLengths(verseId, lines) {
  const [firstCount, secondCount] = lines.map(countSyllables);
  const irregularLengths = IRREGULAR_PADA_LENGTHS[verseId];
  const candidates = irregularLengths ? [irregularLengths] : REGULAR_PADA_LENGTHS;
  return candidates.find(
    (lengths) => lengths[0] + lengths[1] === firstCount && lengths[2] + lengths[3] === secondCount,
  );
}

function splitLine(line, firstPadaLength) {
  const splitOffset = findAksharas(line)[firstPadaLength - 1].end;
  const isInsideWord = line[splitOffset] !== ' ';
  return [line.slice(0, splitOffset) + (isInsideWord ? '-' : ''), line.slice(splitOffset).trimStart()];
}

/** Splits the two half-verses into four padas. A split inside a word takes a hyphen. */
export function splitPadas(verseId, lines) {
  const padaLengths = findPadaLengths(verseId, lines);
  return [...splitLine(lines[0], padaLengths[0]), ...splitLine(lines[1], padaLengths[2])];
}
