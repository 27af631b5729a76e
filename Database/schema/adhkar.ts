// The adhkar tables, as schema version 1 creates them.
export const ADHKAR_SCHEMA = '';
