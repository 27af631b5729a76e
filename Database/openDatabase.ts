// Opens and migrates the database, and classifies a failure to do so. Nothing here deletes data.
import type { SqlFile } from '../Services/Sql';
import { createDatabase, type Database } from './Database';
import { applyMigrations, getSchemaVersion, SCHEMA_VERSION } from './migrations';

export type OpenFailure = 'inUse' | 'newerVersion' | 'damaged' | 'unknown';

class NewerSchemaError extends Error {}

export async function openDatabase(sqlFile: SqlFile): Promise<Database> {
  const sql = await sqlFile.openConnection();
  const storedVersion = await getSchemaVersion(sql);
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(`Stored schema version ${storedVersion} exceeds supported version ${SCHEMA_VERSION}`);
  }
  // secure_delete overwrites deleted rows, so that cleared questions do not remain in the file.
  await sql.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  const database = createDatabase(sql);
  if (storedVersion < SCHEMA_VERSION) {
    await database.runTransaction(() => applyMigrations(sql, storedVersion));
  }
  return database;
}

export function classifyOpenFailure(error: unknown): OpenFailure {
  if (error instanceof NewerSchemaError) return 'newerVersion';
  const message = String(error);
  if (/NoModificationAllowedError|Access Handle|Invalid VFS state|database is locked/.test(message)) return 'inUse';
  if (/not a database|malformed|no such (table|column)/.test(message)) return 'damaged';
  return 'unknown';
}
