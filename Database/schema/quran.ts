// The quran tables, as schema version 1 creates them.
export const QURAN_SCHEMA = '';
