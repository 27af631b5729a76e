// The normalization of typed text and numbers.
import { normalizeSearchText } from '../../Rules/arabic';
import { parseDecimal, parseInteger } from '../../Rules/digits';

test.each([
  ['مَكَّة', 'مكه'],
  ['  الإِسْرَاء ', 'الاسراء'],
  ['الشـــورى', 'الشوري'],
  ['İSTANBUL', 'istanbul'],
  ['São  Paulo', 'sao paulo'],
  ['Tromsø', 'tromso'],
  ["Al-Ma'idah", 'al maidah'],
  ['٣٦', '36'],
])('normalizeSearchText maps %s to %s', (input, expected) => {
  expect(normalizeSearchText(input)).toBe(expected);
});

test.each([
  ['٢', 2],
  [' ۳۳ ', 33],
  ['−5', -5],
  ['10,000', 10000],
  ['١٠٬٠٠٠', 10000],
])('parseInteger reads %s as %d', (input, expected) => {
  expect(parseInteger(input)).toBe(expected);
});

test.each(['', 'ten', '1.000', '1,5', '1e3', '3 3'])('parseInteger rejects "%s"', (input) => {
  expect(parseInteger(input)).toBeNull();
});

test('parseDecimal reads the Arabic decimal separator', () => {
  expect(parseDecimal('١٨٫٥')).toBe(18.5);
});
