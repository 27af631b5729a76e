// The numbered migrations. A released one never changes: a schema change appends a new entry.
import type { Sql } from '../Services/Sql';
import { ADHKAR_SCHEMA } from './schema/adhkar';
import { ALERTS_SCHEMA } from './schema/alerts';
import { ASSISTANT_SCHEMA } from './schema/assistant';
import { MEMORIZATION_SCHEMA } from './schema/memorization';
import { PRAYER_SCHEMA } from './schema/prayer';
import { PREFERENCES_SCHEMA } from './schema/preferences';
import { QURAN_SCHEMA } from './schema/quran';
import { RECITATION_SCHEMA } from './schema/recitation';
import { TASBIH_SCHEMA } from './schema/tasbih';

export const MIGRATIONS: { version: number; scripts: string[] }[] = [
  {
    version: 1,
    scripts: [
      PREFERENCES_SCHEMA,
      ADHKAR_SCHEMA,
      PRAYER_SCHEMA,
      ALERTS_SCHEMA,
      QURAN_SCHEMA,
      RECITATION_SCHEMA,
      TASBIH_SCHEMA,
      ASSISTANT_SCHEMA,
      MEMORIZATION_SCHEMA,
    ],
  },
];

export const SCHEMA_VERSION = Math.max(...MIGRATIONS.map((migration) => migration.version));

export async function getSchemaVersion(sql: Sql): Promise<number> {
  const [row] = await sql.getRows<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export async function applyMigrations(sql: Sql, storedVersion: number): Promise<void> {
  for (const { version, scripts } of MIGRATIONS) {
    if (version > storedVersion) {
      await sql.executeScript([...scripts, `PRAGMA user_version = ${version}`].join(';\n'));
    }
  }
}

/** Drops every table and rebuilds the schema. Must run in a transaction. */
export async function recreateSchema(sql: Sql): Promise<void> {
  const tables = await sql.getRows<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  await sql.executeScript('PRAGMA defer_foreign_keys = ON');
  for (const table of tables.reverse()) {
    await sql.executeScript(`DROP TABLE "${table.name}"`);
  }
  await applyMigrations(sql, 0);
}
