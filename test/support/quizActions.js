// The steps of playing a quiz in English, for tests that use renderApp.js.
import { screen } from '@testing-library/react-native';
import { QUESTION_TITLE_PATTERN, solveQuestion } from './quizSolver.js';
import { pressButton, pressElement, pressTab } from './renderApp.js';

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

export function getOptions() {
  return screen.getAllByTestId('quiz-option');
}

export function getOptionLabels() {
  return getOptions().map((option) => option.props.accessibilityLabel);
}

/** Returns the `title`, cited `verseId` and `correctIndex` of the unanswered question on the screen. */
export function readQuestion() {
  const title = getTextContent(screen.getByRole('heading', { name: QUESTION_TITLE_PATTERN }));
  const promptText = getTextContent(screen.queryByTestId('quiz-prompt') ?? '');
  return { title, ...solveQuestion({ title, promptText, optionLabels: getOptionLabels() }) };
}

export async function answerQuestion({ isCorrect }) {
  const question = readQuestion();
  await pressElement(getOptions()[(question.correctIndex + (isCorrect ? 0 : 1)) % 4]);
  return question;
}

/** Answers and moves on once for each entry of `outcomes`, where true is correct. Returns the questions. */
export async function playQuestions(outcomes) {
  const questions = [];
  for (const isCorrect of outcomes) {
    questions.push(await answerQuestion({ isCorrect }));
    await pressButton(/Next question|See results/);
  }
  return questions;
}

export async function startQuiz(buttonName) {
  await pressTab('Quiz');
  await pressButton(buttonName);
}

export async function leaveQuiz() {
  await pressButton('Leave the quiz');
  await pressButton('Leave');
}
