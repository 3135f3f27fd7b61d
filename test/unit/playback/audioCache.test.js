import { selectCachedVerseCount } from '../../../src/engine/audioCache/selectors.js';
import {
  CLIP_MS,
  PLATFORMS,
  advanceTime,
  captureWarnings,
  createRig,
  getFileKey,
  getStoredBytes,
  sumFileBytes,
} from './support.js';

const FIRST_BLOCK_KEY = 'nityaGita.audioFiles.0';

describe.each(PLATFORMS)('the audio cache on %s', (platform) => {
  describe('permanence', () => {
    test('keeps a selected verse at once, and not the prefetched ones', async () => {
      const rig = await createRig(platform);

      await rig.playVerse('3.1');

      expect([rig.getClipState('3.1'), rig.getClipState('3.2')]).toEqual(['cached', 'missing']);
      expect(rig.phone.listFileNames()).toHaveLength(6);
    });

    test('shows a clip as downloading', async () => {
      const rig = await createRig(platform);

      rig.playback.play({ verseId: '3.1', mood: null });

      expect(rig.getClipState('3.1')).toBe('downloading');
    });

    test('keeps a verse that was reached automatically after three seconds of it', async () => {
      const rig = await createRig(platform);
      await rig.playVerse('3.1');

      await advanceTime(CLIP_MS + 1500);
      expect(rig.getClipState('3.2')).toBe('missing');
      await advanceTime(1000);

      expect(rig.getClipState('3.2')).toBe('cached');
    });

    test('keeps a verse shorter than three seconds at its end', async () => {
      const rig = await createRig(platform, { clipDurationMs: 2000 });

      await rig.playVerse('3.1');
      await advanceTime(4000);

      expect([rig.getClipState('3.2'), rig.getClipState('3.3')]).toEqual(['cached', 'missing']);
    });

    test('keeps the other prefetched clips on a move forward to one of them', async () => {
      const rig = await createRig(platform);
      await rig.playVerse('3.1');

      await rig.playVerse('3.3');

      expect(rig.listRequestedVerseIds()).toEqual(['3.1', '3.2', '3.3', '3.4', '3.5', '3.6', '3.7', '3.8']);
    });

    test('deletes the prefetched clips when playback starts from another verse', async () => {
      const rig = await createRig(platform);
      await rig.playVerse('3.1');

      await rig.playVerse('18.78');

      expect(rig.phone.listFileNames()).toEqual(['female-18.78.mp3', 'female-3.1.mp3']);
    });

    test('plays a cached verse after a restart with no request for it', async () => {
      const rig = await createRig(platform);
      await rig.playVerse('18.78');
      await rig.restartApp();

      await rig.playVerse('18.78');

      expect(rig.getState().status).toBe('playing');
      expect(rig.phone.requests).toHaveLength(1);
    });
  });

  describe('storage figures', () => {
    test('count the bytes of both voices and each verse once', async () => {
      const rig = await createRig(platform, { cachedVerseIds: ['1.1', '18.78'] });
      rig.settings.updateSettings({ voice: 'male' });

      await rig.playVerse('18.78');

      expect(rig.phone.listFileNames()).toHaveLength(3);
      expect(getStoredBytes(rig)).toBe(sumFileBytes(rig));
      expect(selectCachedVerseCount(rig.audioCache.state.getState())).toBe(2);
    });

    test('are zero after clearing, and stay zero after a restart', async () => {
      const rig = await createRig(platform, { cachedVerseIds: ['1.1', '18.78'] });

      await rig.audioCache.clearAudio();
      expect(getStoredBytes(rig)).toBe(0);
      await rig.restartApp();

      expect(getStoredBytes(rig)).toBe(0);
      expect(rig.phone.listFileNames()).toEqual([]);
    });

    test('count the files that clearing could not delete', async () => {
      const rig = await createRig(platform, { cachedVerseIds: ['1.1', '18.78'] });
      rig.phone.disk.undeletableKeys.add(getFileKey(rig, '18.78'));

      await expect(rig.audioCache.clearAudio()).rejects.toThrow('Cannot delete');

      expect(rig.phone.listFileNames()).toEqual(['female-18.78.mp3']);
      expect(getStoredBytes(rig)).toBe(sumFileBytes(rig));
    });
  });

  describe('a full disk', () => {
    test('stops playback with its own notice, and stores nothing', async () => {
      const rig = await createRig(platform);
      rig.phone.disk.capacityBytes = 5000;

      await rig.playVerse('3.1');

      expect(rig.getState()).toMatchObject({ status: 'paused', verseId: '3.1', notice: 'diskFull' });
      expect(rig.phone.listFileNames()).toEqual([]);
    });

    test('is named as the reason for a skip', async () => {
      const rig = await createRig(platform, { cachedVerseIds: ['3.1', '7.7'] });
      rig.phone.disk.capacityBytes = sumFileBytes(rig);

      await rig.playVerse('3.1');
      await advanceTime(CLIP_MS);

      expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '7.7', notice: 'diskFull' });
    });
  });

  describe('at launch', () => {
    test('deletes what a kill in mid-download left behind', async () => {
      const rig = await createRig(platform);
      rig.playback.play({ verseId: '3.1', mood: null });
      await advanceTime(rig.phone.network.latencyMs + 1);

      await rig.restartApp();

      expect(rig.phone.listFileNames()).toEqual([]);
      expect(rig.getClipState('3.1')).toBe('missing');
    });

    test('deletes files without a row', async () => {
      const rig = await createRig(platform);
      await rig.playVerse('1.15');

      await rig.restartApp();

      expect(rig.phone.listFileNames()).toEqual(['female-1.15.mp3']);
    });

    test('drops a row without its file', async () => {
      const rig = await createRig(platform, { cachedVerseIds: ['1.1', '1.2'] });
      rig.phone.disk.files.delete(getFileKey(rig, '1.1'));

      await rig.restartApp();

      expect([rig.getClipState('1.1'), rig.getClipState('1.2')]).toEqual(['missing', 'cached']);
      expect(getStoredBytes(rig)).toBe(sumFileBytes(rig));
    });

    test('finds the clips after the document directory has moved', async () => {
      const rig = await createRig(platform);
      await rig.playVerse('3.1');
      rig.phone.disk.documentUri = 'file:///containers/second/Documents';
      rig.phone.goOffline();

      await rig.restartApp();
      await rig.playVerse('3.1');

      expect(rig.phone.getSoundingClip().verseId).toBe('3.1');
    });

    test.each([
      ['corrupt', (storage) => storage.entries.set(FIRST_BLOCK_KEY, '{"version":1,"da')],
      ['of a newer version', (storage) => storage.entries.set(FIRST_BLOCK_KEY, '{"version":9,"data":0}')],
      ['unreadable', (storage) => storage.failingReadKeys.add(FIRST_BLOCK_KEY)],
      ['erased', (storage) => storage.entries.clear()],
    ])('keeps the clips through two launches when their rows are %s', async (_, damageRows) => {
      const rig = await createRig(platform, { cachedVerseIds: ['1.1', '1.2'] });
      const storedBytes = getStoredBytes(rig);
      damageRows(rig.storage);

      await rig.restartApp();
      await rig.restartApp();

      expect(rig.phone.listFileNames()).toEqual(['female-1.1.mp3', 'female-1.2.mp3']);
      expect(getStoredBytes(rig)).toBe(storedBytes);
    });

    test('keeps the rows when the directory cannot be listed', async () => {
      captureWarnings();
      const rig = await createRig(platform, { cachedVerseIds: ['1.1'] });
      rig.phone.disk.isListingFailing = true;

      await rig.restartApp();

      expect(rig.getClipState('1.1')).toBe('cached');
    });
  });
});
