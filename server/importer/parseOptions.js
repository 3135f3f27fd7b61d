import { parseArgs } from 'node:util';

import { VOICES } from '../../src/data/voices.js';
import { UsageError } from '../usageError.js';

export const USAGE = `Usage: npm run audio:import -- --voice ${VOICES.join('|')} --input DIR --output DIR

  --numbering 700|701  The set's verse count, which decides how chapter 13 is numbered
  --jobs N             Files to master at once (default: one for each core)
  --help               Print this text`;

const OPTIONS = {
  voice: { type: 'string' },
  input: { type: 'string' },
  output: { type: 'string' },
  numbering: { type: 'string' },
  jobs: { type: 'string' },
  help: { type: 'boolean' },
};

/** Returns the options of `importRecordings` for the command's arguments, or `{ isHelp: true }`. */
export function parseOptions(args) {
  const { voice, input, output, numbering, jobs, help } = readValues(args);
  if (help) return { isHelp: true };

  if (!voice || !input || !output) throw createUsageError('--voice, --input and --output are required.');
  if (!VOICES.includes(voice))
    throw createUsageError(`--voice must be ${VOICES.join(' or ')}, but is "${voice}".`);
  if (![undefined, '700', '701'].includes(numbering)) {
    throw createUsageError(`--numbering must be 700 or 701, but is "${numbering}".`);
  }
  if (jobs !== undefined && !/^[1-9]\d*$/.test(jobs)) {
    throw createUsageError(`--jobs must be a positive integer, but is "${jobs}".`);
  }

  return {
    voice,
    inputDirectory: input,
    outputDirectory: output,
    numbering: numbering && Number(numbering),
    jobCount: jobs && Number(jobs),
  };
}

function readValues(args) {
  try {
    return parseArgs({ args, options: OPTIONS }).values;
  } catch (error) {
    throw createUsageError(error.message);
  }
}

function createUsageError(message) {
  return new UsageError(`${message}\n\n${USAGE}`);
}
