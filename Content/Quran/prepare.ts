// Generates the bundled Quran data: one JSON file per surah and edition, the search indexes and the divisions.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createHafs, surahNamesEn } from 'quran-meta';
import { createSurahSearchEntry } from '../../Rules/quran/surahSearch';
import { createIndexText } from '../../Rules/quran/verseSearch';
import { readEdition, readEditionBySurah, readSurahs, readVerseReferences } from './sources';
import { ALTERNATIVE_NAMES, ALTERNATIVE_TITLES } from './surahNames';
import type { Edition, SearchEdition } from './types';

const OUTPUT_DIRECTORY = 'Content/Quran/generated';
const EDITIONS: Edition[] = ['uthmani', 'plain', 'itani', 'pickthall', 'muyassar'];
const SEARCH_EDITIONS: SearchEdition[] = ['uthmani', 'plain', 'itani', 'pickthall'];

function writeOutputFile(relativePath: string, content: string): void {
  const path = join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

/** Metro resolves only literal import() paths, so each edition also gets a module that lists its 114 importers. */
function writeEdition(edition: Edition): void {
  const surahTexts = readEditionBySurah(edition);
  surahTexts.forEach((texts, index) => writeOutputFile(`${edition}/${index + 1}.json`, JSON.stringify(texts)));
  const importers = surahTexts.map((_, index) => `  () => import('./${index + 1}.json'),\n`);
  writeOutputFile(`${edition}/importers.ts`, `export default [\n${importers.join('')}];\n`);
}

/** Normalizing an edition takes too long without a JIT, so it is done here. */
function writeSearchIndex(edition: SearchEdition): void {
  writeOutputFile(`search/${edition}.json`, JSON.stringify(readEdition(edition).map(createIndexText)));
}

function writeSurahSearchEntries(): void {
  const entries = readSurahs().map(({ number, nameAr, nameEn }) => {
    const [transliteration, title] = surahNamesEn[number] as [string, string];
    const names = [nameAr, nameEn, transliteration, ...(ALTERNATIVE_NAMES[number] ?? [])];
    return createSurahSearchEntry(names, [title, ...(ALTERNATIVE_TITLES[number] ?? [])]);
  });
  writeOutputFile('search/surahNames.json', JSON.stringify(entries));
}

function writeDivisions(): void {
  const hafs = createHafs();
  const references = readVerseReferences();
  const divisions = {
    juzStarts: references.filter((_, index) => hafs.getAyahMeta(index + 1).isStartOfJuz),
    pageStarts: references.filter((_, index) => hafs.getAyahMeta(index + 1).isStartOfPage),
    sajdas: references.filter((_, index) => hafs.getAyahMeta(index + 1).isSajdahAyah),
  };
  writeOutputFile('divisions.json', JSON.stringify(divisions));
}

writeOutputFile('surahs.json', JSON.stringify(readSurahs()));
writeOutputFile('basmala.json', JSON.stringify({ text: readEdition('uthmani')[0] }));
EDITIONS.forEach(writeEdition);
SEARCH_EDITIONS.forEach(writeSearchIndex);
writeSurahSearchEntries();
writeDivisions();
