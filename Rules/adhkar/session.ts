// An open adhkar session, and how long it keeps the date on which it began.
import { MINUTE_MS, type IsoDate } from '../dates';
import type { Collection } from './collections';

const IDLE_TIMEOUT_MS = 15 * MINUTE_MS;

export interface DhikrSession {
  collection: Collection;
  /** The date that taps count for. It is the previous date while a session runs past midnight. */
  date: IsoDate;
  /** The device's time zone when `date` was read. */
  timeZone: string;
  /** Null on the completion screen. */
  cardIndex: number | null;
  /** True from the tap that finishes a card until the next card is shown. */
  isAdvancing: boolean;
  lastActivityAt: number;
  /** The remaining count before each tap and reset, oldest first. */
  undoStack: { cardIndex: number; remaining: number }[];
}

/** A clock that was set back by the timeout or more also counts as idle. */
export function isSessionIdle({ lastActivityAt }: DhikrSession, timestamp: number): boolean {
  return Math.abs(timestamp - lastActivityAt) >= IDLE_TIMEOUT_MS;
}
