// The chat history, as schema version 1 creates it. Rows are ordered by position, since the clock can go back.
export const ASSISTANT_SCHEMA = `
  CREATE TABLE chat_messages (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    sources TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`;
