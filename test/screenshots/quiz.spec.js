import { createQuizHistoryEntries } from '../../bench/quizHistory.js';
import {
  createDailyEntry,
  createMissedEntry,
  createQuestions,
  createShownPromptsEntry,
  SAMPLE_QUESTION_KEYS,
} from '../support/quizEntries.js';
import { createReadMarksEntry } from '../support/storageEntries.js';
import { test as screenshotTest } from './fixtures.js';

const ALL_MODES = ['chapter', 'timed', 'practice', 'daily'];

// Long compounds in the long metre, and one of the longest meanings.
const LONG_QUESTION_KEYS = [
  'nextLine:11.30',
  'meaning:11.22',
  'chapter:2.8',
  'speaker:11.46',
  'chapterName:13',
];

const test = screenshotTest.extend({
  async quiz({ page, actions, t }, provide) {
    const options = page.getByTestId('quiz-option');
    await provide({
      chooseOption: (index) => options.nth(index % 4).click(),
      chooseOpenOption: () => options.and(page.locator(':enabled')).first().click(),
      goToNext: () => actions.pressButton(t('quiz.question.next')),
      async start(buttonName) {
        await actions.pressTab('quiz');
        await actions.pressButton(buttonName);
      },
    });
  },
});

test('the Quiz tab', async ({ launch, capture, actions }) => {
  await launch({
    ...createReadMarksEntry({ 1: 47, 2: 72, 3: 17 }),
    ...createShownPromptsEntry([1, 2]),
    ...createMissedEntry(['speaker:6.5', 'meaning:2.20', 'chapter:9.22']),
    ...createQuizHistoryEntries(24, ALL_MODES),
  });
  await actions.pressTab('quiz');
  await capture('quiz');
  await actions.scrollBy(380);
  await capture('quiz-chapters');
});

test('today’s quiz', async ({ page, launch, capture, actions, quiz, t }) => {
  const [speaker, meaning, chapter, nextLine, chapterName] = createQuestions(SAMPLE_QUESTION_KEYS);
  await launch(createDailyEntry());
  await quiz.start(t('quiz.daily.begin'));
  await capture('quiz-speaker');
  await quiz.chooseOption(speaker.correctIndex + 1);
  await capture('quiz-speaker-wrong');
  await quiz.goToNext();
  await capture('quiz-meaning');
  await quiz.chooseOption(meaning.correctIndex);
  await capture('quiz-meaning-right');
  await quiz.goToNext();
  await actions.pressButton(t('quiz.leave.open'));
  await capture('quiz-leave-daily');
  await page.getByRole('button', { name: t('quiz.leave.confirm'), exact: true }).click();
  await capture('quiz-resumable');
  await actions.pressButton(t('quiz.daily.continue'));
  await actions.pressButton('50:50');
  await capture('quiz-chapter-fifty-fifty');
  await quiz.chooseOption(chapter.correctIndex);
  await quiz.goToNext();
  await capture('quiz-next-line');
  await quiz.chooseOption(nextLine.correctIndex + 1);
  await capture('quiz-next-line-wrong');
  await quiz.goToNext();
  await capture('quiz-chapter-name');
  await quiz.chooseOption(chapterName.correctIndex);
  await actions.pressButton(t('quiz.question.seeResults'));
  await capture('quiz-results');
  await actions.scrollBy(2000);
  await capture('quiz-results-end');
  await actions.pressButton(t('quiz.results.done'));
  await capture('quiz-done');
  await actions.pressTab('home');
  await actions.scrollBy(150);
  await capture('quiz-done-home');
});

test('long verses', async ({ page, launch, capture, actions, quiz, t }) => {
  await launch(createDailyEntry(LONG_QUESTION_KEYS));
  await quiz.start(t('quiz.daily.begin'));
  await actions.pressButton('50:50');
  await actions.scrollBy(150);
  await capture('quiz-long-next-line');
  await quiz.chooseOpenOption();
  await quiz.goToNext();
  await page.getByRole('radio', { checked: false }).click();
  await capture('quiz-long-meaning-language-pending');
});

test('the timed challenge', async ({ page, launch, capture, actions, quiz, t }) => {
  const startedAt = Date.now();
  await page.clock.setFixedTime(startedAt);
  await launch();
  await quiz.start(t('quiz.modes.timed'));
  await page.clock.setFixedTime(startedAt + 6000);
  await capture('quiz-timed');
  await page.clock.setFixedTime(startedAt + 16_000);
  await capture('quiz-timed-ending');
  await page.clock.setFixedTime(startedAt + 20_000);
  await page.getByText(t('quiz.feedback.timeout')).waitFor();
  await capture('quiz-timeout');
  await actions.pressButton(t('quiz.leave.open'));
  await capture('quiz-leave');
  await actions.pressButton(t('quiz.leave.cancel'));
  for (let index = 1; index < 10; index++) {
    await quiz.goToNext();
    await quiz.chooseOption(index);
  }
  await actions.pressButton(t('quiz.question.seeResults'));
  await capture('quiz-results-timed');
});

test('the chapter prompt', async ({ appServer, launch, capture, actions, t }) => {
  await appServer.setSwitches({ durationMs: 30_000 });
  await launch(createReadMarksEntry({ 12: 20 }));
  await actions.pressButton(t('home.playFromPosition', { verseId: '1.1' }));
  await capture('quiz-chapter-prompt');
  await actions.pressButton(t('quiz.takeQuiz'));
  await capture('quiz-chapter-quiz-playing');
});

test('an empty history', async ({ launch, capture, actions, t }) => {
  await launch();
  await actions.pressTab('settings');
  await actions.pressButton(t('quiz.history.title'));
  await capture('quiz-history-empty');
});

test('the history and its reset', async ({ launch, capture, actions, t }) => {
  await launch(createQuizHistoryEntries(32, ALL_MODES));
  await actions.pressTab('settings');
  await actions.pressButton(t('quiz.history.title'));
  await capture('quiz-history');
  await actions.scrollBy(420);
  await capture('quiz-history-results');
  await actions.pressButton(t('common.back'));
  await actions.scrollBy(2000);
  await capture('quiz-settings');
  await actions.pressButton(t('quiz.reset.title'));
  await capture('quiz-reset');
});
