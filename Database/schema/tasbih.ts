// The tasbih tables, as schema version 1 creates them.
export const TASBIH_SCHEMA = '';
