import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { UsageError } from '../usageError.js';

const execFileAsync = promisify(execFile);

/**
 * Runs ffmpeg with `input` (a Uint8Array) on its standard input. Returns its standard output as `samples`,
 * for the f32le format, and its standard error as `log`. Rejects with the last line of that log.
 */
export async function runFfmpeg(ffmpegArguments, input) {
  const execution = execFileAsync(
    'ffmpeg',
    ['-hide_banner', '-nostdin', '-nostats', '-y', ...ffmpegArguments],
    {
      encoding: 'buffer',
      maxBuffer: Infinity,
    },
  );
  // If ffmpeg exits early the write fails with EPIPE, and the exit status below carries the real cause.
  execution.child.stdin.on('error', () => {}).end(input);

  const { stdout, stderr } = await execution.catch((error) => {
    throw new Error(`ffmpeg: ${String(error.stderr).trim().split('\n').at(-1) || error.message}`, {
      cause: error,
    });
  });
  const sampleCount = Math.floor(stdout.length / Float32Array.BYTES_PER_ELEMENT);
  return { samples: new Float32Array(stdout.buffer, stdout.byteOffset, sampleCount), log: String(stderr) };
}

export async function assertFfmpegRuns() {
  await runFfmpeg(['-version']).catch((error) => {
    throw new UsageError(`The import needs ffmpeg 5.1 or later on the PATH (${error.message}).`);
  });
}
