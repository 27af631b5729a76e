// Interpolation, and number and date formatting, in both languages.
import { ar } from '../../Language/ar';
import { en } from '../../Language/en';
import { createLocale } from '../../Language/locale';

const arabic = createLocale('ar', false);
const english = createLocale('en', false);

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

test('an interpolated number takes Arabic-Indic digits', () => {
  expect(arabic.t('more.settings.fontPercent', { percent: 120 })).toBe('١٢٠٪');
});

test('interpolated text is not interpreted', () => {
  const version = '<b>$t(common.back) {{version}} 1';
  expect(english.t('more.about.version', { version })).toBe(`Version ${version}`);
});

test('numbers are grouped as each language writes them', () => {
  expect([english.formatNumber(12870.5), arabic.formatNumber(12870.5)]).toEqual(['12,870.5', '١٢٨٧٠٫٥']);
});

test.each([
  [english, '12:05 AM'],
  [arabic, '١٢:٠٥ ص'],
  [createLocale('en', true), '00:05'],
])('a time after midnight is formatted in the given zone (%#)', (locale, expected) => {
  expect(locale.formatTime(Date.parse('2027-01-07T22:05:00Z'), 'Africa/Cairo')).toBe(expected);
});

test('a date in Arabic is Gregorian with Arabic-Indic digits', () => {
  expect(arabic.formatDate('2027-01-08', { day: 'numeric', month: 'long' })).toBe('٨ يناير');
});

test('no Arabic string is an untranslated English sentence', () => {
  const englishStrings = new Map(flattenStrings(en));
  const untranslated = flattenStrings(ar).filter(
    ([key, text]) => text === englishStrings.get(key) && /[a-z]/.test(text.replace(/{{\w+}}/g, '')),
  );
  expect(untranslated).toEqual([]);
});
