// Reads and writes the assistant tables.
import type { Sql } from '../../Services/Sql';

export async function loadAssistantState(_sql: Sql) {
  return {};
}
