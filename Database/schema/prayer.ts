// The prayer tables, as schema version 1 creates them.
export const PRAYER_SCHEMA = '';
