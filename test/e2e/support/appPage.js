import { installAudioProbe } from './audioProbe.js';

export const PHONE_CONTEXT = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

/** Opens the app at `url` with `storageEntries` (see test/support/storageEntries.js) and waits for Home. */
export async function openApp(page, url, storageEntries = {}) {
  await installAudioProbe(page);
  // Seeded from another page of the origin, so that a reload keeps what the app has written since.
  await page.route(`${url}/blank`, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(`${url}/blank`);
  await page.evaluate((entries) => Object.assign(localStorage, entries), storageEntries);
  await page.goto(url);
  await page.getByRole('tablist').waitFor();
}

/** Drags one finger from `from` by `deltaX`, with real touch events. */
export async function dragHorizontally(page, { from, deltaX, stepDelayMs = 0 }) {
  const STEP_COUNT = 8;
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  // Chromium treats a drag to the right as its Back gesture while there is a page to go back to.
  await session.send('Page.resetNavigationHistory');
  await sendTouch('touchStart', [from]);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await sendTouch('touchMove', [{ x: from.x + (deltaX * step) / STEP_COUNT, y: from.y }]);
    await page.waitForTimeout(stepDelayMs);
  }
  await sendTouch('touchEnd', []);
  await session.detach();
}

export function swipeToNextPage(page) {
  const { width } = page.viewportSize();
  return dragHorizontally(page, { from: { x: width * 0.85, y: 300 }, deltaX: -width * 0.7 });
}
