// Reads and writes adhkar progress, completions and the streak.
import { isCollection, type Collection } from '../../Rules/adhkar/collections';
import type { DayProgress } from '../../Rules/adhkar/progress';
import type { StreakRun } from '../../Rules/adhkar/streak';
import { addDays, type IsoDate } from '../../Rules/dates';
import type { Sql } from '../../Services/Sql';

export interface DayCompletion {
  date: IsoDate;
  collection: Collection;
}

interface DhikrProgress {
  date: IsoDate;
  itemId: string;
  remaining: number;
}

const RETAINED_PROGRESS_DATE_COUNT = 30;

/** Both dates are inclusive. */
export async function loadCompletions(sql: Sql, firstDate: IsoDate, lastDate: IsoDate): Promise<DayCompletion[]> {
  const rows = await sql.getRows<DayCompletion>(
    'SELECT date, collection FROM day_completion WHERE date BETWEEN ? AND ?',
    [firstDate, lastDate],
  );
  return rows.filter(({ collection }) => isCollection(collection));
}

/**
 * Returns the runs that `calculateStreak` needs: the longest, and those that end yesterday or later.
 * julianday() is null for a malformed date, which skips its run.
 */
export function loadStreakRuns(sql: Sql, today: IsoDate): Promise<StreakRun[]> {
  return sql.getRows<StreakRun>(
    `SELECT first_date AS firstDate, last_date AS lastDate FROM streak_run
     WHERE last_date >= ? AND julianday(first_date) <= julianday(last_date)
     UNION ALL
     SELECT * FROM (SELECT * FROM streak_run ORDER BY julianday(last_date) - julianday(first_date) DESC LIMIT 1)
     WHERE julianday(first_date) <= julianday(last_date)`,
    [addDays(today, -1)],
  );
}

/** Includes yesterday for a session that runs past midnight, and tomorrow so that midnight needs no read. */
export async function loadAdhkarState(sql: Sql, today: IsoDate) {
  const yesterday = addDays(today, -1);
  const tomorrow = addDays(today, 1);
  const progressRows = await sql.getRows<DhikrProgress>(
    `SELECT date, item_id AS itemId, remaining FROM dhikr_progress
     WHERE date BETWEEN ? AND ? AND typeof(remaining) = 'integer'`,
    [yesterday, tomorrow],
  );
  const completions = await loadCompletions(sql, yesterday, tomorrow);

  const progressByDate: Record<IsoDate, DayProgress> = {};
  for (const date of [yesterday, today, tomorrow]) {
    const rowsOfDate = progressRows.filter((row) => row.date === date);
    progressByDate[date] = {
      remainingById: Object.fromEntries(rowsOfDate.map((row) => [row.itemId, row.remaining])),
      completedCollections: completions.filter((row) => row.date === date).map((row) => row.collection),
    };
  }
  return { progressByDate, streakRuns: await loadStreakRuns(sql, today) };
}

export function saveProgress(sql: Sql, { date, itemId, remaining }: DhikrProgress): Promise<void> {
  return sql.runStatement('INSERT OR REPLACE INTO dhikr_progress (date, item_id, remaining) VALUES (?, ?, ?)', [
    date,
    itemId,
    remaining,
  ]);
}

/** Keeps the first completion of a collection on a date. */
export function saveCompletion(sql: Sql, { date, collection }: DayCompletion, completedAt: number): Promise<void> {
  return sql.runStatement(
    'INSERT INTO day_completion (date, collection, completed_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    [date, collection, completedAt],
  );
}

/** Counts dates that have progress, not calendar days, so that a clock set far ahead does not delete the real day. */
export function deleteOldProgress(sql: Sql, today: IsoDate): Promise<void> {
  return sql.runStatement(
    `DELETE FROM dhikr_progress
     WHERE date <= (SELECT DISTINCT date FROM dhikr_progress WHERE date <= ? ORDER BY date DESC LIMIT 1 OFFSET ?)`,
    [today, RETAINED_PROGRESS_DATE_COUNT],
  );
}
