import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { UsageError } from '../usageError.js';
import { groupBy } from './groupBy.js';
import { parseRecordingPath } from './parseRecordingPath.js';

const AUDIO_EXTENSION_PATTERN = /\.(mp3|m4a|wav|flac|aac|aiff?|caf|ogg|opus|wma)$/i;

/**
 * Returns the audio files below `inputDirectory`: `recordings` as `{ verseId, relativePath }`, and
 * `unmappedPaths` for those that name no verse.
 */
export async function findRecordings(inputDirectory) {
  const relativePaths = await readdir(inputDirectory, { recursive: true });
  const audioFiles = relativePaths
    .filter((relativePath) => AUDIO_EXTENSION_PATTERN.test(relativePath) && !isHidden(relativePath))
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    .map((relativePath) => ({ verseId: parseRecordingPath(relativePath), relativePath }));
  if (audioFiles.length === 0) {
    throw new UsageError(`--input "${inputDirectory}" holds no audio file (MP3, M4A, WAV or FLAC).`);
  }

  const recordings = audioFiles.filter(({ verseId }) => verseId !== null);
  assertOneFilePerVerse(recordings);
  return {
    recordings,
    unmappedPaths: audioFiles.filter(({ verseId }) => verseId === null).map((file) => file.relativePath),
  };
}

// Covers the "._2.47.mp3" metadata files that macOS writes to other file systems, and trash directories.
function isHidden(relativePath) {
  return relativePath.split(path.sep).some((segment) => segment.startsWith('.'));
}

function assertOneFilePerVerse(recordings) {
  const conflicts = [...groupBy(recordings, ({ verseId }) => verseId)]
    .filter(([, files]) => files.length > 1)
    .map(
      ([verseId, files]) => `  ${verseId}: ${files.map((file) => `"${file.relativePath}"`).join(' and ')}`,
    );
  if (conflicts.length > 0) {
    throw new UsageError(
      ['These verses have more than one file. Keep one of each:', ...conflicts].join('\n'),
    );
  }
}
