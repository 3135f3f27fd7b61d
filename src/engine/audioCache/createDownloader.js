import { getClipPath } from './clips.js';
import { downloadClip } from './downloadClip.js';

const DOWNLOAD_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 3000;

/**
 * Downloads one clip at a time, so the most urgent clip has the whole connection.
 * It calls `onSettled` after each success or failure, and then waits for the next `updateDownloads`.
 */
export function createDownloader({ audioFiles, onDownloaded, onSettled }) {
  // path → { reason, isRetryDue }, ordered from the oldest failure to the newest.
  const failures = new Map();
  // The failure of the most recent download, or null if that download succeeded.
  let latestFailure = null;
  let activeDownload = null;

  function abortDownload() {
    if (!activeDownload) return;
    clearTimeout(activeDownload.timeoutId);
    activeDownload.abortController.abort();
    activeDownload = null;
  }

  function failDownload(download, reason) {
    if (download !== activeDownload) return;
    abortDownload();
    failures.delete(download.path);
    failures.set(download.path, { reason, isRetryDue: false });
    latestFailure = { reason, failedAt: Date.now() };
    onSettled();
  }

  function completeDownload(download, file) {
    if (download === activeDownload) {
      clearTimeout(download.timeoutId);
      activeDownload = null;
    }
    latestFailure = null;
    failures.delete(download.path);
    // The connection works, so the failed clips need not wait for the retry delay.
    for (const failure of failures.values()) failure.isRetryDue = true;
    onDownloaded(download.clip, file);
    onSettled();
  }

  function startDownload(clip) {
    const download = {
      clip,
      path: getClipPath(clip),
      startedAt: Date.now(),
      abortController: new AbortController(),
      timeoutId: setTimeout(() => failDownload(download, 'notDownloaded'), DOWNLOAD_TIMEOUT_MS),
    };
    activeDownload = download;
    downloadClip(audioFiles, clip, download.abortController.signal).then(
      (file) => completeDownload(download, file),
      (error) => failDownload(download, audioFiles.isDiskFull(error) ? 'diskFull' : 'notDownloaded'),
    );
  }

  // A retry never interrupts a download: a clip that always fails would starve the clips after it.
  function isActiveDownloadSuperseded(paths) {
    const activeIndex = paths.indexOf(activeDownload.path);
    return activeIndex === -1 || paths.slice(0, activeIndex).some((path) => !failures.has(path));
  }

  function chooseNextPath(paths, canRetry) {
    const duePath = paths.find((path) => failures.get(path)?.isRetryDue ?? true);
    if (duePath) return duePath;
    const isRetryDelayOver = Date.now() - (latestFailure?.failedAt ?? 0) >= RETRY_DELAY_MS;
    return canRetry && isRetryDelayOver ? failures.keys().next().value : undefined;
  }

  /** Works towards `clips`, the missing clips with the most urgent first. */
  function updateDownloads(clips, { canRetry }) {
    // Timers do not fire on a locked Android phone, so the timeout is also checked against the clock.
    if (activeDownload && Date.now() - activeDownload.startedAt >= DOWNLOAD_TIMEOUT_MS) {
      failDownload(activeDownload, 'notDownloaded');
      return;
    }

    const paths = clips.map(getClipPath);
    for (const path of failures.keys()) {
      if (!paths.includes(path)) failures.delete(path);
    }
    if (activeDownload && isActiveDownloadSuperseded(paths)) abortDownload();
    if (activeDownload) return;

    const nextPath = chooseNextPath(paths, canRetry);
    if (nextPath) startDownload(clips[paths.indexOf(nextPath)]);
  }

  /** Gives `clip` a new attempt at the user's request, for which earlier failures predict nothing. */
  function clearFailure(clip) {
    failures.delete(getClipPath(clip));
    latestFailure = null;
  }

  return {
    updateDownloads,
    abortDownload,
    getActivePath: () => activeDownload?.path ?? null,
    getFailure: (clip) => failures.get(getClipPath(clip))?.reason ?? null,
    getLatestFailure: () => latestFailure?.reason ?? null,
    clearFailure,
  };
}
