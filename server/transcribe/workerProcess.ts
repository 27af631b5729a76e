// Runs tasks one at a time in a child process, which, unlike a worker thread, can be killed during a native call.
import { fork, type ChildProcess, type Serializable } from 'node:child_process';
import { once } from 'node:events';

export interface WorkerProcess<Input, Output> {
  /** Aborting `signal` skips a queued task, and kills the process of a running one. The next task restarts it. */
  runTask(input: Input, signal?: AbortSignal): Promise<Output>;
  close(): Promise<void>;
}

type TaskReply<Output> = { output: Output } | { errorMessage: string };

// A crafted container can make a decoder allocate without bound.
const MAX_HEAP_MIB = 256;

function forkWorker(scriptPath: string, scriptArguments: string[]): ChildProcess {
  return fork(scriptPath, scriptArguments, {
    execArgv: ['--require', require.resolve('tsx/cjs'), `--max-old-space-size=${MAX_HEAP_MIB}`],
    serialization: 'advanced',
    // Decoders print diagnostics about an upload, and the server logs nothing.
    stdio: 'ignore',
    // By default ONNX Runtime stores a device identifier and sends usage events to Microsoft.
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
  });
}

function sendTask<Output>(child: ChildProcess, input: Serializable, signal?: AbortSignal): Promise<TaskReply<Output>> {
  const killChild = () => child.kill('SIGKILL');
  return new Promise<TaskReply<Output>>((resolve, reject) => {
    signal?.addEventListener('abort', killChild);
    child.on('message', resolve).on('error', reject);
    child.on('exit', (code, signalName) => reject(new Error(`The worker process exited with ${signalName ?? code}.`)));
    child.send(input);
  }).finally(() => {
    signal?.removeEventListener('abort', killChild);
    for (const eventName of ['message', 'error', 'exit']) child.removeAllListeners(eventName);
  });
}

/** The script at `scriptPath` must call `serveTasks`. */
export function startWorkerProcess<Input extends Serializable, Output>(
  scriptPath: string,
  scriptArguments: string[] = [],
): WorkerProcess<Input, Output> {
  let child = forkWorker(scriptPath, scriptArguments);
  let queueTail: Promise<unknown> = Promise.resolve();
  const isChildRunning = () => child.connected && !child.killed;

  async function executeTask(input: Input, signal?: AbortSignal): Promise<Output> {
    signal?.throwIfAborted();
    if (!isChildRunning()) child = forkWorker(scriptPath, scriptArguments);
    const reply = await sendTask<Output>(child, input, signal);
    if ('errorMessage' in reply) throw new Error(reply.errorMessage);
    return reply.output;
  }

  return {
    runTask(input, signal) {
      const output = queueTail.then(() => executeTask(input, signal));
      queueTail = output.catch(() => undefined);
      return output;
    },
    async close() {
      await queueTail;
      if (isChildRunning() && child.kill('SIGKILL')) await once(child, 'exit');
    },
  };
}

/** Runs in the child process: replies to each message from the parent with the result of `handleTask`. */
export function serveTasks<Input, Output>(handleTask: (input: Input) => Promise<Output>): void {
  const sendReply = (reply: TaskReply<Output>) => process.send?.(reply);
  process.on('message', (input: Input) => {
    handleTask(input).then(
      (output) => sendReply({ output }),
      (error: Error) => sendReply({ errorMessage: error.message }),
    );
  });
}
