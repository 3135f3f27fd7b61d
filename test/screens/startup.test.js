import { CHAPTERS } from '../../src/data/chapters.js';
import { createDevice, renderApp } from '../support/renderApp.js';
import {
  createBookmarksEntry,
  createPositionEntry,
  createReadMarksEntry,
} from '../support/storageEntries.js';

test('evaluates only the chapter of the stored position', async () => {
  const evaluatedChapters = [];
  for (const { number } of CHAPTERS) {
    const modulePath = `../../src/data/verses/chapter${String(number).padStart(2, '0')}.json`;
    jest.doMock(modulePath, () => {
      evaluatedChapters.push(number);
      return jest.requireActual(modulePath);
    });
  }
  const storageEntries = {
    ...createPositionEntry({ verseId: '4.7', offsetMs: 2000, voice: 'female' }),
    ...createReadMarksEntry({ 1: 47, 2: 10 }),
    ...createBookmarksEntry([{ verseId: '18.66' }]),
  };

  await renderApp(createDevice({ storageEntries }));

  expect(evaluatedChapters).toEqual([4]);
});
