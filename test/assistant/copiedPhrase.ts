// Detects wording that a guide summary copies from the texts it should paraphrase.
import { normalizeSearchText } from '../../Rules/arabic';

/** Shorter matches are usually fixed terms, such as the Arabic for "the last ten nights of Ramadan". */
export const MIN_COPIED_WORD_COUNT = 5;

/** Returns the first `MIN_COPIED_WORD_COUNT` consecutive words of `summary` found in one of `sourceTexts`. */
export function findCopiedPhrase(summary: string, sourceTexts: string[]): string | undefined {
  // Normalization would expand the honorific ligature into four words that nearly every hadith contains.
  const words = normalizeSearchText(summary.replaceAll('ﷺ', '')).split(' ');
  const paddedTexts = sourceTexts.map((text) => ` ${normalizeSearchText(text)} `);
  for (let start = 0; start + MIN_COPIED_WORD_COUNT <= words.length; start++) {
    const phrase = words.slice(start, start + MIN_COPIED_WORD_COUNT).join(' ');
    if (paddedTexts.some((text) => text.includes(` ${phrase} `))) return phrase;
  }
  return undefined;
}
