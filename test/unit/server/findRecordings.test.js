import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findRecordings } from '../../../server/importer/findRecordings.js';
import { writeFiles } from '../../support/writeFiles.js';

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'recordings-'));
});

afterEach(() => rm(directory, { recursive: true }));

async function findAmong(relativePaths) {
  await writeFiles(directory, Object.fromEntries(relativePaths.map((relativePath) => [relativePath, ''])));
  return findRecordings(directory);
}

test('ignores hidden and non-audio files', async () => {
  const ignoredPaths = ['.DS_Store', '._2.47.mp3', '__MACOSX/._2.47.mp3', '.Trash/2.47.mp3', '2.47.txt'];

  expect(await findAmong(['2/47.MP3', ...ignoredPaths])).toEqual({
    recordings: [{ verseId: '2.47', relativePath: '2/47.MP3' }],
    unmappedPaths: [],
  });
});

test('lists audio files that name no verse', async () => {
  const { unmappedPaths } = await findAmong(['1.1.wav', '1.48.wav', 'Dhyanam.flac']);

  expect(unmappedPaths).toEqual(['1.48.wav', 'Dhyanam.flac']);
});

test('names both files of a verse that has two', async () => {
  await expect(findAmong(['BG2.47.mp3', 'ch02/sl47.wav'])).rejects.toThrow(
    '2.47: "BG2.47.mp3" and "ch02/sl47.wav"',
  );
});

test('rejects a directory with no audio file', async () => {
  await expect(findAmong(['recordings.zip'])).rejects.toThrow('holds no audio file');
});
