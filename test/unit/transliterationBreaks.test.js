import { insertTransliterationBreaks } from '../../src/engine/transliterationBreaks.js';

test.each([
  ['gandharvayakṣāsurasiddhasaṅghā', 'gandharvayakṣāsu|rasiddhasaṅghā'],
  ['llokānsamagrānvadanairjvaladbhiḥ', 'llokānsamagrānvada|nairjvaladbhiḥ'],
  ['yogakṣemaṃ vahāmyaham', 'yogakṣemaṃ vahāmyaham'],
])('lets %s wrap as %s', (text, expectedText) => {
  expect(insertTransliterationBreaks(text).replaceAll('\u200b', '|')).toBe(expectedText);
});
