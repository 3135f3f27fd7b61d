import path from 'node:path';

import { CHAPTERS } from '../../src/data/chapters.js';
import { isVerseId } from '../../src/data/verseIds.js';

const DEVANAGARI_DIGITS = '०१२३४५६७८९';
// "Chapter 2", "ch02", "Adhyay-2", "अध्याय २"
const CHAPTER_LABEL_PATTERN = /(?<![a-z])(?:ch|chap|chapter|adhyaya?|अध्याय)[\s._-]*(\d+)/i;
// "2", "BG02", "02 - Sankhya Yoga"
const LEADING_NUMBER_PATTERN = /^(?:bg)?[\s._-]*(\d+)/i;

/**
 * Returns the id of the verse that `relativePath` names, or null if it names none or is ambiguous.
 * A wrong guess would put a clip under another verse, so "Chapter 1/4-6.mp3" is not read as 4.6.
 */
export function parseRecordingPath(relativePath) {
  const { dir, name } = path.parse(replaceDevanagariDigits(relativePath));
  const directoryChapter = dir.split(path.sep).map(parseChapterDirectory).findLast(Boolean);
  const fileNameParts = parseFileName(name);
  if (fileNameParts === null) return null;

  const { chapter = directoryChapter, verse } = fileNameParts;
  if (directoryChapter && chapter !== directoryChapter) return null;

  const verseId = `${chapter}.${verse}`;
  return isVerseId(verseId) ? verseId : null;
}

function parseChapterDirectory(name) {
  const match = name.match(CHAPTER_LABEL_PATTERN) ?? name.match(LEADING_NUMBER_PATTERN);
  const chapter = Number(match?.[1]);
  return chapter >= 1 && chapter <= CHAPTERS.length ? chapter : null;
}

function parseFileName(name) {
  const chapterLabel = name.match(CHAPTER_LABEL_PATTERN);
  if (chapterLabel) {
    const otherNumbers = findNumbers(name.replace(CHAPTER_LABEL_PATTERN, ' '));
    return otherNumbers.length === 1 ? { chapter: Number(chapterLabel[1]), verse: otherNumbers[0] } : null;
  }

  const numbers = findNumbers(name);
  if (numbers.length === 1) return { verse: numbers[0] };
  if (numbers.length === 2) return { chapter: numbers[0], verse: numbers[1] };
  return null;
}

function findNumbers(text) {
  return (text.match(/\d+/g) ?? []).map(Number);
}

function replaceDevanagariDigits(text) {
  return text.replace(/[०-९]/g, (digit) => DEVANAGARI_DIGITS.indexOf(digit));
}
