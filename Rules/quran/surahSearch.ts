// Finds surahs by name, in Arabic, in English or in any usual transliteration.
import { containsArabic, normalizeSearchText } from '../arabic';
import { applyRewrites, type Rewrite } from '../rewrites';

export interface SurahSearchEntry {
  /** The result of `createNameKey` for each Arabic and transliterated name. */
  nameKeys: string[];
  /** Normalized English titles, each with a leading space. */
  titles: string[];
}

const SURAH_WORD = /^(سوره|s(u|oo|ou)ra[ht]?(ul)?|sourate|chapter) /;
const ARTICLE = /^(ال|[aeu]l |[ae](n|r|s|sh|t|d|dh|z) )/;
const MIN_SUBSTRING_LENGTH = 5;
const MIN_CONSONANT_COUNT = 3;

// Applied in order. Each rule merges spellings of one Arabic sound: Yaseen and Ya-Sin, Kausar and Kawthar.
const TRANSLITERATION_RULES: Rewrite[] = [
  [/[ey]/g, 'i'],
  [/[ow]/g, 'u'],
  [/q/g, 'k'],
  [/th/g, 's'],
  [/dh/g, 'z'],
  [/([aiu])\1+/g, '$1'],
  [/(.)\1/g, '$1'],
  [/([ai])h$/, '$1'],
];

/** Normalizes `name` and removes a leading "surah" or "سورة". */
export function stripSurahWord(name: string): string {
  return normalizeSearchText(name).replace(SURAH_WORD, '');
}

export function createNameKey(name: string): string {
  const letters = stripSurahWord(name).replace(/[ ء]/g, '');
  return containsArabic(letters) ? letters : applyRewrites(letters, TRANSLITERATION_RULES);
}

/** Returns `name` as written, without its article, and with an unassimilated one: An-Nas, Nas and Al-Nas. */
function createNameVariants(name: string): string[] {
  const bareName = name.replace(ARTICLE, '');
  return bareName === name || containsArabic(name) ? [name, bareName] : [name, bareName, `al ${bareName}`];
}

export function createSurahSearchEntry(names: string[], englishTitles: string[]): SurahSearchEntry {
  return {
    nameKeys: [...new Set(names.map(normalizeSearchText).flatMap(createNameVariants).map(createNameKey))],
    titles: englishTitles.map((title) => ` ${normalizeSearchText(title)}`),
  };
}

/** Keeps the first letter, which may stand for a consonant (Yusuf). */
function stripVowels(key: string): string {
  return key.slice(0, 1) + key.slice(1).replace(/[aiu]/g, '');
}

/** Returns surah numbers, best match first. `entries` is in surah order. */
export function searchSurahNames(query: string, entries: readonly SurahSearchEntry[]): number[] {
  const name = stripSurahWord(query);
  const queryKey = createNameKey(name);
  const bareQueryKey = createNameKey(name.replace(ARTICLE, ''));
  const titleQuery = ` ${name.replace(/^the /, '')}`;
  if (queryKey === '') {
    return [];
  }
  const findSurahs = (field: keyof SurahSearchEntry, isMatch: (value: string) => boolean) =>
    entries.flatMap((entry, index) => (entry[field].some(isMatch) ? [index + 1] : []));

  const surahs = new Set([
    ...findSurahs('nameKeys', (key) => key === queryKey),
    ...findSurahs('nameKeys', (key) => key === bareQueryKey),
    ...findSurahs('nameKeys', (key) => key.startsWith(queryKey)),
    ...findSurahs('nameKeys', (key) => bareQueryKey.length >= MIN_SUBSTRING_LENGTH && key.includes(bareQueryKey)),
    ...findSurahs('titles', (title) => title.includes(titleQuery)),
  ]);
  if (surahs.size > 0) {
    return [...surahs];
  }
  // Vowels vary the most between transliterations: Rehman, Baqra, Mohammed.
  const consonants = stripVowels(bareQueryKey);
  return findSurahs('nameKeys', (key) => consonants.length >= MIN_CONSONANT_COUNT && stripVowels(key) === consonants);
}
