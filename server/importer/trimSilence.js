import { MASTERING_SETTINGS, convertToAmplitude, convertToSamples } from './masteringSettings.js';

const WINDOW_SAMPLES = convertToSamples(10);
// Sounds this close belong together: a final consonant is released after a short closure.
const MAX_GAP_SAMPLES = convertToSamples(150);
// An isolated sound shorter than this is a click, such as the high-pass filter's response to a DC offset.
const MIN_SOUND_SAMPLES = convertToSamples(80);
const MP3_FRAME_SAMPLES = 1152;

/**
 * Returns the speech in `samples` with a margin at each edge, or null if there is none. `gainDb` is the gain
 * that will be applied later. The length is a whole number of MP3 frames, or the encoder would add samples.
 */
export function trimSilence(samples, gainDb) {
  const threshold = convertToAmplitude(MASTERING_SETTINGS.silenceThresholdDb - gainDb);
  const sounds = findSounds(samples, threshold).filter(({ start, end }) => end - start >= MIN_SOUND_SAMPLES);
  if (sounds.length === 0) return null;

  const speechStart = sounds[0].start;
  const speechLength = sounds.at(-1).end - speechStart;
  const minimumLength = speechLength + 2 * convertToSamples(MASTERING_SETTINGS.marginMs);
  const length = Math.ceil(minimumLength / MP3_FRAME_SAMPLES) * MP3_FRAME_SAMPLES;
  return sliceWithZeroPadding(samples, speechStart - Math.floor((length - speechLength) / 2), length);
}

function findSounds(samples, threshold) {
  const sounds = [];
  for (let start = 0; start < samples.length; start += WINDOW_SAMPLES) {
    const end = Math.min(start + WINDOW_SAMPLES, samples.length);
    if (measureRms(samples.subarray(start, end)) < threshold) continue;

    const previousSound = sounds.at(-1);
    if (previousSound && start - previousSound.end <= MAX_GAP_SAMPLES) previousSound.end = end;
    else sounds.push({ start, end });
  }
  return sounds;
}

function measureRms(samples) {
  let sumOfSquares = 0;
  for (let index = 0; index < samples.length; index += 1) sumOfSquares += samples[index] ** 2;
  return Math.sqrt(sumOfSquares / samples.length);
}

// A recording that is already trimmed gets its margin as zeros, which keeps the fades off the speech.
function sliceWithZeroPadding(samples, start, length) {
  const slice = new Float32Array(length);
  slice.set(samples.subarray(Math.max(0, start), start + length), Math.max(0, -start));
  return slice;
}
