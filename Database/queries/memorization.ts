// Reads and writes memorization attempts.
import { isValidVerseReference } from '../../Content/Quran/surahs';
import type { MemorizationAttempt } from '../../Rules/memorization/history';
import { calculateDisplayScore } from '../../Rules/memorization/score';
import type { VerseRange } from '../../Rules/quran/verseReference';
import type { Sql } from '../../Services/Sql';

export interface RangeSummary extends VerseRange {
  attemptCount: number;
  bestScore: number;
  /** The display scores of the latest attempts, newest first. */
  recentScores: number[];
  lastAttemptAt: number;
}

const RANGE_COLUMNS = 'surah, from_verse AS fromVerse, to_verse AS toVerse';
const RECENT_SCORE_COUNT = 5;

function isValidRange({ surah, fromVerse, toVerse }: VerseRange): boolean {
  return [fromVerse, toVerse].every((verse) => isValidVerseReference({ surah, verse }));
}

export function saveAttempt(sql: Sql, attempt: MemorizationAttempt): Promise<void> {
  const { id, surah, fromVerse, toVerse, score, diff, createdAt } = attempt;
  return sql.runStatement(
    `INSERT INTO memorization_attempt (id, surah, from_verse, to_verse, score, display_score, created_at, diff)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, surah, fromVerse, toVerse, score, calculateDisplayScore(diff), createdAt, JSON.stringify(diff)],
  );
}

/** Newest first. Skips an attempt whose `diff` is not a JSON array, or whose range refers to no verse. */
export async function loadRecentAttempts(sql: Sql, limit: number): Promise<MemorizationAttempt[]> {
  const rows = await sql.getRows<Omit<MemorizationAttempt, 'diff'> & { diff: string }>(
    `SELECT id, ${RANGE_COLUMNS}, score, diff, created_at AS createdAt
     FROM memorization_attempt WHERE json_valid(diff) AND diff LIKE '[%' ORDER BY created_at DESC LIMIT ?`,
    [limit],
  );
  return rows.filter(isValidRange).map((row) => ({ ...row, diff: JSON.parse(row.diff) }));
}

/** The most recently attempted range first. */
export async function loadRangeSummaries(sql: Sql, limit: number): Promise<RangeSummary[]> {
  const rows = await sql.getRows<Omit<RangeSummary, 'recentScores'> & { recentScores: string }>(
    `SELECT *, (
       SELECT group_concat(display_score ORDER BY created_at DESC) FROM (
         SELECT display_score, created_at FROM memorization_attempt
         WHERE surah = summary.surah AND from_verse = summary.fromVerse AND to_verse = summary.toVerse
         ORDER BY created_at DESC LIMIT ?
       )
     ) AS recentScores
     FROM (
       SELECT ${RANGE_COLUMNS},
         COUNT(*) AS attemptCount, MAX(display_score) AS bestScore, MAX(created_at) AS lastAttemptAt
       FROM memorization_attempt GROUP BY surah, from_verse, to_verse ORDER BY lastAttemptAt DESC LIMIT ?
     ) AS summary
     ORDER BY lastAttemptAt DESC`,
    [RECENT_SCORE_COUNT, limit],
  );
  return rows.filter(isValidRange).map((row) => ({ ...row, recentScores: row.recentScores.split(',').map(Number) }));
}
