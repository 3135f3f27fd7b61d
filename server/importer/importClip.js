import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { inspectMp3 } from '../../src/engine/audioCache/mp3.js';
import { masterRecording } from './masterRecording.js';
import { MASTERING_SETTINGS } from './masteringSettings.js';

const FINGERPRINT_LENGTH = 24;

/**
 * Masters `inputPath` to `outputPath` and returns 'mastered', or returns 'unchanged' if that clip was already
 * made from the same bytes and settings. On failure, any earlier clip stays as it was.
 */
export async function importClip({ inputPath, outputPath }) {
  // The fingerprint is stored in the clip's own tag, so no index file can fall out of step with the clips.
  const fingerprint = await computeFingerprint(inputPath);
  if (await isCurrentClip(outputPath, fingerprint)) return 'unchanged';

  const temporaryPath = path.join(path.dirname(outputPath), `.${path.basename(outputPath)}.tmp`);
  try {
    await masterRecording({ inputPath, outputPath: temporaryPath, comment: fingerprint });
    if (!(await isCurrentClip(temporaryPath, fingerprint))) throw new Error('ffmpeg wrote an incomplete MP3');
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  return 'mastered';
}

async function computeFingerprint(inputPath) {
  const hash = createHash('sha256').update(JSON.stringify(MASTERING_SETTINGS));
  for await (const chunk of createReadStream(inputPath)) hash.update(chunk);
  return hash.digest('hex').slice(0, FINGERPRINT_LENGTH);
}

async function isCurrentClip(clipPath, fingerprint) {
  if (!existsSync(clipPath)) return false;

  const bytes = await readFile(clipPath);
  return bytes.includes(fingerprint) && inspectMp3(bytes) !== null;
}
