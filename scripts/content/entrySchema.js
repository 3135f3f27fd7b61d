import * as v from 'valibot';
import { SPEAKERS } from '../../src/data/speakers.js';

const MAX_GLOSS_WORD_COUNT = 7;

function createTextSchema(pattern, description) {
  return v.pipe(
    v.string('expected text'),
    v.transform((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim()),
    v.regex(pattern, (issue) => `expected ${description}, received "${issue.input}"`),
  );
}

const sanskritSchema = createTextSchema(/^[ँ-ह ऽ-्ॐॠॢ]+$/u, 'Devanagari letters without dandas or digits');
const iastSchema = createTextSchema(
  /^[a-zāīūṛṝḷṅñṭḍṇśṣṃḥ]+(-[a-zāīūṛṝḷṅñṭḍṇśṣṃḥ]+)*$/u,
  'one lower-case IAST word',
);
const englishSchema = createTextSchema(/^[A-Za-z ,.;:!?()‘’“”—–-]+$/u, 'English letters and curly quotes');
const hindiSchema = createTextSchema(/^[\u0900-\u0965 ,;:!?()‘’“”—–-]+$/u, 'Devanagari and curly quotes');

function createGlossSchema(textSchema) {
  return v.pipe(
    textSchema,
    v.check(
      (gloss) => gloss.split(' ').length <= MAX_GLOSS_WORD_COUNT,
      (issue) => `expected at most ${MAX_GLOSS_WORD_COUNT} words, received "${issue.input}"`,
    ),
  );
}

const wordSchema = v.pipe(
  v.string(),
  v.check(
    (row) => row.split('|').length === 3,
    (issue) => `expected "IAST | English | Hindi", received "${issue.input}"`,
  ),
  v.transform((row) => {
    const [iast, english, hindi] = row.split('|');
    return { iast, english, hindi };
  }),
  v.object({
    iast: iastSchema,
    english: createGlossSchema(englishSchema),
    hindi: createGlossSchema(hindiSchema),
  }),
);

/** One entry of content/chapterNN.yaml. */
export const entrySchema = v.strictObject({
  verse: v.number(),
  speaker: v.picklist(SPEAKERS),
  firstLineSpeaker: v.optional(v.picklist(SPEAKERS)),
  lines: v.strictTuple([sanskritSchema, sanskritSchema], 'expected two half-verse lines'),
  en: englishSchema,
  hi: hindiSchema,
  words: v.pipe(
    v.string('expected a block with one word a line'),
    v.transform((block) => block.split('\n').filter((row) => row.trim() !== '')),
    v.array(wordSchema),
    v.nonEmpty('expected at least one word'),
  ),
});
