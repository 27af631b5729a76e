// A database file in memory, on sql.js, since expo-sqlite cannot open under Jest.
import initSqlJs, { type Database } from 'sql.js';
import type { Sql, SqlValue } from '../../Services/Sql';

function readRows<Row>(database: Database, statementText: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(statementText, parameters);
  const rows: Row[] = [];
  while (statement.step()) rows.push(statement.getAsObject() as Row);
  statement.free();
  return rows;
}

export function createMemorySqlFile(initialBytes?: Uint8Array) {
  let fileBytes = initialBytes;
  let openDatabase: Database | null = null;

  /** Closes the connection as a killed process does: an open transaction is lost and pending calls never return. */
  function killConnection(): void {
    if (!openDatabase) return;
    fileBytes = openDatabase.export();
    openDatabase.close();
    openDatabase = null;
  }

  return {
    async openConnection(): Promise<Sql> {
      killConnection();
      const sqlJs = await initSqlJs();
      const database = new sqlJs.Database(fileBytes);
      openDatabase = database;

      async function runWhileOpen<Result>(operation: () => Result): Promise<Result> {
        return openDatabase === database ? operation() : new Promise(() => {});
      }

      return {
        executeScript: (script) => runWhileOpen(() => void database.exec(script)),
        runStatement: (statement, parameters = []) => runWhileOpen(() => void database.run(statement, parameters)),
        getRows: (statement, parameters = []) => runWhileOpen(() => readRows(database, statement, parameters)),
      };
    },
    async deleteFile(): Promise<void> {
      killConnection();
      fileBytes = undefined;
    },
    /** Closes the connection and returns the file's contents. */
    exportBytes(): Uint8Array | undefined {
      killConnection();
      return fileBytes;
    },
  };
}
