const FRAME_HEADER_BYTES = 4;
const ID3V2_HEADER_BYTES = 10;
const ID3V2_FOOTER_FLAG = 0x10;
const ID3V1_BYTES = 128;

// Layer III tables, indexed by the bit fields of a frame header. A gap is a reserved or free-format value.
const MPEG1 = {
  samplesPerFrame: 1152,
  bitratesKbps: [null, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  sampleRates: [44100, 48000, 32000],
  sideInfoBytes: { mono: 17, stereo: 32 },
};
const MPEG2 = {
  samplesPerFrame: 576,
  bitratesKbps: [null, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
  sampleRates: [22050, 24000, 16000],
  sideInfoBytes: { mono: 9, stereo: 17 },
};
const MPEG2_5 = { ...MPEG2, sampleRates: [11025, 12000, 8000] };
const MPEG_VERSIONS = [MPEG2_5, null, MPEG2, MPEG1];
const LAYER_III = 1;
const MONO_CHANNEL_MODE = 3;

// Sizes of the optional Xing fields in the order of their flag bits: frames, bytes, seek table, quality.
const XING_FIELD_BYTES = [4, 4, 100, 4];
const XING_FRAME_COUNT_FLAG = 1;
const LAME_TAG_ENCODERS = ['LAME', 'Lavc', 'Lavf'];
const LAME_TAG_DELAY_OFFSET = 21;

/**
 * Returns `{ durationMs }` if `bytes` (a Uint8Array) is one whole MP3 file, and null otherwise.
 * It reads frame headers only and decodes no audio.
 */
export function inspectMp3(bytes) {
  const audioOffset = skipId3v2Tags(bytes);
  const firstFrame = readFrameHeader(bytes, audioOffset);
  if (firstFrame === null) return null;

  const frameCount = countFrames(bytes, audioOffset);
  if (frameCount === null) return null;

  // A Xing header occupies a frame of its own, which holds no audio.
  const xingHeader = readXingHeader(bytes, audioOffset + FRAME_HEADER_BYTES + firstFrame.sideInfoBytes);
  const audioFrameCount = xingHeader === null ? frameCount : frameCount - 1;
  const { declaredFrameCount = 0, discardedSampleCount = 0 } = xingHeader ?? {};
  if (audioFrameCount < declaredFrameCount) return null;

  const sampleCount = audioFrameCount * firstFrame.samplesPerFrame - discardedSampleCount;
  if (sampleCount <= 0) return null;

  return { durationMs: Math.round((sampleCount * 1000) / firstFrame.sampleRate) };
}

/** Returns the offset of the first byte after any ID3v2 tags. */
export function skipId3v2Tags(bytes) {
  let offset = 0;
  while (offset + ID3V2_HEADER_BYTES <= bytes.length && hasText(bytes, offset, 'ID3')) {
    // The size is a "syncsafe" integer: four bytes of seven bits each.
    const bodyBytes = bytes.subarray(offset + 6, offset + 10).reduce((size, byte) => size * 128 + byte, 0);
    const footerBytes = bytes[offset + 5] & ID3V2_FOOTER_FLAG ? ID3V2_HEADER_BYTES : 0;
    offset += ID3V2_HEADER_BYTES + bodyBytes + footerBytes;
  }
  return offset;
}

/** Returns null unless complete frames run from `startOffset` to the end of the file or its ID3v1 tag. */
function countFrames(bytes, startOffset) {
  let frameCount = 0;
  let offset = startOffset;
  while (offset < bytes.length && !isId3v1Tag(bytes, offset)) {
    const frame = readFrameHeader(bytes, offset);
    if (frame === null) return null;
    offset += frame.frameBytes;
    frameCount += 1;
  }
  return offset <= bytes.length ? frameCount : null;
}

function isId3v1Tag(bytes, offset) {
  return offset === bytes.length - ID3V1_BYTES && hasText(bytes, offset, 'TAG');
}

function readFrameHeader(bytes, offset) {
  if (offset + FRAME_HEADER_BYTES > bytes.length) return null;

  const hasSyncWord = bytes[offset] === 0xff && bytes[offset + 1] >> 5 === 0b111;
  const version = MPEG_VERSIONS[(bytes[offset + 1] >> 3) & 0b11];
  const layer = (bytes[offset + 1] >> 1) & 0b11;
  if (!hasSyncWord || version === null || layer !== LAYER_III) return null;

  const bitrateKbps = version.bitratesKbps[bytes[offset + 2] >> 4];
  const sampleRate = version.sampleRates[(bytes[offset + 2] >> 2) & 0b11];
  if (!bitrateKbps || !sampleRate) return null;

  const paddingBytes = (bytes[offset + 2] >> 1) & 1;
  const isMono = bytes[offset + 3] >> 6 === MONO_CHANNEL_MODE;
  return {
    sampleRate,
    samplesPerFrame: version.samplesPerFrame,
    frameBytes: Math.floor((version.samplesPerFrame * bitrateKbps * 1000) / 8 / sampleRate) + paddingBytes,
    sideInfoBytes: isMono ? version.sideInfoBytes.mono : version.sideInfoBytes.stereo,
  };
}

/** Encoders label the same header "Xing" in a variable-bitrate file and "Info" in a constant-bitrate one. */
function readXingHeader(bytes, offset) {
  if (!hasText(bytes, offset, 'Xing') && !hasText(bytes, offset, 'Info')) return null;

  const flags = readUnsigned(bytes, offset + 4, 4);
  const fieldsOffset = offset + 8;
  const fieldsBytes = XING_FIELD_BYTES.reduce((sum, size, bit) => (flags & (1 << bit) ? sum + size : sum), 0);
  return {
    declaredFrameCount: flags & XING_FRAME_COUNT_FLAG ? readUnsigned(bytes, fieldsOffset, 4) : 0,
    discardedSampleCount: readDelayAndPadding(bytes, fieldsOffset + fieldsBytes),
  };
}

/** Returns the number of samples that the encoder added before and after the audio: two 12-bit fields. */
function readDelayAndPadding(bytes, lameTagOffset) {
  if (!LAME_TAG_ENCODERS.some((encoder) => hasText(bytes, lameTagOffset, encoder))) return 0;

  const fields = readUnsigned(bytes, lameTagOffset + LAME_TAG_DELAY_OFFSET, 3);
  return (fields >> 12) + (fields & 0xfff);
}

function readUnsigned(bytes, offset, byteCount) {
  return bytes.subarray(offset, offset + byteCount).reduce((value, byte) => value * 256 + byte, 0);
}

function hasText(bytes, offset, text) {
  return String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text;
}
