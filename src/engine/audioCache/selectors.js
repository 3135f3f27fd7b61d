import { getBlockIndex, getClipPath } from './clips.js';

function listRows(state) {
  return state.rowBlocks.flatMap((rowsByPath) => Object.values(rowsByPath));
}

/** Returns 'cached', 'downloading' or 'missing'. A prefetched clip has no row, so it is 'missing'. */
export function selectClipState(state, verseId, voice) {
  const path = getClipPath({ verseId, voice });
  if (state.rowBlocks[getBlockIndex(verseId)][path]) return 'cached';
  return state.downloadingPath === path ? 'downloading' : 'missing';
}

export function selectStoredBytes(state) {
  return listRows(state).reduce((total, row) => total + row.bytes, 0);
}

/** Counts a verse once, whether one voice or both are cached. */
export function selectCachedVerseCount(state) {
  return new Set(listRows(state).map((row) => row.verseId)).size;
}
