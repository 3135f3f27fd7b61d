import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { runFfmpeg } from '../../../server/importer/ffmpeg.js';
import { convertToAmplitude } from '../../../server/importer/masteringSettings.js';

const SYLLABLE_MS = 250;
const SYLLABLE_RAMP_MS = 10;
const SPEECH_AMPLITUDE = 0.3;
const DRONE_HZ = 110;
// Both are relative to the speech. Soft first and last syllables are what a careless trim cuts off.
const DRONE_GAIN = convertToAmplitude(-36);
const EDGE_SYLLABLE_GAIN = convertToAmplitude(-18);

/**
 * Writes a stand-in for a raw recording, in the format of `filePath`'s extension: `speechMs` (a multiple of
 * 250) of tone bursts at `pitchHz`, between long silences, over a quiet drone and a DC offset.
 */
export async function writeTestRecording(filePath, options = {}) {
  const { sampleRate = 44100, channelCount = 1 } = options;
  const samples = createSamples({ ...options, sampleRate });

  await mkdir(path.dirname(filePath), { recursive: true });
  await runFfmpeg(
    ['-f', 'f32le', '-ar', String(sampleRate), '-i', 'pipe:0', '-ac', String(channelCount), filePath],
    new Uint8Array(samples.buffer),
  );
}

/** Writes `directory/{verseId}.wav` for each verse, at uneven loudness. Verse `index` is at 200 + 20 × index Hz. */
export async function writeTestRecordings({ directory, verseIds, speechMs }) {
  await Promise.all(
    verseIds.map((verseId, index) =>
      writeTestRecording(path.join(directory, `${verseId}.wav`), {
        speechMs,
        pitchHz: 200 + 20 * index,
        gainDb: -7 * (index % 3),
      }),
    ),
  );
}

function createSamples({
  sampleRate,
  speechMs = 3000,
  leadingSilenceMs = 1300,
  trailingSilenceMs = 1800,
  pitchHz = 200,
  gainDb = 0,
  dcOffset = 0.05,
}) {
  const amplitude = SPEECH_AMPLITUDE * convertToAmplitude(gainDb);
  const sampleCount = Math.round(((leadingSilenceMs + speechMs + trailingSilenceMs) * sampleRate) / 1000);

  return new Float32Array(sampleCount).map((_, index) => {
    const seconds = index / sampleRate;
    const phase = 2 * Math.PI * pitchHz * seconds;
    const voice = Math.sin(phase) + Math.sin(2 * phase) / 2 + Math.sin(3 * phase) / 4;
    const envelope = getEnvelope(seconds * 1000 - leadingSilenceMs, speechMs);
    const drone = DRONE_GAIN * Math.sin(2 * Math.PI * DRONE_HZ * seconds);
    return dcOffset + amplitude * (envelope * voice + drone);
  });
}

function getEnvelope(elapsedMs, speechMs) {
  if (elapsedMs < 0 || elapsedMs >= speechMs) return 0;

  const syllableOffsetMs = elapsedMs % SYLLABLE_MS;
  const ramp = Math.min(1, Math.min(syllableOffsetMs, SYLLABLE_MS - syllableOffsetMs) / SYLLABLE_RAMP_MS);
  const isEdgeSyllable = elapsedMs < SYLLABLE_MS || elapsedMs >= speechMs - SYLLABLE_MS;
  return isEdgeSyllable ? ramp * EDGE_SYLLABLE_GAIN : ramp;
}
