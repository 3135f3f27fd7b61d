import { createMp3Encoder } from 'wasm-media-encoders';

import { BITRATE_KBPS, SAMPLE_RATE, getSampleCount, prependInfoFrame } from './mp3Format.js';

const AMPLITUDE = 0.08;
// A fade prevents a click at each edge, and is too short to be heard as a gap between two clips.
const FADE_SAMPLES = getSampleCount(10);

/** Returns an MP3 of a quiet sine tone that lasts exactly `durationMs`. */
export async function encodeTone({ frequency, durationMs }) {
  const samples = createSineSamples(frequency, getSampleCount(durationMs));
  const encoder = await createMp3Encoder();
  encoder.configure({
    channels: 1,
    sampleRate: SAMPLE_RATE,
    outputSampleRate: SAMPLE_RATE,
    bitrate: BITRATE_KBPS,
  });

  // The encoder reuses its output buffer, so the first result is copied before the next call.
  const audioFrames = Buffer.concat([Buffer.from(encoder.encode([samples])), encoder.finalize()]);
  return Buffer.from(prependInfoFrame(audioFrames, samples.length));
}

function createSineSamples(frequency, sampleCount) {
  return new Float32Array(sampleCount).map((_, index) => {
    const fadeGain = Math.min(1, index / FADE_SAMPLES, (sampleCount - 1 - index) / FADE_SAMPLES);
    return AMPLITUDE * fadeGain * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE);
  });
}
