import { selectCachedVerseCount, selectStoredBytes } from '../../../src/engine/audioCache/selectors.js';
import { CLIP_MS, PLATFORMS, START_MS, advanceTime, captureWarnings, createRig } from './support.js';

const FIRST_BLOCK_KEY = 'nityaGita.audioFiles.0';

const getFileKey = (rig, verseId) => rig.phone.getFileKey({ verseId, voice: 'female' });
const getStoredBytes = (rig) => selectStoredBytes(rig.audioCache.state.getState());
const sumFileBytes = (rig) => [...rig.phone.disk.files.values()].reduce((sum, file) => sum + file.length, 0);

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

  describe('a damaged file', () => {
    function truncateFile(rig, verseId) {
      const key = getFileKey(rig, verseId);
      rig.phone.disk.files.set(key, rig.phone.disk.files.get(key).subarray(0, 1000));
    }

    test('is fetched again when it is selected', async () => {
      const rig = await createRig(platform);
      await rig.playVerse('18.78');
      truncateFile(rig, '18.78');

      await rig.playVerse('18.78');

      expect(rig.getState().status).toBe('playing');
      expect(rig.listRequestedVerseIds()).toEqual(['18.78', '18.78']);
      expect(getStoredBytes(rig)).toBe(sumFileBytes(rig));
    });

    test('is fetched again before playback reaches it', async () => {
      const rig = await createRig(platform, { cachedVerseIds: ['18.77', '18.78'] });
      truncateFile(rig, '18.78');

      await rig.playVerse('18.77');
      await advanceTime(CLIP_MS);

      expect(rig.listSoundedVerseIds()).toEqual(['18.77', '18.78']);
      expect(rig.getTotalSilenceMs()).toBe(0);
    });

    test('is dropped when it cannot be fetched again', async () => {
      const rig = await createRig(platform, { cachedVerseIds: ['3.1'] });
      truncateFile(rig, '3.1');
      rig.phone.goOffline();

      await rig.playVerse('3.1');

      expect(rig.getState().notice).toBe('notDownloaded');
      expect(getStoredBytes(rig)).toBe(0);
      expect(rig.phone.listFileNames()).toEqual([]);
    });

    test('is fetched again when it vanished while the app was running', async () => {
      const rig = await createRig(platform, { cachedVerseIds: ['3.1'] });
      rig.phone.disk.files.clear();

      await rig.playVerse('3.1');

      expect(rig.phone.getSoundingClip().verseId).toBe('3.1');
    });

    test('is not deleted because of a read error', async () => {
      captureWarnings();
      const rig = await createRig(platform, { cachedVerseIds: ['3.1'] });
      rig.phone.disk.unreadableKeys.add(getFileKey(rig, '3.1'));
      rig.phone.goOffline();
      await rig.playVerse('3.1');
      rig.phone.disk.unreadableKeys.clear();

      rig.playback.resume();
      await advanceTime(START_MS);

      expect(rig.phone.getSoundingClip().verseId).toBe('3.1');
    });
  });
});

describe('a file with valid frames that fails in the decoder', () => {
  function damageFile(rig, verseId) {
    const content = rig.phone.disk.files.get(getFileKey(rig, verseId)).slice();
    rig.phone.disk.files.set(getFileKey(rig, verseId), content);
    rig.phone.disk.undecodableContents.add(content);
  }

  test('is fetched again and played on android', async () => {
    const rig = await createRig('android', { cachedVerseIds: ['3.1', '3.2'] });
    damageFile(rig, '3.2');

    await rig.playVerse('3.1');
    await advanceTime(CLIP_MS);

    expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '3.2', notice: null });
    expect(rig.playedVerseIds).toEqual(['3.1']);
  });

  test('is given up on android when the new copy fails too', async () => {
    const rig = await createRig('android');
    rig.phone.disk.undecodableContents.add(rig.phone.getClipBody({ verseId: '18.78', voice: 'female' }));

    await rig.playVerse('18.78');
    await advanceTime(CLIP_MS);

    expect(rig.getState()).toMatchObject({ status: 'paused', notice: 'notDownloaded' });
    expect(rig.phone.requests).toHaveLength(2);
  });

  test('is passed over on ios, and the state follows', async () => {
    const rig = await createRig('ios', { cachedVerseIds: ['3.1', '3.2'] });
    damageFile(rig, '3.2');

    await rig.playVerse('3.1');
    await advanceTime(CLIP_MS);

    expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '3.3' });
    expect(rig.playedVerseIds).toEqual(['3.1']);
  });

  test.each([
    ['playback reached it', '3.1', '3.2'],
    ['it was selected', '3.2', '3.2'],
    ['it was the last entry', '18.78', '18.78'],
  ])('is replaced on ios after %s', async (_, firstVerseId, damagedVerseId) => {
    const rig = await createRig('ios', { cachedVerseIds: ['3.1', '3.2', '3.3', '18.78'] });
    damageFile(rig, damagedVerseId);
    await rig.playVerse(firstVerseId);
    await advanceTime(CLIP_MS);

    await rig.playVerse(damagedVerseId);

    expect(rig.phone.getSoundingClip()?.verseId).toBe(damagedVerseId);
  });

  test('stays cached on ios, after one request, when it cannot be replaced', async () => {
    const rig = await createRig('ios', { cachedVerseIds: ['18.76', '18.77', '18.78'] });
    damageFile(rig, '18.77');
    rig.phone.goOffline();

    await rig.playVerse('18.76');
    await advanceTime(2 * CLIP_MS);

    expect(rig.getClipState('18.77')).toBe('cached');
    expect(rig.listRequestedVerseIds()).toEqual(['18.77']);
  });

  test('is not replaced on ios after the audio was cleared', async () => {
    const rig = await createRig('ios', { cachedVerseIds: ['18.77', '18.78'] });
    damageFile(rig, '18.77');
    rig.phone.network.latencyMs = 2 * START_MS;
    await rig.playVerse('18.77');

    await rig.audioCache.clearAudio();
    await advanceTime(CLIP_MS);

    expect(rig.phone.listFileNames()).toEqual([]);
  });

  test('is not suspected on ios when the lock screen skips two verses at once', async () => {
    const rig = await createRig('ios', { cachedVerseIds: ['18.76', '18.77', '18.78'] });
    await rig.playVerse('18.76');

    rig.phone.pressLockScreenButton('next');
    rig.phone.pressLockScreenButton('next');
    await advanceTime(START_MS);

    expect(rig.phone.requests).toEqual([]);
  });

  test('does not leave ios loading', async () => {
    const rig = await createRig('ios', { cachedVerseIds: ['18.78'] });
    damageFile(rig, '18.78');

    await rig.playVerse('18.78');
    await advanceTime(CLIP_MS);

    expect(rig.getState().status).toBe('paused');
  });
});

test('an audio output error on android pauses playback and keeps the clip', async () => {
  const rig = await createRig('android');
  await rig.playVerse('3.1');

  rig.phone.getAudio().lockScreen.playlist.failOutput();
  await advanceTime(100);

  expect(rig.getState().status).toBe('paused');
  expect(rig.getClipState('3.1')).toBe('cached');
});
