import { selectClipState, selectStoredBytes } from '../../../src/engine/audioCache/selectors.js';
import { createMemoryStorage } from '../../fakes/memoryStorage.js';
import { createFakePhone } from '../../fakes/phone.js';
import { launchRecitation, seedCachedClips } from '../../fakes/recitationApp.js';

export const PLATFORMS = ['ios', 'android'];
export const CLIP_MS = 10_000;
// Long enough for a verse and the five after it to download, and shorter than the 3 s that keep a verse.
export const START_MS = 1000;

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Silences the warnings of a test that provokes them, and returns the spy. */
export function captureWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => {});
}

/** Launches recitation on a new phone. `cachedVerseIds` are cached in the default, female voice. */
export async function createRig(platform, { cachedVerseIds = [], clipDurationMs = CLIP_MS } = {}) {
  jest.useRealTimers();
  jest.useFakeTimers();
  const phone = createFakePhone({ platform, clipDurationMs });
  const storage = createMemoryStorage();
  const cachedClips = cachedVerseIds.map((verseId) => ({ verseId, voice: 'female' }));
  await seedCachedClips({ phone, storage }, cachedClips);

  const rig = {
    phone,
    storage,
    /** Kills the app and launches it again. The rig's stores and commands are then the new app's. */
    restartApp: async () => Object.assign(rig, await launchRecitation({ phone, storage })),
    async playVerse(verseId, mood = null) {
      rig.playback.play({ verseId, mood });
      await advanceTime(START_MS);
    },
    getState: () => rig.playback.state.getState(),
    getProgress: () => rig.playback.progress.getState(),
    getClipState: (verseId, voice = 'female') =>
      selectClipState(rig.audioCache.state.getState(), verseId, voice),
    listSoundedVerseIds: () => phone.soundedClips.map((sound) => sound.verseId),
    listRequestedVerseIds: () => phone.requests.map((request) => request.verseId),
    getTotalSilenceMs: () => phone.soundedClips.reduce((total, sound) => total + sound.silenceMs, 0),
  };
  return rig.restartApp();
}

export const getFileKey = (rig, verseId) => rig.phone.getFileKey({ verseId, voice: 'female' });
export const getStoredBytes = (rig) => selectStoredBytes(rig.audioCache.state.getState());
export const sumFileBytes = (rig) =>
  [...rig.phone.disk.files.values()].reduce((sum, file) => sum + file.length, 0);
