import { parseRecordingPath } from '../../../server/importer/parseRecordingPath.js';

test.each([
  '2.47.mp3',
  '2/47.mp3',
  'BG2.47.mp3',
  'ch02/sl47.mp3',
  'Chapter 2/Verse 47.WAV',
  '02_047.m4a',
  '2 .47.m4a',
  '2-47 final.flac',
  'Chapter 2/2.47.mp3',
  'Chapter 2/mp3/47.mp3',
  '02 - Sankhya Yoga/47.mp3',
  'Verse 47 Chapter 2.mp3',
  'ch2v47.mp3',
  '2024 recordings/Batch 3/2.47.mp3',
  'श्रीमद् भगवद्गीता/अध्याय २/श्लोक ४७.mp3',
])('maps %s to 2.47', (relativePath) => {
  expect(parseRecordingPath(relativePath)).toBe('2.47');
});

test.each([
  ['no number', 'Chapter 2/Introduction.mp3'],
  ['no chapter', '47.mp3'],
  ['a whole chapter', 'Chapter 2/Chapter 2.mp3'],
  ['a disc and a track', 'Disc 1/Track 05.mp3'],
  ['verse 0', '2.0.mp3'],
  ['a verse past the end of its chapter', '1.48.mp3'],
  ['chapter 19', '19.1.mp3'],
  ['a range of verses', '1.16-18.mp3'],
  ['a range of verses in a chapter directory', 'Chapter 1/4-6.mp3'],
  ['a numbered copy', '2.47 (1).mp3'],
])('maps no verse for %s', (_description, relativePath) => {
  expect(parseRecordingPath(relativePath)).toBeNull();
});
