// The Hijri date and countdown labels.
import { createLocale } from '../../Language/locale';
import { formatCountdown, formatHijriDate, formatRemainingTime } from '../../Language/prayerLabels';
import { MINUTE_MS, SECOND_MS } from '../../Rules/dates';

test.each([
  ['en', '29 Rajab 1448'],
  ['ar', '٢٩ رجب ١٤٤٨'],
] as const)('the Hijri date in %s is "%s"', (language, expected) => {
  expect(formatHijriDate('2027-01-07', 0, createLocale(language, false))).toBe(expected);
});

test.each([
  [5050, 'en', 'in 1:24:10'],
  [5050, 'ar', 'بعد ١:٢٤:١٠'],
  [-1, 'en', 'in 0:00:00'],
] as const)('a countdown of %i seconds in %s is "%s"', (seconds, language, expected) => {
  expect(formatCountdown(seconds * SECOND_MS, createLocale(language, false))).toBe(expected);
});

test.each([
  [84, 'en', 'in 1 h 24 min'],
  [120, 'en', 'in 2 h'],
  [1, 'ar', 'بعد دقيقة'],
  [125, 'ar', 'بعد ساعتين و٥ دقائق'],
] as const)('%i remaining minutes in %s is "%s"', (minutes, language, expected) => {
  expect(formatRemainingTime(minutes * MINUTE_MS, createLocale(language, false))).toBe(expected);
});
