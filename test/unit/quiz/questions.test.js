import { countSyllables } from '../../../src/engine/devanagari.js';
import { buildQuestion } from '../../../src/engine/quiz/buildQuestion.js';
import { isEligible } from '../../../src/engine/quiz/eligibility.js';
import { isQuestionKey, parseQuestionKey, QUESTION_KINDS } from '../../../src/engine/quiz/questionKey.js';
import { createRandom } from '../../../src/engine/quiz/random.js';
import { haveSimilarLines, haveSimilarMeanings } from '../../../src/engine/quiz/similarity.js';
import { getI18n } from '../../../src/i18n/getI18n.js';
import {
  describeOption,
  describePrompt,
  getCorrectText,
  getQuestionTitle,
} from '../../../src/screens/quiz/questionText.js';
import { findVerse, VERSES } from '../../support/quizVerses.js';

const random = createRandom(1);

const QUESTIONS_BY_KIND = Object.fromEntries(
  QUESTION_KINDS.map((kind) => [
    kind,
    VERSES.filter((verse) => isEligible(kind, verse)).map((verse) =>
      buildQuestion(kind, verse, VERSES.toSpliced(VERSES.indexOf(verse), 1), random),
    ),
  ]),
);

const SIMILAR_VERSE_PAIRS = [
  ['2.58', '2.68'],
  ['3.23', '4.11'],
  ['3.35', '18.47'],
  ['9.34', '18.65'],
  ['6.15', '6.28'],
  ['4.41', '9.9'],
  ['14.12', '14.13'],
  ['8.21', '15.6'],
  ['16.18', '18.53'],
  ['12.6', '18.57'],
];

function findKeys(kind, predicate) {
  return QUESTIONS_BY_KIND[kind].filter(predicate).map(({ key }) => key);
}

function keepLetters(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

describe.each(QUESTION_KINDS.flatMap((kind) => ['en', 'hi'].map((language) => [kind, language])))(
  'every %s question in %s',
  (kind, language) => {
    const { t } = getI18n(language);
    const getOptionTexts = ({ key, options }) =>
      options.map((option) => describeOption(key, option, language, t).text);

    function getPromptText({ key }) {
      const { padas, meaning = '' } = describePrompt(key, language);
      const lines = ['devanagari', 'iast'].map((script) => padas.map((pada) => pada[script]).join(''));
      return [getQuestionTitle(key, t), ...lines, meaning].map(keepLetters).join(' ');
    }

    test('has four distinct options', () => {
      expect(findKeys(kind, (question) => new Set(getOptionTexts(question)).size !== 4)).toEqual([]);
    });

    test('has the correct text once, at its correctIndex', () => {
      const isFaulty = (question) =>
        getOptionTexts(question).some(
          (text, index) =>
            (text === getCorrectText(question.key, language, t)) !== (index === question.correctIndex),
        );

      expect(findKeys(kind, isFaulty)).toEqual([]);
    });

    test('keeps its answer out of the prompt', () => {
      function revealsAnswer(question) {
        const { text, detail } = describeOption(
          question.key,
          question.options[question.correctIndex],
          language,
          t,
        );
        return [text, detail].some((part) => part && getPromptText(question).includes(keepLetters(part)));
      }

      expect(findKeys(kind, revealsAnswer)).toEqual([]);
    });
  },
);

test('asks the meaning of all 701 verses and the names of all 18 chapters', () => {
  expect(QUESTIONS_BY_KIND.meaning).toHaveLength(701);
  expect(QUESTIONS_BY_KIND.chapterName).toHaveLength(18);
});

test.each(['speaker', 'chapter', 'nextLine'])('can ask a %s question on over 650 verses', (kind) => {
  expect(QUESTIONS_BY_KIND[kind].length).toBeGreaterThan(650);
});

test.each(['1.3', '1.11', '1.21', '1.25', '1.28', '2.9', '3.10', '3.12', '16.13', '16.15'])(
  'does not ask who speaks %s, which has two voices',
  (verseId) => {
    expect(isEligible('speaker', findVerse(verseId))).toBe(false);
  },
);

test('never prompts with a first line that two verses share', () => {
  const isShared = (verse) => VERSES.some((other) => other !== verse && other.lines[0] === verse.lines[0]);

  expect(findKeys('nextLine', ({ key }) => isShared(findVerse(parseQuestionKey(key).verseId)))).toEqual([]);
});

test('offers next lines of one metre', () => {
  function mixesMetres({ options }) {
    const syllableCounts = options.map((verseId) => countSyllables(findVerse(verseId).lines[1]));
    return Math.max(...syllableCounts) - Math.min(...syllableCounts) > 1;
  }

  expect(findKeys('nextLine', mixesMetres)).toEqual([]);
});

test.each(['meaningEn', 'meaningHi'])('offers meanings whose %s is of similar length', (field) => {
  function hasOutlier({ options }) {
    const lengths = options.map((verseId) => findVerse(verseId)[field].length);
    return Math.max(...lengths) > 1.75 * Math.min(...lengths);
  }

  expect(findKeys('meaning', hasOutlier)).toEqual([]);
});

describe.each(SIMILAR_VERSE_PAIRS)('the similar verses %s and %s', (firstId, secondId) => {
  test.each(['meaning', 'nextLine'])('do not meet in a %s question', (kind) => {
    const fewVerses = [findVerse(secondId), ...['1.5', '1.16', '10.25', '10.29', '17.9'].map(findVerse)];

    const options = [1, 2, 3, 4, 5].flatMap(
      (seed) => buildQuestion(kind, findVerse(firstId), fewVerses, createRandom(seed)).options,
    );

    expect(options).not.toContain(secondId);
  });
});

test('treats meanings that share two keywords as similar', () => {
  const firstVerse = { ...findVerse('1.5'), meaningEn: 'The wise give up the fruits of action.' };
  const secondVerse = { ...findVerse('10.25'), meaningEn: 'Giving up every fruit, he performs his actions.' };

  expect(haveSimilarLines(firstVerse, secondVerse)).toBe(false);
  expect(haveSimilarMeanings(firstVerse, secondVerse)).toBe(true);
});

test('cites verse 1 for a chapter’s name', () => {
  expect(parseQuestionKey('chapterName:12')).toEqual({ kind: 'chapterName', verseId: '12.1', chapter: 12 });
});

test.each(['', 'speaker', 'speaker:6', 'speaker:6.99', 'metre:6.5', 'chapterName:19'])(
  'rejects the question key "%s"',
  (key) => {
    expect(isQuestionKey(key)).toBe(false);
  },
);
