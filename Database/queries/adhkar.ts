// Reads and writes the adhkar tables.
import type { Sql } from '../../Services/Sql';

export async function loadAdhkarState(_sql: Sql, _today: string) {
  return {};
}
