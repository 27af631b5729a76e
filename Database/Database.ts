// A queue over one SQLite connection: operations run one at a time, in the order they were requested.
import type { Sql } from '../Services/Sql';

export type SqlOperation<Result> = (sql: Sql) => Promise<Result>;

export interface Database {
  /** Runs `query` after every operation queued before it. */
  runQuery<Result>(query: SqlOperation<Result>): Promise<Result>;
  /** Like `runQuery`, in a transaction that rolls back if `mutation` throws. */
  runTransaction<Result>(mutation: SqlOperation<Result>): Promise<Result>;
  /** The number of transactions queued since the database was opened. */
  getTransactionCount(): number;
}

async function runInTransaction<Result>(sql: Sql, mutation: SqlOperation<Result>): Promise<Result> {
  await sql.executeScript('BEGIN');
  try {
    const result = await mutation(sql);
    await sql.executeScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK itself fails if SQLite has already rolled back, as it does on a full disk.
    await sql.executeScript('ROLLBACK').catch(() => {});
    throw error;
  }
}

export function createDatabase(sql: Sql): Database {
  let queueTail: Promise<unknown> = Promise.resolve();
  let transactionCount = 0;

  function runQuery<Result>(query: SqlOperation<Result>): Promise<Result> {
    const result = queueTail.then(() => query(sql));
    // The caller handles a rejection; the queue continues.
    queueTail = result.catch(() => {});
    return result;
  }

  return {
    runQuery,
    runTransaction(mutation) {
      transactionCount += 1;
      return runQuery(() => runInTransaction(sql, mutation));
    },
    getTransactionCount: () => transactionCount,
  };
}
