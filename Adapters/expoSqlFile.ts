// The app's database file, through expo-sqlite.
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlFile } from '../Services/Sql';

const DATABASE_NAME = 'zulfa.db';

export function createExpoSqlFile(): SqlFile {
  let openDatabase: SQLiteDatabase | null = null;
  return {
    async openConnection() {
      const database = openDatabase ?? (await openDatabaseAsync(DATABASE_NAME));
      openDatabase = database;
      return {
        executeScript: (script) => database.execAsync(script),
        async runStatement(statement, parameters = []) {
          await database.runAsync(statement, parameters);
        },
        getRows: (statement, parameters = []) => database.getAllAsync(statement, parameters),
      };
    },
    async deleteFile() {
      await openDatabase?.closeAsync();
      openDatabase = null;
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}
