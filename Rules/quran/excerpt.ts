// Builds the excerpt of a search result, with the matching words marked.
import { createIndexText, type Matcher } from './verseSearch';

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

const MAX_WORD_COUNT = 24;
const LEADING_WORD_COUNT = 6;
const PREVIEW_WORD_COUNT = 12;
const ELLIPSIS: ExcerptSegment = { text: '…', isMatch: false };

function flagMatchingWords(searchedText: string, matchers: Matcher[]): boolean[] {
  // A word that is only punctuation normalizes to a lone space, which the verse's index text does not contain.
  const indexWords = searchedText.split(' ').map((word) => createIndexText(word).trimEnd());
  const indexText = indexWords.join('');
  const ranges = matchers.flatMap((matcher) => matcher(indexText) ?? []);
  let wordEnd = 0;
  return indexWords.map((indexWord) => {
    const wordStart = wordEnd;
    wordEnd += indexWord.length;
    return ranges.some(({ start, end }) => start < wordEnd && end > wordStart);
  });
}

function mergeAdjacentSegments(segments: ExcerptSegment[]): ExcerptSegment[] {
  const mergedSegments: ExcerptSegment[] = [];
  for (const segment of segments) {
    const lastSegment = mergedSegments.at(-1);
    if (lastSegment?.isMatch === segment.isMatch) {
      lastSegment.text += ` ${segment.text}`;
    } else {
      mergedSegments.push({ ...segment });
    }
  }
  return mergedSegments;
}

/**
 * Returns whole words of `displayText` around the first match, as segments to join with spaces. `searchedText` is the
 * same verse in the edition that matched, and must have the same word count.
 */
export function createExcerpt(displayText: string, searchedText: string, matchers: Matcher[]): ExcerptSegment[] {
  const matchFlags = flagMatchingWords(searchedText, matchers);
  const words = displayText.split(' ').map((text, index) => ({ text, isMatch: matchFlags[index] ?? false }));
  const start = Math.max(0, Math.min(matchFlags.indexOf(true) - LEADING_WORD_COUNT, words.length - MAX_WORD_COUNT));
  const end = start + MAX_WORD_COUNT;
  return mergeAdjacentSegments([
    ...(start > 0 ? [ELLIPSIS] : []),
    ...words.slice(start, end),
    ...(end < words.length ? [ELLIPSIS] : []),
  ]);
}

/** Returns the opening words of a verse. Unlike `numberOfLines`, it never cuts a word. */
export function createPreview(text: string): string {
  const words = text.split(' ');
  return words.length > PREVIEW_WORD_COUNT ? `${words.slice(0, PREVIEW_WORD_COUNT).join(' ')}\u00A0…` : text;
}
