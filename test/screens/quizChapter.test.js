import { screen } from '@testing-library/react-native';
import { playQuestions, startQuiz } from '../support/quizActions.js';
import { getReaderVerseId } from '../support/readerActions.js';
import { advanceTime, changeAppState, createDevice, pressButton, renderApp } from '../support/renderApp.js';
import { createPositionEntry, createReadMarksEntry } from '../support/storageEntries.js';

const PROMPT = 'Chapter 12 finished.';

/** Opens the app with only the last verse of chapter 12 unread. */
async function openBeforeLastVerse() {
  const device = createDevice({
    storageEntries: () => ({
      ...createReadMarksEntry({ 12: 19 }),
      ...createPositionEntry({ verseId: '12.20' }),
    }),
  });
  await renderApp(device);
  return device;
}

async function finishChapterByListening() {
  await pressButton('Listen from verse 12.20');
  await advanceTime(7000);
}

test('a locked chapter quiz leads to the first unread verse', async () => {
  await openBeforeLastVerse();

  await startQuiz(/^Chapter 12 quiz.*Read 1 more verse to unlock/);

  expect(getReaderVerseId()).toBe('12.20');
});

test('reading the last verse offers the chapter’s quiz, whose best score is then listed', async () => {
  await openBeforeLastVerse();
  await pressButton(/Continue reading/);
  await advanceTime(3000);

  await pressButton('Take quiz');
  const questions = await playQuestions([true, true, false, true, true]);
  await pressButton('Done');
  await pressButton('Back');

  expect(questions.filter(({ verseId }) => verseId.startsWith('12.'))).toHaveLength(5);
  expect(screen.queryByText(PROMPT)).toBeNull();
  await startQuiz(/^Chapter 12 quiz.*Best 4 of 5/);
});

test('the prompt does not interrupt playback', async () => {
  await openBeforeLastVerse();

  await finishChapterByListening();

  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Pause' })).not.toHaveLength(0);
});

test('recitation can be paused from a question', async () => {
  await openBeforeLastVerse();
  await finishChapterByListening();
  await pressButton('Take quiz');

  await pressButton('Pause');

  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
});

test('a prompt that was shown does not return after a restart', async () => {
  const device = await openBeforeLastVerse();
  await finishChapterByListening();

  await renderApp(device);

  expect(screen.queryByText(PROMPT)).toBeNull();
});

test.each([
  ['the foreground', () => changeAppState('active')],
  ['the next launch', renderApp],
])('a chapter finished in the background is offered at %s', async (_moment, returnToApp) => {
  const device = await openBeforeLastVerse();
  await pressButton('Listen from verse 12.20');
  await changeAppState('background');
  await advanceTime(7000);
  expect(screen.queryByText(PROMPT)).toBeNull();

  await returnToApp(device);

  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
});
