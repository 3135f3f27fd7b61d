import { isVerseId, parseVerseId } from '../../data/verseIds.js';

// A question key is its kind and its source: "speaker:6.5", or "chapterName:12" for a whole chapter.
// It is the same in both languages and for any distractors.

export const QUESTION_KINDS = ['meaning', 'speaker', 'chapter', 'nextLine', 'chapterName'];

export function createQuestionKey(kind, verse) {
  return `${kind}:${kind === 'chapterName' ? verse.chapter : verse.id}`;
}

/** `verseId` is the verse that the question cites, which is verse 1 for a chapter's name. */
export function parseQuestionKey(key) {
  const [kind, source] = key.split(':');
  const verseId = kind === 'chapterName' ? `${source}.1` : source;
  return { kind, verseId, chapter: parseVerseId(verseId).chapter };
}

export function isQuestionKey(key) {
  if (!key.includes(':')) return false;
  const { kind, verseId } = parseQuestionKey(key);
  return QUESTION_KINDS.includes(kind) && isVerseId(verseId);
}
