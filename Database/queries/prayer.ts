// Reads and writes the prayer tables.
import type { Sql } from '../../Services/Sql';

export async function loadPrayerState(_sql: Sql) {
  return {};
}
