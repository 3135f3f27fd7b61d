import { getChapter, getChapterName } from '../../data/chapters.js';
import { getMeaning, getVerse } from '../../data/verses.js';
import { getCorrectOption } from '../../engine/quiz/buildQuestion.js';
import { parseQuestionKey } from '../../engine/quiz/questionKey.js';

// These functions turn a question's references into text. `t` must translate into `language`.

export function getQuestionTitle(questionKey, t) {
  const { kind, chapter } = parseQuestionKey(questionKey);
  return t(`quiz.titles.${kind}`, { chapter });
}

/** Returns the `padas` and the `meaning` that a question shows, without the part that it asks for. */
export function describePrompt(questionKey, language) {
  const { kind, verseId } = parseQuestionKey(questionKey);
  if (kind === 'chapterName') return { padas: [] };
  const verse = getVerse(verseId);
  if (kind === 'nextLine') return { padas: verse.padas.slice(0, 2) };
  if (kind === 'meaning') return { padas: verse.padas };
  return { padas: verse.padas, meaning: getMeaning(verse, language) };
}

/** Returns line `lineIndex` of a verse in the script that a reader of `language` knows. */
export function getReadableLine(verseId, lineIndex, language) {
  const { lines, transliteration } = getVerse(verseId);
  return (language === 'hi' ? lines : transliteration.split('\n'))[lineIndex];
}

const OPTION_DESCRIBERS = {
  meaning: (verseId, language) => ({ text: getMeaning(getVerse(verseId), language) }),
  speaker: (speaker, _language, t) => ({ text: t(`speakers.${speaker}`) }),
  chapter: (chapter, language, t) => ({
    text: t('common.chapter', { chapter }),
    detail: getChapterName(chapter, language),
  }),
  nextLine: (verseId, language) => ({
    text: getReadableLine(verseId, 1, language),
    padas: getVerse(verseId).padas.slice(2),
  }),
  chapterName(chapter, language) {
    const { nameSa, nameEn, nameHi } = getChapter(chapter);
    return language === 'hi' ? { text: nameSa, detail: nameHi } : { text: nameEn, detail: nameSa };
  },
};

/** Returns an option's `text`, with a `detail` to show under it or `padas` to show in its place. */
export function describeOption(questionKey, option, language, t) {
  return OPTION_DESCRIBERS[parseQuestionKey(questionKey).kind](option, language, t);
}

export function getCorrectText(questionKey, language, t) {
  const { kind, verseId } = parseQuestionKey(questionKey);
  return describeOption(questionKey, getCorrectOption(kind, getVerse(verseId)), language, t).text;
}
