import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { compileChapter } from './compileChapter.js';

export function getChapterBaseName(chapterNumber) {
  return `chapter${String(chapterNumber).padStart(2, '0')}`;
}

/** Compiles `chapterNumbers` and returns the error messages. Writes no file unless every chapter is valid. */
export function buildChapters({ chapterNumbers, sourceDirectory, outputDirectory }) {
  const results = chapterNumbers.map((chapterNumber) => {
    const baseName = getChapterBaseName(chapterNumber);
    const sourcePath = path.join(sourceDirectory, `${baseName}.yaml`);
    const { json, errors } = compileChapter(chapterNumber, readFileSync(sourcePath, 'utf8'));
    return {
      json,
      outputPath: path.join(outputDirectory, `${baseName}.json`),
      errors: errors.map((message) => `${sourcePath}: ${message}`),
    };
  });

  const errors = results.flatMap((result) => result.errors);
  if (errors.length === 0) {
    results.forEach(({ outputPath, json }) => writeFileSync(outputPath, json));
  }
  return errors;
}
