// Reads and writes adhkar progress, completions and the streak.
import { isCollection, type Collection } from '../../Rules/adhkar/collections';
import type { DayProgress } from '../../Rules/adhkar/progress';
import { getUtcOffsetMs, isRunBroken, type StreakRun } from '../../Rules/adhkar/streak';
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

// julianday() is null for a malformed date, which excludes its run.
const SELECT_VALID_RUNS = `
  SELECT first_date AS firstDate, last_date AS lastDate, day_count AS dayCount,
    (SELECT min(utc_offset_ms) FROM day_completion WHERE date = last_date) AS lastUtcOffsetMs
  FROM streak_run
  WHERE julianday(first_date) <= julianday(last_date) AND typeof(day_count) = 'integer'`;

/** Both dates are inclusive. */
export async function loadCompletions(sql: Sql, firstDate: IsoDate, lastDate: IsoDate): Promise<DayCompletion[]> {
  const rows = await sql.getRows<DayCompletion>(
    'SELECT date, collection FROM day_completion WHERE date BETWEEN ? AND ?',
    [firstDate, lastDate],
  );
  return rows.filter(({ collection }) => isCollection(collection));
}

/** Returns the runs that `calculateStreak` needs: the longest, and those that end two days before `today` or later. */
export function loadStreakRuns(sql: Sql, today: IsoDate): Promise<StreakRun[]> {
  return sql.getRows<StreakRun>(
    `${SELECT_VALID_RUNS} AND last_date >= ?
     UNION ALL
     SELECT * FROM (${SELECT_VALID_RUNS} ORDER BY day_count DESC LIMIT 1)
     ORDER BY lastDate`,
    [addDays(today, -2)],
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

/** Replaces the runs that contain or adjoin the newly completed `date` with one run that includes it. */
async function mergeStreakRuns(sql: Sql, date: IsoDate, timeZone: string): Promise<void> {
  const nextDate = addDays(date, 1);
  const recentRuns = await sql.getRows<StreakRun>(`${SELECT_VALID_RUNS} AND last_date >= ?`, [addDays(date, -2)]);
  const mergedRun = { firstDate: date, lastDate: date, dayCount: 1 };
  for (const run of recentRuns) {
    if (run.firstDate > nextDate || isRunBroken(run, date, timeZone)) continue;
    if (run.firstDate < mergedRun.firstDate) mergedRun.firstDate = run.firstDate;
    if (run.lastDate > mergedRun.lastDate) mergedRun.lastDate = run.lastDate;
    mergedRun.dayCount += run.dayCount;
    await sql.runStatement('DELETE FROM streak_run WHERE first_date = ?', [run.firstDate]);
  }
  await sql.runStatement('INSERT OR REPLACE INTO streak_run (first_date, last_date, day_count) VALUES (?, ?, ?)', [
    mergedRun.firstDate,
    mergedRun.lastDate,
    mergedRun.dayCount,
  ]);
}

/** Keeps the first completion of a collection on a date, and adds a new date to the streak. Must run in a transaction. */
export async function saveCompletion(
  sql: Sql,
  { date, collection, timeZone }: DayCompletion & { timeZone: string },
  completedAt: number,
): Promise<void> {
  const existingRows = await sql.getRows('SELECT 1 FROM day_completion WHERE date = ?', [date]);
  await sql.runStatement(
    `INSERT INTO day_completion (date, collection, completed_at, utc_offset_ms) VALUES (?, ?, ?, ?)
     ON CONFLICT DO NOTHING`,
    [date, collection, completedAt, getUtcOffsetMs(date, timeZone)],
  );
  if (existingRows.length === 0) await mergeStreakRuns(sql, date, timeZone);
}

/** Counts dates that have progress, not calendar days, so that a clock set far ahead does not delete the real day. */
export function deleteOldProgress(sql: Sql, today: IsoDate): Promise<void> {
  return sql.runStatement(
    `DELETE FROM dhikr_progress
     WHERE date <= (SELECT DISTINCT date FROM dhikr_progress WHERE date <= ? ORDER BY date DESC LIMIT 1 OFFSET ?)`,
    [today, RETAINED_PROGRESS_DATE_COUNT],
  );
}
