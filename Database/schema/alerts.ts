// Prayer alerts and adhkar reminders, as schema version 1 creates them. A missing row means the default.
export const ALERTS_SCHEMA = `
  CREATE TABLE prayer_alerts (
    prayer TEXT PRIMARY KEY,
    enabled INTEGER NOT NULL,
    sound TEXT NOT NULL
  );
  CREATE TABLE reminders (
    collection TEXT PRIMARY KEY,
    enabled INTEGER NOT NULL,
    time TEXT NOT NULL,
    is_after_prayer INTEGER NOT NULL
  );
`;
