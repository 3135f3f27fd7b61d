import {
  ENCODER_DELAY_SAMPLES,
  FRAME_BYTES,
  SAMPLES_PER_FRAME,
  getSampleCount,
  prependInfoFrame,
} from '../../dev/toneServer/mp3Format.js';

// MPEG-1 Layer III, 48 kbit/s, 48 kHz, mono. A frame whose other bytes are zero decodes to silence.
const FRAME_HEADER = [0xff, 0xfb, 0x34, 0xc0];

/** Returns a valid silent MP3 of exactly `durationMs`, at 48 kbit/s and with an Info header. */
export function createMp3Bytes({ durationMs }) {
  const sampleCount = getSampleCount(durationMs);
  // One further frame covers the decoder's own delay.
  const frameCount = Math.ceil((ENCODER_DELAY_SAMPLES + sampleCount) / SAMPLES_PER_FRAME) + 1;
  const audioFrames = new Uint8Array(frameCount * FRAME_BYTES);
  for (let offset = 0; offset < audioFrames.length; offset += FRAME_BYTES) {
    audioFrames.set(FRAME_HEADER, offset);
  }
  return prependInfoFrame(audioFrames, sampleCount);
}
