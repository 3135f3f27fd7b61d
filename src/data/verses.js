import { parseVerseId } from './verseIds.js';

// Each chapter is required on first use, so start-up evaluates at most one of them.
const CHAPTER_LOADERS = [
  () => require('./verses/chapter01.json'),
  () => require('./verses/chapter02.json'),
  () => require('./verses/chapter03.json'),
  () => require('./verses/chapter04.json'),
  () => require('./verses/chapter05.json'),
  () => require('./verses/chapter06.json'),
  () => require('./verses/chapter07.json'),
  () => require('./verses/chapter08.json'),
  () => require('./verses/chapter09.json'),
  () => require('./verses/chapter10.json'),
  () => require('./verses/chapter11.json'),
  () => require('./verses/chapter12.json'),
  () => require('./verses/chapter13.json'),
  () => require('./verses/chapter14.json'),
  () => require('./verses/chapter15.json'),
  () => require('./verses/chapter16.json'),
  () => require('./verses/chapter17.json'),
  () => require('./verses/chapter18.json'),
];

export function getChapterVerses(chapterNumber) {
  return CHAPTER_LOADERS[chapterNumber - 1]();
}

export function getVerse(verseId) {
  const { chapter, number } = parseVerseId(verseId);
  return getChapterVerses(chapter)[number - 1];
}

export function getMeaning(verse, language) {
  return language === 'hi' ? verse.meaningHi : verse.meaningEn;
}

export function getGloss(word, language) {
  return language === 'hi' ? word.gloss_hi : word.gloss_en;
}
