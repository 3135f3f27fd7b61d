import { groupBy } from './groupBy.js';

// Two verses in one file give about 2, and half a verse about 0.5. A spoken "uvāca" heading gives about 1.3.
const MAX_LENGTH_RATIO = 1.6;
const MIN_LENGTH_RATIO = 0.6;

/** Returns each group of verse ids whose clips hold the same audio. */
export function findIdenticalClips(clips) {
  return [...groupBy(clips, ({ audioHash }) => audioHash).values()]
    .filter((group) => group.length > 1)
    .map((group) => group.map(({ verseId }) => verseId));
}

/** Returns `{ verseId, durationMs, expectedMs }` for each clip far from the set's median time per syllable. */
export function findLengthOutliers(clips) {
  const medianMsPerSyllable = getMedian(
    clips.map(({ durationMs, syllableCount }) => durationMs / syllableCount),
  );
  return clips
    .map(({ verseId, durationMs, syllableCount }) => ({
      verseId,
      durationMs,
      expectedMs: syllableCount * medianMsPerSyllable,
    }))
    .filter(({ durationMs, expectedMs }) => {
      const lengthRatio = durationMs / expectedMs;
      return lengthRatio > MAX_LENGTH_RATIO || lengthRatio < MIN_LENGTH_RATIO;
    });
}

function getMedian(values) {
  return values.toSorted((left, right) => left - right)[Math.floor((values.length - 1) / 2)];
}
