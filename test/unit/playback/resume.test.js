import { MOOD_LISTS } from '../../../src/data/moods.js';
import { CLIP_MS, PLATFORMS, START_MS, advanceTime, createRig } from './support.js';

describe.each(PLATFORMS)('resume on %s', (platform) => {
  async function createRestoredRig(position) {
    const rig = await createRig(platform, { cachedVerseIds: ['2.47'] });
    rig.position.savePosition({ verseId: '2.47', mood: null, voice: 'female', ...position });
    await rig.position.flush();
    return rig.restartApp();
  }

  test.each([300, 4600, 5200, 9999, 10_150, 14_700, 26_000])(
    'after a kill %i ms into playback, continues the verse at most 5 s behind',
    async (elapsedMs) => {
      const rig = await createRig(platform);
      rig.playback.play({ verseId: MOOD_LISTS.anxious.verseIds[0], mood: 'anxious' });
      await advanceTime(elapsedMs);
      const killed = rig.phone.getSoundingClip();

      await rig.restartApp();
      const { verseId, mood } = rig.position.getState();
      await rig.playVerse(verseId, mood);

      const resumed = rig.phone.soundedClips.find((sound) => sound.startedAt > Date.now() - START_MS);
      expect([resumed.verseId, mood]).toEqual([killed.verseId, 'anxious']);
      expect(killed.offsetMs - resumed.offsetMs).toBeGreaterThanOrEqual(0);
      expect(killed.offsetMs - resumed.offsetMs).toBeLessThanOrEqual(5000);
    },
  );

  test('stores the exact offset on a pause', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');
    const { offsetMs } = rig.phone.getSoundingClip();

    rig.playback.pause();

    expect(rig.position.getState()).toMatchObject({ verseId: '2.47', voice: 'female', offsetMs });
  });

  test('is paused at the stored position, with no playlist or download', async () => {
    const rig = await createRestoredRig({ mood: 'anxious', offsetMs: 6000 });
    rig.handleForeground();
    await advanceTime(START_MS);

    expect(rig.getState()).toMatchObject({ status: 'paused', verseId: '2.47', mood: 'anxious' });
    expect(rig.getProgress()).toEqual({ offsetMs: 6000, durationMs: CLIP_MS });
    expect(rig.phone.getAudio().playlists).toEqual([]);
    expect(rig.phone.requests).toEqual([]);
  });

  test('is idle when the stored offset is zero', async () => {
    const rig = await createRestoredRig({ offsetMs: 0 });

    expect(rig.getState().status).toBe('idle');
  });

  test('does not overwrite a position that the reader wrote after the launch', async () => {
    const rig = await createRestoredRig({ offsetMs: 6000 });
    rig.position.savePosition({ verseId: '9.22', mood: null });

    rig.handleForeground();

    expect(rig.position.getState().verseId).toBe('9.22');
  });

  test.each([
    ['at the stored offset', { offsetMs: 6000 }, 6000],
    ['at zero when the offset is past the end of the clip', { offsetMs: CLIP_MS + 1 }, 0],
    ['at zero when the offset is past the end of an uncached clip', { verseId: '2.48', offsetMs: 99_000 }, 0],
    ['at zero when the offset belongs to the other voice', { offsetMs: 6000, voice: 'male' }, 0],
  ])('starts %s', async (_, position, expectedOffsetMs) => {
    const rig = await createRestoredRig(position);

    rig.playback.resume();
    await advanceTime(START_MS);

    expect(rig.phone.soundedClips).toMatchObject([{ voice: 'female', offsetMs: expectedOffsetMs }]);
  });

  test('starts the stored verse at its offset after a stop', async () => {
    const rig = await createRestoredRig({ offsetMs: 6000 });
    rig.playback.stop();

    await rig.playVerse('2.47');

    expect(rig.phone.soundedClips).toMatchObject([{ verseId: '2.47', offsetMs: 6000 }]);
  });

  test('starts any other verse at zero', async () => {
    const rig = await createRestoredRig({ offsetMs: 6000 });

    await rig.playVerse('2.48');

    expect(rig.phone.soundedClips).toMatchObject([{ verseId: '2.48', offsetMs: 0 }]);
  });

  test('starts from a seek made before resuming', async () => {
    const rig = await createRestoredRig({ offsetMs: 6000 });

    rig.playback.seekTo(2000);
    rig.playback.resume();
    await advanceTime(START_MS);

    expect(rig.phone.soundedClips).toMatchObject([{ verseId: '2.47', offsetMs: 2000 }]);
  });

  test('keeps the offset when the clip cannot be downloaded', async () => {
    const rig = await createRestoredRig({ verseId: '9.22', offsetMs: 6000 });
    rig.phone.goOffline();

    rig.playback.resume();
    await advanceTime(START_MS);

    expect(rig.position.getState()).toMatchObject({ verseId: '9.22', offsetMs: 6000 });
  });
});
