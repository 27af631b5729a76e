// Loads the texts that the reader shows for one surah, and divides the surah into list rows.
import { getPageRanges } from '../../Content/Quran/divisions';
import { loadSurahTexts } from '../../Content/Quran/editions';
import { getSurah } from '../../Content/Quran/surahs';
import { loadVerses, type Verse } from '../../Content/Quran/verses';
import type { ReaderView, TranslationChoice } from '../../Rules/quran/readerSettings';

/** Each array is indexed by `verse - 1`. A hidden text is null. */
export interface SurahContent {
  verses: Verse[];
  translationTexts: string[] | null;
  tafsirTexts: string[] | null;
}

export type ReaderRow =
  { kind: 'heading' } | { kind: 'verse' | 'page'; firstVerse: number; lastVerse: number } | { kind: 'footer' };

export async function loadSurahContent(
  surah: number,
  translation: TranslationChoice,
  isTafsirVisible: boolean,
): Promise<SurahContent> {
  const [verses, translationTexts, tafsirTexts] = await Promise.all([
    loadVerses(surah),
    translation === 'none' ? null : loadSurahTexts(translation, surah),
    isTafsirVisible ? loadSurahTexts('muyassar', surah) : null,
  ]);
  return { verses, translationTexts, tafsirTexts };
}

export function createReaderRows(surah: number, view: ReaderView): ReaderRow[] {
  const textRows: ReaderRow[] =
    view === 'flowing'
      ? getPageRanges(surah).map(({ firstVerse, lastVerse }) => ({ kind: 'page', firstVerse, lastVerse }))
      : Array.from({ length: getSurah(surah).verseCount }, (_, index) => ({
          kind: 'verse',
          firstVerse: index + 1,
          lastVerse: index + 1,
        }));
  return [{ kind: 'heading' }, ...textRows, { kind: 'footer' }];
}

export function findRowIndex(rows: readonly ReaderRow[], verse: number): number {
  return rows.findIndex((row) => 'lastVerse' in row && row.lastVerse >= verse);
}
