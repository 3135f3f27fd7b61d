import { useEffect, useState } from 'react';
import { useAppModel } from '../../context/appModel.js';
import { parseVerseId } from '../../data/verseIds.js';
import { getChapter } from '../../data/chapters.js';
import { getQueueVerseIds } from '../../engine/playback/queue.js';
import { selectIsAudioActive, selectIsCurrentVerse } from '../../stores/playbackSelectors.js';

// While audio is active only playback writes the position. A player paused on this verse keeps its offset.
function saveReadingPosition({ playback, position }, target) {
  const state = playback.state.getState();
  if (selectIsAudioActive(state) || selectIsCurrentVerse(state, target)) return;
  playback.stop();
  position.savePosition(target);
}

function getOrdinal(verseId, verseIds, mood) {
  if (mood) return { number: verseIds.indexOf(verseId) + 1, total: verseIds.length };
  const { chapter, number } = parseVerseId(verseId);
  return { number, total: getChapter(chapter).verseCount };
}

/**
 * The reader's current page, kept in step with playback. The page after the last verse is the end page.
 * The reader follows the audio unless it was opened on another verse while audio was active.
 */
export function useReaderPage(initialVerseId, mood) {
  const model = useAppModel();
  const { playback } = model;
  const verseIds = getQueueVerseIds(mood);
  const [index, setIndex] = useState(() => verseIds.indexOf(initialVerseId));
  const [isFollowing, setIsFollowing] = useState(() => {
    const state = playback.state.getState();
    return !selectIsAudioActive(state) || selectIsCurrentVerse(state, { verseId: initialVerseId, mood });
  });
  const isEndPage = index === verseIds.length;
  const verseId = isEndPage ? verseIds.at(-1) : verseIds[index];

  useEffect(() => {
    saveReadingPosition(model, { verseId: initialVerseId, mood });
  }, [model, initialVerseId, mood]);

  useEffect(() => {
    if (!isFollowing) return undefined;
    return playback.state.subscribe((state, previousState) => {
      if (state.status === 'idle' || state.mood !== mood) return;
      const hasEnded = state.status === 'ended';
      if (state.verseId !== previousState.verseId || hasEnded !== (previousState.status === 'ended')) {
        setIndex(hasEnded ? verseIds.length : verseIds.indexOf(state.verseId));
      }
    });
  }, [isFollowing, playback, mood, verseIds]);

  function turnToPage(pageIndex) {
    setIndex(pageIndex);
    if (pageIndex === verseIds.length) return;
    const target = { verseId: verseIds[pageIndex], mood };
    const state = playback.state.getState();
    if (!selectIsAudioActive(state)) {
      setIsFollowing(true);
      saveReadingPosition(model, target);
    } else if (isFollowing && !selectIsCurrentVerse(state, target)) {
      playback.play(target);
    }
  }

  function playPage() {
    setIsFollowing(true);
    playback.play({ verseId, mood });
  }

  return {
    verseIds,
    mood,
    index,
    verseId,
    isEndPage,
    ordinal: getOrdinal(verseId, verseIds, mood),
    turnToPage,
    playPage,
  };
}
