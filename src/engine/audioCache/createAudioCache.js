import { createStore } from 'zustand/vanilla';
import { getClipPath } from './clips.js';
import { createCoalescedTask } from './createCoalescedTask.js';
import { createDownloader } from './createDownloader.js';
import { inspectMp3 } from './mp3.js';
import { reconcileFiles } from './reconcileFiles.js';

/**
 * Maps a clip to a validated local file. A clip is *cached* when it has a row in `rows`, *prefetched* when
 * it has only a file, and *stored* in either case.
 */
export function createAudioCache({ audioFiles, rows }) {
  const state = createStore(() => ({ rowBlocks: rows.getBlocks(), downloadingPath: null }));
  const listeners = new Set();
  // path → { bytes, durationMs }
  const prefetchedFiles = new Map();
  // path → { source, isUnreadable }; `source` is null while the file is being read.
  const fileChecks = new Map();
  // path → clip, for stored clips whose file is to be replaced.
  const refetchClips = new Map();
  const demand = { playbackClips: [], chapterClips: [], canRetry: false };
  let isClearing = false;

  const notifyListeners = createCoalescedTask(() => listeners.forEach((listener) => listener()));
  const downloader = createDownloader({ audioFiles, onDownloaded: recordFile, onSettled: notifyListeners });

  function publishState() {
    const next = { rowBlocks: rows.getBlocks(), downloadingPath: downloader.getActivePath() };
    const { rowBlocks, downloadingPath } = state.getState();
    if (next.rowBlocks !== rowBlocks || next.downloadingPath !== downloadingPath) state.setState(next);
  }

  function isCached(clip) {
    return Boolean(rows.getRow(clip));
  }

  function isPrefetched(clip) {
    return prefetchedFiles.has(getClipPath(clip));
  }

  function isStored(clip) {
    if (isClearing || !(isCached(clip) || isPrefetched(clip))) return false;
    return !fileChecks.get(getClipPath(clip))?.isUnreadable;
  }

  function recordFile(clip, file) {
    fileChecks.delete(getClipPath(clip));
    refetchClips.delete(getClipPath(clip));
    rows.createBlock(clip);
    if (isCached(clip)) rows.saveRow(clip, file);
    else prefetchedFiles.set(getClipPath(clip), file);
  }

  /** Makes a prefetched clip permanent. Does nothing for any other clip. */
  function keepClip(clip) {
    const path = getClipPath(clip);
    if (!prefetchedFiles.has(path)) return;
    rows.saveRow(clip, prefetchedFiles.get(path));
    prefetchedFiles.delete(path);
    publishState();
    notifyListeners();
  }

  function deleteFile(path) {
    prefetchedFiles.delete(path);
    fileChecks.delete(path);
    refetchClips.delete(path);
    // A file that stays behind has no row, so the next launch deletes it.
    audioFiles.deleteFile(path).catch((error) => console.warn(`Cannot delete "${path}".`, error));
  }

  /** Drops a clip whose file is gone or does not decode. It is downloaded again when it is next needed. */
  function discardClip(clip) {
    deleteFile(getClipPath(clip));
    rows.deleteRow(clip);
    publishState();
  }

  /** Makes one attempt to replace a file that may not decode. The file stays if the download fails. */
  function refetchClip(clip) {
    if (isStored(clip)) refetchClips.set(getClipPath(clip), clip);
  }

  async function readSource(path) {
    const content = await audioFiles.readFile(path);
    const mp3 = content && inspectMp3(content);
    return mp3 && { uri: await audioFiles.getFileUri(path), bytes: content.length, ...mp3 };
  }

  async function checkFile(clip) {
    const path = getClipPath(clip);
    const check = { source: null, isUnreadable: false };
    fileChecks.set(path, check);
    const [{ value: source, reason: readError }] = await Promise.allSettled([readSource(path)]);
    // The file was deleted or replaced during the read.
    if (fileChecks.get(path) !== check) return;

    if (readError) {
      // A read error does not prove that the file is bad, so it stays until a download replaces it.
      console.warn(`Cannot read "${path}".`, readError);
      check.isUnreadable = true;
    } else if (source) {
      check.source = source;
      if (isCached(clip)) rows.saveRow(clip, source);
    } else {
      discardClip(clip);
    }
    notifyListeners();
  }

  /**
   * Returns `{ uri, durationMs }` once the file of a stored clip has passed its check, and null until then.
   * The first call starts the check. iOS reports no playback errors, so nothing is queued unchecked.
   */
  function requestSource(clip) {
    if (!isStored(clip)) return null;
    if (!fileChecks.has(getClipPath(clip))) checkFile(clip);
    return fileChecks.get(getClipPath(clip)).source;
  }

  /** Replaces the given fields of the demand. Playback's clips are downloaded before a chapter's. */
  function updateDemand(changes) {
    const { playbackClips, chapterClips, canRetry } = Object.assign(demand, changes);
    const missingClips = [...playbackClips, ...chapterClips].filter((clip) => !isStored(clip));
    for (const [path, clip] of refetchClips) {
      if (downloader.getFailure(clip)) refetchClips.delete(path);
    }
    downloader.updateDownloads(isClearing ? [] : [...missingClips, ...refetchClips.values()], { canRetry });
    publishState();
  }

  async function load() {
    const unloadedBlockIndexes = await rows.load();
    try {
      await reconcileFiles({ audioFiles, rows }, unloadedBlockIndexes);
    } catch (error) {
      // Each file is still checked before it plays.
      console.warn('Cannot reconcile the audio directory with its rows.', error);
    }
    publishState();
  }

  async function deleteAllClips() {
    isClearing = true;
    downloader.abortDownload();
    try {
      // If the deletion fails midway, the files that remain keep their rows.
      await audioFiles.deleteAllFiles().finally(() => reconcileFiles({ audioFiles, rows }));
    } finally {
      isClearing = false;
      prefetchedFiles.clear();
      fileChecks.clear();
      refetchClips.clear();
      publishState();
      notifyListeners();
    }
  }

  return {
    state,
    load,
    isCached,
    isPrefetched,
    isStored,
    requestSource,
    updateDemand,
    keepClip,
    discardClip,
    refetchClip,
    deleteAllClips,
    discardPrefetchedClips: () => [...prefetchedFiles.keys()].forEach(deleteFile),
    clearFileChecks: () => fileChecks.clear(),
    getDurationMs: (clip) => rows.getRow(clip)?.durationMs ?? 0,
    /** Returns 'notDownloaded' or 'diskFull' if the clip's last download failed, otherwise null. */
    getFailure: downloader.getFailure,
    /** The same for the most recent download of any clip. */
    getLatestFailure: downloader.getLatestFailure,
    clearFailure: downloader.clearFailure,
    /** `listener` runs in a microtask after a download or a file check has settled, or a clip was kept. */
    addListener: (listener) => listeners.add(listener),
  };
}
