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
    PRIMARY KEY (date, collection)
  ) WITHOUT ROWID;

  -- Derived from day_completion by the trigger below, so that reading the streak never scans the history.
  CREATE TABLE streak_run (
    first_date TEXT NOT NULL,
    last_date TEXT NOT NULL,
    PRIMARY KEY (first_date, last_date)
  ) WITHOUT ROWID;
  CREATE INDEX streak_run_by_last_date ON streak_run (last_date);
  CREATE INDEX streak_run_by_length ON streak_run (julianday(last_date) - julianday(first_date));

  -- The first completion of a date merges that date with the runs on either side of it.
  CREATE TRIGGER merge_streak_runs AFTER INSERT ON day_completion
  WHEN (SELECT count(*) FROM day_completion WHERE date = NEW.date) = 1
  BEGIN
    INSERT INTO streak_run VALUES (
      coalesce((SELECT first_date FROM streak_run WHERE last_date = date(NEW.date, '-1 day')), NEW.date),
      coalesce((SELECT last_date FROM streak_run WHERE first_date = date(NEW.date, '+1 day')), NEW.date)
    );
    DELETE FROM streak_run WHERE last_date = date(NEW.date, '-1 day') OR first_date = date(NEW.date, '+1 day');
  END
`;
