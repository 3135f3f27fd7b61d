import { getChapterVerseIds } from '../../../src/data/verseIds.js';
import { CLIP_MS, PLATFORMS, START_MS, advanceTime, createRig } from './support.js';

const CHAPTER = 12;
const VERSE_IDS = getChapterVerseIds(CHAPTER);

const getDownloadState = (rig) => rig.chapterDownload.state.getState();
const listCachedIds = (rig, voice) => VERSE_IDS.filter((id) => rig.getClipState(id, voice) === 'cached');

describe.each(PLATFORMS)('the chapter download on %s', (platform) => {
  test('caches every verse in the current voice, and then is idle', async () => {
    const rig = await createRig(platform);
    rig.settings.updateSettings({ voice: 'male' });

    rig.chapterDownload.start(CHAPTER);
    expect(getDownloadState(rig)).toEqual({
      status: 'downloading',
      chapter: 12,
      voice: 'male',
      failure: null,
    });
    await advanceTime(CLIP_MS);

    expect(listCachedIds(rig, 'male')).toEqual(VERSE_IDS);
    expect(getDownloadState(rig).status).toBe('idle');
  });

  test('completes on a locked phone', async () => {
    const rig = await createRig(platform);
    rig.chapterDownload.start(CHAPTER);

    rig.phone.lock();
    await advanceTime(CLIP_MS);

    expect(listCachedIds(rig)).toEqual(VERSE_IDS);
  });

  test('keeps what it has fetched when cancelled', async () => {
    const rig = await createRig(platform);
    rig.chapterDownload.start(CHAPTER);
    await advanceTime(260);

    rig.chapterDownload.cancel();
    await advanceTime(CLIP_MS);

    expect(getDownloadState(rig).status).toBe('idle');
    expect(listCachedIds(rig)).toEqual(['12.1', '12.2']);
    expect(rig.phone.listFileNames()).toHaveLength(2);
  });

  test('fetches only what is missing when started again after a failure', async () => {
    const rig = await createRig(platform);
    rig.chapterDownload.start(CHAPTER);
    await advanceTime(260);
    rig.phone.goOffline();
    await advanceTime(START_MS);
    expect(getDownloadState(rig)).toMatchObject({ status: 'failed', chapter: 12, failure: 'notDownloaded' });
    rig.phone.goOnline();
    const requestCount = rig.phone.requests.length;

    rig.chapterDownload.start(CHAPTER);
    await advanceTime(CLIP_MS);

    expect(listCachedIds(rig)).toEqual(VERSE_IDS);
    expect(rig.phone.requests.length - requestCount).toBe(VERSE_IDS.length - 2);
  });

  test('gets past a verse that the server lacks when started again', async () => {
    const rig = await createRig(platform);
    rig.phone.network.faultByVerseId['12.3'] = 'notFound';
    rig.chapterDownload.start(CHAPTER);
    await advanceTime(CLIP_MS);

    rig.chapterDownload.start(CHAPTER);
    await advanceTime(CLIP_MS);

    expect(listCachedIds(rig)).toEqual(VERSE_IDS.filter((verseId) => verseId !== '12.3'));
    expect(getDownloadState(rig).status).toBe('failed');
  });

  test('reports a full disk', async () => {
    const rig = await createRig(platform);
    rig.phone.disk.capacityBytes = 200_000;

    rig.chapterDownload.start(CHAPTER);
    await advanceTime(CLIP_MS);

    expect(getDownloadState(rig)).toMatchObject({ status: 'failed', failure: 'diskFull' });
  });

  test('gives way to a selected verse and its prefetch', async () => {
    const rig = await createRig(platform);
    rig.chapterDownload.start(CHAPTER);

    await rig.playVerse('18.76');

    expect(rig.listRequestedVerseIds().slice(0, 5)).toEqual(['12.1', '18.76', '18.77', '18.78', '12.1']);
  });

  test('causes no silence on a slow connection', async () => {
    const rig = await createRig(platform);
    Object.assign(rig.phone.network, { latencyMs: 400, bitsPerSecond: 100_000 });
    rig.chapterDownload.start(CHAPTER);

    await rig.playVerse('2.1');
    await advanceTime(12 * CLIP_MS);

    expect(rig.phone.soundedClips).toHaveLength(12);
    expect(rig.getTotalSilenceMs()).toBe(0);
  });

  test('does not fetch a prefetched clip again', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('12.1');

    rig.chapterDownload.start(CHAPTER);
    await advanceTime(5000);

    expect(rig.listRequestedVerseIds()).toEqual(VERSE_IDS);
    expect(listCachedIds(rig)).toEqual(VERSE_IDS);
  });

  test('is cancelled by clearing audio', async () => {
    const rig = await createRig(platform);
    rig.chapterDownload.start(CHAPTER);
    await advanceTime(260);

    await rig.audioCache.clearAudio();
    await advanceTime(CLIP_MS);

    expect(getDownloadState(rig).status).toBe('idle');
    expect(rig.phone.listFileNames()).toEqual([]);
  });
});
