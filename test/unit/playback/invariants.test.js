import * as fc from 'fast-check';
import { MOOD_LISTS } from '../../../src/data/moods.js';
import { VOICES } from '../../../src/data/voices.js';
import { getClipPath } from '../../../src/engine/audioCache/clips.js';
import { inspectMp3 } from '../../../src/engine/audioCache/mp3.js';
import { NETWORK_FAULTS } from '../../fakes/audioEndpoint.js';
import { PLATFORMS, advanceTime, captureWarnings, createRig } from './support.js';

const CLIP_MS = 6000;
// Longer than the fake's time to open a file and deliver its event.
const SETTLE_MS = 40;
const TIMEOUT_MS = 15_000;
const CHAPTER_DOWNLOAD_MS = 3000;
const MOOD_VERSE_IDS = MOOD_LISTS.afraid.verseIds.slice(-3);
// Close together, so that selections hit cached and prefetched clips and the ends of the queues.
const TARGETS = [
  ...['1.1', '1.2', '1.3', '1.5', '1.9', '1.29', '18.76', '18.78'].map((verseId) => ({
    verseId,
    mood: null,
  })),
  ...MOOD_VERSE_IDS.map((verseId) => ({ verseId, mood: 'afraid' })),
];

const none = fc.constant(null);

/** name → [weight, arbitrary argument, action] */
const ACTIONS = {
  play: [8, fc.constantFrom(...TARGETS), (rig, target) => rig.playback.play(target)],
  runCommand: [
    10,
    fc.constantFrom('pause', 'resume', 'resume', 'skipToNext', 'skipToPrevious', 'stop', 'dismissNotice'),
    (rig, name) => rig.playback[name](),
  ],
  seekBy: [3, fc.integer({ min: -CLIP_MS, max: CLIP_MS }), (rig, deltaMs) => rig.playback.seekBy(deltaMs)],
  setVoice: [2, fc.constantFrom(...VOICES), (rig, voice) => rig.settings.updateSettings({ voice })],
  clearAudio: [1, none, (rig) => rig.audioCache.clearAudio()],
  startChapter: [1, none, (rig) => rig.chapterDownload.start(1)],
  cancelChapter: [1, none, (rig) => rig.chapterDownload.cancel()],
  setFault: [
    3,
    fc.constantFrom(...NETWORK_FAULTS),
    ({ phone }, fault) => Object.assign(phone.network, { fault }),
  ],
  goOnline: [3, none, ({ phone }) => phone.goOnline()],
  setLatency: [
    1,
    fc.constantFrom(1, 400, CLIP_MS),
    ({ phone }, latencyMs) => Object.assign(phone.network, { latencyMs }),
  ],
  setCapacity: [
    1,
    fc.constantFrom(0, Infinity),
    ({ phone }, capacityBytes) => Object.assign(phone.disk, { capacityBytes }),
  ],
  pressButton: [
    6,
    fc.constantFrom('play', 'pause', 'next', 'previous'),
    ({ phone }, button) => phone.pressLockScreenButton(button),
  ],
  seekOnLockScreen: [2, fc.nat(CLIP_MS), ({ phone }, offsetMs) => phone.seekOnLockScreen(offsetMs)],
  runSystemEvent: [
    5,
    fc.constantFrom('lock', 'unlock', 'unplugHeadphones', 'startCall', 'endCall'),
    ({ phone }, name) => phone[name](),
  ],
  repeatEvents: [
    2,
    none,
    ({ phone }) => phone.getAudio().playlists.forEach((list) => list.repeatLastEvent()),
  ],
  restartApp: [1, none, (rig) => rig.restartApp()],
};

const stepArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [weight, argument]]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      argument,
      waitMs: fc.oneof(fc.nat(30), fc.integer({ min: 30, max: 400 }), fc.integer({ min: 400, max: 8000 })),
    }),
  })),
);

function listRows(rig) {
  return rig.audioCache.state.getState().rowBlocks.flatMap((rowsByPath) => Object.values(rowsByPath));
}

