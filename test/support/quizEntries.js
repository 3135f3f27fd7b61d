// Builders of the quiz's stored values, like those of storageEntries.js.
import { getLocalDate } from '../../src/engine/localDate.js';
import { buildQuestion } from '../../src/engine/quiz/buildQuestion.js';
import { parseQuestionKey } from '../../src/engine/quiz/questionKey.js';
import { createRandom } from '../../src/engine/quiz/random.js';
import { createSession } from '../../src/engine/quiz/session.js';
import { findVerse, VERSES } from './quizVerses.js';
import { createEntry } from './storageEntries.js';

/** One question of each kind. */
export const SAMPLE_QUESTION_KEYS = [
  'speaker:6.34',
  'meaning:2.47',
  'chapter:4.7',
  'nextLine:9.22',
  'chapterName:12',
];

export function createQuestions(questionKeys) {
  const random = createRandom(1);
  return questionKeys.map((key) => {
    const { kind, verseId } = parseQuestionKey(key);
    const otherVerses = VERSES.filter(({ id }) => id !== verseId);
    return buildQuestion(kind, findVerse(verseId), otherVerses, random);
  });
}

/** Stores today's quiz with no answers yet. */
export function createDailyEntry(questionKeys = SAMPLE_QUESTION_KEYS) {
  const questions = createQuestions(questionKeys);
  const session = createSession({
    id: 'sample',
    mode: 'daily',
    date: getLocalDate(),
    questions,
    now: Date.now(),
  });
  return createEntry('quiz.daily', { session });
}

export function createMissedEntry(questionKeys) {
  return createEntry('quiz.missed', {
    missedItems: questionKeys.map((questionKey) => ({ questionKey, misses: 1, lastSeen: Date.now() })),
  });
}

/** Records that the quiz of each of `chapters` has been offered already. */
export function createShownPromptsEntry(chapters) {
  return createEntry('quiz.prompts', { chapters });
}
