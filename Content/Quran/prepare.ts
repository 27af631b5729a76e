// Splits each Quran edition into one JSON file per surah, so that the app loads only the surah on screen.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { readEdition, readEditionBySurah, readSurahs } from './sources';
import type { Edition } from './types';

const OUTPUT_DIRECTORY = 'Content/Quran/generated';
const EDITIONS: Edition[] = ['uthmani', 'plain', 'itani', 'pickthall', 'muyassar'];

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

writeOutputFile('surahs.json', JSON.stringify(readSurahs()));
writeOutputFile('basmala.json', JSON.stringify({ text: readEdition('uthmani')[0] }));
EDITIONS.forEach(writeEdition);
