// Decides when a look-up becomes reading, and which former positions stay available as recent ones.
import { isSameVerse, type VerseReference } from './verseReference';

export const MAX_RECENT_POSITIONS = 8;
// Seeking around one surah must not evict the positions in other surahs.
const MAX_RECENT_POSITIONS_PER_SURAH = 3;
const CONTEXT_VERSE_COUNT = 3;

/** Scrolling back a few verses for context is still part of the look-up. */
export function hasReadBeyondLookup(lookupVerse: number, verse: number): boolean {
  return verse > lookupVerse || verse < lookupVerse - CONTEXT_VERSE_COUNT;
}

function isAdjacentVerse(origin: VerseReference, destination: VerseReference, originVerseCount: number): boolean {
  if (origin.surah === destination.surah) {
    return Math.abs(destination.verse - origin.verse) <= 1;
  }
  return origin.verse === originVerseCount && isSameVerse(destination, { surah: origin.surah + 1, verse: 1 });
}

/** Returns the recent positions, newest first, after the position has moved from `origin` to `destination`. */
export function updateRecentPositions(
  recentPositions: readonly VerseReference[],
  origin: VerseReference,
  destination: VerseReference,
  originVerseCount: number,
): VerseReference[] {
  const otherPositions = recentPositions.filter(
    (position) => !isSameVerse(position, origin) && !isSameVerse(position, destination),
  );
  // The surah list already opens verse 1 with one tap.
  if (origin.verse === 1 || isAdjacentVerse(origin, destination, originVerseCount)) {
    return otherPositions;
  }
  const positions = [{ surah: origin.surah, verse: origin.verse }, ...otherPositions];
  const evictedPosition = positions.filter(({ surah }) => surah === origin.surah)[MAX_RECENT_POSITIONS_PER_SURAH];
  return positions.filter((position) => position !== evictedPosition).slice(0, MAX_RECENT_POSITIONS);
}
