import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createMp3Bytes } from '../../fakes/mp3Bytes.js';
import { spawnAudioServer } from '../../support/serverProcess.js';
import { writeFiles } from '../../support/writeFiles.js';

let audioDirectory;
let server;

beforeEach(async () => {
  audioDirectory = await mkdtemp(path.join(tmpdir(), 'audio-server-'));
  const clip = createMp3Bytes({ durationMs: 1000 });
  await writeFiles(audioDirectory, { 'male/1.2.mp3': clip, 'male/2.1.mp3': clip });
  server = spawnAudioServer({ AUDIO_DIRECTORY: audioDirectory });
  await server.address;
});

afterEach(async () => {
  await server.stop();
  await rm(audioDirectory, { recursive: true });
});

test('lists the missing clips of each voice at start-up', async () => {
  const { output } = await server.stop();

  expect(output).toContain('male: 2 of 701 clips. Missing: 1.1, 1.3–1.47, 2.2–18.78\n');
  expect(output).toContain('female: 0 of 701 clips. Missing: 1.1–18.78\n');
});

test('logs nothing about a request', async () => {
  const address = await server.address;
  await fetch(`${address}/audio/male/1.2.mp3`);
  await fetch(`${address}/audio/male/1.1.mp3`);

  const { output } = await server.stop();

  expect(output.trim().split('\n').at(-1)).toBe(`Listening on ${address}`);
});

describe('a clip that cannot be read', () => {
  let response;

  beforeEach(async () => {
    await symlink('1.1.mp3', path.join(audioDirectory, 'male/1.1.mp3'));
    response = await fetch(`${await server.address}/audio/male/1.1.mp3`);
  });

  test('is a 500 that names no file', async () => {
    expect([response.status, await response.text()]).toEqual([500, '{"error":"Internal Server Error"}']);
  });

  test('is logged with its cause and no client address', async () => {
    const { output } = await server.stop();

    const lastLine = output.trim().split('\n').at(-1);
    expect(lastLine).toContain('GET /audio/male/1.1.mp3 failed: ELOOP');
    expect(lastLine).not.toContain('127.0.0.1');
  });
});

test.each(['SIGINT', 'SIGTERM'])('exits with code 0 on %s while a client is connected', async (signal) => {
  await (await fetch(`${await server.address}/health`)).json();

  expect((await server.stop(signal)).exitCode).toBe(0);
});

test.each([
  [{ AUDIO_DIRECTORY: '' }, /^Set AUDIO_DIRECTORY to/],
  [{ AUDIO_DIRECTORY: 'absent' }, /^AUDIO_DIRECTORY must be an existing directory, but ".*absent"/],
  [{ AUDIO_DIRECTORY: 'package.json' }, /^AUDIO_DIRECTORY must be an existing directory/],
  [{ PORT: 'http' }, /^PORT must be an integer from 0 to 65535, but is "http"/],
])('refuses to start with %j', async (environment, expectedMessage) => {
  const { result } = spawnAudioServer({ AUDIO_DIRECTORY: audioDirectory, ...environment });

  expect(await result).toEqual({ exitCode: 2, output: expect.stringMatching(expectedMessage) });
});

test('names a port that is already in use', async () => {
  const { port } = new URL(await server.address);

  const { result } = spawnAudioServer({ AUDIO_DIRECTORY: audioDirectory, PORT: port });

  expect(await result).toEqual({
    exitCode: 2,
    output: expect.stringContaining(`Port ${port} is already in use`),
  });
});
