import { shallow } from 'zustand/vanilla/shallow';
import { isSameClip } from '../audioCache/clips.js';
import { countPlayedEntries, createClipProgress, recordOffset } from './clipProgress.js';

const START_TIMEOUT_MS = 5000;

/**
 * One native playlist and its entries, each `{ clip, uri, durationMs }`.
 *
 * A native event only calls `onChange`. `readChanges` then reads the player's present status, so a late or
 * repeated event changes nothing. Entries are only appended, or removed after the current one: any other
 * edit restarts the clip on iOS and shifts the index without an event on Android.
 */
export function createClipPlaylist({ audioPlayer, metadata, onChange }) {
  const entries = [];
  let index = 0;
  // Null while the playlist waits for `startEntry`.
  let progress = null;
  // 'paused', 'loading' or 'playing'.
  let status = 'paused';
  // Whether the player has sounded since the last entry change or seek.
  let hasSounded = false;
  // Whether the player has reported the current entry as ready to play.
  let hasOpened = false;
  let shownMetadata = metadata;
  let pendingSeekCount = 0;
  let startTimeout = null;
  // The two facts that only an event carries.
  let finishedIndex = null;
  let error = null;

  const player = audioPlayer.createPlaylist(metadata, (event) => {
    finishedIndex = event.finishedIndex ?? finishedIndex;
    error = event.error ?? error;
    onChange();
  });

  function clearStartTimeout() {
    clearTimeout(startTimeout?.id);
    startTimeout = null;
  }

  // iOS gives no signal for a file that it cannot open, which would leave the status at 'loading'.
  function checkStartTimeout() {
    startTimeout ??= { startedAt: Date.now(), id: setTimeout(onChange, START_TIMEOUT_MS + 100) };
    if (Date.now() - startTimeout.startedAt >= START_TIMEOUT_MS) error = { isFileFault: false };
  }

  function appendEntry(entry) {
    player.append(entry.uri);
    entries.push(entry);
  }

  function truncateEntries(length) {
    while (entries.length > length) {
      player.remove(entries.length - 1);
      entries.pop();
    }
  }

  function enterEntry(entryIndex, initialProgress) {
    index = entryIndex;
    progress = createClipProgress({ durationMs: entries[index].durationMs, ...initialProgress });
    hasOpened = false;
    hasSounded = false;
    clearStartTimeout();
  }

  function play() {
    if (status === 'paused') status = 'loading';
    if (!progress || pendingSeekCount > 0) return;
    player.play();
    // When audio focus is refused, Android ignores `play` and sends no event.
    onChange();
  }

  function pause() {
    status = 'paused';
    clearStartTimeout();
    player.pause();
  }

  async function seekTo(offsetMs) {
    progress = recordOffset(progress, { offsetMs, isPlaying: progress.isPlaying });
    hasSounded = false;
    pendingSeekCount += 1;
    await player.seekTo(offsetMs).catch((seekError) => console.warn('Cannot seek.', seekError));
    pendingSeekCount -= 1;
    if (status === 'loading') play();
    onChange();
  }

  /** Makes `entry` current. `previousEntry` goes before it, as the target of the lock screen's previous. */
  function startEntry(entry, { previousEntry, offsetMs }) {
    if (previousEntry) appendEntry(previousEntry);
    appendEntry(entry);
    enterEntry(entries.length - 1, { offsetMs });
    if (index > 0) player.skipTo(index);
    if (offsetMs > 0) seekTo(offsetMs);
    if (status === 'loading') play();
  }

  /** Silences the player until the next `startEntry`, which continues if it was playing. */
  function leaveEntry() {
    progress = null;
    if (status === 'playing') status = 'loading';
    clearStartTimeout();
    player.pause();
    truncateEntries(player.getStatus().index + 1);
  }

  /** Makes `upcomingEntries` the entries after the current one, with as few native calls as possible. */
  function setUpcomingEntries(upcomingEntries) {
    const queuedEntries = entries.slice(index + 1);
    const firstChangeIndex = queuedEntries.findIndex(
      (entry, offset) => !upcomingEntries[offset] || !isSameClip(entry.clip, upcomingEntries[offset].clip),
    );
    const unchangedCount = firstChangeIndex === -1 ? queuedEntries.length : firstChangeIndex;
    truncateEntries(index + 1 + unchangedCount);
    upcomingEntries.slice(unchangedCount).forEach(appendEntry);
  }

  function listPlayedClips(nextIndex, nextOffsetMs) {
    const leftEntries = entries.slice(index, nextIndex);
    const playedCount = countPlayedEntries(progress, leftEntries, nextOffsetMs);
    return leftEntries.slice(0, playedCount).map((entry) => entry.clip);
  }

  // iOS passes over an entry that it cannot open and reports nothing. The lock screen's next button differs
  // in that it leaves an entry that has opened and has not ended.
  function listUnopenedClips(nextIndex, playedCount) {
    if (hasOpened && playedCount === 0) return [];
    return entries.slice(index + playedCount, nextIndex).map((entry) => entry.clip);
  }

  function followIndex(playerStatus) {
    const playedClips = listPlayedClips(playerStatus.index, playerStatus.offsetMs);
    const unopenedClips = listUnopenedClips(playerStatus.index, playedClips.length);
    const isAutomatic = playedClips.length === playerStatus.index - index;
    enterEntry(playerStatus.index, { isPlaying: status === 'playing' });
    // On iOS an entry that is appended just after the last one has ended becomes current, but is silent.
    const isStalled = isAutomatic && !playerStatus.isPlaying && playerStatus.offsetMs === 0;
    if (isStalled && status === 'playing') player.play();
    return { playedClips, unopenedClips, enteredClip: entries[index].clip, isAutomatic };
  }

  function followOffset({ offsetMs, durationMs, isPlaying, isBuffering, isLoaded }) {
    hasOpened ||= isLoaded || isPlaying;
    // Before an entry has loaded and after it has ended, "not playing" does not mean "paused". Nor does it
    // after an Android error, which shows as neither loaded nor buffering before its event arrives.
    const isSettling = (isBuffering ? !hasSounded : !isLoaded) || offsetMs >= durationMs;
    if (pendingSeekCount > 0 || durationMs === 0 || (!isPlaying && isSettling)) {
      if (status !== 'paused') checkStartTimeout();
      return;
    }
    clearStartTimeout();
    hasSounded ||= isPlaying;
    status = isPlaying ? 'playing' : 'paused';
    progress = recordOffset(progress, { offsetMs, isPlaying });
  }

  /**
   * Returns what the player has done since the last call: the `playedClips` that reached their end, the
   * `unopenedClips` that it gave up on, the `enteredClip` and whether that `isAutomatic`, whether the playlist
   * `hasRunOut`, and its `error`.
   */
  function readChanges() {
    const playerStatus = player.getStatus();
    const hasFinished = finishedIndex === index && playerStatus.index === index;
    finishedIndex = null;

    if (!progress) {
      // The lock screen's play button would otherwise sound the entry that was left.
      if (playerStatus.isPlaying) player.pause();
      return { playedClips: [], error: error && { isFileFault: false } };
    }
    if (hasFinished) return { playedClips: listPlayedClips(index + 1, 0), hasRunOut: true };

    const changes = playerStatus.index === index ? { playedClips: [] } : followIndex(playerStatus);
    if (!error) followOffset(playerStatus);
    if (error && !hasOpened) return { ...changes, unopenedClips: [entries[index].clip], error };
    return { ...changes, error };
  }

  function setMetadata(nextMetadata) {
    if (!shallow(nextMetadata, shownMetadata)) player.setMetadata(nextMetadata);
    shownMetadata = nextMetadata;
  }

  function release() {
    // A seek that is still pending must not start the released player.
    status = 'paused';
    clearStartTimeout();
    try {
      player.release();
    } catch (releaseError) {
      // Releasing is how every failure is handled, so it must not fail in turn.
      console.warn('Cannot release the playlist.', releaseError);
    }
  }

  return {
    play,
    pause,
    seekTo,
    startEntry,
    leaveEntry,
    setUpcomingEntries,
    readChanges,
    release,
    setMetadata,
    getStatus: () => status,
    getProgress: () => progress,
    isEmpty: () => entries.length === 0,
  };
}
