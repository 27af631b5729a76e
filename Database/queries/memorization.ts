// Reads and writes the memorization tables.
import type { Sql } from '../../Services/Sql';

export async function loadMemorizationState(_sql: Sql) {
  return {};
}
