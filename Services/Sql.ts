// An SQLite connection and the file behind it.
export type SqlValue = string | number | null;

export interface Sql {
  /** Runs one or more statements that take no parameters. */
  executeScript(script: string): Promise<void>;
  runStatement(statement: string, parameters?: SqlValue[]): Promise<void>;
  getRows<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlFile {
  openConnection(): Promise<Sql>;
  /** Closes the open connection, if any, and deletes the database file. */
  deleteFile(): Promise<void>;
}
