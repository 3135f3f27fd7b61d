import { runFfmpeg } from './ffmpeg.js';
import { MASTERING_SETTINGS, convertToAmplitude, convertToSamples } from './masteringSettings.js';
import { trimSilence } from './trimSilence.js';

// Anything quieter is room noise, which the gain would raise to the level of speech.
const MIN_LOUDNESS_LUFS = -50;
// Bounds the memory of a job when a file turns out to hold a whole chapter.
const MAX_DURATION_SECONDS = 300;

const { sampleRate, bitrateKbps, highPassHz, targetLufs, peakLimitDb, fadeMs } = MASTERING_SETTINGS;

/**
 * Writes the recording at `inputPath` to `outputPath` as a trimmed, levelled, gapless MP3 with `comment`
 * in its ID3 tag. Returns the number of samples that were encoded.
 */
export async function masterRecording({ inputPath, outputPath, comment }) {
  const { samples, loudnessLufs } = await decodeRecording(inputPath);
  if (samples.length >= MAX_DURATION_SECONDS * sampleRate) {
    throw new Error(`too long for one verse (${MAX_DURATION_SECONDS} s or more)`);
  }

  const gainDb = targetLufs - loudnessLufs;
  const speech = loudnessLufs > MIN_LOUDNESS_LUFS ? trimSilence(samples, gainDb) : null;
  if (speech === null) throw new Error(`silent (${loudnessLufs} LUFS)`);

  await encodeClip({ samples: speech, gainDb, outputPath, comment });
  return { sampleCount: speech.length };
}

async function decodeRecording(inputPath) {
  const filters = [
    `aformat=sample_fmts=flt:sample_rates=${sampleRate}:channel_layouts=mono`,
    // A DC offset would keep the silence above the threshold.
    `highpass=f=${highPassHz}`,
    // Integrated loudness is gated, so the silence that is still there does not lower it.
    'ebur128=framelog=verbose',
  ];
  const { samples, log } = await runFfmpeg([
    ...['-t', String(MAX_DURATION_SECONDS + 1), '-i', inputPath],
    ...['-vn', '-af', filters.join(','), '-f', 'f32le', 'pipe:1'],
  ]).catch((error) => {
    throw new Error('undecodable (damaged, or not audio)', { cause: error });
  });

  const loudnessMatches = [...log.matchAll(/I:\s+(\S+) LUFS/g)];
  return { samples, loudnessLufs: Number(loudnessMatches.at(-1)[1]) };
}

function encodeClip({ samples, gainDb, outputPath, comment }) {
  const fadeSamples = convertToSamples(fadeMs);
  const filters = [
    `volume=${gainDb}dB`,
    `alimiter=limit=${convertToAmplitude(peakLimitDb)}:level=false:latency=true`,
    `afade=type=in:nb_samples=${fadeSamples}`,
    `afade=type=out:start_sample=${samples.length - fadeSamples}:nb_samples=${fadeSamples}`,
  ];
  // The output must be a file: ffmpeg seeks back to write the Info header that makes the clip gapless.
  return runFfmpeg(
    [
      ...['-loglevel', 'error', '-f', 'f32le', '-ar', String(sampleRate), '-ac', '1', '-i', 'pipe:0'],
      ...['-af', filters.join(','), '-c:a', 'libmp3lame', '-b:a', `${bitrateKbps}k`],
      ...['-metadata', `comment=${comment}`, '-f', 'mp3', outputPath],
    ],
    new Uint8Array(samples.buffer),
  );
}
