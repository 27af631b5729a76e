// Validates the range of verses that the user types for repeat.
import { getSurah } from '../../Content/Quran/surahs';
import { parseInteger } from '../digits';
import type { VerseRange } from './playlist';

/** The field that is invalid, and the verse numbers that it accepts. */
export interface VerseRangeError {
  field: 'fromVerse' | 'toVerse';
  min: number;
  max: number;
}

export type VerseRangeResult = { range: VerseRange; error?: undefined } | { range?: undefined; error: VerseRangeError };

export function parseVerseRange(surah: number, fromText: string, toText: string): VerseRangeResult {
  const max = getSurah(surah).verseCount;
  const fromVerse = parseInteger(fromText);
  const toVerse = parseInteger(toText);
  if (fromVerse === null || fromVerse < 1 || fromVerse > max) return { error: { field: 'fromVerse', min: 1, max } };
  if (toVerse === null || toVerse < fromVerse || toVerse > max)
    return { error: { field: 'toVerse', min: fromVerse, max } };
  return { range: { surah, fromVerse, toVerse } };
}
