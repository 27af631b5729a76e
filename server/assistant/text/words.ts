// Splits text into normalized words.
import { normalizeSearchText } from '../../../Rules/arabic';

export function splitWords(text: string): string[] {
  const withoutPossessives = text.replace(/['’]s\b/gi, '');
  return normalizeSearchText(withoutPossessives).match(/[\p{L}\d]+/gu) ?? [];
}

export function countOccurrences<Item>(items: Item[]): Map<Item, number> {
  const counts = new Map<Item, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return counts;
}
