// The memorization tables, as schema version 1 creates them.
export const MEMORIZATION_SCHEMA = `
  -- diff is a JSON array of WordResult. display_score is derived from it, so that lists need not parse it.
  CREATE TABLE memorization_attempt (
    id TEXT PRIMARY KEY,
    surah INTEGER NOT NULL,
    from_verse INTEGER NOT NULL,
    to_verse INTEGER NOT NULL,
    score REAL NOT NULL,
    display_score INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    diff TEXT NOT NULL
  );
  CREATE INDEX memorization_attempt_by_time ON memorization_attempt (created_at);
  CREATE INDEX memorization_attempt_by_range
    ON memorization_attempt (surah, from_verse, to_verse, created_at, display_score)
`;
