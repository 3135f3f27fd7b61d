/** True while a verse sounds, or is being fetched because the user asked for sound. */
export function selectIsAudioActive({ status }) {
  return status === 'playing' || status === 'loading';
}

/** True when the player holds `verseId` in the queue of `mood`. */
export function selectIsCurrentVerse(state, { verseId, mood }) {
  return state.verseId === verseId && state.mood === mood;
}
