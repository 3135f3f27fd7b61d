import { getQueueVerseIds, resolveQueueMood } from './queue.js';

// A queued clip is `{ verseId, voice, mood, queueIndex }`.

const PREFETCH_COUNT = 5;

export function createQueuedClip({ verseId, mood, voice }) {
  const queueMood = resolveQueueMood(verseId, mood);
  return { verseId, voice, mood: queueMood, queueIndex: getQueueVerseIds(queueMood).indexOf(verseId) };
}

/** Returns the clip `distance` verses after `clip` in its queue, or null beyond either end. */
export function getNeighborClip(clip, distance, voice) {
  const queueIndex = clip.queueIndex + distance;
  const verseId = getQueueVerseIds(clip.mood)[queueIndex];
  return verseId ? { verseId, voice, mood: clip.mood, queueIndex } : null;
}

/** Returns the clips to prefetch while `clip` plays, nearest first. */
export function listPrefetchClips(clip, voice) {
  const clips = Array.from({ length: PREFETCH_COUNT }, (_, index) => getNeighborClip(clip, index + 1, voice));
  return clips.filter(Boolean);
}

export function findNextStoredClip(clip, voice, cache) {
  let candidate = getNeighborClip(clip, 1, voice);
  while (candidate && !cache.isStored(candidate)) candidate = getNeighborClip(candidate, 1, voice);
  return candidate;
}

/**
 * Returns the stored clips that would play after `clip` if nothing more were downloaded. While downloads
 * are failing the plan passes over missing clips, so the offline skip is an ordinary gapless hand-off.
 */
export function planUpcomingClips(clip, voice, cache) {
  const clips = [];
  while (clips.length < PREFETCH_COUNT) {
    const lastClip = clips.at(-1) ?? clip;
    const nextClip = getNeighborClip(lastClip, 1, voice);
    if (!nextClip) break;
    const isAwaited = !cache.isStored(nextClip) && !cache.getFailure(nextClip) && !cache.getLatestFailure();
    const storedClip = isAwaited ? null : findNextStoredClip(lastClip, voice, cache);
    if (!storedClip) break;
    clips.push(storedClip);
  }
  return clips;
}
