// Reads and writes the tasbih phrases and the counter.
import type { IsoDate } from '../../Rules/dates';
import { EMPTY_COUNTER, type Counter, type TasbihSession } from '../../Rules/tasbih/counter';
import { DEFAULT_PHRASE_ID, type TasbihPhrase } from '../../Rules/tasbih/phrases';
import type { Sql } from '../../Services/Sql';
import { parseNumberInRange } from '../storedValues';

interface CounterRow {
  selectedId: string;
  tapCount: number;
  lastSessionId: string | null;
}

type SessionDayRow = Omit<TasbihSession, 'count' | 'countsByDate'> & { date: IsoDate; dailyCount: number };

async function loadSession(sql: Sql, sessionId: string): Promise<TasbihSession | null> {
  const rows = await sql.getRows<SessionDayRow>(
    `SELECT session.id, phrase_id AS phraseId, phrase_text AS phraseText, goal,
       started_at AS startedAt, ended_at AS endedAt, date, daily.count AS dailyCount
     FROM tasbih_session AS session JOIN tasbih_daily_count AS daily ON session_id = session.id
     WHERE session.id = ? AND typeof(daily.count) = 'integer' ORDER BY daily.id`,
    [sessionId],
  );
  if (!rows[0]) return null;
  const { id, phraseId, phraseText, goal, startedAt, endedAt } = rows[0];
  const count = rows.reduce((sum, row) => sum + row.dailyCount, 0);
  const countsByDate = Object.fromEntries(rows.map((row) => [row.date, row.dailyCount]));
  return { id, phraseId, phraseText, count, goal, startedAt, endedAt, countsByDate };
}

export async function loadTasbihState(sql: Sql) {
  const phraseRows = await sql.getRows<Omit<TasbihPhrase, 'isPreset'> & { isPreset: number }>(
    'SELECT id, text, is_preset AS isPreset, goal FROM tasbih_phrase ORDER BY rowid',
  );
  const storedPhrases = phraseRows.map((row) => ({ ...row, isPreset: row.isPreset === 1 }));
  const [counterRow] = await sql.getRows<CounterRow>(
    'SELECT selected_id AS selectedId, tap_count AS tapCount, last_session_id AS lastSessionId FROM tasbih_counter',
  );
  if (!counterRow) return { storedPhrases, selectedId: DEFAULT_PHRASE_ID, counter: EMPTY_COUNTER };

  const { selectedId, lastSessionId } = counterRow;
  const lastSession = lastSessionId ? await loadSession(sql, lastSessionId) : null;
  const tapCount = parseNumberInRange(counterRow.tapCount, { min: 0, max: Infinity }, lastSession?.count ?? 0);
  return { storedPhrases, selectedId, counter: { tapCount, sessions: lastSession ? [lastSession] : [] } };
}

export function savePhrase(sql: Sql, { id, text, isPreset, goal }: TasbihPhrase): Promise<void> {
  return sql.runStatement(
    `INSERT INTO tasbih_phrase (id, text, is_preset, goal) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET text = excluded.text, goal = excluded.goal`,
    [id, text, Number(isPreset), goal],
  );
}

export function deletePhrase(sql: Sql, phraseId: string): Promise<void> {
  return sql.runStatement('DELETE FROM tasbih_phrase WHERE id = ?', [phraseId]);
}

export async function saveSession(sql: Sql, session: TasbihSession): Promise<void> {
  const { id, phraseId, phraseText, count, goal, startedAt, endedAt, countsByDate } = session;
  await sql.runStatement(
    `INSERT INTO tasbih_session (id, phrase_id, phrase_text, count, goal, started_at, ended_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       phrase_text = excluded.phrase_text, count = excluded.count, goal = excluded.goal, ended_at = excluded.ended_at`,
    [id, phraseId, phraseText, count, goal, startedAt, endedAt],
  );
  for (const [date, dailyCount] of Object.entries(countsByDate)) {
    await sql.runStatement(
      `INSERT INTO tasbih_daily_count (session_id, date, count) VALUES (?, ?, ?)
       ON CONFLICT (session_id, date) DO UPDATE SET count = excluded.count`,
      [id, date, dailyCount],
    );
  }
}

export function endSession(sql: Sql, sessionId: string, endedAt: number): Promise<void> {
  return sql.runStatement('UPDATE tasbih_session SET ended_at = ? WHERE id = ? AND ended_at IS NULL', [
    endedAt,
    sessionId,
  ]);
}

export function deleteSession(sql: Sql, sessionId: string): Promise<void> {
  return sql.runStatement('DELETE FROM tasbih_session WHERE id = ?', [sessionId]);
}

/** Stores the counter with its last session. Earlier sessions are already stored. */
export async function saveCounter(sql: Sql, selectedId: string, { tapCount, sessions }: Counter): Promise<void> {
  const lastSession = sessions.at(-1);
  if (lastSession) await saveSession(sql, lastSession);
  await sql.runStatement(
    'INSERT OR REPLACE INTO tasbih_counter (id, selected_id, tap_count, last_session_id) VALUES (1, ?, ?, ?)',
    [selectedId, tapCount, lastSession?.id ?? null],
  );
}
