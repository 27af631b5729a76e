// Runs the real store as a process that can be killed between any two calls to the database or the scheduler.
import { watchDevice } from '../../Redux/thunks/watchDevice';
import type { Sql } from '../../Services/Sql';
import { startApp } from '../../start';
import { flushPromises, type TestServices } from '../support/testApp';

export type KillTarget = 'database' | 'scheduler';

export async function startAppProcess(services: TestServices) {
  const sql = await services.sqlFile.openConnection();
  let isKilled = false;
  let plannedKill: { target: KillTarget; remainingCallCount: number } | null = null;

  /** A call from a killed process has no effect and never settles. */
  function guardCall<Args extends unknown[], Result>(target: KillTarget, call: (...args: Args) => Promise<Result>) {
    return (...args: Args): Promise<Result> => {
      if (plannedKill?.target === target) {
        if (plannedKill.remainingCallCount === 0) killProcess();
        plannedKill.remainingCallCount -= 1;
      }
      return isKilled ? new Promise(() => {}) : call(...args);
    };
  }

  const guardedSql: Sql = {
    executeScript: guardCall('database', sql.executeScript),
    runStatement: guardCall('database', sql.runStatement),
    getRows: guardCall('database', sql.getRows),
  };

  const { store, database } = await startApp({
    ...services,
    sqlFile: { ...services.sqlFile, openConnection: async () => guardedSql },
    scheduler: {
      ...services.scheduler,
      schedule: guardCall('scheduler', services.scheduler.schedule),
      cancel: guardCall('scheduler', services.scheduler.cancel),
      cancelAll: guardCall('scheduler', services.scheduler.cancelAll),
    },
  });
  const stopWatchingDevice = store.dispatch(watchDevice());
  await flushPromises();

  function killProcess(): void {
    isKilled = true;
    stopWatchingDevice();
    // SQLite discards the open transaction of a killed process. ROLLBACK rejects if none is open.
    sql.executeScript('ROLLBACK').catch(() => {});
  }

  return {
    store,
    database,
    services,
    killProcess,
    isKilled: () => isKilled,
    /** Lets `callCount` more calls reach `target`, and kills the process at the next one. */
    killAfterCalls(target: KillTarget, callCount: number): void {
      plannedKill = { target, remainingCallCount: callCount };
    },
  };
}
