import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildChapters, getChapterBaseName } from '../../../scripts/content/buildChapters.js';
import { compileChapter } from '../../../scripts/content/compileChapter.js';
import { CHAPTERS } from '../../../src/data/chapters.js';

const readSource = (chapterNumber) =>
  readFileSync(`content/${getChapterBaseName(chapterNumber)}.yaml`, 'utf8');
const source = readSource(12);

test.each(CHAPTERS.map(({ number }) => number))(
  'has an up-to-date generated file for chapter %i',
  (chapterNumber) => {
    const generatedText = readFileSync(`src/data/verses/${getChapterBaseName(chapterNumber)}.json`, 'utf8');

    expect(compileChapter(chapterNumber, readSource(chapterNumber)).json).toBe(generatedText);
  },
);

test.each([
  ['an unknown speaker', ['speaker: Arjuna', 'speaker: Bhima'], /^verse 12\.1, field speaker:/],
  ['a dropped syllable', ['एवं सततयुक्ता', 'एवं सतयुक्ता'], /^verse 12\.1, field lines: 15 \+ 16 syllables/],
  ['a word without its Hindi gloss', [/(evam \|[^|]*)\|.*/, '$1'], /^verse 12\.1, field words #1:/],
  ['Latin letters in a Hindi meaning', ['hi: >-\n', 'hi: >-\n    TODO\n'], /^verse 12\.1, field hi:/],
  ['a misspelt field name', ['  en: >-', '  english: >-'], /^verse 12\.1, field en:/],
  ['a verse out of order', ['- verse: 2\n', '- verse: 3\n'], /^verse 12\.2, field verse: expected 2/],
  ['a missing verse', [/- verse: 20\n[^]*/, ''], /^expected 20 verses, received 19/],
  ['invalid YAML', ['  speaker: Arjuna', ' speaker: [Arjuna'], /^verse 12\.1: .* line 2/],
])('reports %s', (description, [pattern, replacement], expectedMessage) => {
  const { errors } = compileChapter(12, source.replace(pattern, replacement));

  expect(errors[0]).toMatch(expectedMessage);
});

test('accepts a file saved with a byte order mark and CRLF line endings', () => {
  const windowsSource = `\ufeff${source.replaceAll('\n', '\r\n')}`;

  expect(compileChapter(12, windowsSource)).toEqual(compileChapter(12, source));
});

describe('a build with one malformed chapter', () => {
  let directory;
  let errors;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'content-'));
    cpSync('content/chapter15.yaml', path.join(directory, 'chapter15.yaml'));
    writeFileSync(
      path.join(directory, 'chapter12.yaml'),
      source.replace('speaker: Arjuna', 'speaker: Bhima'),
    );
    errors = buildChapters({
      chapterNumbers: [15, 12],
      sourceDirectory: directory,
      outputDirectory: directory,
    });
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  test('names the file', () => {
    expect(errors).toEqual([expect.stringContaining('chapter12.yaml: verse 12.1, field speaker')]);
  });

  test('writes no file', () => {
    expect(readdirSync(directory).filter((name) => name.endsWith('.json'))).toEqual([]);
  });
});
