// Runs Quran search queries against the generated indexes, which load on first use.
import { containsArabic } from '../../Rules/arabic';
import { createExcerpt, type ExcerptSegment } from '../../Rules/quran/excerpt';
import type { TranslationChoice } from '../../Rules/quran/readerSettings';
import { parseSearchQuery } from '../../Rules/quran/searchQuery';
import type { VerseReference } from '../../Rules/quran/verseReference';
import {
  isUthmaniSpelling,
  searchVerses,
  type Matcher,
  type SearchIndex,
  type VerseMatches,
} from '../../Rules/quran/verseSearch';
import { loadVerseText } from './editions';
import surahEntries from './generated/search/surahNames.json';
import { findSurah, isValidVerseReference } from './surahs';
import type { SearchEdition } from './types';

export type SearchResult =
  | { kind: 'queryTooLong' }
  | { kind: 'invalidReference'; surah: number }
  | { kind: 'reference'; reference: VerseReference }
  | { kind: 'matches'; surahs: number[]; verseMatches: VerseMatches<SearchEdition> | null };

/** Longer than the longest verse in any edition. */
export const MAX_QUERY_LENGTH = 2000;

const INDEX_IMPORTERS: Record<SearchEdition, () => Promise<{ default: string[] }>> = {
  plain: () => import('./generated/search/plain.json'),
  uthmani: () => import('./generated/search/uthmani.json'),
  itani: () => import('./generated/search/itani.json'),
  pickthall: () => import('./generated/search/pickthall.json'),
};

async function loadSearchIndex(edition: SearchEdition): Promise<SearchIndex<SearchEdition>> {
  return { edition, texts: (await INDEX_IMPORTERS[edition]()).default };
}

/** Loads one index per idle period. A failure is ignored here: `searchQuran` loads the index again and reports it. */
export async function preloadSearchIndexes(): Promise<void> {
  for (const importIndex of Object.values(INDEX_IMPORTERS)) {
    await new Promise((resolve) => requestIdleCallback(resolve));
    await importIndex().catch(() => {});
  }
}

/** Returns the editions in the script of `query`, the most likely one first. */
function getSearchEditions(query: string, translation: TranslationChoice): SearchEdition[] {
  if (containsArabic(query)) {
    return isUthmaniSpelling(query) ? ['uthmani', 'plain'] : ['plain', 'uthmani'];
  }
  return translation === 'pickthall' ? ['pickthall', 'itani'] : ['itani', 'pickthall'];
}

export async function searchQuran(query: string, translation: TranslationChoice): Promise<SearchResult> {
  if (query.length > MAX_QUERY_LENGTH) {
    return { kind: 'queryTooLong' };
  }
  const parsedQuery = parseSearchQuery(query, surahEntries);
  switch (parsedQuery.kind) {
    case 'surahNumber':
      return findSurah(parsedQuery.surah)
        ? { kind: 'matches', surahs: [parsedQuery.surah], verseMatches: null }
        : { kind: 'invalidReference', surah: parsedQuery.surah };
    case 'reference':
      return isValidVerseReference(parsedQuery.reference)
        ? parsedQuery
        : { kind: 'invalidReference', surah: parsedQuery.reference.surah };
    case 'text': {
      const searchIndexes = await Promise.all(getSearchEditions(query, translation).map(loadSearchIndex));
      return { kind: 'matches', surahs: parsedQuery.surahs, verseMatches: searchVerses(query, searchIndexes) };
    }
  }
}

/** Returns the surahs that `query` names or numbers, best match first. */
export function searchSurahs(query: string): number[] {
  const parsedQuery = parseSearchQuery(query, surahEntries);
  if (parsedQuery.kind === 'text') return parsedQuery.surahs;
  const surah = parsedQuery.kind === 'reference' ? parsedQuery.reference.surah : parsedQuery.surah;
  return findSurah(surah) ? [surah] : [];
}

export function isArabicEdition(edition: SearchEdition): edition is 'plain' | 'uthmani' {
  return edition === 'plain' || edition === 'uthmani';
}

/** A match in the plain spelling is displayed in the Uthmani text, whose words correspond one to one. */
export async function loadExcerpt(
  reference: VerseReference,
  edition: SearchEdition,
  matchers: Matcher[],
): Promise<ExcerptSegment[]> {
  const [displayText, searchedText] = await Promise.all([
    loadVerseText(isArabicEdition(edition) ? 'uthmani' : edition, reference),
    loadVerseText(edition, reference),
  ]);
  return createExcerpt(displayText, searchedText, matchers);
}
