// Splits text into normalized words.
import { normalizeSearchText } from '../../../Rules/arabic';

export function splitWords(text: string): string[] {
  const withoutPossessives = text.replace(/['’]s\b/gi, '');
  return normalizeSearchText(withoutPossessives).match(/[\p{L}\d]+/gu) ?? [];
}

export function countOccurrences(words: Iterable<string>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return counts;
}
