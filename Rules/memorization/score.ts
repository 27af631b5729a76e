// The result of a recitation check, and its score.
import type { VerseWord } from './expectedWords';

export type WordStatus = 'correct' | 'wrong' | 'missing';

export interface WordResult extends VerseWord {
  status: WordStatus;
  /** The transcript's text for a word whose status is `wrong`. */
  heard?: string;
  /** Words heard after this one that are neither in the text nor a repeat of it. */
  addedAfter?: string;
}

export type WordCounts = Record<WordStatus | 'added', number>;

export function countWords(diff: WordResult[]): WordCounts {
  const counts = { correct: 0, wrong: 0, missing: 0, added: 0 };
  for (const { status, addedAfter } of diff) {
    counts[status] += 1;
    counts.added += addedAfter?.split(' ').length ?? 0;
  }
  return counts;
}

/** Correct words ÷ expected words × 100. */
export function calculateScore(diff: WordResult[]): number {
  return (countWords(diff).correct / diff.length) * 100;
}

/** Rounds the score for display. A recitation with any wrong, missing or added word shows at most 99. */
export function calculateDisplayScore(diff: WordResult[]): number {
  const { wrong, missing, added } = countWords(diff);
  return wrong + missing + added === 0 ? 100 : Math.min(99, Math.round(calculateScore(diff)));
}
