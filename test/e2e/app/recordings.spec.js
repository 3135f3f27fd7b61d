import { createAudioServer } from '../../../server/createAudioServer.js';
import { importRecordings } from '../../../server/importer/importRecordings.js';
import { writeTestRecordings } from '../importer/testRecordings.js';
import { startAppServer } from '../support/appServer.js';
import { listSounds } from '../support/audioProbe.js';
import { expect, test as appTest } from '../support/fixtures.js';
import { pressButton } from './actions.js';

const test = appTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern here.
  async appServer({}, provide, testInfo) {
    const inputDirectory = testInfo.outputPath('recordings');
    const audioDirectory = testInfo.outputPath('audio');
    await writeTestRecordings({ directory: inputDirectory, verseIds: ['1.1', '1.2', '1.3'], speechMs: 2000 });
    await importRecordings({ voice: 'female', inputDirectory, outputDirectory: audioDirectory });
    const appServer = await startAppServer(createAudioServer({ audioDirectory }));
    await provide(appServer);
    await appServer.close();
  },
});

test('imported recordings play in order from the real endpoint', async ({ page, launchApp }) => {
  await launchApp();

  await pressButton(page, 'Listen from verse 1.1');
  await page.getByText('Not downloaded yet – connect to play').waitFor();

  const pitches = (await listSounds(page)).map(({ frequency }) => 20 * Math.round(frequency / 20));
  expect(pitches).toEqual([200, 220, 240]);
});
