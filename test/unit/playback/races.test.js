import { getChapterVerseIds } from '../../../src/data/verseIds.js';
import { CLIP_MS, PLATFORMS, START_MS, advanceTime, captureWarnings, createRig } from './support.js';

describe.each(PLATFORMS)('races on %s', (platform) => {
  test.each([0, 30, 150])('twenty swipes %i ms apart end on the last verse', async (intervalMs) => {
    const rig = await createRig(platform);
    await rig.playVerse('2.1');

    for (const verseId of getChapterVerseIds(2).slice(1, 21)) {
      rig.playback.play({ verseId, mood: null });
      await advanceTime(intervalMs);
      expect([undefined, verseId]).toContain(rig.phone.getSoundingClip()?.verseId);
    }
    await advanceTime(START_MS);

    expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '2.21' });
    expect(rig.phone.getSoundingClip().verseId).toBe('2.21');
    expect(rig.phone.getLockScreenMetadata().title).toBe('2.21');
    expect(rig.phone.getAudio().playlists.filter((playlist) => !playlist.isReleased())).toHaveLength(1);
    expect(rig.playedVerseIds).toEqual([]);
  });

  test('a selected verse interrupts the prefetch of another', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['2.1'] });
    rig.phone.network.latencyMs = 5000;
    await rig.playVerse('2.1');

    rig.playback.play({ verseId: '9.22', mood: null });

    expect(rig.phone.requests).toMatchObject([
      { verseId: '2.2', isOpen: false },
      { verseId: '9.22', isOpen: true },
    ]);
  });

  test('selecting a verse that is being prefetched continues that download', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['2.1'] });
    rig.phone.network.latencyMs = 1500;
    await rig.playVerse('2.1');

    await rig.playVerse('2.2');

    expect(rig.phone.getSoundingClip().verseId).toBe('2.2');
    expect(rig.listRequestedVerseIds()).toEqual(['2.2', '2.3']);
  });

  test('a pause during the download keeps the clip and makes no sound', async () => {
    const rig = await createRig(platform);
    rig.playback.play({ verseId: '2.1', mood: null });

    rig.playback.pause();
    await advanceTime(CLIP_MS);

    expect(rig.getState().status).toBe('paused');
    expect(rig.phone.soundedClips).toEqual([]);
    expect(rig.getClipState('2.1')).toBe('cached');
  });

  test('pause and resume during the download fetch the clip once', async () => {
    const rig = await createRig(platform);
    rig.playback.play({ verseId: '18.78', mood: null });

    rig.playback.pause();
    rig.playback.resume();
    await advanceTime(START_MS);

    expect(rig.getState().status).toBe('playing');
    expect(rig.phone.requests).toHaveLength(1);
  });

  test('a download that fails while paused skips nothing', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['2.5'] });
    rig.phone.goOffline();
    rig.playback.play({ verseId: '2.1', mood: null });

    rig.playback.pause();
    await advanceTime(START_MS);

    expect(rig.getState()).toMatchObject({ status: 'paused', verseId: '2.1', notice: null });
  });

  test('a voice change applies from the next verse, with no silence', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.1');

    rig.settings.updateSettings({ voice: 'male' });
    await advanceTime(START_MS);
    expect(rig.getState().voice).toBe('female');
    await advanceTime(CLIP_MS);

    expect(rig.phone.soundedClips).toMatchObject([
      { verseId: '2.1', voice: 'female' },
      { verseId: '2.2', voice: 'male', silenceMs: 0 },
    ]);
    expect(rig.getState().voice).toBe('male');
    expect(rig.getClipState('2.1', 'female')).toBe('cached');
  });

  test('a voice change before the hand-off is reported does not restart the new verse', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.1');
    await advanceTime(CLIP_MS - rig.phone.getSoundingClip().offsetMs + 1);

    rig.settings.updateSettings({ voice: 'male' });
    await advanceTime(START_MS);

    expect(rig.listSoundedVerseIds()).toEqual(['2.1', '2.2']);
    expect(rig.getState()).toMatchObject({ verseId: '2.2', voice: 'female' });
  });

  test('a voice change applies to a verse that has not begun', async () => {
    const rig = await createRig(platform);
    rig.playback.play({ verseId: '2.1', mood: null });

    rig.settings.updateSettings({ voice: 'male' });
    await advanceTime(START_MS);

    expect(rig.phone.soundedClips).toMatchObject([{ verseId: '2.1', voice: 'male' }]);
  });

  // The clip becomes ready just before, at and just after the end, which is reported 2 ms late.
  test.each([-2, -1, 0, 1, 2, 3])('a clip that arrives %i ms after the playlist ends plays', async (ms) => {
    const rig = await createRig(platform, { cachedVerseIds: ['2.1'] });
    const openMs = 21;
    const transferAndCheckMs = 51;
    rig.phone.network.latencyMs = CLIP_MS + openMs - transferAndCheckMs + ms;

    await rig.playVerse('2.1');
    await advanceTime(CLIP_MS);

    expect(rig.phone.getSoundingClip().verseId).toBe('2.2');
    expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '2.2' });
    expect(rig.playedVerseIds).toEqual(['2.1']);
  });

  test('the lock screen cannot replay the last verse while the next one loads', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['2.1'] });
    rig.phone.network.latencyMs = 5000;
    await rig.playVerse('2.1');
    rig.playback.skipToNext();

    rig.phone.pressLockScreenButton('play');
    await advanceTime(10);

    expect(rig.phone.getSoundingClip()).toBeNull();
    expect(rig.getState()).toMatchObject({ status: 'loading', verseId: '2.2' });
  });

  test.each([
    ['playback', START_MS],
    ['a download', 60],
  ])('clearing audio during %s leaves nothing', async (_, delayMs) => {
    const rig = await createRig(platform);
    rig.playback.play({ verseId: '2.1', mood: null });
    await advanceTime(delayMs);

    await rig.audioCache.clearAudio();
    await advanceTime(CLIP_MS);

    expect(rig.getState().status).toBe('idle');
    expect(rig.phone.getSoundingClip()).toBeNull();
    expect(rig.phone.listFileNames()).toEqual([]);
    expect(rig.getClipState('2.1')).toBe('missing');
  });

  test('a verse selected while audio is being cleared is downloaded again', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['2.1'] });

    const clearing = rig.audioCache.clearAudio();
    await rig.playVerse('2.1');
    await clearing;

    expect(rig.phone.getSoundingClip().verseId).toBe('2.1');
    expect(rig.getClipState('2.1')).toBe('cached');
  });

  test('the last event of a replaced playlist changes nothing', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['18.78'] });
    await rig.playVerse('18.78');
    await advanceTime(CLIP_MS);
    await rig.playVerse('2.1');

    rig.phone.getAudio().playlists[0].repeatLastEvent();
    await advanceTime(100);

    expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '2.1' });
    expect(rig.playedVerseIds).toEqual(['18.78']);
  });

  test('a repeated hand-off event marks the verse once', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.1');
    await advanceTime(CLIP_MS - rig.phone.getSoundingClip().offsetMs + 10);

    rig.phone.getAudio().playlists[0].repeatLastEvent();
    await advanceTime(100);

    expect(rig.playedVerseIds).toEqual(['2.1']);
  });

  test('a command pauses playback instead of throwing when the native player fails', async () => {
    const warn = captureWarnings();
    const rig = await createRig(platform);
    await rig.playVerse('2.1');
    rig.phone.getAudio().playlists[0].release();

    rig.playback.seekBy(1000);

    expect(rig.getState()).toMatchObject({ status: 'paused', verseId: '2.1' });
    expect(warn).toHaveBeenCalled();
  });
});
