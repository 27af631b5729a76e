// Classifies the text of the Quran search box as a surah number, a verse reference or free text.
import { createNameKey, searchSurahNames, stripSurahWord, type SurahSearchEntry } from './surahSearch';
import type { VerseReference } from './verseReference';

/** The numbers in a query are not checked against the Quran's ranges. */
export type SearchQuery =
  | { kind: 'surahNumber'; surah: number }
  | { kind: 'reference'; reference: VerseReference }
  | { kind: 'text'; surahs: number[] };

// Both patterns apply to normalized text, in which "2:255" and "2:255-257" have become "2 255" and "2 255 257".
const NUMERIC_REFERENCE = /^(\d+) (?:(?:verse|ayah?|ايه|الايه) )?(\d+)(?: \d+)?$/;
const NAMED_REFERENCE = /^(\D+?) (?:(?:verse|ayah?|ايه|الايه) )?(\d+)$/;

const THRONE_VERSE: VerseReference = { surah: 2, verse: 255 };
const THRONE_VERSE_NAMES = [
  'آية الكرسي',
  'الكرسي',
  'Ayat al-Kursi',
  'Ayatul Kursi',
  'Ayat Kursi',
  'Kursi',
  'Throne Verse',
];
const THRONE_VERSE_KEYS = THRONE_VERSE_NAMES.map(createNameKey);

export function parseSearchQuery(query: string, surahEntries: readonly SurahSearchEntry[]): SearchQuery {
  const text = stripSurahWord(query);
  if (/^\d+$/.test(text)) {
    return { kind: 'surahNumber', surah: Number(text) };
  }
  const [, surahDigits, verseDigits] = NUMERIC_REFERENCE.exec(text) ?? [];
  if (surahDigits) {
    return { kind: 'reference', reference: { surah: Number(surahDigits), verse: Number(verseDigits) } };
  }
  const [, surahName = '', namedVerseDigits] = NAMED_REFERENCE.exec(text) ?? [];
  const [namedSurah] = searchSurahNames(surahName, surahEntries);
  if (namedSurah) {
    return { kind: 'reference', reference: { surah: namedSurah, verse: Number(namedVerseDigits) } };
  }
  if (THRONE_VERSE_KEYS.includes(createNameKey(text))) {
    return { kind: 'reference', reference: THRONE_VERSE };
  }
  return { kind: 'text', surahs: searchSurahNames(text, surahEntries) };
}
