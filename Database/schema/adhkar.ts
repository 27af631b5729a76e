// The adhkar tables, as schema version 1 creates them.
export const ADHKAR_SCHEMA = `
  CREATE TABLE dhikr_progress (
    date TEXT NOT NULL,
    item_id TEXT NOT NULL,
    remaining INTEGER NOT NULL CHECK (remaining >= 0),
    PRIMARY KEY (date, item_id)
  ) WITHOUT ROWID;

  CREATE TABLE day_completion (
    date TEXT NOT NULL,
    collection TEXT NOT NULL,
    completed_at INTEGER NOT NULL,
    utc_offset_ms INTEGER NOT NULL,
    PRIMARY KEY (date, collection)
  ) WITHOUT ROWID;

  -- Derived from day_completion by saveCompletion, so that reading the streak never scans the history.
  CREATE TABLE streak_run (
    first_date TEXT NOT NULL,
    last_date TEXT NOT NULL,
    day_count INTEGER NOT NULL,
    PRIMARY KEY (first_date, last_date)
  ) WITHOUT ROWID;
  CREATE INDEX streak_run_by_last_date ON streak_run (last_date);
  CREATE INDEX streak_run_by_day_count ON streak_run (day_count)
`;
