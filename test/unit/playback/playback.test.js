import { MOOD_LISTS } from '../../../src/data/moods.js';
import { ARTWORK_URL } from '../../fakes/phone.js';
import { CLIP_MS, PLATFORMS, START_MS, advanceTime, createRig } from './support.js';

describe.each(PLATFORMS)('playback on %s', (platform) => {
  test('is loading until the verse sounds', async () => {
    const rig = await createRig(platform);

    rig.playback.play({ verseId: '2.47', mood: null });
    expect(rig.getState()).toEqual({
      status: 'loading',
      verseId: '2.47',
      mood: null,
      voice: 'female',
      notice: null,
    });

    await advanceTime(START_MS);
    expect(rig.getState().status).toBe('playing');
    expect(rig.phone.getSoundingClip()).toMatchObject({ verseId: '2.47', voice: 'female' });
  });

  test('downloads the selected verse first, then the five after it, nearest first', async () => {
    const rig = await createRig(platform);

    await rig.playVerse('1.45');

    expect(rig.listRequestedVerseIds()).toEqual(['1.45', '1.46', '1.47', '2.1', '2.2', '2.3']);
    expect(rig.phone.requests[0].url).toBe('https://audio.test/audio/female/1.45.mp3');
  });

  test('runs across the end of a chapter with no silence', async () => {
    const rig = await createRig(platform);

    await rig.playVerse('1.46');
    await advanceTime(2 * CLIP_MS);

    expect(rig.listSoundedVerseIds()).toEqual(['1.46', '1.47', '2.1']);
    expect(rig.getTotalSilenceMs()).toBe(0);
    expect(rig.playedVerseIds).toEqual(['1.46', '1.47']);
  });

  test('plays a mood in its curated order and then ends', async () => {
    const rig = await createRig(platform);
    const { verseIds } = MOOD_LISTS.afraid;

    await rig.playVerse(verseIds[0], 'afraid');
    await advanceTime(verseIds.length * CLIP_MS);

    expect(rig.listSoundedVerseIds()).toEqual(verseIds);
    expect(rig.playedVerseIds).toEqual(verseIds);
    expect(rig.getState()).toMatchObject({ status: 'ended', verseId: verseIds.at(-1), mood: 'afraid' });
  });

  test('restarts the last verse when resumed after the end', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('18.78');
    await advanceTime(CLIP_MS);

    rig.playback.resume();
    await advanceTime(START_MS);

    expect(rig.phone.soundedClips.at(-1)).toMatchObject({ verseId: '18.78', offsetMs: 0, endedAt: null });
  });

  test('changes only the progress store while a verse plays', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');
    const listener = jest.fn();
    rig.playback.state.subscribe(listener);
    rig.audioCache.state.subscribe(listener);

    await advanceTime(5000);

    expect(listener).not.toHaveBeenCalled();
    expect(rig.getProgress().durationMs).toBe(CLIP_MS);
    expect(rig.phone.getSoundingClip().offsetMs - rig.getProgress().offsetMs).toBeLessThanOrEqual(250);
  });

  test('stays playing through a hand-off', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');
    const states = [];
    rig.playback.state.subscribe(({ status, verseId }) => states.push(`${status} ${verseId}`));

    await advanceTime(2 * CLIP_MS);

    expect(states).toEqual(['playing 2.48', 'playing 2.49']);
  });

  test('resumes where it was paused', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');
    const { offsetMs } = rig.phone.getSoundingClip();

    rig.playback.pause();
    await advanceTime(60_000);
    expect(rig.getState().status).toBe('paused');
    expect(rig.phone.getSoundingClip()).toBeNull();

    rig.playback.resume();
    expect(rig.phone.getSoundingClip()).toMatchObject({ verseId: '2.47', offsetMs });
  });

  test('seeks within the clip', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');

    rig.playback.seekTo(7000);
    expect(rig.getProgress().offsetMs).toBe(7000);
    await advanceTime(100);

    expect(rig.phone.soundedClips.at(-1)).toMatchObject({ verseId: '2.47', offsetMs: 7000 });
  });

  test('adds up two quick relative seeks', async () => {
    const rig = await createRig(platform, { clipDurationMs: 30_000 });
    await rig.playVerse('2.47');
    const { offsetMs } = rig.phone.getSoundingClip();

    rig.playback.seekBy(10_000);
    rig.playback.seekBy(10_000);
    await advanceTime(100);

    expect(rig.phone.soundedClips.at(-1).offsetMs).toBe(offsetMs + 20_000);
  });

  test('clamps a backward seek at the start of the clip', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');

    rig.playback.seekBy(-10_000);
    await advanceTime(100);

    expect(rig.phone.soundedClips.at(-1)).toMatchObject({ verseId: '2.47', offsetMs: 0 });
  });

  test('moves to the next verse on a seek past the end, without marking the verse as played', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');

    rig.playback.seekBy(10_000);
    await advanceTime(100);

    expect(rig.phone.getSoundingClip().verseId).toBe('2.48');
    expect(rig.playedVerseIds).toEqual([]);
  });

  test('ends on a seek past the end of the last verse', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('18.78');

    rig.playback.seekBy(10_000);

    expect(rig.getState().status).toBe('ended');
    expect(rig.phone.getSoundingClip()).toBeNull();
  });

  test.each([
    ['skipToNext', '2.48'],
    ['skipToPrevious', '2.46'],
  ])('%s keeps playing', async (command, verseId) => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');

    rig.playback[command]();
    await advanceTime(START_MS);

    expect(rig.getState()).toMatchObject({ status: 'playing', verseId });
    expect(rig.listSoundedVerseIds()).toEqual(['2.47', verseId]);
  });

  test.each([
    ['skipToNext', '2.48'],
    ['skipToPrevious', '2.46'],
  ])('%s stays paused', async (command, verseId) => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');
    rig.playback.pause();

    rig.playback[command]();
    await advanceTime(START_MS);

    expect(rig.getState()).toMatchObject({ status: 'paused', verseId });
    expect(rig.listSoundedVerseIds()).toEqual(['2.47']);
  });

  test('stop leaves the lock screen and writes no position', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');
    rig.playback.pause();
    rig.position.savePosition({ verseId: '9.22', mood: null });

    rig.playback.stop();
    await advanceTime(START_MS);

    expect(rig.getState()).toMatchObject({ status: 'idle', verseId: null });
    expect(rig.phone.getLockScreenMetadata()).toBeNull();
    expect(rig.position.getState().verseId).toBe('9.22');
  });

  test("keeps the reader's position on a voice change after the queue has ended", async () => {
    const rig = await createRig(platform);
    await rig.playVerse('18.78');
    await advanceTime(CLIP_MS);
    rig.position.savePosition({ verseId: '9.22', mood: null });

    rig.settings.updateSettings({ voice: 'male' });
    await advanceTime(0);

    expect(rig.position.getState().verseId).toBe('9.22');
  });

  test("keeps the reader's position when the paused offset moves by a few milliseconds", async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');
    rig.playback.pause();
    rig.position.savePosition({ verseId: '9.22', mood: null });

    rig.phone.getAudio().playlists[0].seekTo(rig.getProgress().offsetMs + 30);
    await advanceTime(100);

    expect(rig.position.getState().verseId).toBe('9.22');
  });

  test('ignores every command but play while idle', async () => {
    const rig = await createRig(platform);
    const { pause, resume, seekTo, seekBy, skipToNext, skipToPrevious } = rig.playback;

    [pause, resume, seekTo, seekBy, skipToNext, skipToPrevious].forEach((command) => command(1000));
    await advanceTime(START_MS);

    expect(rig.getState().status).toBe('idle');
    expect(rig.phone.getAudio().playlists).toEqual([]);
  });

  test('sets up background audio and the lock screen', async () => {
    const rig = await createRig(platform);

    await rig.playVerse('2.47', 'anxious');

    const { audioMode, lockScreen } = rig.phone.getAudio();
    expect(audioMode).toMatchObject({ shouldPlayInBackground: true, playsInSilentMode: true });
    expect(lockScreen.options).toEqual({ showNextTrack: true, showPreviousTrack: true });
    expect(lockScreen.metadata).toEqual({
      title: '2.47',
      artist: 'female',
      albumTitle: 'anxious (en)',
      artworkUrl: ARTWORK_URL,
    });
  });

  test('refreshes the lock screen on a language change', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('2.47');
    rig.playback.pause();

    rig.settings.updateSettings({ language: 'hi' });
    await advanceTime(0);

    expect(rig.phone.getLockScreenMetadata().albumTitle).toBe('chapters (hi)');
  });
});
