// Coalesces rapid taps and scrolls, so that slow storage builds no backlog of writes for a killed app to lose.
import type { SqlOperation } from '../Database/Database';
import { persistChange } from './persistence';
import type { AppThunk } from './types';

interface KeyedWrite {
  /** Two writes may share a key only if the later one makes the earlier one redundant. Null never coalesces. */
  key: string | null;
  mutation: SqlOperation<unknown>;
}

/** Returns a variant of `persistChange` that replaces the previous write if it has the same key and has not started. */
export function createCoalescingWriter() {
  let queuedWrite: KeyedWrite | null = null;

  function clearQueuedWrite(write: KeyedWrite): void {
    if (queuedWrite === write) queuedWrite = null;
  }

  return function persistWrite(write: KeyedWrite): AppThunk<Promise<void>> {
    return async (dispatch) => {
      if (write.key !== null && write.key === queuedWrite?.key) {
        queuedWrite.mutation = write.mutation;
        return;
      }
      queuedWrite = write;
      await dispatch(
        persistChange((sql) => {
          clearQueuedWrite(write);
          return write.mutation(sql);
        }),
      );
      // The mutation never runs if its transaction fails to begin.
      clearQueuedWrite(write);
    };
  };
}
