// The search of the 99 Names.
import { NAMES } from '../../Content/Names/names';
import { stripArabicMarks } from '../../Rules/arabic';
import { createNameSearch } from '../../Rules/names/search';

const searchNames = createNameSearch(NAMES);

test.each([
  ['rahman', 'Ar-Rahman'],
  ['  AL RAHMAN ', 'Ar-Rahman'],
  ['Rehman', 'Ar-Rahman'],
  ['ar-raheem', 'Ar-Rahim'],
  ['ya wadood', 'Al-Wadud'],
  ['Al-Laṭīf', 'Al-Latif'],
  ['qayoom', 'Al-Qayyum'],
  ['zul jalal', 'Dhul-Jalali wal-Ikram'],
  ['allah', 'Allah'],
  ['الله', 'Allah'],
  ['رزاق', 'Ar-Razzaq'],
  ['يا لطيف', 'Al-Latif'],
  ['الرؤوف', "Ar-Ra'uf"],
  ['الاول', 'Al-Awwal'],
  ['الحى', 'Al-Hayy'],
  ['المومن', "Al-Mu'min"],
  ['provider', 'Ar-Razzaq'],
  ['all-knowing', "Al-'Alim"],
  ['يمحو السيئات', "Al-'Afuww"],
  ['99', 'As-Sabur'],
  ['٦٨', 'As-Samad'],
])('"%s" finds %s first', (query, expectedTransliteration) => {
  expect(searchNames(query)[0]?.transliteration).toBe(expectedTransliteration);
});

test('every Name is the first result for its Arabic, with or without vowel marks', () => {
  for (const name of NAMES) {
    expect(searchNames(name.arabic)[0]).toBe(name);
    expect(searchNames(stripArabicMarks(name.arabic))[0]).toBe(name);
  }
});

test.each(['transliteration', 'meaning', 'meaningAr'] as const)('every Name is found by its %s', (field) => {
  for (const name of NAMES) expect(searchNames(name[field])).toContain(name);
});

test('a blank query lists every Name', () => {
  expect(searchNames('  ')).toHaveLength(99);
});

test.each(['100', '0', 'xyzzy'])('"%s" finds nothing', (query) => {
  expect(searchNames(query)).toEqual([]);
});
