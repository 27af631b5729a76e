// Compares all 6,236 bundled verses with the King Fahd Complex's and Tanzil's texts, and searches for each of theirs.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { searchQuran } from '../../Content/Quran/search';
import { readEdition, readVerseReferences } from '../../Content/Quran/sources';
import { hasBasmalaHeading, SURAHS } from '../../Content/Quran/surahs';
import { loadVerses } from '../../Content/Quran/verses';
import { toStandardEncoding } from '../../Rules/quran/standardEncoding';
import { formatVerseReference } from '../../Rules/quran/verseReference';
import { createIndexText, searchVerses } from '../../Rules/quran/verseSearch';

interface KingFahdVerse {
  sora: number;
  sora_name_en: string;
  sora_name_ar: string;
  aya_no: number;
  aya_text: string;
  aya_text_emlaey: string;
}

const BASMALA_WORD_COUNT = 4;
const MIN_MODERN_SPELLING_RECALL = 0.995;

const referenceDirectory = process.argv[2];
assert(referenceDirectory, 'Usage: quran.check.ts REFERENCE_DIRECTORY');
const quranDirectory = join(referenceDirectory, 'quran');
const references = readVerseReferences().map(formatVerseReference);

function readKingFahdVerses(): KingFahdVerse[] {
  return JSON.parse(readFileSync(join(quranDirectory, 'kfgqpc-hafsData_v18.json'), 'utf8').trim());
}

/** Tanzil prefixes the basmala to verse 1. */
function readTanzilTexts(): string[] {
  const content = readFileSync(join(quranDirectory, 'tanzil-uthmani-1.1.txt'), 'utf8');
  return [...content.matchAll(/^(\d+)\|(\d+)\|(.+)$/gm)].map(([, surah, verse, text = '']) =>
    verse === '1' && hasBasmalaHeading(Number(surah)) ? text.split(' ').slice(BASMALA_WORD_COUNT).join(' ') : text,
  );
}

function normalizeSpacing(text: string): string {
  return text
    .replace(/\s*[٠-٩]+\s*$/, '')
    .replaceAll('\u0640', '')
    .replace(/\s/g, ' ');
}

/** Hamza is excluded: Tanzil encodes it as a mark or as a letter in different words. It also writes final ي as ى. */
function extractLetters(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[^\u0627-\u063A\u0641-\u064A\u0671]/g, '')
    .replaceAll('ى', 'ي');
}

/** Tanween, sukun and the silent-letter sign. Before a small meem, only Tanzil writes the vowel as a tanween. */
function extractConvertedMarks(text: string): string {
  return (text.match(/[\u064B-\u064D](?![\u06E2\u06ED])|\u0652|\u06DF/g) ?? []).join('');
}

function checkEquality(label: string, actual: string[], expected: string[], normalize: (text: string) => string): void {
  assert.deepEqual([actual.length, expected.length], [references.length, references.length]);
  const mismatches = references.filter(
    (_, index) => normalize(actual[index] ?? '') !== normalize(expected[index] ?? ''),
  );
  console.log(`Quran text, ${label}: ${references.length - mismatches.length} of ${references.length} verses equal`);
  assert.deepEqual(mismatches, []);
}

function checkSearchRecall(label: string, queries: string[], minRecall: number): void {
  const editions = [readEdition('plain'), readEdition('uthmani')];
  const foundCount = queries.filter((query, index) => {
    const searchIndexes = editions.map((texts, edition) => ({ edition, texts: [createIndexText(texts[index] ?? '')] }));
    return searchVerses(query, searchIndexes) !== null;
  }).length;
  console.log(`Quran search, ${label}: ${foundCount} of ${references.length} pasted verses match`);
  assert(foundCount >= minRecall * references.length);
}

async function checkSurahNames(kingFahdVerses: KingFahdVerse[]): Promise<void> {
  for (const { sora, sora_name_ar, sora_name_en } of kingFahdVerses.filter(({ aya_no }) => aya_no === 1)) {
    for (const name of [sora_name_ar, sora_name_en]) {
      const result = await searchQuran(name, 'itani');
      assert.equal(result.kind === 'matches' && result.surahs[0], sora, name);
    }
  }
  console.log('Quran search, King Fahd Complex surah names: all rank their surah first, in both scripts');
}

async function runChecks(): Promise<void> {
  const verses = (await Promise.all(SURAHS.map(({ number }) => loadVerses(number)))).flat();
  const texts = verses.map(({ text }) => text);
  const kingFahdVerses = readKingFahdVerses();
  const kingFahdTexts = kingFahdVerses.map(({ aya_text }) => aya_text);
  const modernTexts = kingFahdVerses.map(({ aya_text_emlaey }) => aya_text_emlaey);
  const tanzilTexts = readTanzilTexts();

  checkEquality('King Fahd Complex, letters and marks', texts, kingFahdTexts, normalizeSpacing);
  checkEquality('Tanzil, letters', texts, tanzilTexts, extractLetters);
  checkEquality(
    'Tanzil, marks converted for the clipboard',
    texts.map(toStandardEncoding),
    tanzilTexts,
    extractConvertedMarks,
  );
  checkSearchRecall('King Fahd Complex', kingFahdTexts, 1);
  checkSearchRecall('Tanzil', tanzilTexts, 1);
  checkSearchRecall('modern spelling', modernTexts, MIN_MODERN_SPELLING_RECALL);
  await checkSurahNames(kingFahdVerses);
}

void runChecks();
