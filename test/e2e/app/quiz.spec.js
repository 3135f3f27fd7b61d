import { createQuizHistoryEntries } from '../../../bench/quizHistory.js';
import { createDailyEntry } from '../../support/quizEntries.js';
import { QUESTION_TITLE_PATTERN, solveQuestion } from '../../support/quizSolver.js';
import { createBookmarksEntry } from '../../support/storageEntries.js';
import { expect, test } from '../support/fixtures.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getOptions = (page) => page.getByTestId('quiz-option');

async function startQuiz(page, buttonName) {
  await page.getByRole('tab', { name: 'Quiz' }).click();
  await getButton(page, buttonName).click();
}

async function readQuestion(page) {
  await getButton(page, 'Choose an answer').waitFor();
  const title = await page.getByRole('heading', { name: QUESTION_TITLE_PATTERN }).textContent();
  const promptText = (await page.getByTestId('quiz-prompt').allTextContents()).join('');
  const optionLabels = await getOptions(page).evaluateAll((options) =>
    options.map((option) => option.ariaLabel),
  );
  return { title, ...solveQuestion({ title, promptText, optionLabels }) };
}

/** Answers and moves on once for each entry of `outcomes`, where true is correct. Returns the questions. */
async function playQuestions(page, outcomes) {
  const questions = [];
  for (const isCorrect of outcomes) {
    const question = await readQuestion(page);
    await getOptions(page)
      .nth((question.correctIndex + (isCorrect ? 0 : 1)) % 4)
      .click();
    await getButton(page, /Next question|See results/).click();
    questions.push(question);
  }
  return questions;
}

test('acceptance 9: 50:50 removes two wrong options three times, and is then disabled', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await startQuiz(page, /^Practice/);

  for (const leftCount of [3, 2, 1]) {
    const { correctIndex } = await readQuestion(page);
    await getButton(page, `50:50 · ${leftCount} left`).click();

    await expect(getButton(page, /, removed$/)).toHaveCount(2);
    await expect(getOptions(page).nth(correctIndex)).toBeEnabled();
    await playQuestions(page, [true]);
  }

  await expect(page.getByText('Question 4 of 10')).toBeVisible();
  await expect(getButton(page, '50:50 · 0 left')).toBeDisabled();
});

test('acceptance 10: a missed question on 6.5 returns in practice until it is answered correctly', async ({
  page,
  launchApp,
}) => {
  await launchApp(
    createDailyEntry(['meaning:6.5', 'speaker:6.34', 'chapter:4.7', 'nextLine:9.22', 'chapterName:12']),
  );
  await startQuiz(page, 'Begin');
  const [{ title }] = await playQuestions(page, [false]);
  await getButton(page, 'Leave the quiz').click();
  await getButton(page, 'Leave').click();

  await getButton(page, /^Practice.*1 to revisit/).click();
  const questions = await playQuestions(page, Array(10).fill(true));
  await getButton(page, 'Done').click();

  expect(questions).toContainEqual(expect.objectContaining({ title, verseId: '6.5' }));
  await expect(getButton(page, 'Practice, 10 questions')).toBeVisible();
});

test('acceptance 11: Read verse opens the cited verse, and Back returns to the results', async ({
  page,
  launchApp,
}) => {
  await launchApp(createDailyEntry());
  await startQuiz(page, 'Begin');
  await playQuestions(page, [true, false, true, true, true]);

  await getButton(page, 'Read verse 2.47').click();
  await expect(getButton(page, /Chapter 2 · Verse 47.*Go to a verse/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Well remembered' })).toBeVisible();
});

test('acceptance 12: resetting the quiz history keeps the bookmark of 18.66 and its note', async ({
  page,
  launchApp,
}) => {
  await launchApp({
    ...createBookmarksEntry([{ verseId: '18.66', note: 'For hard days' }]),
    ...createQuizHistoryEntries(30),
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText(/^30 quizzes/)).toBeVisible();

  await getButton(page, /^Reset quiz history/).click();
  await getButton(page, 'Reset').click();
  await expect(page.getByText('Your quiz history has been reset.')).toBeVisible();
  await page.reload();

  await page.getByRole('tab', { name: 'My Paath' }).click();
  await expect(page.getByText('For hard days')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Scores and history/).click();
  await expect(page.getByRole('heading', { name: 'No quizzes yet' })).toBeVisible();
});

test('the correct option scrolls into view after a miss on a 320 pt screen', async ({ page, launchApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(createDailyEntry());
  await startQuiz(page, 'Begin');
  await playQuestions(page, [true]);
  const { correctIndex } = await readQuestion(page);

  await getOptions(page)
    .nth(correctIndex < 2 ? 3 : 0)
    .click();

  await expect(getOptions(page).nth(correctIndex)).toBeInViewport({ ratio: 1 });
});

test('a double tap on Next question leaves the next question unanswered', async ({ page, launchApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(createDailyEntry());
  await startQuiz(page, 'Begin');
  await getButton(page, 'Arjuna').click();

  await getButton(page, 'Next question').dblclick({ delay: 50 });

  await expect(page.getByText('Question 2 of 5')).toBeVisible();
  await expect(getButton(page, 'Choose an answer')).toBeVisible();
});

test('a double tap on See results leaves the results open', async ({ page, launchApp }) => {
  await launchApp(createDailyEntry());
  await startQuiz(page, 'Begin');
  await playQuestions(page, [true, true, true, true]);
  await getOptions(page).first().click();

  await getButton(page, 'See results').dblclick({ position: { x: 300, y: 20 } });

  await getButton(page, 'Read verse 6.34').click();
  await expect(getButton(page, /Chapter 6 · Verse 34.*Go to a verse/)).toBeVisible();
});
