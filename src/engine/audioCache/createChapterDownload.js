import { createStore } from 'zustand/vanilla';
import { getChapterVerseIds } from '../../data/verseIds.js';

const IDLE_STATE = { status: 'idle', chapter: null, voice: null, failure: null };

/** Downloads and keeps every clip of one chapter. It stops at the first failure. */
export function createChapterDownload({ cache, settings }) {
  const state = createStore(() => IDLE_STATE);
  let clips = [];
  let failedVerseId = null;

  function finish(nextState) {
    clips = [];
    cache.updateDemand({ chapterClips: [] });
    state.setState(nextState);
  }

  function reconcile() {
    if (clips.length === 0) return;
    clips.forEach(cache.keepClip);
    const missingClips = clips.filter((clip) => !cache.isCached(clip));
    const failedClip = missingClips.find(cache.getFailure);

    if (failedClip) {
      failedVerseId = failedClip.verseId;
      finish({ status: 'failed', failure: cache.getFailure(failedClip) });
    } else if (missingClips.length === 0) {
      finish(IDLE_STATE);
    } else {
      cache.updateDemand({ chapterClips: missingClips });
    }
  }

  function start(chapter) {
    const { voice } = settings.getState();
    const verseIds = getChapterVerseIds(chapter);
    // The clip that failed last time goes last, so a clip that the server lacks does not block the rest.
    const startIndex = verseIds.indexOf(failedVerseId) + 1;
    const orderedIds = [...verseIds.slice(startIndex), ...verseIds.slice(0, startIndex)];
    clips = orderedIds.map((verseId) => ({ verseId, voice }));
    clips.forEach(cache.clearFailure);
    state.setState({ status: 'downloading', chapter, voice, failure: null });
    reconcile();
  }

  cache.addListener(reconcile);
  return { state, start, cancel: () => finish(IDLE_STATE) };
}
