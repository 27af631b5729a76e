// Validates the range of verses that the user types for repeat.
import { getSurah } from '../../Content/Quran/surahs';
import { parseInteger } from '../digits';
import { isNumberInRange, type NumberRange } from '../numberRange';
import type { VerseRange } from '../quran/verseReference';

/** The field that is invalid, and the verse numbers that it accepts. */
export interface VerseRangeError extends NumberRange {
  field: 'fromVerse' | 'toVerse';
}

export type VerseRangeResult = { range: VerseRange; error?: undefined } | { range?: undefined; error: VerseRangeError };

export function parseVerseRange(surah: number, fromText: string, toText: string): VerseRangeResult {
  const max = getSurah(surah).verseCount;
  const fromVerse = parseInteger(fromText);
  const toVerse = parseInteger(toText);
  if (!isNumberInRange(fromVerse, { min: 1, max })) return { error: { field: 'fromVerse', min: 1, max } };
  if (!isNumberInRange(toVerse, { min: fromVerse, max })) return { error: { field: 'toVerse', min: fromVerse, max } };
  return { range: { surah, fromVerse, toVerse } };
}
