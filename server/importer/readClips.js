import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { parseVerseId } from '../../src/data/verseIds.js';
import { inspectMp3, skipId3v2Tags } from '../../src/engine/audioCache/mp3.js';
import { countSyllables } from '../../src/engine/devanagari.js';
import { getClipPath, listClipVerseIds } from '../audioDirectory.js';

// src/data/verses.js relies on the bundler's `require`, which an ES module in Node does not have.
const require = createRequire(import.meta.url);

/** Returns `{ verseId, durationMs, syllableCount, audioHash }` for each clip that the app would accept. */
export async function readClips(audioDirectory, voice) {
  const clips = [];
  for (const verseId of await listClipVerseIds(audioDirectory, voice)) {
    const bytes = await readFile(path.join(audioDirectory, getClipPath(voice, verseId)));
    const mp3 = inspectMp3(bytes);
    if (mp3 === null) continue;

    const audioBytes = bytes.subarray(skipId3v2Tags(bytes));
    clips.push({
      verseId,
      durationMs: mp3.durationMs,
      syllableCount: countVerseSyllables(verseId),
      audioHash: createHash('sha256').update(audioBytes).digest('hex'),
    });
  }
  return clips;
}

function countVerseSyllables(verseId) {
  const { chapter, number } = parseVerseId(verseId);
  const verses = require(`../../src/data/verses/chapter${String(chapter).padStart(2, '0')}.json`);
  return countSyllables(verses[number - 1].devanagari);
}
