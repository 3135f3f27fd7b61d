import { getI18n } from '../../src/i18n/getI18n.js';
import { en } from '../../src/i18n/en/index.js';
import {
  formatClockTime,
  formatDuration,
  formatMegabytes,
  formatRelativeDate,
} from '../../src/i18n/formatters.js';
import { hi } from '../../src/i18n/hi/index.js';

function listKeys(resources, prefix = '') {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
  );
}

test('has the same keys in Hindi and English', () => {
  expect(listKeys(hi).sort()).toEqual(listKeys(en).sort());
});

test('chooses plural forms on an engine without Intl.PluralRules', () => {
  const pluralRules = jest.replaceProperty(globalThis, 'Intl', {});
  // A fresh module, because an instance caches its plural rule.
  jest.resetModules();
  const { t } = require('../../src/i18n/getI18n.js').getI18n('en');

  const texts = [1, 5].map((count) => t('dailyPath.dayCount', { count }));
  pluralRules.restore();

  expect(texts).toEqual(['1 day', '5 days']);
});

test.each([
  ['07:30', 'en', '7:30 am'],
  ['00:05', 'en', '12:05 am'],
  ['18:00', 'hi', 'शाम 6:00'],
])('formats the time %s in %s', (time, language, expectedText) => {
  expect(formatClockTime(time, language)).toBe(expectedText);
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-02', '2 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formats the date %s as %s', (date, expectedText) => {
  expect(formatRelativeDate(getI18n('en').t, date, '2027-01-11', 'en')).toBe(expectedText);
});

test.each([
  [0, '0 MB'],
  [1, '0.1 MB'],
  [9_400_000, '9.4 MB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatMegabytes(getI18n('en').t, byteCount)).toBe(expectedText);
});

test('formats a duration as minutes and whole seconds', () => {
  expect(formatDuration(65_900)).toBe('1:05');
});
