// Loads any edition of the Quran, one surah at a time.
import type { VerseReference } from '../../Rules/quran/verseReference';
import itani from './generated/itani/importers';
import muyassar from './generated/muyassar/importers';
import pickthall from './generated/pickthall/importers';
import plain from './generated/plain/importers';
import uthmani from './generated/uthmani/importers';
import type { Edition } from './types';

type SurahImporter = () => Promise<{ default: string[] }>;

const IMPORTERS: Record<Edition, SurahImporter[]> = { uthmani, plain, itani, pickthall, muyassar };

/** Returns the texts of `surah`, indexed by `verse - 1`. */
export async function loadSurahTexts(edition: Edition, surah: number): Promise<string[]> {
  const importSurah = IMPORTERS[edition][surah - 1];
  if (!importSurah) {
    throw new RangeError(`surah must be an integer from 1 to 114, received ${surah}`);
  }
  return (await importSurah()).default;
}

export async function loadVerseText(edition: Edition, { surah, verse }: VerseReference): Promise<string> {
  const texts = await loadSurahTexts(edition, surah);
  const text = texts[verse - 1];
  if (text === undefined) {
    throw new RangeError(`verse must be an integer from 1 to ${texts.length} in surah ${surah}, received ${verse}`);
  }
  return text;
}
