// The 114 surahs, without their text.
import type { VerseReference } from '../../Rules/quran/verseReference';
import surahs from './generated/surahs.json';
import type { Surah } from './types';

export type { Surah };

export const SURAHS = surahs as readonly Surah[];

/** Returns undefined unless `number` is an integer from 1 to 114. */
export function findSurah(number: number): Surah | undefined {
  return SURAHS[number - 1];
}

export function getSurah(number: number): Surah {
  const surah = findSurah(number);
  if (!surah) {
    throw new RangeError(`Surah number must be an integer from 1 to ${SURAHS.length}, received ${number}`);
  }
  return surah;
}

export function isValidVerseReference({ surah, verse }: VerseReference): boolean {
  const verseCount = findSurah(surah)?.verseCount ?? 0;
  return Number.isInteger(verse) && verse >= 1 && verse <= verseCount;
}

/** The basmala is verse 1 of Al-Fatihah, and At-Tawbah has none. It precedes verse 1 of every other surah. */
export function hasBasmalaHeading(surah: number): boolean {
  return surah !== 1 && surah !== 9;
}

/** Converts an index into the 6,236 verses, counted from 0, to a reference. */
export function getVerseReference(verseIndex: number): VerseReference {
  let verse = verseIndex + 1;
  for (const { number, verseCount } of SURAHS) {
    if (verse <= verseCount) {
      return { surah: number, verse };
    }
    verse -= verseCount;
  }
  throw new RangeError(`verseIndex must be less than 6236, received ${verseIndex}`);
}
