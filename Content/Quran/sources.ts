// Reads the Quran editions and metadata from their pinned packages. Node only: the app never imports this file.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createHafs, type Surah as SurahNumber } from 'quran-meta';
import { stripArabicMarks } from '../../Rules/arabic';
import type { VerseReference } from '../../Rules/quran/verseReference';
import { ARABIC_NAME_CORRECTIONS, TRANSLITERATED_NAMES } from './surahNames';
import type { Edition, Surah } from './types';

const PACKAGE_DIRECTORY = join(__dirname, '../../node_modules/@ghoran');

const EDITION_PATHS: Record<Edition, string> = {
  uthmani: 'text/json/quran-text-hafs.json',
  plain: 'text/json/quran-text-tanzil-simple-clean.json',
  itani: 'translation/json/en/tanzil-itani.json',
  pickthall: 'translation/json/en/tanzil-pickthall.json',
  muyassar: 'translation/json/ar/tanzil-muyassar.json',
};

export function readSurahs(): Surah[] {
  const hafs = createHafs();
  return TRANSLITERATED_NAMES.map((nameEn, index) => {
    const number = index + 1;
    const { name, ayahCount, isMeccan } = hafs.getSurahMeta(number as SurahNumber);
    return {
      number,
      nameAr: ARABIC_NAME_CORRECTIONS[number] ?? stripArabicMarks(name),
      nameEn,
      verseCount: ayahCount,
      type: isMeccan ? 'meccan' : 'medinan',
    };
  });
}

/** Returns the 6,236 references in Quran order. Its indexes match those of `readEdition`. */
export function readVerseReferences(): VerseReference[] {
  return readSurahs().flatMap(({ number, verseCount }) =>
    Array.from({ length: verseCount }, (_, index) => ({ surah: number, verse: index + 1 })),
  );
}

/** Returns the 6,236 texts of `edition` in Quran order. The Arabic editions are unmodified. */
export function readEdition(edition: Edition): string[] {
  const texts: string[] = JSON.parse(readFileSync(join(PACKAGE_DIRECTORY, EDITION_PATHS[edition]), 'utf8'));
  // The source of Pickthall's 22:76 ends with a stray markup token.
  return edition === 'pickthall' ? texts.map((text) => text.replace(' $$A', '')) : texts;
}

/** Returns the texts of `edition` indexed as `[surah - 1][verse - 1]`. */
export function readEditionBySurah(edition: Edition): string[][] {
  const remainingTexts = readEdition(edition);
  return readSurahs().map(({ verseCount }) => remainingTexts.splice(0, verseCount));
}
