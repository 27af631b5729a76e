// A worker whose task returns its process id, or blocks forever.
import { serveTasks } from '../../server/transcribe/workerProcess';

serveTasks(async (shouldBlock: boolean) => {
  if (shouldBlock) Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return process.pid;
});
