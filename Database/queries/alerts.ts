// Reads and writes the alerts tables.
import type { Sql } from '../../Services/Sql';

export async function loadAlertsState(_sql: Sql) {
  return {};
}
