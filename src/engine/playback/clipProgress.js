// The native playlist does not say whether a clip ended or was skipped from the lock screen. The difference
// is derived here, by comparing the last reported offset with the time that has passed since.

const TOLERANCE_MS = 400;

export function createClipProgress({ durationMs, offsetMs = 0, isPlaying = false }) {
  return { durationMs, offsetMs, isPlaying, observedAt: Date.now(), playedMs: 0, isSeekedToEnd: false };
}

function getElapsedPlayMs(progress) {
  return progress.isPlaying ? Date.now() - progress.observedAt : 0;
}

/** Returns `progress` after a report of `offsetMs` and `isPlaying`. `playedMs` leaves out seeks. */
export function recordOffset(progress, { offsetMs, isPlaying }) {
  const elapsedMs = getElapsedPlayMs(progress);
  const advanceMs = offsetMs - progress.offsetMs;
  const isSeek = advanceMs > elapsedMs + TOLERANCE_MS;
  const isNearEnd = offsetMs >= progress.durationMs - TOLERANCE_MS;
  return {
    durationMs: progress.durationMs,
    offsetMs,
    isPlaying,
    observedAt: Date.now(),
    playedMs: progress.playedMs + Math.max(0, Math.min(advanceMs, elapsedMs)),
    isSeekedToEnd: isNearEnd && (isSeek || progress.isSeekedToEnd),
  };
}

/**
 * Returns how many of `entries` were played to their end, given that the player has left them all and is
 * `nextOffsetMs` into the entry after them. `progress` belongs to the first.
 */
export function countPlayedEntries(progress, entries, nextOffsetMs) {
  if (progress.isSeekedToEnd) return 0;
  let availableMs = progress.offsetMs + Math.max(0, getElapsedPlayMs(progress) - nextOffsetMs) + TOLERANCE_MS;
  return entries.filter((entry) => {
    availableMs -= entry.durationMs;
    return availableMs >= 0;
  }).length;
}
