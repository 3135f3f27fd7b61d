import { createToneServer } from '../../dev/toneServer/createToneServer.js';
import { getToneFrequency } from '../../dev/toneServer/toneFrequency.js';
import { VERSE_IDS } from '../../src/data/verseIds.js';
import { VOICES } from '../../src/data/voices.js';
import { inspectMp3 } from '../../src/engine/audioCache/mp3.js';

const CLIP_PATH = '/audio/female/2.47.mp3';

let server;

beforeEach(() => {
  server = createToneServer();
});

afterEach(() => server.close());

function putSwitches(switches) {
  return server.inject({ method: 'PUT', url: '/switches', body: switches });
}

describe('tones', () => {
  test('are valid MP3 files of 4 s by default', async () => {
    const response = await server.inject(CLIP_PATH);

    expect(response.headers['content-type']).toBe('audio/mpeg');
    expect(inspectMp3(response.rawPayload)).toEqual({ durationMs: 4000 });
  });

  test('can be read from another origin', async () => {
    const response = await server.inject({ url: CLIP_PATH, headers: { origin: 'http://localhost:8081' } });

    expect(response.headers['access-control-allow-origin']).toBe('*');
  });

  test('have a distinct pitch for every verse and voice', () => {
    const frequencies = VOICES.flatMap((voice) =>
      VERSE_IDS.map((verseId) => getToneFrequency(voice, verseId)),
    );

    expect(new Set(frequencies).size).toBe(1402);
  });

  test.each(['/audio/child/1.1.mp3', '/audio/male/19.1.mp3', '/audio/male/1.1.wav'])(
    'exclude %s',
    async (url) => {
      expect((await server.inject(url)).statusCode).toBe(404);
    },
  );
});

describe('switches', () => {
  test('keep their values when another one is set', async () => {
    await putSwitches({ delayMs: 250 });
    await putSwitches({ failure: 'notFound' });

    expect((await server.inject('/switches')).json()).toEqual({
      delayMs: 250,
      failure: 'notFound',
      durationMs: 4000,
    });
  });

  test.each([{ failure: 'timeout' }, { delayMs: -1 }, { durationMs: 0 }, { delay: 5 }])(
    'reject %j',
    async (body) => {
      expect((await putSwitches(body)).statusCode).toBe(400);
    },
  );

  test('durationMs sets the length of a tone', async () => {
    await putSwitches({ durationMs: 750 });

    expect(inspectMp3((await server.inject(CLIP_PATH)).rawPayload)).toEqual({ durationMs: 750 });
  });

  test('delayMs holds a response until the client times out', async () => {
    await putSwitches({ delayMs: 600_000, durationMs: 100 });
    const address = await server.listen({ host: '127.0.0.1', port: 0 });

    const response = fetch(address + CLIP_PATH, { signal: AbortSignal.timeout(500) });

    await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('notFound refuses a known verse', async () => {
    await putSwitches({ failure: 'notFound' });

    expect((await server.inject(CLIP_PATH)).statusCode).toBe(404);
  });

  test('dropConnection disconnects in the middle of the body', async () => {
    await putSwitches({ failure: 'dropConnection' });
    const address = await server.listen({ host: '127.0.0.1', port: 0 });

    const response = await fetch(address + CLIP_PATH);

    expect(response.status).toBe(200);
    await expect(response.arrayBuffer()).rejects.toMatchObject({ message: 'terminated' });
  });

  test('a null failure restores the tones', async () => {
    await putSwitches({ failure: 'notFound' });
    await putSwitches({ failure: null });

    expect((await server.inject(CLIP_PATH)).statusCode).toBe(200);
  });
});
