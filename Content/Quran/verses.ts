// Loads the Arabic text of the Quran, one surah at a time.
import { toArabicDigits } from '../../Rules/digits';
import { formatAudioKey } from '../../Rules/quran/verseReference';
import { loadSurahTexts } from './editions';
import basmala from './generated/basmala.json';
import type { Verse } from './types';

export type { Verse };

export const BASMALA = basmala.text;

export async function loadVerses(surah: number): Promise<Verse[]> {
  const texts = await loadSurahTexts('uthmani', surah);
  return texts.map((text, index) => {
    const number = index + 1;
    return { surah, number, text, audioKey: formatAudioKey({ surah, verse: number }) };
  });
}

/** Returns modern spelling without vowel marks, indexed by `verse - 1`. It has no-break spaces and pause marks. */
export function loadPlainVerses(surah: number): Promise<string[]> {
  return loadSurahTexts('plain', surah);
}

/** Returns a no-break space and Arabic-Indic digits, which the Hafs font draws as the end-of-verse ornament. */
export function formatVerseMarker(number: number): string {
  return `\u00A0${toArabicDigits(String(number))}`;
}
