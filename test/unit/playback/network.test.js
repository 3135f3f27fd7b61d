import { MOOD_LISTS } from '../../../src/data/moods.js';
import { VERSE_IDS } from '../../../src/data/verseIds.js';
import { NETWORK_FAULTS } from '../../fakes/audioEndpoint.js';
import { CLIP_MS, PLATFORMS, START_MS, advanceTime, createRig } from './support.js';

const TIMEOUT_MS = 15_000;

describe.each(PLATFORMS)('the network on %s', (platform) => {
  describe.each(NETWORK_FAULTS)('with the fault "%s"', (fault) => {
    async function createFailedRig() {
      const rig = await createRig(platform);
      rig.phone.network.fault = fault;
      await rig.playVerse('2.47');
      await advanceTime(TIMEOUT_MS);
      return rig;
    }

    test('stops at the verse with the notice', async () => {
      const rig = await createFailedRig();

      expect(rig.getState()).toMatchObject({ status: 'paused', verseId: '2.47', notice: 'notDownloaded' });
    });

    test('stores nothing and leaves no download open', async () => {
      const rig = await createFailedRig();

      expect(rig.phone.listFileNames()).toEqual([]);
      expect(rig.getClipState('2.47')).toBe('missing');
      expect(rig.phone.requests.filter((request) => request.isOpen)).toEqual([]);
    });

    test('plays on resume once the connection has returned', async () => {
      const rig = await createFailedRig();
      rig.phone.goOnline();

      rig.playback.resume();
      await advanceTime(START_MS);

      expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '2.47', notice: null });
    });

    test('retries a failed prefetch without a notice or silence', async () => {
      const rig = await createRig(platform, { cachedVerseIds: ['2.1'], clipDurationMs: 30_000 });
      rig.phone.network.fault = fault;
      await rig.playVerse('2.1');
      rig.phone.goOnline();

      await advanceTime(30_000);

      expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '2.2', notice: null });
      expect(rig.getTotalSilenceMs()).toBe(0);
    });
  });

  test('waits the whole 15 s for a slow response', async () => {
    const rig = await createRig(platform);
    rig.phone.network.latencyMs = TIMEOUT_MS - 200;

    await rig.playVerse('2.47');
    await advanceTime(TIMEOUT_MS);

    expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '2.47' });
  });

  test('plays verses that were played earlier while offline, and stops at the first that was not', async () => {
    const rig = await createRig(platform);
    await rig.playVerse('3.1');
    await advanceTime(3 * CLIP_MS);
    rig.playback.pause();
    rig.phone.goOffline();

    await rig.playVerse('3.1');
    await advanceTime(60_000);

    expect(rig.listSoundedVerseIds().slice(4)).toEqual(['3.1', '3.2', '3.3']);
    expect(rig.getState()).toMatchObject({ status: 'paused', verseId: '3.4', notice: 'notDownloaded' });
  });

  test('skips to the next cached verse with no silence, and shows the notice only then', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['3.1', '7.7'] });
    rig.phone.goOffline();
    await rig.playVerse('3.1');
    expect(rig.getState().notice).toBeNull();

    await advanceTime(CLIP_MS);

    expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '7.7', notice: 'notDownloaded' });
    expect(rig.getTotalSilenceMs()).toBe(0);
    expect(rig.playedVerseIds).toEqual(['3.1']);
  });

  test('skips within the curated order of a mood', async () => {
    const [firstId, , , fourthId] = MOOD_LISTS.afraid.verseIds;
    const nextIdInChapter = VERSE_IDS[VERSE_IDS.indexOf(firstId) + 1];
    const rig = await createRig(platform, { cachedVerseIds: [firstId, nextIdInChapter, fourthId] });
    rig.phone.goOffline();

    await rig.playVerse(firstId, 'afraid');
    await advanceTime(CLIP_MS);

    expect(rig.listSoundedVerseIds()).toEqual([firstId, fourthId]);
  });

  test('starts at the next cached verse when the selected one is missing', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['3.5'] });
    rig.phone.goOffline();

    await rig.playVerse('3.1');

    expect(rig.getState()).toMatchObject({ status: 'playing', verseId: '3.5', notice: 'notDownloaded' });
  });

  test('skips only the verse that the server lacks', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['9.1'] });
    rig.phone.network.faultByVerseId['3.2'] = 'notFound';

    await rig.playVerse('3.1');
    await advanceTime(2 * CLIP_MS);

    expect(rig.listSoundedVerseIds()).toEqual(['3.1', '3.3', '3.4']);
    expect(rig.getTotalSilenceMs()).toBe(0);
  });

  test('withdraws a planned skip when the connection returns in time', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['3.1', '7.7'] });
    rig.phone.goOffline();
    await rig.playVerse('3.1');
    rig.phone.goOnline();

    await advanceTime(CLIP_MS);

    expect(rig.listSoundedVerseIds()).toEqual(['3.1', '3.2']);
    expect(rig.getState().notice).toBeNull();
  });

  test('waits for the next verse when the only failure preceded the selection', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['3.1', '7.7'] });
    rig.phone.goOffline();
    await rig.playVerse('9.1');
    rig.phone.goOnline();
    rig.phone.network.latencyMs = CLIP_MS + 500;

    await rig.playVerse('3.1');
    await advanceTime(CLIP_MS);

    expect(rig.listSoundedVerseIds()).toEqual(['3.1', '3.2']);
  });

  test('retries at most once in three seconds while offline', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['3.1'], clipDurationMs: 60_000 });
    rig.phone.goOffline();
    await rig.playVerse('3.1');
    const firstAttemptCount = rig.phone.requests.length;

    await advanceTime(30_000);

    expect(rig.phone.requests.length - firstAttemptCount).toBeLessThanOrEqual(10);
  });

  test('does not retry while paused', async () => {
    const rig = await createRig(platform, { cachedVerseIds: ['3.1'] });
    rig.phone.goOffline();
    await rig.playVerse('3.1');
    rig.playback.pause();

    await advanceTime(60_000);

    expect(rig.listRequestedVerseIds()).toEqual(['3.2', '3.3', '3.4', '3.5', '3.6']);
  });

  test('keeps the notice until it is dismissed', async () => {
    const rig = await createRig(platform);
    rig.phone.goOffline();
    await rig.playVerse('3.1');
    rig.handleForeground();
    expect(rig.getState().notice).toBe('notDownloaded');

    rig.playback.dismissNotice();

    expect(rig.getState()).toMatchObject({ status: 'paused', notice: null });
  });
});
