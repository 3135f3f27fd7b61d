import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { runFfmpeg } from '../../../server/importer/ffmpeg.js';
import { importRecordings } from '../../../server/importer/importRecordings.js';
import { masterRecording } from '../../../server/importer/masterRecording.js';
import { inspectMp3 } from '../../../src/engine/audioCache/mp3.js';
import { measureClip } from './measureClip.js';
import { writeTestRecording } from './testRecordings.js';

const RECORDINGS = [
  { verseId: '2.47', name: '2.47.mp3', speechMs: 5000, gainDb: 0 },
  { verseId: '2.48', name: '2/48.mp3', speechMs: 4250, gainDb: -14, sampleRate: 22050, channelCount: 2 },
  { verseId: '2.49', name: 'BG2.49.flac', speechMs: 4500, gainDb: -24, sampleRate: 96000, channelCount: 2 },
  { verseId: '2.50', name: 'Chapter 2/Verse 50.WAV', speechMs: 4750, gainDb: 5, sampleRate: 8000 },
  { verseId: '2.51', name: '02_051.m4a', speechMs: 5250, gainDb: -7, sampleRate: 48000, channelCount: 2 },
  { verseId: '9.4', name: 'भगवद् गीता/9 .4.m4a', speechMs: 5500, gainDb: -18, dcOffset: -0.2 },
  { verseId: '9.5', name: '9.5 trimmed.wav', speechMs: 4000, leadingSilenceMs: 0, trailingSilenceMs: 0 },
];

let directory;
let clips;

test.beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'mastering-'));
  const inputDirectory = path.join(directory, 'input');
  await Promise.all(
    RECORDINGS.map(({ name, ...options }) => writeTestRecording(path.join(inputDirectory, name), options)),
  );

  await importRecordings({ voice: 'female', inputDirectory, outputDirectory: directory });
  clips = await Promise.all(
    RECORDINGS.map(async (recording) => ({
      recording,
      ...(await measureClip(path.join(directory, 'female', `${recording.verseId}.mp3`))),
    })),
  );
});

test.afterAll(() => rm(directory, { recursive: true }));

test('leaves at most 80 ms of silence at each edge', () => {
  for (const { recording, leadingSilenceMs, trailingSilenceMs } of clips) {
    expect(Math.max(leadingSilenceMs, trailingSilenceMs), recording.name).toBeLessThanOrEqual(80);
  }
});

test('cuts off no speech, even a soft first or last syllable', () => {
  for (const { recording, speechMs } of clips) {
    // The measurement misses the lowest part of the 10 ms ramp at each end.
    expect(speechMs, recording.name).toBeGreaterThan(recording.speechMs - 15);
  }
});

test('levels every clip to within 1 LU of -18 LUFS', () => {
  for (const { recording, loudnessLufs } of clips) {
    expect(Math.abs(loudnessLufs + 18), recording.name).toBeLessThanOrEqual(1);
  }
});

test('removes the DC offset', () => {
  for (const { recording, dcOffset } of clips) {
    expect(dcOffset, recording.name).toBeCloseTo(0, 3);
  }
});

test('encodes mono 44.1 kHz at no more than 50 kbit/s, headers included', () => {
  for (const { recording, format, bitrateKbps } of clips) {
    expect(format, recording.name).toBe('mp3, 44100 Hz, mono');
    expect(bitrateKbps, recording.name).toBeLessThanOrEqual(50);
  }
});

test('writes clips that the app accepts, with their decoded duration', () => {
  for (const { recording, bytes, durationMs } of clips) {
    expect(inspectMp3(bytes), recording.name).toEqual({ durationMs: Math.round(durationMs) });
  }
});

test('decodes to exactly the number of samples that were encoded', async () => {
  const outputPath = path.join(directory, 'length.mp3');
  for (const { name } of RECORDINGS) {
    const inputPath = path.join(directory, 'input', name);

    const { sampleCount } = await masterRecording({ inputPath, outputPath, comment: '' });

    expect((await measureClip(outputPath)).sampleCount, name).toBe(sampleCount);
  }
});

test('limits a peak that the gain would clip', async () => {
  const inputPath = path.join(directory, 'peak.wav');
  const outputPath = path.join(directory, 'peak.mp3');
  const quietToneWithPeak = "aevalsrc='sin(2*PI*200*t)*if(between(t,2,2.005),0.9,0.04)':duration=4";
  await runFfmpeg(['-f', 'lavfi', '-i', quietToneWithPeak, inputPath]);

  await masterRecording({ inputPath, outputPath, comment: '' });

  expect((await measureClip(outputPath)).peak).toBeLessThan(1);
});
