import { useStore } from 'zustand';
import { selectClipState } from '../engine/audioCache/selectors.js';
import { useAppModel } from './appModel.js';

/** Returns cached, downloading or missing. */
export function useClipState(verseId, voice) {
  return useStore(useAppModel().audioCache.state, (state) => selectClipState(state, verseId, voice));
}
