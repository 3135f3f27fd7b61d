import { test } from './fixtures.js';

test.beforeEach(({ appServer }) => appServer.setSwitches({ durationMs: 30_000 }));

test('playing', async ({ capture, actions, t }) => {
  await actions.launchInReader({ verseId: '2.47' });
  await actions.pressButton(t('reader.listen'));
  await capture('reader-playing');
  await actions.pressButton(t('player.seekForward'));
  await actions.pressButton(t('player.open'));
  await capture('player');
  await actions.pressButton(t('player.voice.female'));
  await capture('player-voice-changed');
  await actions.pressButton(t('player.queue'));
  await capture('player-queue');
});

test('loading', async ({ appServer, capture, actions, t }) => {
  await appServer.setSwitches({ delayMs: 60_000 });
  await actions.launchInReader({ verseId: '11.15' });
  await actions.pressButton(t('reader.listen'));
  await capture('reader-loading');
  await actions.pressButton(t('player.open'));
  await capture('player-loading');
});

test('offline', async ({ page, context, capture, actions, t }) => {
  await actions.launchInReader({ verseId: '3.4' });
  await context.setOffline(true);
  await actions.pressButton(t('reader.listen'));
  await page.getByText(t('player.notDownloaded')).waitFor();
  await capture('reader-offline');
  await actions.pressButton(t('player.open'));
  await capture('player-offline');
});

test('the end of the queue', async ({ page, appServer, capture, actions, t }) => {
  await appServer.setSwitches({ durationMs: 3000 });
  await actions.launchInReader({ verseId: '18.66', mood: 'afraid' });
  await actions.pressButton(t('reader.listen'));
  await actions.pressButton(t('player.open'));
  await page.getByRole('alert').waitFor();
  await capture('player-ended');
});

test('downloading a chapter', async ({ page, appServer, capture, actions, t }) => {
  await appServer.setSwitches({ durationMs: 1000, delayMs: 700 });
  await actions.launchInReader({ verseId: '12.1' });
  await actions.pressButton(t('reader.chooseVerse'));
  await actions.pressButton(t('reader.downloadChapter'));
  await page
    .getByRole('button', { name: t('player.clipState.cached') })
    .nth(2)
    .waitFor();
  await capture('verse-sheet-downloading');
  await appServer.setSwitches({ delayMs: 0, failure: 'notFound' });
  await page.getByText(t('reader.downloadFailed')).waitFor();
  await capture('verse-sheet-download-failed');
  await appServer.setSwitches({ failure: null });
  await actions.pressButton(t('reader.downloadChapter'));
  await page.getByText(t('reader.downloadComplete')).waitFor();
  await capture('verse-sheet-downloaded');
});

test('a mood playlist', async ({ launch, capture, actions, t }) => {
  await launch();
  await actions.pressButton(t('moods.afraid'));
  await capture('mood');
  await actions.pressButton(t('mood.playAll'));
  await capture('mood-playing');
});
