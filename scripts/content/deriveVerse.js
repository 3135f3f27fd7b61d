import Sanscript from '@indic-transliteration/sanscript';
import { splitPadas } from './padas.js';

const PADA_ENDINGS = ['', '\u00a0।', '', '\u00a0॥'];

function transliterateToIast(devanagari) {
  // Sanscript writes the candrabindu as "~" and the avagraha as a straight apostrophe.
  return Sanscript.t(devanagari, 'devanagari', 'iast').replaceAll('~', 'm\u0310').replaceAll("'", '’');
}

function deriveWord({ iast, english, hindi }) {
  return {
    sa: iast,
    devanagari: Sanscript.t(iast, 'iast', 'devanagari'),
    gloss_en: english,
    gloss_hi: hindi,
  };
}

/** Turns a validated content entry into the Verse that the app bundles. */
export function deriveVerse(chapterNumber, entry) {
  const id = `${chapterNumber}.${entry.verse}`;
  return {
    id,
    chapter: chapterNumber,
    number: entry.verse,
    speaker: entry.speaker,
    firstLineSpeaker: entry.firstLineSpeaker,
    lines: entry.lines,
    devanagari: `${entry.lines[0]} ।\n${entry.lines[1]} ॥`,
    transliteration: entry.lines.map(transliterateToIast).join('\n'),
    padas: splitPadas(id, entry.lines).map((pada, index) => ({
      devanagari: pada + PADA_ENDINGS[index],
      iast: transliterateToIast(pada),
    })),
    meaningEn: entry.en,
    meaningHi: entry.hi,
    words: entry.words.map(deriveWord),
  };
}
