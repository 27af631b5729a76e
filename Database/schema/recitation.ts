// The recitation tables, as schema version 1 creates them.
export const RECITATION_SCHEMA = '';
