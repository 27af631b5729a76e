// The memorization tables, as schema version 1 creates them.
export const MEMORIZATION_SCHEMA = '';
