// Verse range labels in the interface language.
import type { VerseRange } from '../Rules/quran/verseReference';
import type { Locale } from './locale';
import { formatSurahName } from './quranLabels';

/** Returns, for example, "Al-Ikhlas 1–4". */
export function formatRangeTitle({ surah, fromVerse, toVerse }: VerseRange, locale: Locale): string {
  const values = { surah: formatSurahName(surah, locale), from: fromVerse, to: toVerse };
  return locale.t(fromVerse === toVerse ? 'memorization.verseTitle' : 'memorization.rangeTitle', values);
}
