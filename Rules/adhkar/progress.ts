// One day's progress through the cards of a collection.
import type { Collection } from './collections';

export interface CountedCard {
  id: string;
  repeat: number;
}

export interface DayProgress {
  /** Has no entry for a card that was not counted that day. */
  remainingById: Record<string, number>;
  /** A collection stays here even if its cards are reset afterwards. */
  completedCollections: Collection[];
}

export const EMPTY_DAY_PROGRESS: DayProgress = { remainingById: {}, completedCollections: [] };

/** A stored count can exceed `card.repeat` after an update lowers the card's repeat count. */
export function getRemainingCount(card: CountedCard, progress: DayProgress): number {
  return Math.min(progress.remainingById[card.id] ?? card.repeat, card.repeat);
}

export function countFinishedCards(cards: CountedCard[], progress: DayProgress): number {
  return cards.filter((card) => getRemainingCount(card, progress) === 0).length;
}

/** Returns the first unfinished index at or after `startIndex`, wrapping around, or null if all cards are finished. */
export function findUnfinishedIndex(cards: CountedCard[], progress: DayProgress, startIndex = 0): number | null {
  const unfinishedIndexes = cards.flatMap((card, index) => (getRemainingCount(card, progress) > 0 ? index : []));
  return unfinishedIndexes.find((index) => index >= startIndex) ?? unfinishedIndexes[0] ?? null;
}
