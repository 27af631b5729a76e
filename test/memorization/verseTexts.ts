// Reads verses in both spellings from the text package, for tests, checks and benchmarks.
import { readEditionBySurah } from '../../Content/Quran/sources';
import type { VerseSpellings } from '../../Rules/memorization/expectedWords';

const uthmaniBySurah = readEditionBySurah('uthmani');
const plainBySurah = readEditionBySurah('plain');

export function readVerseTexts(surah: number, fromVerse: number, toVerse = fromVerse): VerseSpellings[] {
  return uthmaniBySurah[surah - 1]!.slice(fromVerse - 1, toVerse).map((uthmani, index) => ({
    number: fromVerse + index,
    uthmani,
    plain: plainBySurah[surah - 1]![fromVerse + index - 1]!,
  }));
}

/** Returns the words of a flawless recitation of `verses`, in modern spelling. */
export function createPerfectTranscript(verses: VerseSpellings[]): string[] {
  return verses.flatMap(({ plain }) => plain.match(/[ء-ي]+/g) ?? []);
}
