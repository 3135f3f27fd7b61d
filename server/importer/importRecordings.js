import { existsSync, realpathSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import pLimit from 'p-limit';

import { assertDirectory, getClipPath } from '../audioDirectory.js';
import { UsageError } from '../usageError.js';
import { applyNumbering } from './applyNumbering.js';
import { findIdenticalClips, findLengthOutliers } from './auditClips.js';
import { assertFfmpegRuns } from './ffmpeg.js';
import { findRecordings } from './findRecordings.js';
import { importClip } from './importClip.js';
import { readClips } from './readClips.js';

/**
 * Masters the recordings below `inputDirectory` into `outputDirectory/{voice}/` and returns a report.
 * The checks in the report cover the whole voice, including clips from earlier imports.
 */
export async function importRecordings({
  voice,
  inputDirectory,
  outputDirectory,
  numbering,
  jobCount = availableParallelism(),
  onProgress = () => {},
}) {
  assertDirectory(inputDirectory, '--input');
  const { recordings, unmappedPaths } = await findRecordings(inputDirectory).catch((error) => {
    throw error.syscall ? new UsageError(`Cannot read --input: ${error.message}`) : error;
  });
  const numberedRecordings = applyNumbering(recordings, numbering);
  await assertFfmpegRuns();
  await createVoiceDirectory(path.resolve(outputDirectory, voice), inputDirectory);

  const limit = pLimit(jobCount);
  let completedCount = 0;
  const results = await Promise.all(
    numberedRecordings.map(async (recording) => {
      const result = await limit(importRecording, recording, { voice, inputDirectory, outputDirectory });
      completedCount += 1;
      onProgress({ completedCount, totalCount: recordings.length });
      return result;
    }),
  );

  const clips = await readClips(outputDirectory, voice);
  return {
    voice,
    numbering,
    masteredCount: results.filter(({ status }) => status === 'mastered').length,
    unchangedCount: results.filter(({ status }) => status === 'unchanged').length,
    failures: results.filter(({ status }) => status === 'failed'),
    unmappedPaths,
    presentVerseIds: clips.map(({ verseId }) => verseId),
    identicalGroups: findIdenticalClips(clips),
    lengthOutliers: findLengthOutliers(clips),
  };
}

async function importRecording(recording, { voice, inputDirectory, outputDirectory }) {
  try {
    // Absolute paths keep ffmpeg from reading a name as an option or a protocol.
    const status = await importClip({
      inputPath: path.resolve(inputDirectory, recording.relativePath),
      outputPath: path.resolve(outputDirectory, getClipPath(voice, recording.verseId)),
    });
    return { ...recording, status };
  } catch (error) {
    return { ...recording, status: 'failed', reason: error.message };
  }
}

async function createVoiceDirectory(voiceDirectory, inputDirectory) {
  const inputPrefix = path.join(realpathSync(inputDirectory), path.sep);
  if (path.join(resolveSymlinks(voiceDirectory), path.sep).startsWith(inputPrefix)) {
    throw new UsageError(
      `--output would write to "${voiceDirectory}", inside --input. Choose another directory.`,
    );
  }
  await mkdir(voiceDirectory, { recursive: true }).catch((error) => {
    throw new UsageError(`Cannot create --output: ${error.message}`);
  });
}

/** Like `realpath`, for an absolute path whose last segments may not exist yet. */
function resolveSymlinks(absolutePath) {
  const { root, dir, base } = path.parse(absolutePath);
  if (existsSync(absolutePath)) return realpathSync(absolutePath);
  return absolutePath === root ? root : path.join(resolveSymlinks(dir), base);
}
