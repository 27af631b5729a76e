// Saved attempts, and the words that are most often missed in them.
import type { VerseRange } from '../quran/verseReference';
import type { VerseWord } from './expectedWords';
import type { WordResult } from './score';

export interface MemorizationAttempt extends VerseRange {
  id: string;
  score: number;
  diff: WordResult[];
  /** Epoch milliseconds. */
  createdAt: number;
}

export interface MissedWord extends VerseWord {
  surah: number;
  missCount: number;
}

/** Most missed first. A verse with no correct word was skipped or not reached, so its words are not counted. */
export function rankMissedWords(attempts: MemorizationAttempt[]): MissedWord[] {
  const missedWords = new Map<string, MissedWord>();
  for (const { surah, diff } of attempts) {
    const recitedVerses = new Set(diff.filter(({ status }) => status === 'correct').map(({ verse }) => verse));
    for (const { verse, index, text, status } of diff) {
      if (status === 'correct' || !recitedVerses.has(verse)) continue;
      const key = `${surah}:${verse}:${index}`;
      missedWords.set(key, { surah, verse, index, text, missCount: (missedWords.get(key)?.missCount ?? 0) + 1 });
    }
  }
  return [...missedWords.values()].sort((first, second) => second.missCount - first.missCount);
}
