// Wraps a database file so that commits can be made to fail as they do on a full disk.
import type { Sql, SqlFile } from '../../Services/Sql';

export function createFailingSqlFile(baseFile: SqlFile) {
  let isDiskFull = false;
  return {
    deleteFile: () => baseFile.deleteFile(),
    async openConnection(): Promise<Sql> {
      const sql = await baseFile.openConnection();
      return {
        ...sql,
        async executeScript(script) {
          if (isDiskFull && script === 'COMMIT') throw new Error('database or disk is full');
          await sql.executeScript(script);
        },
      };
    },
    isDiskFull: () => isDiskFull,
    setDiskFull(isFull: boolean): void {
      isDiskFull = isFull;
    },
  };
}
