import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createAudioServer } from '../../../server/createAudioServer.js';
import { createMp3Bytes } from '../../fakes/mp3Bytes.js';
import { writeFiles } from '../../support/writeFiles.js';

const CLIP = Buffer.from(createMp3Bytes({ durationMs: 2000 }));
const OTHER_CLIP = Buffer.from(createMp3Bytes({ durationMs: 3000 }));
const CLIP_URL = '/audio/male/13.1.mp3';

let directory;
let audioDirectory;
let server;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'audio-server-'));
  audioDirectory = path.join(directory, 'गीता audio');
  await writeFiles(directory, { 'private.txt': 'private' });
  await writeFiles(audioDirectory, {
    'male/13.1.mp3': CLIP,
    'male/18.78.mp3': CLIP,
    'female/13.1.mp3': OTHER_CLIP,
    'male/19.1.mp3': CLIP,
    'male/1.48.mp3': CLIP,
    'male/01.1.mp3': CLIP,
    'male/.1.1.mp3.tmp': CLIP,
    'male/notes.txt': 'private',
    'child/13.1.mp3': CLIP,
  });
  server = createAudioServer({ audioDirectory });
});

afterEach(async () => {
  await server.close();
  await rm(directory, { recursive: true });
});

describe('a clip', () => {
  test.each([
    ['male', CLIP],
    ['female', OTHER_CLIP],
  ])('is served in the %s voice', async (voice, expectedBytes) => {
    const response = await server.inject(`/audio/${voice}/13.1.mp3`);

    expect(response.statusCode).toBe(200);
    expect(response.rawPayload).toEqual(expectedBytes);
  });

  test.each(['GET', 'HEAD'])('has its type, length, cache and CORS headers for %s', async (method) => {
    const { headers } = await server.inject({ method, url: CLIP_URL });

    expect(headers).toMatchObject({
      'content-type': 'audio/mpeg',
      'content-length': String(CLIP.length),
      'accept-ranges': 'bytes',
      'cache-control': 'public, max-age=86400',
      'access-control-allow-origin': '*',
      etag: expect.any(String),
    });
  });

  test('has no body for HEAD', async () => {
    expect((await server.inject({ method: 'HEAD', url: CLIP_URL })).rawPayload).toHaveLength(0);
  });

  test('is served by byte range', async () => {
    const response = await server.inject({ url: CLIP_URL, headers: { range: 'bytes=10-29' } });

    expect(response.statusCode).toBe(206);
    expect(response.headers['content-range']).toBe(`bytes 10-29/${CLIP.length}`);
    expect(response.rawPayload).toEqual(CLIP.subarray(10, 30));
  });

  test('refuses a range past its end', async () => {
    const response = await server.inject({ url: CLIP_URL, headers: { range: `bytes=${CLIP.length}-` } });

    expect(response.statusCode).toBe(416);
  });

  test('is not sent again for a matching ETag', async () => {
    const { etag } = (await server.inject(CLIP_URL)).headers;

    const response = await server.inject({ url: CLIP_URL, headers: { 'if-none-match': etag } });

    expect(response.statusCode).toBe(304);
  });

  test('is sent again once it has been replaced', async () => {
    const { etag } = (await server.inject(CLIP_URL)).headers;
    await writeFiles(audioDirectory, { 'male/13.1.mp3': OTHER_CLIP });

    const response = await server.inject({ url: CLIP_URL, headers: { 'if-none-match': etag } });

    expect(response.rawPayload).toEqual(OTHER_CLIP);
  });
});

test.each([
  '/audio/male/1.1.mp3',
  '/audio/male/19.1.mp3',
  '/audio/male/1.48.mp3',
  '/audio/male/01.1.mp3',
  '/audio/child/13.1.mp3',
  '/audio/male/13.1',
  '/audio/male/13.1.mp3/',
  '/audio/male/.1.1.mp3.tmp',
  '/audio/male/notes.txt',
  '/audio/male/',
  '/audio/male/..%2F..%2Fprivate.txt',
  '/audio/male/%E0.mp3',
  '/male/13.1.mp3',
  '/',
])('%s is a 404', async (url) => {
  const response = await server.inject(url);

  expect([response.statusCode, response.json()]).toEqual([404, { error: 'Not Found' }]);
});

describe('/health', () => {
  test('counts only the clips of real verses', async () => {
    expect((await server.inject('/health')).json()).toEqual({ clipCounts: { male: 2, female: 1 } });
  });

  test('follows changes to the directory', async () => {
    await rm(path.join(audioDirectory, 'female'), { recursive: true });

    expect((await server.inject('/health')).json().clipCounts.female).toBe(0);
  });
});
