import { createPositionEntry } from '../support/storageEntries.js';

/** Returns the steps that screenshot tests share, bound to one test's fixtures. */
export function createActions({ page, launch, t }) {
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  const pressTab = (tabName) => page.getByRole('tab', { name: t(`tabs.${tabName}`) }).click();

  async function launchInReader(position, storageEntries) {
    await launch({ ...createPositionEntry(position), ...storageEntries });
    await pressButton(t('home.continueReading'));
  }

  // Scrolls every scrollable element, of which one is on screen.
  function scrollBy(distance) {
    return page.evaluate((top) => {
      for (const element of document.querySelectorAll('div')) {
        if (getComputedStyle(element).overflowY === 'auto') element.scrollBy({ top });
      }
    }, distance);
  }

  return { pressButton, pressTab, launchInReader, scrollBy };
}
