// Loads a surah in the two spellings that memorization needs.
import type { VerseSpellings } from '../../Rules/memorization/expectedWords';
import { loadPlainVerses, loadVerses } from './verses';

export async function loadVerseTexts(surah: number): Promise<VerseSpellings[]> {
  const [verses, plainTexts] = await Promise.all([loadVerses(surah), loadPlainVerses(surah)]);
  return verses.map(({ number, text }, index) => ({ number, uthmani: text, plain: plainTexts[index] ?? '' }));
}
