// Keeps fast taps from building a backlog of writes on slow storage, which a killed app would lose.
import type { SqlOperation } from '../Database/Database';
import { persistChange } from './persistence';
import type { AppThunk } from './types';

interface Write {
  /** Two writes may share a key only if the later one makes the earlier one redundant. Null never coalesces. */
  key: string | null;
  mutation: SqlOperation<unknown>;
}

/** Returns a variant of `persistChange` that replaces the previous write if it has the same key and has not started. */
export function createCoalescingWriter() {
  let waitingWrite: Write | null = null;

  function clearWaitingWrite(write: Write): void {
    if (waitingWrite === write) waitingWrite = null;
  }

  return function persistWrite(write: Write): AppThunk<Promise<void>> {
    return async (dispatch) => {
      if (write.key !== null && write.key === waitingWrite?.key) {
        waitingWrite.mutation = write.mutation;
        return;
      }
      waitingWrite = write;
      await dispatch(
        persistChange((sql) => {
          clearWaitingWrite(write);
          return write.mutation(sql);
        }),
      );
      // The mutation never runs if its transaction fails to begin.
      clearWaitingWrite(write);
    };
  };
}
