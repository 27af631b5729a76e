// The 30 juz, the 604 pages of the Medina mushaf and the 15 verses of prostration.
import { compareVerseReferences, type VerseReference } from '../../Rules/quran/verseReference';
import divisions from './generated/divisions.json';
import { getSurah } from './surahs';

/** The verses of one surah that are printed on `page`. */
export interface PageRange {
  page: number;
  firstVerse: number;
  lastVerse: number;
}

export const JUZ_STARTS: readonly VerseReference[] = divisions.juzStarts;
export const SAJDA_VERSES: readonly VerseReference[] = divisions.sajdas;

function getDivisionNumber(starts: readonly VerseReference[], reference: VerseReference): number {
  const nextIndex = starts.findIndex((start) => compareVerseReferences(start, reference) > 0);
  return nextIndex < 0 ? starts.length : nextIndex;
}

export function getJuzNumber(reference: VerseReference): number {
  return getDivisionNumber(JUZ_STARTS, reference);
}

export function getPageNumber(reference: VerseReference): number {
  return getDivisionNumber(divisions.pageStarts, reference);
}

export function getPageRanges(surah: number): PageRange[] {
  const firstPage = getPageNumber({ surah, verse: 1 });
  const laterStarts = divisions.pageStarts.filter((start) => start.surah === surah && start.verse > 1);
  const firstVerses = [1, ...laterStarts.map(({ verse }) => verse)];
  return firstVerses.map((firstVerse, index) => {
    const nextFirstVerse = firstVerses[index + 1] ?? getSurah(surah).verseCount + 1;
    return { page: firstPage + index, firstVerse, lastVerse: nextFirstVerse - 1 };
  });
}
