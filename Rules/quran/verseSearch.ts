// Full-text search over verse texts that were normalized at build time.
import { containsArabic, normalizeSearchText } from '../arabic';
import { toWesternDigits } from '../digits';
import { applyRewrites, type Rewrite } from '../rewrites';

/** `phrase` is exact, `spelling` ignores alefs, hamzas and spaces, and `words` takes the words in any order. */
export type MatchMode = 'phrase' | 'spelling' | 'words';

export interface SearchIndex<Edition> {
  edition: Edition;
  /** The result of `createIndexText` for each verse, in Quran order. */
  texts: readonly string[];
}

export interface VerseMatches<Edition> {
  edition: Edition;
  mode: MatchMode;
  matchers: Matcher[];
  /** Indexes into `SearchIndex.texts`, ascending. */
  verseIndexes: number[];
}

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** Returns the first match in an index text. */
export type Matcher = (indexText: string) => TextRange | null;

const MATCH_MODES: MatchMode[] = ['phrase', 'spelling', 'words'];
const MIN_PHRASE_LENGTH = 2;
const MIN_SPELLING_LETTER_COUNT = 3;
// Alef wasla, dagger alef and the Uthmani sukun, which only text pasted from a mushaf contains.
const UTHMANI_CHARACTERS = /[\u0670\u0671\u06E1]/;

// Words that the editions spell in two ways. The rules apply to normalized text, in which ة is ه and ئ is ي.
const SPELLING_RULES: Rewrite[] = [
  [/((?:^| )[وفبل]*(?:رحم|نعم|امرا|لعن|كلم|سن|بقي|قر|فطر|بين|شجر|جن|ابن|معصي|غياب))ت(?= |$)/g, '$1ه'],
  [/(^| )اي(ذا|نا|نك)(?= |$)/g, '$1اا$2'],
  [/داوود/g, 'داود'],
  [/الزني/g, 'الزنا'],
];

function normalizeVerseText(text: string): string {
  return applyRewrites(normalizeSearchText(text), SPELLING_RULES);
}

/** The leading space lets a matcher find the start of any word, including the first. */
export function createIndexText(text: string): string {
  return ` ${normalizeVerseText(text)}`;
}

export function isUthmaniSpelling(query: string): boolean {
  return UTHMANI_CHARACTERS.test(query);
}

/** An English term matches at the start of a word. An Arabic term matches anywhere, since و, ب and ال are prefixes. */
function createTermMatcher(term: string): Matcher {
  const substring = containsArabic(term) ? term : ` ${term}`;
  return (indexText) => {
    const index = indexText.indexOf(substring);
    const end = index + substring.length;
    return index < 0 ? null : { start: end - term.length, end };
  };
}

/** Matches السموات with السماوات and ياأيها with يا أيها. */
function createSpellingMatchers(phrase: string): Matcher[] {
  const letters = phrase.replace(/[ اء]/g, '');
  if (letters.length < MIN_SPELLING_LETTER_COUNT || /[^ب-ي]/.test(letters)) {
    return [];
  }
  const pattern = new RegExp(letters.split('').join('[ اء]*'));
  return [
    (indexText) => {
      const match = pattern.exec(indexText);
      return match && { start: match.index, end: match.index + match[0].length };
    },
  ];
}

/** A verse matches if every matcher does. The result is empty if `mode` does not apply to `query`. */
function createMatchers(query: string, mode: MatchMode): Matcher[] {
  // No edition contains digits, and a pasted verse often ends with its number.
  const phrase = normalizeVerseText(toWesternDigits(query).replace(/\d/g, ' '));
  if (phrase.length < MIN_PHRASE_LENGTH) {
    return [];
  }
  switch (mode) {
    case 'phrase':
      return [createTermMatcher(phrase)];
    case 'spelling':
      return createSpellingMatchers(phrase);
    case 'words':
      return phrase.includes(' ') ? [...new Set(phrase.split(' '))].map(createTermMatcher) : [];
  }
}

function findVerseIndexes(texts: readonly string[], matchers: Matcher[]): number[] {
  const verseIndexes: number[] = [];
  texts.forEach((text, index) => {
    if (matchers.every((matcher) => matcher(text))) {
      verseIndexes.push(index);
    }
  });
  return verseIndexes;
}

/** Returns the matches of the strictest mode that has any, from the first of `searchIndexes` that has any. */
export function searchVerses<Edition>(
  query: string,
  searchIndexes: SearchIndex<Edition>[],
): VerseMatches<Edition> | null {
  for (const mode of MATCH_MODES) {
    const matchers = createMatchers(query, mode);
    if (matchers.length === 0) {
      continue;
    }
    for (const { edition, texts } of searchIndexes) {
      const verseIndexes = findVerseIndexes(texts, matchers);
      if (verseIndexes.length > 0) {
        return { edition, mode, matchers, verseIndexes };
      }
    }
  }
  return null;
}
