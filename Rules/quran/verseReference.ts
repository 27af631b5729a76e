// A reference to a verse: its surah number and its verse number, both counted from 1.
export interface VerseReference {
  surah: number;
  verse: number;
}

/** Consecutive verses of one surah. Both bounds are inclusive. */
export interface VerseRange {
  surah: number;
  fromVerse: number;
  toVerse: number;
}

/** Returns the customary notation, such as "2:255". */
export function formatVerseReference({ surah, verse }: VerseReference): string {
  return `${surah}:${verse}`;
}

/** A comparator that sorts references in Quran order. */
export function compareVerseReferences(first: VerseReference, second: VerseReference): number {
  return first.surah - second.surah || first.verse - second.verse;
}

export function isSameVerse(first: VerseReference, second: VerseReference): boolean {
  return compareVerseReferences(first, second) === 0;
}

/** Returns the name of the verse's recitation file, such as "002255.mp3". */
export function formatAudioKey({ surah, verse }: VerseReference): string {
  return `${String(surah).padStart(3, '0')}${String(verse).padStart(3, '0')}.mp3`;
}
