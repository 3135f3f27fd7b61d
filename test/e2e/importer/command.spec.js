import { spawnSync } from 'node:child_process';
import { copyFile, readFile, readdir, rename, stat, symlink, truncate } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { runFfmpeg } from '../../../server/importer/ffmpeg.js';
import { VERSE_IDS } from '../../../src/data/verseIds.js';
import { createMp3Bytes } from '../../fakes/mp3Bytes.js';
import { writeFiles } from '../../support/writeFiles.js';
import { writeTestRecording, writeTestRecordings } from './testRecordings.js';

function getInputPath(...segments) {
  return test.info().outputPath('input', ...segments);
}

function getOutputPath(...segments) {
  return test.info().outputPath('output', ...segments);
}

function writeInputs(verseIds) {
  return writeTestRecordings({ directory: getInputPath(), verseIds, speechMs: 2000 });
}

function runImport({ output = getOutputPath(), options = [], env } = {}) {
  const args = ['server/importer/cli.js', '--voice', 'male', '--input', getInputPath(), '--output', output];
  return spawnSync(process.execPath, [...args, ...options], { encoding: 'utf8', env });
}

function listOutputFiles() {
  return readdir(getOutputPath('male'));
}

test.describe('exit code', () => {
  test('is 1 while a verse is missing', async () => {
    await writeInputs(['1.1', '1.3']);

    const { status, stdout } = runImport();

    expect(stdout).toContain('male: 2 of 701 clips. Missing: 1.2, 1.4–18.78');
    expect(status).toBe(1);
  });

  test('is 0 once the output holds all 701 verses, including those of earlier imports', async () => {
    const clip = createMp3Bytes({ durationMs: 2000 });
    const earlierClips = VERSE_IDS.slice(1).map((verseId) => [`male/${verseId}.mp3`, clip]);
    await writeFiles(getOutputPath(), Object.fromEntries(earlierClips));
    await writeInputs(['1.1']);

    const { status, stdout } = runImport();

    expect(stdout).toContain('male: 701 of 701 clips.\n');
    expect(status).toBe(0);
  });
});

test.describe('report', () => {
  test('names undecodable, silent, overlong and unmapped files, and the good clip is kept', async () => {
    await writeInputs(['1.1']);
    await writeFiles(getInputPath(), {
      '1.2.mp3': '<html>Not found</html>',
      '1.3.m4a': '',
      'Dhyanam.mp3': '',
    });
    await writeTestRecording(getInputPath('1.4.wav'), { speechMs: 0, gainDb: -10 });
    await runFfmpeg(['-f', 'lavfi', '-i', 'sine=duration=310:sample_rate=8000', getInputPath('1.5.flac')]);

    const { stdout } = runImport();

    expect(stdout).toContain('1.2 "1.2.mp3": undecodable');
    expect(stdout).toContain('1.3 "1.3.m4a": undecodable');
    expect(stdout).toContain('1.4 "1.4.wav": silent');
    expect(stdout).toContain('1.5 "1.5.flac": too long for one verse');
    expect(stdout).toMatch(/maps to no verse.*\n {2}Dhyanam\.mp3/);
    expect(await listOutputFiles()).toEqual(['1.1.mp3']);
  });

  test('names identical clips, also when their files differ in format', async () => {
    await writeInputs(['1.1', '1.2']);
    await runFfmpeg(['-i', getInputPath('1.1.wav'), getInputPath('1.3.flac')]);

    expect(runImport().stdout).toMatch(/identical to each other:\n {2}1\.1 = 1\.3\n\n/);
  });

  test('names clips that are much too long or too short for their verse', async () => {
    await writeInputs(['1.1', '1.2', '1.3']);
    await writeTestRecording(getInputPath('1.4.wav'), { speechMs: 4000 });
    await writeTestRecording(getInputPath('1.5.wav'), { speechMs: 1000 });

    expect(runImport().stdout.match(/\S+ is too \w+/g)).toEqual(['1.4 is too long', '1.5 is too short']);
  });
});

test.describe('second run', () => {
  test.beforeEach(async () => {
    await writeInputs(['1.1', '1.2']);
    runImport();
  });

  test('redoes only the recording that changed', async () => {
    const { mtimeMs } = await stat(getOutputPath('male/1.1.mp3'));
    await writeTestRecording(getInputPath('1.2.wav'), { pitchHz: 300 });

    expect(runImport().stdout).toContain('1 mastered, 1 unchanged, 0 failed.');
    expect((await stat(getOutputPath('male/1.1.mp3'))).mtimeMs).toBe(mtimeMs);
  });

  test('redoes nothing for a renamed recording', async () => {
    await rename(getInputPath('1.2.wav'), getInputPath('BG 01_02.wav'));

    expect(runImport().stdout).toContain('0 mastered, 2 unchanged, 0 failed.');
  });

  test('redoes a damaged clip', async () => {
    await truncate(getOutputPath('male/1.2.mp3'), 5000);

    expect(runImport().stdout).toContain('1 mastered, 1 unchanged, 0 failed.');
  });

  test('keeps the earlier clip when its recording has become undecodable', async () => {
    const earlierClip = await readFile(getOutputPath('male/1.2.mp3'));
    await truncate(getInputPath('1.2.wav'), 10);

    expect(runImport().stdout).toContain('0 mastered, 1 unchanged, 1 failed.');
    expect(await readFile(getOutputPath('male/1.2.mp3'))).toEqual(earlierClip);
  });
});

test.describe('chapter 13 without verse 35', () => {
  test.beforeEach(() => writeInputs(['13.1', '13.34']));

  test('stops the import before anything is written', async () => {
    const { status, stderr } = runImport();

    expect([status, stderr]).toEqual([2, expect.stringContaining('may follow the 700-verse')]);
    await expect(listOutputFiles()).rejects.toThrow('ENOENT');
  });

  test('is shifted with --numbering 700, which leaves 13.1 to record', async () => {
    const { stdout } = runImport({ options: ['--numbering', '700'] });

    expect(await listOutputFiles()).toEqual(['13.2.mp3', '13.35.mp3']);
    expect(stdout).toContain('Record 13.1');
  });
});

test.describe('input', () => {
  test.beforeEach(() => writeInputs(['1.1']));

  test('is not changed', async () => {
    const recording = await readFile(getInputPath('1.1.wav'));

    runImport();

    expect(await readdir(getInputPath())).toEqual(['1.1.wav']);
    expect((await readFile(getInputPath('1.1.wav'))).equals(recording)).toBe(true);
  });

  test('cannot hold the output, even through a symbolic link', async () => {
    await symlink(getInputPath(), getOutputPath());

    const { status, stderr } = runImport({ output: getOutputPath('mastered') });

    expect([status, stderr]).toEqual([2, expect.stringContaining('inside --input')]);
    expect(await readdir(getInputPath())).toEqual(['1.1.wav']);
  });

  test('with two files for one verse is refused', async () => {
    await copyFile(getInputPath('1.1.wav'), getInputPath('BG1.1.wav'));

    const { status, stderr } = runImport();

    expect([status, stderr]).toEqual([2, expect.stringContaining('"1.1.wav" and "BG1.1.wav"')]);
  });
});

test('says so when ffmpeg is not installed', async () => {
  await writeInputs(['1.1']);

  const { status, stderr } = runImport({ env: { PATH: getInputPath() } });

  expect([status, stderr]).toEqual([2, expect.stringContaining('needs ffmpeg 5.1 or later')]);
});
