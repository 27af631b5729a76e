// The verse range of a recitation, and whether it fits one recording.
import type { VerseRange } from '../quran/verseReference';
import type { VerseSpellings } from './expectedWords';

/** A range whose missing bounds `resolveRange` fills in. */
export type RangeRequest = Pick<VerseRange, 'surah'> & Partial<VerseRange>;

export const MAX_RECORDING_SECONDS = 120;

const DEFAULT_RANGE_SECONDS = 45;
// The median of 53 phone and learner recordings. Studio reciters take about 0.39 s.
const SECONDS_PER_LETTER = 0.23;

export function estimateRecitationSeconds(verses: VerseSpellings[]): number {
  const letterCount = verses.reduce((count, { plain }) => count + plain.replace(/[^ء-ي]/g, '').length, 0);
  return letterCount * SECONDS_PER_LETTER;
}

/** Returns the last verse that a recitation from `fromVerse` completes in `limitSeconds`, and at least `fromVerse`. */
export function findLastVerseWithin(surahVerses: VerseSpellings[], fromVerse: number, limitSeconds: number): number {
  let elapsedSeconds = 0;
  for (const verse of surahVerses.slice(fromVerse - 1)) {
    elapsedSeconds += estimateRecitationSeconds([verse]);
    if (elapsedSeconds > limitSeconds) return Math.max(fromVerse, verse.number - 1);
  }
  return surahVerses.length;
}

/** Clamps the requested verses to the surah. A missing or non-integer bound gets its default. */
export function resolveRange(surah: number, surahVerses: VerseSpellings[], from?: number, to?: number): VerseRange {
  const clampVerse = (verse: number | undefined, minimum: number) =>
    verse !== undefined && Number.isInteger(verse) ? Math.min(Math.max(verse, minimum), surahVerses.length) : undefined;
  const fromVerse = clampVerse(from, 1) ?? 1;
  const toVerse = clampVerse(to, fromVerse) ?? findLastVerseWithin(surahVerses, fromVerse, DEFAULT_RANGE_SECONDS);
  return { surah, fromVerse, toVerse };
}

export function sliceVerses(surahVerses: VerseSpellings[], { fromVerse, toVerse }: VerseRange): VerseSpellings[] {
  return surahVerses.slice(fromVerse - 1, toVerse);
}

/** Returns a string that identifies `range`, such as "112:1-4". */
export function getRangeKey({ surah, fromVerse, toVerse }: VerseRange): string {
  return `${surah}:${fromVerse}-${toVerse}`;
}
