import { openSync } from 'fontkit';
import { CHAPTERS } from '../../../src/data/chapters.js';
import { MOOD_LISTS } from '../../../src/data/moods.js';
import { en } from '../../../src/i18n/en/index.js';
import { hi } from '../../../src/i18n/hi/index.js';
import { hasDevanagari } from '../../../src/theme/textStyle.js';
import { FONT_FAMILIES } from '../../../src/theme/typography.js';
import { ALL_VERSES } from '../../support/allVerses.js';

const FONT_PACKAGES = { latin: 'noto-serif', devanagari: 'noto-serif-devanagari' };

function listStrings(value) {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
}

const bundledStrings = listStrings([ALL_VERSES, CHAPTERS, MOOD_LISTS, en, hi]);

describe.each(Object.keys(FONT_FAMILIES))('%s text', (script) => {
  const strings = bundledStrings.filter((text) => hasDevanagari(text) === (script === 'devanagari'));
  const characters = [...new Set(strings.join('').replaceAll('\n', ''))];

  test.each([...new Set(Object.values(FONT_FAMILIES[script]))])(
    'has a glyph for every character in %s',
    (family) => {
      const weight = family.slice(family.indexOf('_') + 1);
      const font = openSync(
        `node_modules/@expo-google-fonts/${FONT_PACKAGES[script]}/${weight}/${family}.ttf`,
      );

      expect(characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)))).toEqual(
        [],
      );
    },
  );
});
