// Reads and writes the reading position, recent positions, bookmarks and reader settings.
import { isValidVerseReference } from '../../Content/Quran/surahs';
import type { Bookmark } from '../../Rules/quran/bookmarks';
import {
  DEFAULT_READER_SETTINGS,
  READER_VIEWS,
  TRANSLATION_CHOICES,
  type ReaderSettings,
} from '../../Rules/quran/readerSettings';
import type { VerseReference } from '../../Rules/quran/verseReference';
import type { Sql, SqlValue } from '../../Services/Sql';
import { parseEnum } from '../storedValues';

async function loadReaderSettings(sql: Sql): Promise<ReaderSettings> {
  const [row] = await sql.getRows<Record<string, SqlValue>>('SELECT * FROM reader_settings');
  if (!row) return DEFAULT_READER_SETTINGS;
  return {
    view: parseEnum(row.view, READER_VIEWS, DEFAULT_READER_SETTINGS.view),
    translation: parseEnum(row.translation, TRANSLATION_CHOICES, null),
    isTafsirVisible: row.is_tafsir_visible === 1,
  };
}

/** Skips rows that refer to no verse. */
async function loadVerseRows<Row extends VerseReference>(sql: Sql, statement: string): Promise<Row[]> {
  return (await sql.getRows<Row>(statement)).filter(isValidVerseReference);
}

export async function loadQuranState(sql: Sql) {
  const [position] = await loadVerseRows(sql, 'SELECT surah, verse FROM reading_position');
  return {
    position: position ?? null,
    recentPositions: await loadVerseRows(sql, 'SELECT surah, verse FROM recent_positions ORDER BY sort_index'),
    bookmarks: await loadVerseRows<Bookmark>(
      sql,
      'SELECT id, surah, verse, note, created_at AS createdAt FROM bookmarks ORDER BY surah, verse',
    ),
    readerSettings: await loadReaderSettings(sql),
  };
}

export function saveReadingPosition(sql: Sql, { surah, verse }: VerseReference, updatedAt: string): Promise<void> {
  return sql.runStatement(
    'INSERT OR REPLACE INTO reading_position (id, surah, verse, updated_at) VALUES (1, ?, ?, ?)',
    [surah, verse, updatedAt],
  );
}

export async function saveRecentPositions(sql: Sql, positions: readonly VerseReference[]): Promise<void> {
  await sql.runStatement('DELETE FROM recent_positions');
  for (const [sortIndex, { surah, verse }] of positions.entries()) {
    await sql.runStatement('INSERT INTO recent_positions (sort_index, surah, verse) VALUES (?, ?, ?)', [
      sortIndex,
      surah,
      verse,
    ]);
  }
}

export function saveBookmark(sql: Sql, { id, surah, verse, note, createdAt }: Bookmark): Promise<void> {
  return sql.runStatement(
    'INSERT OR REPLACE INTO bookmarks (id, surah, verse, note, created_at) VALUES (?, ?, ?, ?, ?)',
    [id, surah, verse, note, createdAt],
  );
}

export function deleteBookmark(sql: Sql, id: string): Promise<void> {
  return sql.runStatement('DELETE FROM bookmarks WHERE id = ?', [id]);
}

export function saveReaderSettings(sql: Sql, { view, translation, isTafsirVisible }: ReaderSettings): Promise<void> {
  return sql.runStatement(
    'INSERT OR REPLACE INTO reader_settings (id, view, translation, is_tafsir_visible) VALUES (1, ?, ?, ?)',
    [view, translation, Number(isTafsirVisible)],
  );
}
