// The reading position, recent positions, bookmarks and reader settings, as schema version 1 creates them.
export const QURAN_SCHEMA = `
  CREATE TABLE reading_position (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    surah INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE TABLE recent_positions (
    sort_index INTEGER PRIMARY KEY,
    surah INTEGER NOT NULL,
    verse INTEGER NOT NULL
  );
  CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY,
    surah INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    note TEXT,
    created_at TEXT NOT NULL,
    UNIQUE (surah, verse)
  );
  CREATE TABLE reader_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    view TEXT NOT NULL,
    translation TEXT,
    is_tafsir_visible INTEGER NOT NULL
  );
`;
