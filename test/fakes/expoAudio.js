// A fake of expo-audio's playlist that follows ios/AudioPlaylist.swift and android/…/AudioPlaylist.kt.
// createFakePhone (phone.js) is its only user.

// How long a player takes to open a local file after a jump. A queued entry is opened ahead of time.
const OPEN_MS = 20;
const EVENT_LATENCY_MS = 2;
const DECODING_FAILED = 4003;

/**
 * `host` provides the platform, native timers, `openClip(uri)` (`{ durationMs, ... }`, or null if the file
 * is not an MP3), `isDecodable(uri)`, `isAudioFocusDelayed` and `recordSound(clip)`.
 */
function createPlaylist(host, lockScreen, updateInterval) {
  const isIos = host.platform === 'ios';
  const uris = [];
  const listeners = new Set();
  let index = 0;
  let clip = null;
  // 'opening', 'ready', 'ended' or 'failed'. An empty playlist is 'ended'.
  let phase = 'ended';
  let playWhenReady = false;
  let isInterrupted = false;
  let isReleased = false;
  let startOffsetMs = 0;
  let sound = null;
  let timerIds = [];
  let lastEvent = null;

  const getOffsetMs = () => startOffsetMs + (sound ? Date.now() - sound.startedAt : 0);

  function getStatus() {
    // AVQueuePlayer drops an item that has ended or failed, and then has no current item.
    const hasItem = uris.length > 0 && !(isIos && ['ended', 'failed'].includes(phase));
    return {
      currentIndex: index,
      trackCount: uris.length,
      currentTime: hasItem ? getOffsetMs() / 1000 : 0,
      duration: hasItem && phase !== 'opening' && clip ? clip.durationMs / 1000 : 0,
      playing: sound !== null,
      isBuffering: phase === 'opening' || (isIos && !hasItem),
      isLoaded: phase === 'ready' || (!isIos && phase === 'ended'),
      didJustFinish: false,
    };
  }

  // An event carries the status of the moment at which it was emitted, and arrives later.
  function deliverEvent(event) {
    host.setTimeout(() => listeners.forEach((listener) => listener(event)), EVENT_LATENCY_MS);
  }

  function emitStatus(overrides) {
    lastEvent = { ...getStatus(), ...overrides };
    deliverEvent(lastEvent);
  }

  function schedule(callback, delayMs) {
    const timerId = host.setTimeout(() => {
      timerIds = timerIds.filter((id) => id !== timerId);
      callback();
    }, delayMs);
    timerIds.push(timerId);
  }

  function stopSound() {
    if (!sound) return;
    timerIds.forEach(host.clearTimeout);
    timerIds = [];
    startOffsetMs = getOffsetMs();
    sound.endedAt = Date.now();
    sound = null;
  }

  function emitPeriodically() {
    schedule(() => {
      emitStatus();
      emitPeriodically();
    }, updateInterval);
  }

  function startSound({ wasQueued = false } = {}) {
    if (sound || !playWhenReady || phase !== 'ready') return;
    sound = host.recordSound({ ...clip, offsetMs: startOffsetMs, wasQueued });
    schedule(finishEntry, Math.max(0, clip.durationMs - startOffsetMs));
    emitPeriodically();
  }

  function openEntry(options) {
    clip = host.openClip(uris[index]);
    if (clip && host.isDecodable(uris[index])) {
      phase = 'ready';
      startSound(options);
      emitStatus();
    } else if (isIos && index < uris.length - 1) {
      // AVQueuePlayer passes over a failed item and reports nothing.
      selectEntry(index + 1);
    } else {
      phase = 'failed';
      // The change of entry is an event of its own, and `currentStatus` never carries the error.
      emitStatus();
      if (!isIos) emitStatus({ error: { message: 'Decoding failed', code: DECODING_FAILED } });
    }
  }

  function selectEntry(entryIndex) {
    stopSound();
    timerIds.forEach(host.clearTimeout);
    index = entryIndex;
    startOffsetMs = 0;
    // Only the constructor prepares an ExoPlayer, so it stays idle after an error.
    if (!isIos && phase === 'failed') return;
    phase = 'opening';
    emitStatus();
    schedule(openEntry, OPEN_MS);
  }

  function finishEntry() {
    stopSound();
    if (index < uris.length - 1) {
      index += 1;
      startOffsetMs = 0;
      openEntry({ wasQueued: true });
      return;
    }
    phase = 'ended';
    if (isIos) {
      playWhenReady = false;
      emitStatus();
    }
    emitStatus({ didJustFinish: true });
  }

  function play() {
    if (!isIos && host.isAudioFocusDelayed) {
      // The module starts the playlist when the focus is granted, unless JavaScript pauses it first.
      isInterrupted = true;
      return;
    }
    playWhenReady = true;
    startSound();
    if (sound) emitStatus();
  }

  function pause() {
    const wasSounding = sound !== null;
    playWhenReady = false;
    stopSound();
    if (wasSounding) emitStatus();
  }

  function seekTo(offsetMs) {
    if (isIos && phase === 'ended') return;
    stopSound();
    startOffsetMs = phase === 'opening' ? offsetMs : Math.min(offsetMs, clip?.durationMs ?? 0);
    if (phase === 'ended' && uris.length > 0) phase = 'ready';
    startSound();
    emitStatus();
  }

  function add({ uri }) {
    uris.push(uri);
    if (uris.length === 1 || (isIos && phase === 'ended')) selectEntry(uris.length - 1);
    emitStatus();
  }

  function remove(entryIndex) {
    uris.splice(entryIndex, 1);
    if (entryIndex === index) selectEntry(Math.min(index, uris.length - 1));
    else if (entryIndex < index && isIos) selectEntry(index - 1);
    else if (entryIndex < index) index -= 1;
    emitStatus();
  }

  function skipTo(entryIndex) {
    if (entryIndex >= 0 && entryIndex < uris.length) selectEntry(entryIndex);
  }

  // What the system can do to the playlist without JavaScript.
  const system = {
    play,
    pause,
    seekTo,
    next: () => skipTo(index + 1),
    previous: () => skipTo(index - 1),
    beginInterruption() {
      isInterrupted = sound !== null;
      if (isInterrupted) pause();
    },
    endInterruption() {
      if (isInterrupted) play();
      isInterrupted = false;
    },
    failOutput() {
      stopSound();
      phase = 'failed';
      emitStatus({ error: { message: 'AudioTrack write failed', code: 5002 } });
    },
    repeatLastEvent: () => lastEvent && deliverEvent(lastEvent),
    getSound: () => sound,
    isReleased: () => isReleased,
    getUpcomingUris: () => uris.slice(index + 1),
    release() {
      pause();
      timerIds.forEach(host.clearTimeout);
      isReleased = true;
      if (lockScreen.playlist === system) Object.assign(lockScreen, { playlist: null, metadata: null });
    },
  };

  function guard(method) {
    return (...args) => {
      if (isReleased) throw new Error('Cannot use a shared object that was already released.');
      return method(...args);
    };
  }

  const playlist = {
    get currentStatus() {
      return guard(getStatus)();
    },
    addListener(eventName, listener) {
      if (eventName === 'playlistStatusUpdate') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    play: guard(play),
    pause: guard(() => {
      isInterrupted &&= isIos;
      pause();
    }),
    add: guard(add),
    remove: guard(remove),
    skipTo: guard(skipTo),
    seekTo: guard(
      (seconds) =>
        new Promise((resolve) => {
          host.setTimeout(() => resolve(isReleased || seekTo(Math.round(seconds * 1000))), 1);
        }),
    ),
    setActiveForLockScreen: guard((isActive, metadata, options) =>
      Object.assign(lockScreen, { playlist: system, metadata, options }),
    ),
    updateLockScreenMetadata: guard((metadata) => {
      if (lockScreen.playlist === system) lockScreen.metadata = metadata;
    }),
    // As on both platforms, `destroy` leaves the lock screen and does not stop the sound.
    destroy: guard(() => {
      if (lockScreen.playlist === system) Object.assign(lockScreen, { playlist: null, metadata: null });
    }),
    release: system.release,
  };

  // ExoPlayer is in its ended state when it is prepared with no items.
  if (!isIos) emitStatus({ didJustFinish: true });
  return { playlist, system };
}

export function createFakeExpoAudio(host) {
  const lockScreen = { playlist: null, metadata: null, options: null };
  const fake = { lockScreen, playlists: [], audioMode: null };
  fake.library = {
    async setAudioModeAsync(audioMode) {
      fake.audioMode = audioMode;
    },
    createAudioPlaylist({ updateInterval = 500 } = {}) {
      const { playlist, system } = createPlaylist(host, lockScreen, updateInterval);
      fake.playlists.push(system);
      return playlist;
    },
  };
  return fake;
}
