// The streak: consecutive days on which at least one collection was completed.
import { addDays, DAY_MS, type IsoDate } from '../dates';

/** A maximal sequence of consecutive completed days. Both dates are inclusive. */
export interface StreakRun {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export interface Streak {
  current: number;
  best: number;
}

function countDays({ firstDate, lastDate }: StreakRun): number {
  // Date.parse reads a date without a time as UTC, where every day has the same length.
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
}

/**
 * `runs` must include the longest run and the one that contains today or yesterday. The current run counts whole even
 * if it ends after `today`, so that travelling west into the previous date does not shorten it.
 */
export function calculateStreak(runs: StreakRun[], today: IsoDate): Streak {
  const yesterday = addDays(today, -1);
  const currentRun = runs.find(({ firstDate, lastDate }) => firstDate <= today && lastDate >= yesterday);
  return { current: currentRun ? countDays(currentRun) : 0, best: Math.max(0, ...runs.map(countDays)) };
}
