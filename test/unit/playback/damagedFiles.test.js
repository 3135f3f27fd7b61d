import {
  CLIP_MS,
  PLATFORMS,
  START_MS,
  advanceTime,
  captureWarnings,
  createRig,
  getFileKey,
  getStoredBytes,
  sumFileBytes,
} from './support.js';

describe.each(PLATFORMS)('damaged files on %s', (platform) => {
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
