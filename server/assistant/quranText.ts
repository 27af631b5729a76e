// The server's own copy of the Quran, from which every verse in an answer is quoted.
import { readEditionBySurah, readSurahs } from '../../Content/Quran/sources';
import type { QuranSource } from '../../Rules/assistant/sources';
import { formatVerseReference, type VerseReference } from '../../Rules/quran/verseReference';

export const SURAHS = readSurahs();

const EDITIONS = {
  uthmani: readEditionBySurah('uthmani'),
  plain: readEditionBySurah('plain'),
  muyassar: readEditionBySurah('muyassar'),
  itani: readEditionBySurah('itani'),
  pickthall: readEditionBySurah('pickthall'),
};

export function getVerseText(edition: keyof typeof EDITIONS, reference: VerseReference): string {
  const text = EDITIONS[edition][reference.surah - 1]?.[reference.verse - 1];
  if (text === undefined) throw new RangeError(`Verse ${formatVerseReference(reference)} does not exist`);
  return text;
}

export function countVerses(surah: number): number {
  return SURAHS[surah - 1]?.verseCount ?? 0;
}

export function isExistingRange({ surah, fromVerse, toVerse }: QuranSource): boolean {
  return fromVerse >= 1 && fromVerse <= toVerse && toVerse <= countVerses(surah);
}

export function listVerses({ surah, fromVerse, toVerse }: QuranSource): VerseReference[] {
  return Array.from({ length: toVerse - fromVerse + 1 }, (_, offset) => ({ surah, verse: fromVerse + offset }));
}
