import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

// Half a second less than the five seconds that a kill may lose, for the interval between status events.
const POSITION_INTERVAL_MS = 4500;
// A native offset can still move after a pause. Saving that would overwrite the reader's position.
const PAUSED_TOLERANCE_MS = 250;

function setIfChanged(store, nextState) {
  if (!shallow(store.getState(), nextState)) store.setState(nextState);
}

/** Publishes the controller's snapshots to the two stores that the screens read, and to `position`. */
export function createPlaybackStores(position) {
  const state = createStore(() => ({ status: 'idle', verseId: null, mood: null, voice: null, notice: null }));
  const progress = createStore(() => ({ offsetMs: 0, durationMs: 0 }));
  // Compared with instead of `position`, which the reader writes while nothing plays.
  let saved = null;

  function isSaveDue({ clip, status, offsetMs }) {
    // The voice is left out: a change of voice while nothing plays must not overwrite the reader's position.
    const isSameVerse = clip?.verseId === saved?.clip?.verseId && clip?.mood === saved?.clip?.mood;
    if (!isSameVerse || status !== saved?.status) return true;
    const advanceMs = offsetMs - saved.offsetMs;
    if (status !== 'playing') return Math.abs(advanceMs) > PAUSED_TOLERANCE_MS;
    return advanceMs < 0 || advanceMs >= POSITION_INTERVAL_MS;
  }

  function publishSnapshot(snapshot, { isRestored = false } = {}) {
    const { clip, status, notice, offsetMs, durationMs } = snapshot;
    const { verseId = null, mood = null, voice = null } = clip ?? {};
    if (isSaveDue(snapshot)) {
      saved = snapshot;
      if (clip && !isRestored) position.savePosition({ verseId, mood, offsetMs, voice });
    }
    setIfChanged(progress, { offsetMs, durationMs });
    setIfChanged(state, { status, verseId, mood, voice, notice });
  }

  return { state, progress, publishSnapshot };
}
