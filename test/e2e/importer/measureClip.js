import { readFile } from 'node:fs/promises';

import { runFfmpeg } from '../../../server/importer/ffmpeg.js';

// Between the peak of the test recordings' drone and that of their softest syllable, once mastered.
const SOUND_THRESHOLD = 0.01;
const SAMPLES_PER_MS = 44.1;

/** Decodes a mastered clip and measures it, without the importer's own silence detection. */
export async function measureClip(clipPath) {
  const { samples, log } = await runFfmpeg(['-i', clipPath, '-af', 'ebur128', '-f', 'f32le', 'pipe:1']);
  const bytes = await readFile(clipPath);
  const soundStart = samples.findIndex(isSound);
  const soundEnd = samples.findLastIndex(isSound) + 1;
  const durationMs = samples.length / SAMPLES_PER_MS;

  return {
    bytes,
    durationMs,
    sampleCount: samples.length,
    format: log.match(/Audio: (mp3, \d+ Hz, \w+)/)[1],
    leadingSilenceMs: soundStart / SAMPLES_PER_MS,
    trailingSilenceMs: (samples.length - soundEnd) / SAMPLES_PER_MS,
    speechMs: (soundEnd - soundStart) / SAMPLES_PER_MS,
    loudnessLufs: Number(log.slice(log.lastIndexOf('Summary')).match(/I:\s+(\S+) LUFS/)[1]),
    peak: samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
    dcOffset: samples.reduce((sum, sample) => sum + sample, 0) / samples.length,
    bitrateKbps: (bytes.length * 8) / durationMs,
  };
}

function isSound(sample) {
  return Math.abs(sample) > SOUND_THRESHOLD;
}
