// Loads one surah of a generated edition.
export type SurahImporter = () => Promise<{ default: string[] }>;

/** Returns the texts indexed by `verse - 1`. */
export async function loadSurahTexts(importers: SurahImporter[], surah: number): Promise<string[]> {
  const importSurah = importers[surah - 1];
  if (!importSurah) {
    throw new RangeError(`surah must be an integer from 1 to ${importers.length}, received ${surah}`);
  }
  return (await importSurah()).default;
}
