// Answers a question from the English text on the screen, as a reader with the book open would.
import { getChapter } from '../../src/data/chapters.js';
import { VERSES } from './quizVerses.js';

const CORRECT_LABEL_BY_TITLE = {
  'What does this verse mean?': (verse) => verse.meaningEn,
  'Who is speaking?': (verse) => verse.speaker,
  'Which chapter is this from?': (verse) => `Chapter ${verse.chapter}, ${getChapter(verse.chapter).nameEn}`,
  'Which line comes next?': (verse) => verse.transliteration.split('\n')[1],
};

export const QUESTION_TITLE_PATTERN = /^(What|Who|Which) .*\?$/;

function keepDevanagariLetters(text) {
  return text.replace(/[^\u0900-\u0963]/g, '');
}

/** Returns the cited `verseId` and the `correctIndex` among `optionLabels`. */
export function solveQuestion({ title, promptText, optionLabels }) {
  const chapterMatch = title.match(/^What is chapter (\d+) called/);
  if (chapterMatch) {
    const { number, nameEn, nameSa } = getChapter(Number(chapterMatch[1]));
    return { verseId: `${number}.1`, correctIndex: optionLabels.indexOf(`${nameEn}, ${nameSa}`) };
  }
  const promptLetters = keepDevanagariLetters(promptText);
  const verse = VERSES.find(({ lines }) => keepDevanagariLetters(lines.join('')).startsWith(promptLetters));
  return { verseId: verse.id, correctIndex: optionLabels.indexOf(CORRECT_LABEL_BY_TITLE[title](verse)) };
}
