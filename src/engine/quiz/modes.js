import { QUESTION_KINDS } from './questionKey.js';

const TEN_KINDS = [...QUESTION_KINDS, ...QUESTION_KINDS];

/** `kinds` has one entry a question. Missed questions take the place of up to `missedShare` of them. */
export const MODES = {
  daily: { kinds: QUESTION_KINDS, missedShare: 0.4 },
  practice: { kinds: TEN_KINDS, missedShare: 0.4 },
  timed: { kinds: TEN_KINDS, missedShare: 0 },
  chapter: { kinds: ['meaning', 'meaning', 'nextLine', 'speaker', 'chapterName'], missedShare: 0 },
};

export const TIME_LIMIT_MS = 20_000;
export const TIME_LIMIT_SECONDS = TIME_LIMIT_MS / 1000;

export function getQuestionCount(mode) {
  return MODES[mode].kinds.length;
}
