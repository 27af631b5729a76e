// A bookmark, and the rule for its note.
import type { VerseReference } from './verseReference';

export interface Bookmark extends VerseReference {
  id: string;
  note: string | null;
  /** ISO 8601. */
  createdAt: string;
}

export const MAX_NOTE_LENGTH = 500;

/** Counts code points, so an emoji is one character. */
export function isNoteTooLong(note: string): boolean {
  return [...note.trim()].length > MAX_NOTE_LENGTH;
}
