// Finds Names by number, Arabic, transliteration or meaning.
import type { Name } from '../../Content/Names/names';
import { normalizeSearchText } from '../arabic';
import { parseInteger } from '../digits';
import { createSurahSearchEntry as createSearchEntry, searchSurahNames as searchEntries } from '../quran/surahSearch';

// People often know a Name from supplication: "Ya Rahman".
const VOCATIVE = /^(ya|يا) /;
const ARABIC_PREFIX = /^(وال|بال|لل|ال)/;

function createMeaningWords(name: Name): string[] {
  const words = normalizeSearchText(`${name.meaning} ${name.meaningAr}`).split(' ');
  return [...words, ...words.map((word) => word.replace(ARABIC_PREFIX, ''))];
}

/** Indexes `names`, which must be in number order. The search lists matches by Name before matches by meaning. */
export function createNameSearch(names: readonly Name[]): (query: string) => readonly Name[] {
  // A hamza before waw has two accepted spellings: الرءوف and الرؤوف.
  const entries = names.map((name) =>
    createSearchEntry([name.arabic, name.arabic.replace('ء', 'ؤ'), name.transliteration], []),
  );
  const meaningWordsByName = names.map(createMeaningWords);

  return function searchNames(query) {
    const number = parseInteger(query);
    if (number !== null) return names.filter((name) => name.number === number);
    const text = normalizeSearchText(query).replace(VOCATIVE, '');
    if (text === '') return names;

    const nameMatches = searchEntries(text, entries).flatMap((nameNumber) => names[nameNumber - 1] ?? []);
    const meaningMatches = names.filter((_, index) =>
      text.split(' ').every((queryWord) => meaningWordsByName[index]?.some((word) => word.startsWith(queryWord))),
    );
    return [...new Set([...nameMatches, ...meaningMatches])];
  };
}
