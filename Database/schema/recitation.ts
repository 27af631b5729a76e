// The single row of playback settings, as schema version 1 creates it. A null repeat_count means no limit.
export const RECITATION_SCHEMA = `
  CREATE TABLE recitation_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    speed REAL NOT NULL,
    repeat_count INTEGER,
    continues_to_next_surah INTEGER NOT NULL
  );
`;
