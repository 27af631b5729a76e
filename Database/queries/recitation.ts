// Reads and writes the recitation tables.
import type { Sql } from '../../Services/Sql';

export async function loadRecitationState(_sql: Sql) {
  return {};
}
