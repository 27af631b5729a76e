// Runs an asynchronous load for a component and reports its state.
import { useCallback, useEffect, useState } from 'react';

type AsyncState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'ready'; data: Data }
  | { status: 'failed'; data?: undefined; error: unknown };

export type AsyncResult<Data> = AsyncState<Data> & { reload: () => void };

/**
 * Calls `load` whenever its identity changes, so it must be a module function or come from useCallback.
 * `reload` calls it again and keeps loaded data on screen meanwhile.
 */
export function useAsync<Data>(load: () => Promise<Data>): AsyncResult<Data> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [settled, setSettled] = useState<{ load: () => Promise<Data>; state: AsyncState<Data> } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => {
        if (isCurrent) setSettled({ load, state: { status: 'ready', data } });
      },
      (error: unknown) => {
        if (isCurrent) setSettled({ load, state: { status: 'failed', error } });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  const reload = useCallback(() => {
    setSettled((previous) => (previous?.state.status === 'ready' ? previous : null));
    setAttemptCount((count) => count + 1);
  }, []);

  const state: AsyncState<Data> = settled?.load === load ? settled.state : { status: 'loading' };
  return { ...state, reload };
}
