import * as v from 'valibot';
import { parseDocument } from 'yaml';
import { getChapter } from '../../src/data/chapters.js';
import { countSyllables } from '../../src/engine/devanagari.js';
import { deriveVerse } from './deriveVerse.js';
import { entrySchema } from './entrySchema.js';
import { findPadaLengths } from './padas.js';

function formatFieldPath(issue) {
  const keys = (issue.path ?? []).map(({ key }) => (typeof key === 'number' ? `#${key + 1}` : key));
  return keys.join(' ') || 'entry';
}

function validateEntry(chapterNumber, verseNumber, rawEntry) {
  const verseId = `${chapterNumber}.${verseNumber}`;
  const formatError = (field, message) => `verse ${verseId}, field ${field}: ${message}`;

  const { success, output: entry, issues } = v.safeParse(entrySchema, rawEntry, { abortPipeEarly: true });
  if (!success) {
    return { errors: issues.map((issue) => formatError(formatFieldPath(issue), issue.message)) };
  }
  if (entry.verse !== verseNumber) {
    return { errors: [formatError('verse', `expected ${verseNumber}, received ${entry.verse}`)] };
  }
  if (!findPadaLengths(verseId, entry.lines)) {
    const syllableCounts = entry.lines.map(countSyllables).join(' + ');
    return { errors: [formatError('lines', `${syllableCounts} syllables do not fit the metre`)] };
  }
  return { entry, errors: [] };
}

/** Compiles one chapter's YAML. Returns `{ json, errors }`; `json` is set only when `errors` is empty. */
export function compileChapter(chapterNumber, yamlText) {
  // The parser misreads a list that directly follows a byte order mark.
  const source = yamlText.replace(/^\ufeff/, '');
  const document = parseDocument(source);
  // Later syntax errors are usually consequences of the first.
  const [syntaxError] = document.errors;
  if (syntaxError) {
    const verseNumber = source.slice(0, syntaxError.pos[0]).match(/^- verse:/gm)?.length ?? 1;
    return { errors: [`verse ${chapterNumber}.${verseNumber}: ${syntaxError.message}`] };
  }
  const rawEntries = document.toJS();
  if (!Array.isArray(rawEntries)) {
    return { errors: ['expected a list of verses'] };
  }

  const results = rawEntries.map((rawEntry, index) => validateEntry(chapterNumber, index + 1, rawEntry));
  const errors = results.flatMap((result) => result.errors);
  const { verseCount } = getChapter(chapterNumber);
  if (rawEntries.length !== verseCount) {
    errors.push(`expected ${verseCount} verses, received ${rawEntries.length}`);
  }
  if (errors.length > 0) {
    return { errors };
  }

  // One verse a line keeps a correction to a one-line diff.
  const rows = results.map(({ entry }) => JSON.stringify(deriveVerse(chapterNumber, entry)));
  return { json: `[\n${rows.join(',\n')}\n]\n`, errors };
}
