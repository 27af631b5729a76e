// Reads and writes the tasbih tables.
import type { Sql } from '../../Services/Sql';

export async function loadTasbihState(_sql: Sql) {
  return {};
}
