/**
 * A simulated phone under the real audio adapters. The adapters take the Expo library as an argument, so no
 * `jest.mock` is needed:
 *
 *   jest.useFakeTimers();
 *   const phone = createFakePhone({ platform: 'android', clipDurationMs: 10_000 });
 *   const { audioPlayer, audioFiles } = phone.launchApp();
 *   await jest.advanceTimersByTimeAsync(1000);
 *
 * Everything runs on the global timers, which must be fake before the phone is created, and reinstalled or
 * restored before the next one is. `phone.launchApp()` again is a kill and a restart: the files survive.
 */

import { getClipPath, parseClipPath } from '../../src/engine/audioCache/clips.js';
import { inspectMp3 } from '../../src/engine/audioCache/mp3.js';
import { createAudioFilesAdapter } from '../../src/services/audioFilesAdapter.js';
import { createAudioPlayerAdapter } from '../../src/services/audioPlayerAdapter.js';
import { createAudioEndpoint } from './audioEndpoint.js';
import { createFakeExpoAudio } from './expoAudio.js';
import { createFakeExpoFileSystem } from './expoFileSystem.js';

export const ARTWORK_URL = 'file:///cache/artwork.png';

/** Wraps the global `setTimeout`, so that the app's timers can be held while native ones run. */
function interceptTimers() {
  const { setTimeout: setNativeTimeout, clearTimeout: clearNativeTimeout } = globalThis;
  const timers = { setNativeTimeout, clearNativeTimeout, isFrozen: false, overdue: new Map(), processId: 0 };

  function setAppTimeout(callback, delayMs, ...args) {
    const { processId } = timers;
    const run = () => processId === timers.processId && callback(...args);
    const timerId = setNativeTimeout(
      () => (timers.isFrozen ? timers.overdue.set(timerId, run) : run()),
      delayMs,
    );
    return timerId;
  }

  function clearAppTimeout(timerId) {
    timers.overdue.delete(timerId);
    clearNativeTimeout(timerId);
  }

  // The copied properties let Testing Library recognise the timers as fake.
  globalThis.setTimeout = Object.assign(setAppTimeout, setNativeTimeout);
  globalThis.clearTimeout = Object.assign(clearAppTimeout, clearNativeTimeout);
  return timers;
}

