import * as fc from 'fast-check';

import { inspectMp3 } from '../../src/engine/audioCache/mp3.js';
import { createMp3Bytes } from '../fakes/mp3Bytes.js';

const CLIP = createMp3Bytes({ durationMs: 1000 });
const CLIP_FRAME_BYTES = 144;
const CLIP_INFO_FRAME_BYTES = 192;
const ID3V1_TAG = Buffer.from('TAG'.padEnd(128, '\0'));

function createId3v2Tag({ hasFooter = false } = {}) {
  const header = [...Buffer.from('ID3'), 4, 0, hasFooter ? 0x10 : 0, 0, 0, 2, 44];
  const bodyBytes = 2 * 128 + 44;
  return Buffer.concat([Buffer.from(header), Buffer.alloc(bodyBytes + (hasFooter ? 10 : 0))]);
}

function createFrames({ header, frameBytes, frameCount }) {
  const frame = Buffer.concat([Buffer.from(header)], frameBytes);
  return Buffer.concat(Array(frameCount).fill(frame));
}

describe('a whole MP3', () => {
  test.each([1, 999, 4000, 20_000])('of %i ms excludes the encoder delay and padding', (durationMs) => {
    expect(inspectMp3(createMp3Bytes({ durationMs }))).toEqual({ durationMs });
  });

  test.each([
    ['an ID3v2 tag', [createId3v2Tag(), CLIP]],
    ['an ID3v2 tag with a footer', [createId3v2Tag({ hasFooter: true }), CLIP]],
    ['two ID3v2 tags', [createId3v2Tag(), createId3v2Tag(), CLIP]],
    ['an ID3v1 tag', [CLIP, ID3V1_TAG]],
  ])('may have %s', (_description, parts) => {
    expect(inspectMp3(Buffer.concat(parts))).toEqual({ durationMs: 1000 });
  });

  test.each([
    ['MPEG-1 stereo at 44.1 kHz', [0xff, 0xfb, 0x90, 0x00], 417, 2612],
    ['MPEG-1 with padded frames', [0xff, 0xfb, 0x92, 0x00], 418, 2612],
    ['MPEG-2 at 24 kHz', [0xff, 0xf3, 0x44, 0xc0], 96, 2400],
    ['MPEG-2.5 at 8 kHz', [0xff, 0xe3, 0x18, 0xc0], 72, 7200],
  ])('in %s needs no Info header', (_description, header, frameBytes, durationMs) => {
    expect(inspectMp3(createFrames({ header, frameBytes, frameCount: 100 }))).toEqual({ durationMs });
  });

  test('may change its bitrate between frames', () => {
    const bytes = Buffer.concat([
      createFrames({ header: [0xff, 0xfb, 0x34, 0xc0], frameBytes: 144, frameCount: 50 }),
      createFrames({ header: [0xff, 0xfb, 0x94, 0xc0], frameBytes: 384, frameCount: 50 }),
    ]);

    expect(inspectMp3(bytes)).toEqual({ durationMs: 2400 });
  });
});

describe('anything else', () => {
  test.each([
    ['an empty body', new Uint8Array()],
    ['a Wi-Fi login page', Buffer.from('<!doctype html><title>Sign in to continue</title>')],
    ['a tag with no audio', createId3v2Tag()],
    ['an Info frame with no audio', CLIP.subarray(0, CLIP_INFO_FRAME_BYTES)],
    ['a file cut at a frame boundary', CLIP.subarray(0, -CLIP_FRAME_BYTES)],
    ['a file with no Info header cut inside a frame', CLIP.subarray(CLIP_INFO_FRAME_BYTES, -1)],
    ['a range that starts inside a frame', CLIP.subarray(200)],
    ['a file followed by other data', Buffer.concat([CLIP, Buffer.from('<html></html>')])],
    ['a file with a zeroed block', CLIP.slice().fill(0, 2048, 4096)],
    ['Layer II audio', createFrames({ header: [0xff, 0xfd, 0x24, 0xc0], frameBytes: 144, frameCount: 10 })],
    [
      'a reserved bitrate',
      createFrames({ header: [0xff, 0xfb, 0xf4, 0xc0], frameBytes: 144, frameCount: 10 }),
    ],
  ])('is rejected: %s', (_description, bytes) => {
    expect(inspectMp3(bytes)).toBeNull();
  });

  test('is rejected at every truncation length', () => {
    const lengths = Array.from(CLIP.keys());

    expect(lengths.filter((length) => inspectMp3(CLIP.subarray(0, length)) !== null)).toEqual([]);
  });

  test('is rejected for arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 2000, size: 'max' }), (bytes) => {
        expect(inspectMp3(bytes)).toBeNull();
      }),
    );
  });
});
