import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

// Half a second less than the five seconds that a kill may lose, for the interval between status events.
const POSITION_INTERVAL_MS = 4500;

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
    if (clip !== saved?.clip || status !== saved.status) return true;
    const advanceMs = offsetMs - saved.offsetMs;
    return status === 'playing' ? advanceMs < 0 || advanceMs >= POSITION_INTERVAL_MS : advanceMs !== 0;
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
