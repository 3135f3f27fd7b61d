// Usage: npm run content:build [-- CHAPTER_NUMBER...]
import { CHAPTERS, getChapter } from '../../src/data/chapters.js';
import { buildChapters } from './buildChapters.js';

const chapterArguments = process.argv.slice(2);
const invalidArgument = chapterArguments.find((argument) => !getChapter(Number(argument)));
if (invalidArgument !== undefined) {
  console.error(`Expected a chapter number from 1 to ${CHAPTERS.length}, received "${invalidArgument}".`);
  process.exit(2);
}

const chapterNumbers =
  chapterArguments.length > 0 ? chapterArguments.map(Number) : CHAPTERS.map(({ number }) => number);
const errors = buildChapters({
  chapterNumbers,
  sourceDirectory: 'content',
  outputDirectory: 'src/data/verses',
});

if (errors.length > 0) {
  console.error(`${errors.join('\n')}\n\nNo file was written.`);
  process.exit(1);
}
console.log(`Built chapters ${chapterNumbers.join(', ')}.`);
