// A cited source and its string form, such as "Quran 2:183-185" or "Bukhari 1933".
import type { VerseRange } from '../quran/verseReference';

export interface QuranSource extends VerseRange {
  collection: 'Quran';
}

export interface HadithSource {
  collection: 'Bukhari' | 'Muslim';
  number: number;
}

export type Source = QuranSource | HadithSource;

export function createQuranSource(surah: number, fromVerse: number, toVerse = fromVerse): QuranSource {
  return { collection: 'Quran', surah, fromVerse, toVerse };
}

export function formatSource(source: Source): string {
  if (source.collection !== 'Quran') return `${source.collection} ${source.number}`;
  const rangeEnd = source.toVerse === source.fromVerse ? '' : `-${source.toVerse}`;
  return `Quran ${source.surah}:${source.fromVerse}${rangeEnd}`;
}

/** Returns null if `text` is not in the form that `formatSource` writes. Does not check that the source exists. */
export function parseSource(text: string): Source | null {
  const [, surah, fromVerse, toVerse = fromVerse] = /^Quran (\d+):(\d+)(?:-(\d+))?$/.exec(text) ?? [];
  if (surah) return createQuranSource(Number(surah), Number(fromVerse), Number(toVerse));
  const [, collection, number] = /^(\w+) (\d+)$/.exec(text) ?? [];
  return collection === 'Bukhari' || collection === 'Muslim' ? { collection, number: Number(number) } : null;
}
