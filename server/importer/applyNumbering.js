import { parseVerseId } from '../../src/data/verseIds.js';
import { UsageError } from '../usageError.js';

/**
 * Returns `recordings` in the app's 701-verse numbering. Editions of 700 verses omit Arjuna's question,
 * 13.1, so each of their verses in chapter 13 is numbered one lower. `numbering` is 700, 701 or undefined.
 */
export function applyNumbering(recordings, numbering) {
  const chapter13FileCount = recordings.filter(isInChapter13).length;
  const verse35 = recordings.find(({ verseId }) => verseId === '13.35');

  if (numbering === undefined && chapter13FileCount > 0 && !verse35) {
    throw new UsageError(
      [
        `Chapter 13 has ${chapter13FileCount} of 35 files and none for 13.35, so the set may follow the 700-verse`,
        'numbering, which would put every clip of that chapter under the wrong verse. Nothing was imported.',
        'Listen to its verse 13.1, then run again with:',
        '  --numbering 700  if it is Krishna’s "idaṃ śarīraṃ kaunteya"',
        '  --numbering 701  if it is Arjuna’s "prakṛtiṃ puruṣaṃ caiva"',
      ].join('\n'),
    );
  }
  if (numbering !== 700) return recordings;

  if (verse35) {
    throw new UsageError(
      `--numbering 700 has no verse 13.35, but the input holds "${verse35.relativePath}".`,
    );
  }
  return recordings.map((recording) => (isInChapter13(recording) ? shiftToNextVerse(recording) : recording));
}

function isInChapter13({ verseId }) {
  return parseVerseId(verseId).chapter === 13;
}

function shiftToNextVerse(recording) {
  const { chapter, number } = parseVerseId(recording.verseId);
  return { ...recording, verseId: `${chapter}.${number + 1}` };
}
