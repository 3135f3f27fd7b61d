import { parseVerseId } from '../../../src/data/verseIds.js';

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function getReaderTitle(page) {
  return page.getByRole('button', { name: /Go to a verse/ });
}

export async function jumpToVerse(page, verseId) {
  await getReaderTitle(page).click();
  await pressTab(page, `Chapter ${parseVerseId(verseId).chapter}`);
  await pressButton(page, new RegExp(`^Verse ${verseId.replace('.', '\\.')}(,|$)`));
}

export async function openVerseFromHome(page, verseId) {
  await pressButton(page, /^Chapter 1,/);
  await jumpToVerse(page, verseId);
}
