// The streak: consecutive days on which at least one collection was completed.
import { addDays, getZonedTime, HOUR_MS, type IsoDate } from '../dates';

/** A maximal sequence of consecutive completed days. Both dates are inclusive. */
export interface StreakRun {
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** The number of completed dates, which excludes those skipped at the date line. */
  dayCount: number;
  /** The lowest UTC offset at which a collection was completed on `lastDate`. */
  lastUtcOffsetMs: number;
}

export interface Streak {
  current: number;
  best: number;
}

/** If the UTC offset increases by this much, the shorter route between the two zones is west over the date line. */
const MIN_DATE_LINE_OFFSET_INCREASE_MS = 12 * HOUR_MS;

/** Returns the offset of `timeZone` at 00:00 UTC on `date`, so that it is constant for the whole date. */
export function getUtcOffsetMs(date: IsoDate, timeZone: string): number {
  return getZonedTime(Date.parse(date), timeZone).offset;
}

/** Returns whether a day was missed between `run` and `date`. Crossing the date line westward skips one date. */
export function isRunBroken(run: StreakRun, date: IsoDate, timeZone: string): boolean {
  const offsetIncreaseMs = getUtcOffsetMs(date, timeZone) - run.lastUtcOffsetMs;
  const skippedDateCount = offsetIncreaseMs >= MIN_DATE_LINE_OFFSET_INCREASE_MS ? 1 : 0;
  return run.lastDate < addDays(date, -1 - skippedDateCount);
}

/**
 * `runs` must be in date order, and include the longest run and the latest that starts on or before `today`. The
 * current run counts whole even if it ends after `today`, so that travelling into the previous date does not shorten it.
 */
export function calculateStreak(runs: StreakRun[], today: IsoDate, timeZone: string): Streak {
  const latestRun = runs.findLast(({ firstDate }) => firstDate <= today);
  return {
    current: latestRun && !isRunBroken(latestRun, today, timeZone) ? latestRun.dayCount : 0,
    best: Math.max(0, ...runs.map(({ dayCount }) => dayCount)),
  };
}
