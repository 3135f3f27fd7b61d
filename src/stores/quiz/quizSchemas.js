import * as v from 'valibot';
import { CHAPTERS } from '../../data/chapters.js';
import { SPEAKERS } from '../../data/speakers.js';
import { OPTION_COUNT } from '../../engine/quiz/buildQuestion.js';
import { MODES } from '../../engine/quiz/modes.js';
import { isQuestionKey, parseQuestionKey } from '../../engine/quiz/questionKey.js';
import { countSchema, localDateSchema, timestampSchema, verseIdSchema } from '../schemas.js';

export const chapterSchema = v.picklist(CHAPTERS.map(({ number }) => number));
export const questionKeySchema = v.pipe(v.string(), v.check(isQuestionKey));

const optionIndexSchema = v.pipe(countSchema, v.maxValue(OPTION_COUNT - 1));
const flagSchema = v.picklist([0, 1]);

const OPTION_SCHEMAS = {
  meaning: verseIdSchema,
  speaker: v.picklist(SPEAKERS),
  chapter: chapterSchema,
  nextLine: verseIdSchema,
  chapterName: chapterSchema,
};

function hasOptionsOfItsKind({ key, options }) {
  return v.is(v.array(OPTION_SCHEMAS[parseQuestionKey(key).kind]), options);
}

const questionSchema = v.pipe(
  v.object({
    key: questionKeySchema,
    options: v.pipe(v.array(v.unknown()), v.length(OPTION_COUNT)),
    correctIndex: optionIndexSchema,
  }),
  v.check(hasOptionsOfItsKind),
);

const identityEntries = {
  id: v.string(),
  mode: v.picklist(Object.keys(MODES)),
  chapter: v.nullable(chapterSchema),
  date: localDateSchema,
};

export const sessionSchema = v.pipe(
  v.object({
    ...identityEntries,
    questions: v.array(questionSchema),
    answers: v.array(
      v.object({
        chosenIndex: v.nullable(optionIndexSchema),
        isCorrect: v.boolean(),
        usedFiftyFifty: v.boolean(),
        ms: countSchema,
      }),
    ),
    index: countSchema,
    removedIndexes: v.array(optionIndexSchema),
    shownAt: timestampSchema,
  }),
  v.check(
    ({ questions, answers, index }) =>
      index < questions.length && (answers.length === index || answers.length === index + 1),
  ),
);

export const attemptSchema = v.object({
  ...identityEntries,
  score: countSchema,
  total: countSchema,
  answers: v.array(
    v.tuple([questionKeySchema, v.nullable(optionIndexSchema), flagSchema, flagSchema, countSchema]),
  ),
});
