import { screen } from '@testing-library/react-native';
import { createQuizHistoryEntries } from '../../bench/quizHistory.js';
import {
  answerQuestion,
  getOptionLabels,
  leaveQuiz,
  playQuestions,
  readQuestion,
  startQuiz,
} from '../support/quizActions.js';
import { createDailyEntry } from '../support/quizEntries.js';
import { getReaderVerseId } from '../support/readerActions.js';
import { createDevice, pressButton, pressTab, readStoredData, renderApp } from '../support/renderApp.js';
import { createBookmarksEntry } from '../support/storageEntries.js';

test('acceptance 9: 50:50 removes two wrong options three times, and is then disabled', async () => {
  await renderApp(createDevice());
  await startQuiz(/^Practice/);

  for (const leftCount of [3, 2, 1]) {
    const { correctIndex } = readQuestion();
    await pressButton(`50:50 · ${leftCount} left`);

    const removedFlags = getOptionLabels().map((label) => label.endsWith(', removed'));
    expect(removedFlags.filter(Boolean)).toHaveLength(2);
    expect(removedFlags[correctIndex]).toBe(false);
    await playQuestions([true]);
  }

  expect(screen.getByText('Question 4 of 10')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '50:50 · 0 left' })).toBeDisabled();
});

test('acceptance 10: a missed question on 6.5 returns in practice until it is answered correctly', async () => {
  const device = createDevice({
    storageEntries: () =>
      createDailyEntry(['meaning:6.5', 'speaker:6.34', 'chapter:4.7', 'nextLine:9.22', 'chapterName:12']),
  });
  await renderApp(device);
  await startQuiz('Begin');
  const { title } = await answerQuestion({ isCorrect: false });
  await leaveQuiz();

  await pressButton(/^Practice.*1 to revisit/);
  const questions = await playQuestions(Array(10).fill(true));
  await pressButton('Done');

  expect(questions).toContainEqual(expect.objectContaining({ title, verseId: '6.5' }));
  expect(screen.queryByText(/to revisit/)).toBeNull();
  expect(readStoredData(device, 'quiz.missed').missedItems).toEqual([]);
});

test('acceptance 11: Read verse opens the cited verse, and Back returns to the results', async () => {
  await renderApp(createDevice());
  await startQuiz('Begin');
  const [, { verseId }] = await playQuestions([true, false, true, true, true]);

  await pressButton(`Read verse ${verseId}`);
  expect(getReaderVerseId()).toBe(verseId);
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Well remembered' })).toBeOnTheScreen();
});

test('acceptance 12: resetting the quiz history keeps the bookmark of 18.66 and its note', async () => {
  const device = createDevice({
    storageEntries: () => ({
      ...createBookmarksEntry([{ verseId: '18.66', note: 'For hard days' }]),
      ...createQuizHistoryEntries(30),
    }),
  });
  await renderApp(device);
  await pressTab('Settings');
  expect(screen.getByText(/^30 quizzes/)).toBeOnTheScreen();

  await pressButton(/^Reset quiz history/);
  await pressButton('Reset');
  await renderApp(device);

  await pressTab('My Paath');
  expect(screen.getByText('For hard days')).toBeOnTheScreen();
  await pressTab('Settings');
  await pressButton(/^Scores and history/);
  expect(screen.getByRole('heading', { name: 'No quizzes yet' })).toBeOnTheScreen();
});
