import { VERSE_IDS } from '../../data/verseIds.js';
import { VOICES } from '../../data/voices.js';

// A clip is any object with `verseId` and `voice`.

// AudioFile rows are stored in blocks of consecutive verses, so the cost of writing one row does not
// depend on the size of the cache. The block size is part of the storage format.
const VERSES_PER_BLOCK = 16;
export const BLOCK_COUNT = Math.ceil(VERSE_IDS.length / VERSES_PER_BLOCK);

const BLOCK_INDEX_BY_VERSE_ID = new Map(
  VERSE_IDS.map((verseId, index) => [verseId, Math.floor(index / VERSES_PER_BLOCK)]),
);

export function getBlockIndex(verseId) {
  return BLOCK_INDEX_BY_VERSE_ID.get(verseId);
}

/** Returns the path of the clip's file relative to the audio directory. It is also the clip's key. */
export function getClipPath({ verseId, voice }) {
  return `${voice}-${verseId}.mp3`;
}

/** Returns the clip whose path is `path`, or null for any other file name. */
export function parseClipPath(path) {
  const [, voice, verseId] = /^(\w+)-(\d+\.\d+)\.mp3$/.exec(path) ?? [];
  return VOICES.includes(voice) && BLOCK_INDEX_BY_VERSE_ID.has(verseId) ? { verseId, voice } : null;
}

export function isSameClip(first, second) {
  return first.verseId === second.verseId && first.voice === second.voice;
}

export function getClipUrl(baseUrl, { verseId, voice }) {
  return `${baseUrl.replace(/\/+$/, '')}/audio/${voice}/${verseId}.mp3`;
}
