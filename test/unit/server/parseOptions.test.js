import { parseOptions } from '../../../server/importer/parseOptions.js';

const REQUIRED_ARGUMENTS = ['--voice', 'male', '--input', 'raw takes', '--output', 'audio'];

test('reads every option', () => {
  expect(parseOptions([...REQUIRED_ARGUMENTS, '--numbering', '700', '--jobs', '2'])).toEqual({
    voice: 'male',
    inputDirectory: 'raw takes',
    outputDirectory: 'audio',
    numbering: 700,
    jobCount: 2,
  });
});

test.each([
  [['--voice', 'male'], '--voice, --input and --output are required.'],
  [[...REQUIRED_ARGUMENTS, '--voice', 'child'], '--voice must be male or female, but is "child".'],
  [[...REQUIRED_ARGUMENTS, '--numbering', '745'], '--numbering must be 700 or 701, but is "745".'],
  [[...REQUIRED_ARGUMENTS, '--jobs', '0'], '--jobs must be a positive integer, but is "0".'],
  [[...REQUIRED_ARGUMENTS, '--force'], "Unknown option '--force'"],
])('rejects %j', (args, expectedMessage) => {
  expect(() => parseOptions(args)).toThrow(expectedMessage);
});
