// Reads the tasbih history a page at a time. No query's cost grows with the length of the history.
import { addDays, type IsoDate } from '../../Rules/dates';
import type { Sql } from '../../Services/Sql';

export const HISTORY_PAGE_SIZE = 20;
const CHART_DAY_COUNT = 7;

/** The part of one session that was counted on one date. */
export interface HistoryEntry {
  id: number;
  date: IsoDate;
  dailyCount: number;
  /** The total of all sessions on `date`, including those on other pages. */
  dayTotal: number;
  phraseText: string;
  count: number;
  goal: number;
  endedAt: number | null;
}

export interface DayTotal {
  date: IsoDate;
  total: number;
}

const FIRST_PAGE_CURSOR = { date: '9999-12-31', id: 0 };

async function loadTotalsByDate(sql: Sql, firstDate: IsoDate, lastDate: IsoDate): Promise<Map<IsoDate, number>> {
  const rows = await sql.getRows<DayTotal>(
    'SELECT date, sum(count) AS total FROM tasbih_daily_count WHERE date BETWEEN ? AND ? GROUP BY date',
    [firstDate, lastDate],
  );
  return new Map(rows.map(({ date, total }) => [date, total]));
}

/** Returns the entries that follow `cursor`, the last entry of the previous page, newest first. Skips malformed dates. */
export async function loadHistoryPage(sql: Sql, cursor = FIRST_PAGE_CURSOR): Promise<HistoryEntry[]> {
  const rows = await sql.getRows<Omit<HistoryEntry, 'dayTotal'>>(
    `SELECT daily.id, date, daily.count AS dailyCount, phrase_text AS phraseText, session.count, goal, ended_at AS endedAt
     FROM tasbih_daily_count AS daily JOIN tasbih_session AS session ON session.id = session_id
     WHERE (date, daily.id) < (?, ?) AND date = date(date) ORDER BY date DESC, daily.id DESC LIMIT ?`,
    [cursor.date, cursor.id, HISTORY_PAGE_SIZE],
  );
  const newestRow = rows[0];
  const oldestRow = rows.at(-1);
  if (!newestRow || !oldestRow) return [];
  const totals = await loadTotalsByDate(sql, oldestRow.date, newestRow.date);
  return rows.map((row) => ({ ...row, dayTotal: totals.get(row.date) ?? 0 }));
}

/** Returns a total for each of the seven dates that end with `today`, oldest first. */
export async function loadWeekTotals(sql: Sql, today: IsoDate): Promise<DayTotal[]> {
  const firstDate = addDays(today, 1 - CHART_DAY_COUNT);
  const totals = await loadTotalsByDate(sql, firstDate, today);
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = addDays(firstDate, index);
    return { date, total: totals.get(date) ?? 0 };
  });
}
