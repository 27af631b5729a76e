// Aborts and restarts of a worker process.
import { setTimeout as delay } from 'node:timers/promises';
import { startWorkerProcess, type WorkerProcess } from '../../server/transcribe/workerProcess';

let worker: WorkerProcess<boolean, number>;

beforeEach(() => {
  worker = startWorkerProcess(require.resolve('./blockingWorker'));
});

afterEach(() => worker.close());

function isRunning(processId: number): boolean {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

async function waitForExit(processId: number): Promise<void> {
  while (isRunning(processId)) await delay(20);
}

test('aborting a blocked task kills its process', async () => {
  const processId = await worker.runTask(false);
  await expect(worker.runTask(true, AbortSignal.timeout(50))).rejects.toBeDefined();
  await worker.runTask(false);
  expect(isRunning(processId)).toBe(false);
});

test('a task queued behind an aborted task runs in a new process', async () => {
  const processId = await worker.runTask(false);
  worker.runTask(true, AbortSignal.timeout(50)).catch(() => undefined);
  expect(await worker.runTask(false)).not.toBe(processId);
});

test('a task that is aborted in the queue leaves the process running', async () => {
  const controller = new AbortController();
  const runningTask = worker.runTask(false);
  worker.runTask(true, controller.signal).catch(() => undefined);
  controller.abort();
  expect(await worker.runTask(false)).toBe(await runningTask);
});

test('a process that exits while idle is replaced', async () => {
  const processId = await worker.runTask(false);
  process.kill(processId, 'SIGKILL');
  await waitForExit(processId);
  expect(await worker.runTask(false)).not.toBe(processId);
});

test('close resolves if the process has already exited', async () => {
  const processId = await worker.runTask(false);
  process.kill(processId, 'SIGKILL');
  await waitForExit(processId);
  await expect(worker.close()).resolves.toBeUndefined();
});
