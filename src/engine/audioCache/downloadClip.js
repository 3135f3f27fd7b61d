import { getClipPath } from './clips.js';
import { inspectMp3 } from './mp3.js';

let attemptCount = 0;

/**
 * Downloads `clip` and resolves to `{ bytes, durationMs }`. The file gets the clip's path only once it is
 * known to be a whole MP3, so a failure or a kill never leaves a bad file under that path.
 */
export async function downloadClip(audioFiles, clip, signal) {
  const path = getClipPath(clip);
  // An aborted native download can go on writing, so no two attempts share a file.
  attemptCount += 1;
  const temporaryPath = `${path}.${attemptCount}.part`;
  try {
    await audioFiles.downloadFile(clip, temporaryPath, signal);
    const content = await audioFiles.readFile(temporaryPath);
    const mp3 = content && inspectMp3(content);
    if (!mp3) throw new Error(`The response for "${path}" is not a whole MP3.`);
    if (signal.aborted) throw new Error(`The download of "${path}" was aborted.`);
    await audioFiles.moveFile(temporaryPath, path);
    return { bytes: content.length, durationMs: mp3.durationMs };
  } catch (error) {
    await audioFiles.deleteFile(temporaryPath);
    throw error;
  }
}
