import { getChapter } from '../../data/chapters.js';
import { getChapterVerseIds } from '../../data/verseIds.js';

function getVerseIdRange(chapterNumber, firstNumber, lastNumber) {
  return getChapterVerseIds(chapterNumber).slice(firstNumber - 1, lastNumber);
}

// These verses quote someone other than their speaker, so two answers could be defended.
const QUOTING_VERSE_IDS = new Set([
  ...getVerseIdRange(1, 3, 11),
  '1.25',
  '2.9',
  ...getVerseIdRange(3, 10, 12),
  ...getVerseIdRange(16, 13, 15),
]);

// 3.35 and 18.47 open with the same line, as do 9.34 and 18.65.
const SHARED_FIRST_LINE_VERSE_IDS = new Set(['3.35', '18.47', '9.34', '18.65']);

const SPEAKER_NAME_PATTERNS = {
  Dhritarashtra: /Dhritarashtra|धृतराष्ट्र/,
  Sanjaya: /Sanjaya|संजय|सञ्जय/,
  Arjuna: /Arjuna|र्जुन/,
  Krishna: /Krishna|कृष्ण/,
};

function getVerseTexts(verse) {
  return [verse.devanagari, verse.meaningEn, verse.meaningHi];
}

function namesOwnSpeaker(verse) {
  return getVerseTexts(verse).some((text) => SPEAKER_NAME_PATTERNS[verse.speaker].test(text));
}

function namesOwnChapter(verse) {
  const { nameSa, nameEn, nameHi } = getChapter(verse.chapter);
  return (
    verse.devanagari.includes(nameSa) ||
    verse.meaningHi.includes(nameHi) ||
    verse.meaningEn.toLowerCase().includes(nameEn.toLowerCase())
  );
}

const ELIGIBILITY_CHECKS = {
  meaning: () => true,
  speaker: (verse) => !verse.firstLineSpeaker && !QUOTING_VERSE_IDS.has(verse.id) && !namesOwnSpeaker(verse),
  chapter: (verse) => !SHARED_FIRST_LINE_VERSE_IDS.has(verse.id) && !namesOwnChapter(verse),
  nextLine: (verse) => verse.lines.length >= 2 && !SHARED_FIRST_LINE_VERSE_IDS.has(verse.id),
  chapterName: (verse) => verse.number === 1,
};

/** True when a question of `kind` on `verse` has one defensible answer that its prompt does not contain. */
export function isEligible(kind, verse) {
  return ELIGIBILITY_CHECKS[kind](verse);
}
