// The tasbih tables, as schema version 1 creates them.
export const TASBIH_SCHEMA = `
  -- The user's own phrases, and each preset whose goal the user has changed.
  CREATE TABLE tasbih_phrase (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    is_preset INTEGER NOT NULL,
    goal INTEGER NOT NULL CHECK (goal BETWEEN 1 AND 10000)
  );

  -- phrase_id is not a foreign key: a session outlives its phrase.
  CREATE TABLE tasbih_session (
    id TEXT PRIMARY KEY,
    phrase_id TEXT NOT NULL,
    phrase_text TEXT NOT NULL,
    count INTEGER NOT NULL,
    goal INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER
  );

  -- A session's count on each date, since one count can continue over several days.
  CREATE TABLE tasbih_daily_count (
    id INTEGER PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES tasbih_session (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    count INTEGER NOT NULL,
    UNIQUE (session_id, date)
  );
  CREATE INDEX tasbih_daily_count_by_date ON tasbih_daily_count (date, id, count);

  CREATE TABLE tasbih_counter (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    selected_id TEXT NOT NULL,
    tap_count INTEGER NOT NULL,
    last_session_id TEXT
  )
`;
