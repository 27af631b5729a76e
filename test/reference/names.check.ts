// Checks the 99 Names against the text of Tirmidhi 3507, and the hadith that the Names page quotes for their number.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { NAMES } from '../../Content/Names/names';
import { stripArabicMarks } from '../../Rules/arabic';
import { readRows } from './referenceFiles';

const referenceDirectory = process.argv[2] ?? '';
const readReference = (path: string) => readFileSync(join(referenceDirectory, path), 'utf8');
const readDataRows = (path: string) => readRows(join(referenceDirectory, path)).slice(1);

/** Removes differences of typography that leave the pronunciation unchanged. */
function normalizeTypography(text: string): string {
  return text
    .normalize('NFC')
    .replaceAll('ى', 'ي')
    .replaceAll('\u0670', '') // dagger alef
    .replaceAll('لا\u064E', 'ل\u064Eا') // fatha typed after the lam-alef ligature
    .replace(/ل\u0652(?=[أإآ])/g, 'ل'); // sukun inside the lam-alef ligature
}

assert.deepEqual(
  NAMES.map((name) => stripArabicMarks(name.arabic)),
  readDataRows('adhkar/names-checklist.tsv').map(([, arabic = '']) => normalizeTypography(arabic)),
);
console.log(`names: ${NAMES.length} of 99 match the checklist in letters and order`);

const citedHadith: { ref: string; arabic: string }[] = JSON.parse(readReference('adhkar/cited-hadith-ar.json'));
const tirmidhiText = normalizeTypography(citedHadith.find(({ ref }) => ref === 'Tirmidhi 3507')?.arabic ?? '');
const vowelledList = normalizeTypography(
  NAMES.slice(1)
    .map((name) => name.arabic)
    .join(' '),
);
assert.ok(tirmidhiText.includes(normalizeTypography(`هُوَ ${NAMES[0]?.arabic} `)), 'Name 1 differs from Tirmidhi 3507');
assert.ok(tirmidhiText.includes(vowelledList), 'The vowel marks of Names 2 to 99 differ from Tirmidhi 3507');
console.log(`names: ${NAMES.length} of 99 match the vowel marks of Tirmidhi 3507`);

const QUOTED_HADITH = 'إن لله تسعة وتسعين اسما مائة إلا واحدا من أحصاها دخل الجنة';
for (const [collection, number] of [
  ['bukhari', '2736'],
  ['muslim', '2677b'],
]) {
  const text = readDataRows(`hadith/${collection}.tsv`).find(([label]) => label === number)?.[1];
  assert.ok(text?.includes(QUOTED_HADITH), `${collection} ${number} does not contain the quoted hadith`);
}
console.log('names: Bukhari 2736 and Muslim 2677 contain the quoted hadith');
