import { getClipPath, isSameClip } from '../audioCache/clips.js';
import { createClipPlaylist } from './createClipPlaylist.js';
import { findNextStoredClip, getNeighborClip, listPrefetchClips, planUpcomingClips } from './planClips.js';

// A verse that playback reaches by itself becomes permanent after this much of it has sounded.
const KEEP_AFTER_MS = 3000;

/**
 * Holds the current clip. `followPlayer` moves it after the native player, the commands move it for the user,
 * and `reconcile` then brings the native playlist and the downloads in line with it.
 */
export function createPlaybackController({
  audioPlayer,
  cache,
  settings,
  onPlayerChange,
  onVersePlayed,
  getLockScreenMetadata,
}) {
  // `{ clip, offsetMs, isSelected, hasEnded }`, or null when idle. `isSelected` means chosen by the user.
  let current = null;
  // Null when nothing may sound or download: idle, restored at launch, ended, or stopped at a missing clip.
  let playlist = null;
  let notice = null;
  let undecodablePath = null;

  const getVoice = () => settings.getState().voice;
  const isLoaded = () => Boolean(playlist?.getProgress());

  function setCurrent(clip, { offsetMs = 0, isSelected = false, hasEnded = false } = {}) {
    current = { clip, offsetMs, isSelected, hasEnded };
  }

  function readMetadata() {
    const { verseId, mood, voice } = current.clip;
    return getLockScreenMetadata({ verseId, mood, voice });
  }

  function releasePlaylist() {
    const releasedPlaylist = playlist;
    playlist = null;
    releasedPlaylist?.release();
  }

  function replacePlaylist() {
    const wasPlaying = playlist !== null && playlist.getStatus() !== 'paused';
    releasePlaylist();
    playlist = createClipPlaylist({ audioPlayer, metadata: readMetadata(), onChange: onPlayerChange });
    if (wasPlaying) playlist.play();
  }

  function endQueue() {
    releasePlaylist();
    setCurrent(current.clip, { hasEnded: true });
  }

  function skipMissingClip(reason) {
    notice = reason;
    const storedClip = findNextStoredClip(current.clip, getVoice(), cache);
    if (storedClip) setCurrent(storedClip);
    else releasePlaylist();
  }

  function handleEnteredClip({ enteredClip, isAutomatic }) {
    if (enteredClip.queueIndex > current.clip.queueIndex + 1) {
      const nextClip = getNeighborClip(current.clip, 1, enteredClip.voice);
      if (!cache.isStored(nextClip)) notice = cache.getFailure(nextClip) ?? 'notDownloaded';
    }
    setCurrent(enteredClip, { isSelected: !isAutomatic });
  }

  // The playlist is kept: Android does not let a locked app start a new lock-screen session.
  function handleRunOut() {
    const nextClip = getNeighborClip(current.clip, 1, getVoice());
    if (!nextClip) return endQueue();
    playlist.leaveEntry();
    setCurrent(nextClip);
  }

  // After an error an Android playlist cannot be prepared again.
  function handleError({ isFileFault }) {
    if (!isFileFault) return releasePlaylist();
    const path = getClipPath(current.clip);
    const isRepeated = path === undecodablePath;
    undecodablePath = path;
    cache.discardClip(current.clip);
    replacePlaylist();
    if (isRepeated) skipMissingClip('notDownloaded');
  }

  function followPlayer() {
    if (!playlist) return;
    const changes = playlist.readChanges();
    changes.playedClips.forEach(cache.keepClip);
    changes.unopenedClips?.forEach(cache.refetchClip);
    if (changes.enteredClip) handleEnteredClip(changes);
    if (changes.hasRunOut) handleRunOut();
    if (changes.error) handleError(changes.error);
    if (isLoaded()) current.offsetMs = playlist.getProgress().offsetMs;
    changes.playedClips.forEach((clip) => onVersePlayed(clip.verseId));
  }

  function requestEntry(clip) {
    const source = cache.requestSource(clip);
    return source && { clip, uri: source.uri, durationMs: source.durationMs };
  }

  function loadCurrentClip() {
    const previousClip = playlist.isEmpty() ? getNeighborClip(current.clip, -1, current.clip.voice) : null;
    const hasPrevious = previousClip !== null && cache.isStored(previousClip);
    const previousEntry = hasPrevious ? requestEntry(previousClip) : null;
    const entry = requestEntry(current.clip);
    if (!entry || (hasPrevious && !previousEntry)) return;

    if (current.offsetMs >= entry.durationMs) current.offsetMs = 0;
    playlist.startEntry(entry, { previousEntry, offsetMs: current.offsetMs });
  }

  function queueUpcomingClips() {
    const entries = planUpcomingClips(current.clip, getVoice(), cache).map(requestEntry);
    const uncheckedIndex = entries.indexOf(null);
    playlist.setUpcomingEntries(uncheckedIndex === -1 ? entries : entries.slice(0, uncheckedIndex));
  }

  function reconcile() {
    // A verse that has not begun takes the new voice; one that has keeps its own.
    if (current && !isLoaded() && current.offsetMs === 0 && current.clip.voice !== getVoice()) {
      current.clip = { ...current.clip, voice: getVoice() };
    }
    if (playlist?.getStatus() === 'loading' && !isLoaded() && !cache.isStored(current.clip)) {
      const failure = cache.getFailure(current.clip);
      if (failure) skipMissingClip(failure);
    }
    if (playlist) {
      const playedMs = playlist.getProgress()?.playedMs ?? 0;
      if (current.isSelected || playedMs >= KEEP_AFTER_MS) cache.keepClip(current.clip);
      if (!isLoaded()) loadCurrentClip();
      if (isLoaded()) queueUpcomingClips();
      playlist.setMetadata(readMetadata());
    }
    cache.updateDemand({
      playbackClips: playlist ? [current.clip, ...listPrefetchClips(current.clip, getVoice())] : [],
      canRetry: playlist?.getStatus() === 'playing',
    });
  }

  function isForwardMove(clip) {
    const nearClips = current ? [current.clip, ...listPrefetchClips(current.clip, clip.voice)] : [];
    return cache.isPrefetched(clip) || nearClips.some((nearClip) => isSameClip(nearClip, clip));
  }

  /** Makes `clip` current at the user's request. It stays playing or paused. */
  function selectClip(clip, offsetMs) {
    const isNext =
      isLoaded() && clip.mood === current.clip.mood && clip.queueIndex === current.clip.queueIndex + 1;
    // A move to the next verse continues the playlist; any other starts a new one, which frees played entries.
    if (isNext) playlist.leaveEntry();
    cache.clearFileChecks();
    // Old prefetched clips would play offline although they are not shown as cached.
    if (!isForwardMove(clip)) cache.discardPrefetchedClips();
    setCurrent(clip, { offsetMs, isSelected: true });
    if (playlist && !isNext) replacePlaylist();
    cache.clearFailure(clip);
    notice = null;
  }

  function play() {
    if (!playlist) replacePlaylist();
    cache.clearFailure(current.clip);
    playlist.play();
  }

  function seekTo(offsetMs) {
    setCurrent(current.clip, { offsetMs, isSelected: current.isSelected });
    if (isLoaded()) playlist.seekTo(offsetMs);
  }

  function stop() {
    releasePlaylist();
    current = null;
    notice = null;
  }

  function getSnapshot() {
    if (!current) return { status: 'idle', clip: null, notice, offsetMs: 0, durationMs: 0 };
    const { clip, offsetMs, hasEnded } = current;
    const durationMs = playlist?.getProgress()?.durationMs ?? cache.getDurationMs(clip);
    return {
      status: playlist?.getStatus() ?? (hasEnded ? 'ended' : 'paused'),
      clip,
      notice,
      offsetMs: durationMs > 0 && offsetMs >= durationMs && !isLoaded() ? 0 : offsetMs,
      durationMs,
      hasPlaylist: playlist !== null,
    };
  }

  return {
    followPlayer,
    reconcile,
    getSnapshot,
    selectClip,
    play,
    seekTo,
    endQueue,
    stop,
    releasePlaylist,
    pause: () => playlist?.pause(),
    dismissNotice: () => {
      notice = null;
    },
  };
}
