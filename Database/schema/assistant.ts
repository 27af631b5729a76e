// The assistant tables, as schema version 1 creates them.
export const ASSISTANT_SCHEMA = '';
