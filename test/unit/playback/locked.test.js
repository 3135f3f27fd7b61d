import { NATIVE_TIMEOUT_MS } from '../../fakes/audioEndpoint.js';
import { CLIP_MS, PLATFORMS, START_MS, advanceTime, createRig } from './support.js';

describe.each(PLATFORMS)('a locked %s phone, with timers frozen', (platform) => {
  async function createLockedRig(verseId, options) {
    const rig = await createRig(platform, options);
    await rig.playVerse(verseId);
    rig.phone.lock();
    return rig;
  }

  function expectSoundingVerse(rig, verseId) {
    expect(rig.phone.getSoundingClip().verseId).toBe(verseId);
    expect(rig.getState()).toMatchObject({ status: 'playing', verseId });
    expect(rig.phone.getLockScreenMetadata().title).toBe(verseId);
  }

  test('does not run the timers of the app until it is unlocked', async () => {
    const { phone } = await createLockedRig('2.1');
    const callback = jest.fn();
    setTimeout(callback, 1);

    await advanceTime(CLIP_MS);
    expect(callback).not.toHaveBeenCalled();

    phone.unlock();
    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('keeps prefetching and hands off with no silence', async () => {
    const rig = await createLockedRig('2.1');

    await advanceTime(20 * CLIP_MS);

    expectSoundingVerse(rig, '2.21');
    expect(rig.phone.soundedClips).toHaveLength(21);
    expect(rig.getTotalSilenceMs()).toBe(0);
  });

  test('marks each verse that was played to its end', async () => {
    const rig = await createLockedRig('2.1');

    await advanceTime(3 * CLIP_MS);

    expect(rig.playedVerseIds).toEqual(['2.1', '2.2', '2.3']);
  });

  test('writes the position about every five seconds', async () => {
    const rig = await createLockedRig('2.1', { clipDurationMs: 30_000 });
    const offsets = [];
    rig.position.subscribe(({ offsetMs }) => offsets.push(offsetMs));

    await advanceTime(20_000);

    expect(offsets).toEqual([4502, 9002, 13_502, 18_002]);
  });

  test('skips missing verses with no silence', async () => {
    const rig = await createLockedRig('2.1', { cachedVerseIds: ['4.7'] });
    rig.phone.goOffline();

    await advanceTime(6 * CLIP_MS);

    expectSoundingVerse(rig, '4.7');
    expect(rig.getTotalSilenceMs()).toBe(0);
  });

  test('times out a prefetch that never settles, and retries it', async () => {
    const rig = await createLockedRig('2.1');
    rig.phone.network.fault = 'neverSettles';
    await advanceTime(CLIP_MS);
    rig.phone.goOnline();

    await advanceTime(8 * CLIP_MS);

    expectSoundingVerse(rig, '2.10');
    expect(rig.phone.soundedClips).toHaveLength(10);
    expect(rig.getTotalSilenceMs()).toBe(0);
  });

  test('continues in the same playlist after waiting for a late clip', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['2.1'] });
    rig.phone.network.latencyMs = CLIP_MS + 2000;
    await rig.playVerse('2.1');
    rig.phone.lock();

    await advanceTime(CLIP_MS);
    expect(rig.getState()).toMatchObject({ status: 'loading', verseId: '2.2' });
    await advanceTime(2000);

    expectSoundingVerse(rig, '2.2');
    expect(rig.phone.getAudio().playlists).toHaveLength(1);
  });

  test("gives up on a silent connection at the download client's own timeout", async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['2.5'] });
    rig.phone.network.fault = 'silent';
    await rig.playVerse('2.1');
    rig.phone.lock();

    await advanceTime(NATIVE_TIMEOUT_MS[platform]);

    expectSoundingVerse(rig, '2.5');
  });

  test('settles an overdue download on return to the foreground', async () => {
    const rig = await createRig(platform);
    rig.phone.network.fault = 'neverSettles';
    await rig.playVerse('2.1');
    rig.phone.lock();
    await advanceTime(60_000);

    rig.handleForeground();
    await advanceTime(0);

    expect(rig.getState()).toMatchObject({ status: 'paused', verseId: '2.1', notice: 'notDownloaded' });
  });

  test('follows the next button, without marking the verse as played', async () => {
    const rig = await createLockedRig('2.1');

    rig.phone.pressLockScreenButton('next');
    await advanceTime(100);

    expectSoundingVerse(rig, '2.2');
    expect(rig.playedVerseIds).toEqual([]);
  });

  test('follows the previous button to a cached verse before the first one played', async () => {
    const rig = await createLockedRig('2.2', { cachedVerseIds: ['2.1'] });

    rig.phone.pressLockScreenButton('previous');
    await advanceTime(100);

    expectSoundingVerse(rig, '2.1');
  });

  test('plays on in order after the previous button', async () => {
    const rig = await createLockedRig('2.1');
    await advanceTime(CLIP_MS);

    rig.phone.pressLockScreenButton('previous');
    await advanceTime(2 * CLIP_MS + START_MS);

    expect(rig.listSoundedVerseIds()).toEqual(['2.1', '2.2', '2.1', '2.2', '2.3']);
  });

  test('follows a seek', async () => {
    const rig = await createLockedRig('2.1');

    rig.phone.seekOnLockScreen(8000);
    await advanceTime(10);

    expect(rig.getProgress().offsetMs).toBe(8002);
    expect(rig.position.getState().offsetMs).toBe(8002);
  });

  test.each([CLIP_MS, CLIP_MS - 100])('does not mark a verse as played after a seek to %i ms', async (ms) => {
    const rig = await createLockedRig('2.1');

    rig.phone.seekOnLockScreen(ms);
    await advanceTime(START_MS);

    expectSoundingVerse(rig, '2.2');
    expect(rig.playedVerseIds).toEqual([]);
  });

  test('follows the pause and play buttons', async () => {
    const rig = await createLockedRig('2.1');

    rig.phone.pressLockScreenButton('pause');
    await advanceTime(CLIP_MS);
    expect(rig.getState()).toMatchObject({ status: 'paused', verseId: '2.1' });

    rig.phone.pressLockScreenButton('play');
    await advanceTime(100);
    expectSoundingVerse(rig, '2.1');
  });

  test('does not count the time spent paused as listening', async () => {
    const rig = await createLockedRig('2.1');
    rig.phone.pressLockScreenButton('pause');
    await advanceTime(2 * CLIP_MS);

    rig.phone.pressLockScreenButton('next');
    await advanceTime(100);

    expect(rig.getState()).toMatchObject({ status: 'paused', verseId: '2.2' });
    expect(rig.playedVerseIds).toEqual([]);
  });

  test('stays paused after the headphones are unplugged', async () => {
    const rig = await createLockedRig('2.1');

    rig.phone.unplugHeadphones();
    await advanceTime(CLIP_MS);

    expect(rig.getState().status).toBe('paused');
    expect(rig.phone.getSoundingClip()).toBeNull();
  });

  test('stays paused when the headphones are unplugged just after a hand-off', async () => {
    const rig = await createLockedRig('2.1');
    await advanceTime(CLIP_MS - rig.phone.getSoundingClip().offsetMs + 1);

    rig.phone.unplugHeadphones();
    await advanceTime(CLIP_MS);

    expect(rig.getState()).toMatchObject({ status: 'paused', verseId: '2.2' });
    expect(rig.phone.getSoundingClip()).toBeNull();
  });

  test('is paused during a phone call and plays after it', async () => {
    const rig = await createLockedRig('2.1');

    rig.phone.startCall();
    await advanceTime(60_000);
    expect(rig.getState().status).toBe('paused');

    rig.phone.endCall();
    await advanceTime(100);
    expectSoundingVerse(rig, '2.1');
  });
});

describe('audio focus on android', () => {
  test('shows a verse as paused when focus is delayed at its start', async () => {
    const rig = await createRig('android');
    rig.phone.startCall();

    await rig.playVerse('2.1');

    expect(rig.getState().status).toBe('paused');
  });

  test('follows a verse that starts when the delayed focus is granted', async () => {
    const rig = await createRig('android');
    rig.phone.startCall();
    await rig.playVerse('2.1');

    rig.phone.endCall();
    await advanceTime(100);

    expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '2.1' });
  });

  test('shows a verse as paused when focus is delayed on resume', async () => {
    const rig = await createRig('android');
    await rig.playVerse('2.1');
    rig.phone.startCall();
    await advanceTime(100);

    rig.playback.resume();
    await advanceTime(0);

    expect(rig.getState().status).toBe('paused');
  });
});
