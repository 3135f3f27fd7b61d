import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getVerse } from '../../src/data/verses.js';
import {
  answerQuestion,
  getOptionLabels,
  getOptions,
  leaveQuiz,
  playQuestions,
  startQuiz,
} from '../support/quizActions.js';
import { createDailyEntry } from '../support/quizEntries.js';
import {
  advanceTime,
  changeAppState,
  createDevice,
  pressButton,
  pressElement,
  pressTab,
  renderApp,
} from '../support/renderApp.js';

/** Opens the sample daily quiz, whose first question asks who speaks 6.34. */
async function openSampleQuiz() {
  const device = createDevice({ storageEntries: createDailyEntry });
  await renderApp(device);
  await pressButton(/^Today’s quiz/);
  return device;
}

async function openTimedChallenge() {
  await renderApp(createDevice());
  await startQuiz(/^Timed challenge/);
}

test('a wrong answer shows and announces the correct option and the source', async () => {
  const device = await openSampleQuiz();

  await pressButton('Sanjaya');

  expect(screen.getByText('Not quite. It is Arjuna.')).toBeOnTheScreen();
  expect(screen.getByText('Chapter 6 · Verse 34 · We will ask this one again.')).toBeOnTheScreen();
  expect(getOptionLabels()).toEqual(
    expect.arrayContaining(['Arjuna, correct answer', 'Sanjaya, your answer, wrong']),
  );
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Not quite.*Answer: Arjuna.*Chapter 6 · Verse 34/),
  );
  expect(device.haptics.signalAnswer.mock.calls).toEqual([[false]]);
});

test('a second tap does not change the answer', async () => {
  const device = await openSampleQuiz();

  await pressButton('Arjuna');
  await pressButton('Sanjaya');

  expect(screen.getByText('That’s right.')).toBeOnTheScreen();
  expect(device.haptics.signalAnswer.mock.calls).toEqual([[true]]);
});

test('English shows the transliteration of the prompt and of each next line', async () => {
  await openSampleQuiz();
  await playQuestions([true, true, true]);
  const [firstPada, , thirdPada] = getVerse('9.22').padas;

  expect(screen.getByText(firstPada.iast, { exact: false })).toBeOnTheScreen();
  expect(screen.getByText(thirdPada.iast, { exact: false })).toBeOnTheScreen();
});

test('a language change applies from the next question', async () => {
  await openSampleQuiz();

  await pressElement(screen.getByRole('radio', { name: 'हिन्दी' }));
  expect(screen.getByRole('heading', { name: 'Who is speaking?' })).toBeOnTheScreen();
  await pressButton('Arjuna');
  await pressButton('Next question');

  expect(screen.getByRole('heading', { name: 'इस श्लोक का अर्थ क्या है?' })).toBeOnTheScreen();
  expect(getOptionLabels()).toContain(getVerse('2.47').meaningHi);
});

test('feedback after a language change is in the language of its question', async () => {
  await openSampleQuiz();
  await pressElement(screen.getByRole('radio', { name: 'हिन्दी' }));

  await pressButton('Krishna');

  expect(screen.getByText('Not quite. It is Arjuna.')).toBeOnTheScreen();
});

test('cancelling the leave dialog keeps the question', async () => {
  await openSampleQuiz();

  await pressButton('Leave the quiz');
  await pressButton('Keep playing');

  expect(screen.getByRole('heading', { name: 'Who is speaking?' })).toBeOnTheScreen();
});

test('today’s quiz continues after leaving it and restarting the app', async () => {
  const device = await openSampleQuiz();
  await playQuestions([true, false]);
  await leaveQuiz();

  await renderApp(device);
  await pressButton(/^Today’s quiz.*2 of 5 answered/);

  expect(screen.getByText('Question 3 of 5')).toBeOnTheScreen();
});

test('the results show the score, and the correct option of a miss', async () => {
  await openSampleQuiz();

  await playQuestions([false, true, true, true, true]);

  expect(screen.getByLabelText('4 of 5')).toBeOnTheScreen();
  expect(screen.getByText('One question will come back to you.')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Answer: /)).toEqual([screen.getByText('Answer: Arjuna')]);
});

test('a scored daily quiz offers its results and a practice retake', async () => {
  await openSampleQuiz();
  await playQuestions([false, true, true, true, true]);
  await pressButton('Done');
  await pressTab('Quiz');
  expect(screen.getByText(/^You scored 4 of 5/)).toBeOnTheScreen();

  await pressButton('Retake as practice');

  expect(screen.getByText('Practice')).toBeOnTheScreen();
  expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
});

test('a failed save is shown during the quiz', async () => {
  const device = await openSampleQuiz();
  device.storage.failingWriteKeys.add('nityaGita.quiz.daily');

  await pressButton('Arjuna');

  expect(screen.getByText(/quiz history could not be saved/)).toBeOnTheScreen();
});

describe('the timed challenge', () => {
  test('adds the whole seconds left to a correct answer, and stops the clock', async () => {
    await openTimedChallenge();
    await advanceTime(6200);

    await answerQuestion({ isCorrect: true });
    await advanceTime(3000);

    expect(screen.getByText(/\+23 points$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('14 seconds left')).toBeOnTheScreen();
  });

  test('counts running out of time as a miss', async () => {
    await openTimedChallenge();

    await advanceTime(20_000);

    expect(screen.getByText(/^Time is up/)).toBeOnTheScreen();
    getOptions().forEach((option) => expect(option).toBeDisabled());
  });

  test('counts the time spent in the background', async () => {
    await openTimedChallenge();
    await changeAppState('background');
    jest.setSystemTime(Date.now() + 60_000);

    await changeAppState('active');
    await advanceTime(100);

    expect(screen.getByText(/^Time is up/)).toBeOnTheScreen();
    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });
});