/** `clipDurationMs` is a number, or a function of `{ verseId, voice }`. */
export function createFakePhone({ platform, clipDurationMs = 10_000 }) {
  const timers = interceptTimers();
  const getClipDurationMs = typeof clipDurationMs === 'function' ? clipDurationMs : () => clipDurationMs;
  const endpoint = createAudioEndpoint({ platform, getClipDurationMs });
  const soundedClips = [];
  const disk = {
    documentUri: 'file:///containers/first/Documents',
    files: new Map(),
    directories: new Set(),
    capacityBytes: Infinity,
    isListingFailing: false,
    unreadableKeys: new Set(),
    undeletableKeys: new Set(),
    // Contents that have valid frame headers and still fail in the decoder.
    undecodableContents: new Set(),
  };
  let audio = null;
  let isInCall = false;

  const getFileKey = (clip) => `audio/${getClipPath(clip)}`;
  const listOpenPlaylists = () => audio.playlists.filter((playlist) => !playlist.isReleased());
  const getUriClip = (uri) => parseClipPath(uri.slice(uri.lastIndexOf('/') + 1));

  function readUri(uri) {
    return uri.startsWith(disk.documentUri) && disk.files.get(uri.slice(disk.documentUri.length + 1));
  }

  function openClip(uri) {
    const content = readUri(uri);
    const mp3 = content && inspectMp3(content);
    return mp3 ? { ...getUriClip(uri), durationMs: mp3.durationMs } : null;
  }

  function recordSound(clip) {
    const startedAt = Date.now();
    const silenceMs = startedAt - (soundedClips.at(-1)?.endedAt ?? startedAt);
    soundedClips.push({ ...clip, startedAt, endedAt: null, silenceMs });
    return soundedClips.at(-1);
  }

  function killApp() {
    timers.processId += 1;
    audio?.playlists.forEach((playlist) => playlist.release());
    endpoint.requests.forEach((request) => Object.assign(request, { isOpen: false }));
  }

  /** Kills the running app, if any, and returns the services for a new one. */
  function launchApp() {
    killApp();
    const { processId } = timers;
    const isRunning = () => processId === timers.processId;
    const host = {
      platform,
      isRunning,
      openClip,
      isDecodable: (uri) => !disk.undecodableContents.has(readUri(uri)),
      recordSound,
      setTimeout: (callback, delayMs) => timers.setNativeTimeout(() => isRunning() && callback(), delayMs),
      clearTimeout: (timerId) => timers.clearNativeTimeout(timerId),
      startRequest: (url, callbacks) => endpoint.startRequest(host, url, callbacks),
      get isAudioFocusDelayed() {
        return isInCall;
      },
    };
    audio = createFakeExpoAudio(host);
    const expoFileSystem = createFakeExpoFileSystem(host, disk);
    return {
      audioPlayer: createAudioPlayerAdapter({
        expoAudio: audio.library,
        loadArtworkUrl: async () => ARTWORK_URL,
      }),
      audioFiles: createAudioFilesAdapter({ expoFileSystem, baseUrl: 'https://audio.test' }),
    };
  }

  return {
    launchApp,
    killApp,

    /** Set `fault` or `faultByVerseId[id]` to one of NETWORK_FAULTS, or `latencyMs` and `bitsPerSecond`. */
    network: endpoint.network,
    goOffline: () => Object.assign(endpoint.network, { fault: 'offline' }),
    goOnline: () => Object.assign(endpoint.network, { fault: null }),
    /** Every request, as `{ verseId, voice, url, startedAt, isOpen }`. */
    requests: endpoint.requests,
    getClipBody: endpoint.getClipBody,

    /** Set `capacityBytes` to 0 for a full disk. `files` maps the result of `getFileKey` to the bytes. */
    disk,
    getFileKey,
    listFileNames: () => [...disk.files.keys()].map((key) => key.slice('audio/'.length)).sort(),

    /** Returns `{ verseId, voice, offsetMs }` of what is audible now, or null. */
    getSoundingClip() {
      const sound = soundedClips.findLast(({ endedAt }) => endedAt === null);
      if (!sound) return null;
      const { verseId, voice, offsetMs, startedAt } = sound;
      return { verseId, voice, offsetMs: offsetMs + Date.now() - startedAt };
    },
    /**
     * Each unbroken stretch of one clip, as `{ verseId, voice, offsetMs, startedAt, endedAt }`, with the
     * `silenceMs` before it and whether it `wasQueued` in the native playlist when the one before it ended.
     */
    soundedClips,
    listUpcomingClips: () => audio.lockScreen.playlist?.getUpcomingUris().map(getUriClip) ?? [],
    /** The fake library's state: `audioMode`, `lockScreen` and every playlist that was created. */
    getAudio: () => audio,

    /** While locked, the app's `setTimeout` callbacks wait, as on Android. */
    lock: () => Object.assign(timers, { isFrozen: true }),
    unlock() {
      timers.isFrozen = false;
      timers.overdue.forEach((run) => run());
      timers.overdue.clear();
    },
    getLockScreenMetadata: () => audio.lockScreen.metadata,
    /** `button` is 'play', 'pause', 'next' or 'previous'. */
    pressLockScreenButton: (button) => audio.lockScreen.playlist?.[button](),
    seekOnLockScreen: (offsetMs) => audio.lockScreen.playlist?.seekTo(offsetMs),
    unplugHeadphones: () => listOpenPlaylists().forEach((playlist) => playlist.pause()),
    startCall() {
      isInCall = true;
      listOpenPlaylists().forEach((playlist) => playlist.beginInterruption());
    },
    endCall() {
      isInCall = false;
      listOpenPlaylists().forEach((playlist) => playlist.endInterruption());
    },
  };
}
