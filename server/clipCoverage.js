import { VERSE_IDS } from '../src/data/verseIds.js';
import { VOICES } from '../src/data/voices.js';
import { listClipVerseIds } from './audioDirectory.js';

/** Returns a line such as "male: 698 of 701 clips. Missing: 2.4–2.5, 13.1". */
export function formatCoverage(voice, presentVerseIds) {
  const summary = `${voice}: ${presentVerseIds.length} of ${VERSE_IDS.length} clips.`;
  const ranges = findMissingRanges(new Set(presentVerseIds));
  return ranges.length === 0 ? summary : `${summary} Missing: ${ranges.map(formatRange).join(', ')}`;
}

export async function printCoverage(audioDirectory) {
  for (const voice of VOICES) {
    console.log(formatCoverage(voice, await listClipVerseIds(audioDirectory, voice)));
  }
}

function findMissingRanges(presentVerseIds) {
  const ranges = [];
  VERSE_IDS.forEach((verseId, index) => {
    if (presentVerseIds.has(verseId)) return;

    const previousRange = ranges.at(-1);
    if (previousRange && previousRange.last === VERSE_IDS[index - 1]) previousRange.last = verseId;
    else ranges.push({ first: verseId, last: verseId });
  });
  return ranges;
}

function formatRange({ first, last }) {
  return first === last ? first : `${first}–${last}`;
}
