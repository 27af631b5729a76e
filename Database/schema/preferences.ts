// The single row of preferences, as schema version 1 creates it.
export const PREFERENCES_SCHEMA = `
  CREATE TABLE preferences (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL,
    accent TEXT NOT NULL,
    font_scale REAL NOT NULL,
    language TEXT,
    is_onboarded INTEGER NOT NULL,
    has_remote_consent INTEGER NOT NULL
  );
`;
