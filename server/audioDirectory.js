import { existsSync, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { VERSE_IDS } from '../src/data/verseIds.js';
import { VOICES } from '../src/data/voices.js';
import { UsageError } from './usageError.js';

const CLIP_PATHS = new Set(
  VOICES.flatMap((voice) => VERSE_IDS.map((verseId) => getClipPath(voice, verseId))),
);

/** Returns the path of a clip relative to the audio directory, which is also its URL below /audio/. */
export function getClipPath(voice, verseId) {
  return `${voice}/${verseId}.mp3`;
}

export function isClipPath(relativePath) {
  return CLIP_PATHS.has(relativePath);
}

/** `settingName` is the option or environment variable that `directory` came from. */
export function assertDirectory(directory, settingName) {
  if (!existsSync(directory) || !statSync(directory).isDirectory()) {
    throw new UsageError(`${settingName} must be an existing directory, but "${directory}" is not one.`);
  }
}

/** Returns the ids of the verses that have a clip in `voice`, in chapter order. */
export async function listClipVerseIds(audioDirectory, voice) {
  const voiceDirectory = path.join(audioDirectory, voice);
  const fileNames = existsSync(voiceDirectory) ? await readdir(voiceDirectory) : [];
  const clipPaths = new Set(fileNames.map((fileName) => `${voice}/${fileName}`));
  return VERSE_IDS.filter((verseId) => clipPaths.has(getClipPath(voice, verseId)));
}
