// Reads and writes the quran tables.
import type { Sql } from '../../Services/Sql';

export async function loadQuranState(_sql: Sql) {
  return {};
}
