// The alerts tables, as schema version 1 creates them.
export const ALERTS_SCHEMA = '';
