// Deduplicates concurrent asynchronous tasks by key. A task is aborted only when all of its callers have aborted.
interface SharedTask {
  completion: Promise<void>;
  controller: AbortController;
  callerCount: number;
}

export interface SharedTasks {
  /** Joins the running task for `key`, or calls `startTask`. Rejects as soon as `signal` aborts. */
  runTask(key: string, signal: AbortSignal, startTask: (sharedSignal: AbortSignal) => Promise<void>): Promise<void>;
}

function waitUnlessAborted(completion: Promise<void>, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('The caller aborted the task.'));
    signal.addEventListener('abort', rejectAsAborted);
    completion.then(resolve, reject).finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}

export function createSharedTasks(): SharedTasks {
  const tasksByKey = new Map<string, SharedTask>();

  return {
    async runTask(key, signal, startTask) {
      if (signal.aborted) throw new Error(`The caller aborted before task "${key}" started.`);
      let task = tasksByKey.get(key);
      if (!task) {
        const controller = new AbortController();
        task = { completion: startTask(controller.signal), controller, callerCount: 0 };
        tasksByKey.set(key, task);
      }

      task.callerCount++;
      try {
        await waitUnlessAborted(task.completion, signal);
      } finally {
        task.callerCount--;
        if (task.callerCount === 0) {
          tasksByKey.delete(key);
          task.controller.abort();
        }
      }
    },
  };
}