function expectOneSoundAtMost({ phone }) {
  expect(phone.soundedClips.filter((sound) => sound.endedAt === null).length).toBeLessThanOrEqual(1);
}

function expectNoDuplicateDownload({ phone }) {
  const openUrls = phone.requests.filter((request) => request.isOpen).map((request) => request.url);
  expect(openUrls).toEqual([...new Set(openUrls)]);
}

function expectWholeFileForEachRow(rig) {
  for (const row of listRows(rig)) {
    const content = rig.phone.disk.files.get(rig.phone.getFileKey(row));
    expect([content?.length, inspectMp3(content)]).toEqual([row.bytes, { durationMs: CLIP_MS }]);
  }
}

function expectPlayedVersesToHaveSounded({ phone, playedVerseIds }) {
  // A verse counts as played if it sounded to within 400 ms of its end.
  const finishedIds = phone.soundedClips
    .filter((sound) => sound.offsetMs + sound.endedAt - sound.startedAt >= CLIP_MS - 400 - SETTLE_MS)
    .map((sound) => sound.verseId);
  expect(finishedIds).toEqual(expect.arrayContaining(playedVerseIds));
}

function expectStateToMatchSound(rig) {
  const sounding = rig.phone.getSoundingClip();
  if (!sounding) {
    expect(rig.getState().status).not.toBe('playing');
    return;
  }
  const { verseId, voice } = sounding;
  expect(rig.getState()).toMatchObject({ status: 'playing', verseId, voice });
  expect(rig.phone.getLockScreenMetadata()).toMatchObject({ title: verseId, artist: voice });
  expect(rig.position.getState()).toMatchObject({ verseId, voice, mood: rig.getState().mood });
  expect(sounding.offsetMs - rig.position.getState().offsetMs).toBeLessThanOrEqual(5000);
}

function isSettled({ phone }, waitMs) {
  const { startedAt = 0, endedAt } = phone.soundedClips.at(-1) ?? {};
  return waitMs >= SETTLE_MS && Date.now() - (endedAt ?? startedAt) >= SETTLE_MS;
}

async function expectRecovery(rig) {
  const { phone } = rig;
  Object.assign(phone.network, { fault: null, latencyMs: 1 });
  phone.disk.capacityBytes = Infinity;
  phone.endCall();
  phone.unlock();
  rig.handleForeground();
  await advanceTime(TIMEOUT_MS + CHAPTER_DOWNLOAD_MS);
  expect(rig.getState().status).not.toBe('loading');
  expect(rig.chapterDownload.state.getState().status).not.toBe('downloading');

  rig.playback.play({ verseId: '7.7', mood: null });
  await advanceTime(500);
  expect(phone.getSoundingClip()?.verseId).toBe('7.7');

  const cachedPaths = listRows(rig).map(getClipPath).sort();
  await rig.restartApp();
  expect(phone.listFileNames()).toEqual(cachedPaths);
}

test.each(PLATFORMS)(
  'any mix of commands, faults and native events keeps the invariants on %s',
  (platform) => {
    const warn = captureWarnings();

    async function runSteps(steps) {
      const rig = await createRig(platform, {
        cachedVerseIds: ['1.2', '1.9', MOOD_VERSE_IDS.at(-1)],
        clipDurationMs: CLIP_MS,
      });
      warn.mockClear();
      for (const { name, argument, waitMs } of steps) {
        const [, , runAction] = ACTIONS[name];
        await runAction(rig, argument);
        await advanceTime(waitMs);

        expectOneSoundAtMost(rig);
        expectNoDuplicateDownload(rig);
        expectWholeFileForEachRow(rig);
        expectPlayedVersesToHaveSounded(rig);
        if (isSettled(rig, waitMs)) expectStateToMatchSound(rig);
      }
      await expectRecovery(rig);
      expect(warn).not.toHaveBeenCalled();
    }

    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
    return fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 108, numRuns: 60 });
  },
);
