// Starts the app on a release fixture, which has rows in every table.
import { readFileSync } from 'node:fs';
import { SCHEMA_VERSION } from '../../Database/migrations';
import type { Sql } from '../../Services/Sql';
import { createTestServices, startTestApp, type TestApp, type TestServices } from '../support/testApp';

export async function restoreFixture({ sqlFile }: TestServices, schemaVersion = SCHEMA_VERSION): Promise<Sql> {
  const sql = await sqlFile.openConnection();
  await sql.executeScript(readFileSync(`test/fixtures/schema-${schemaVersion}.sql`, 'utf8'));
  return sql;
}

export async function startFixtureApp(schemaVersion = SCHEMA_VERSION): Promise<TestApp> {
  const services = createTestServices();
  await restoreFixture(services, schemaVersion);
  return startTestApp(services);
}

export function readAllTables({ database }: TestApp): Promise<Record<string, unknown[]>> {
  return database.runQuery(async (sql) => {
    const rowsByTable: Record<string, unknown[]> = {};
    for (const { name } of await sql.getRows<{ name: string }>("SELECT name FROM sqlite_master WHERE type = 'table'")) {
      rowsByTable[name] = await sql.getRows(`SELECT * FROM ${name}`);
    }
    return rowsByTable;
  });
}

/** Returns the fields of the Redux state that are loaded from the database at start-up. */
export function getStoredFields({ store }: TestApp) {
  const { adhkar, alerts, prayer, preferences, quran, recitation, tasbih } = store.getState();
  return {
    progressByDate: adhkar.progressByDate,
    streakRuns: adhkar.streakRuns,
    prayerAlerts: alerts.prayerAlerts,
    reminders: alerts.reminders,
    recitationSettings: recitation.settings,
    prayer,
    preferences,
    quran,
    tasbih,
  };
}
