// At 48 kHz and 48 kbit/s every frame is exactly 144 bytes, and a millisecond is a whole number of samples.
export const SAMPLE_RATE = 48000;
export const BITRATE_KBPS = 48;
export const FRAME_BYTES = 144;
export const SAMPLES_PER_FRAME = 1152;
export const ENCODER_DELAY_SAMPLES = 576;

// MPEG-1 Layer III, 48 kHz, mono. The Info header needs 177 bytes, so its frame is 64 kbit/s.
const INFO_FRAME_HEADER = [0xff, 0xfb, 0x54, 0xc0];
const INFO_FRAME_BYTES = 192;
const OFFSETS = {
  label: 21,
  flags: 25,
  frameCount: 29,
  byteCount: 33,
  seekTable: 37,
  encoder: 141,
  delay: 162,
};
const ALL_FIELDS_FLAGS = 0b1111;
const SEEK_TABLE = Array.from({ length: 100 }, (_, percent) => Math.floor((percent * 256) / 100));

/**
 * Returns `audioFrames` behind an Info frame. It tells a decoder how many frames to expect and which
 * samples the encoder added, so that exactly `sampleCount` samples play.
 */
export function prependInfoFrame(audioFrames, sampleCount) {
  const frameCount = audioFrames.length / FRAME_BYTES;
  const paddingSamples = frameCount * SAMPLES_PER_FRAME - ENCODER_DELAY_SAMPLES - sampleCount;
  const bytes = new Uint8Array(INFO_FRAME_BYTES + audioFrames.length);
  const view = new DataView(bytes.buffer);

  bytes.set(INFO_FRAME_HEADER);
  bytes.set(encodeAscii('Info'), OFFSETS.label);
  view.setUint32(OFFSETS.flags, ALL_FIELDS_FLAGS);
  view.setUint32(OFFSETS.frameCount, frameCount);
  view.setUint32(OFFSETS.byteCount, bytes.length);
  bytes.set(SEEK_TABLE, OFFSETS.seekTable);
  bytes.set(encodeAscii('LAME3.100'), OFFSETS.encoder);
  // Two 12-bit fields, in the top three bytes of this word.
  view.setUint32(OFFSETS.delay, (ENCODER_DELAY_SAMPLES << 20) | (paddingSamples << 8));
  bytes.set(audioFrames, INFO_FRAME_BYTES);
  return bytes;
}

export function getSampleCount(durationMs) {
  return Math.round((durationMs * SAMPLE_RATE) / 1000);
}

function encodeAscii(text) {
  return Array.from(text, (character) => character.charCodeAt(0));
}
