// Runs server/main.ts as a child process on a free loopback port.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const MAIN_PATH = join(__dirname, '../../server/main.ts');
// The same options as `npm run server`.
const NODE_OPTIONS = ['--max-old-space-size=300', '--import', pathToFileURL(require.resolve('tsx')).href];

/** The process gets only `environment`. Rejects with its output if it exits before it listens. */
export async function startServerProcess(environment: Record<string, string>, workingDirectory?: string) {
  const child = spawn(process.execPath, [...NODE_OPTIONS, MAIN_PATH], {
    cwd: workingDirectory,
    env: { NODE_ENV: 'production', PORT: '0', ...environment },
  });
  const closed = once(child, 'close');
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    function appendOutput(chunk: Buffer) {
      output += chunk;
      const listeningUrl = /listening on (\S+)\n/.exec(output)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    void closed.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}: ${output}`)));
  });

  return {
    url,
    pid: child.pid,
    getOutput: () => output,
    /** Sends SIGTERM and resolves with the exit code. */
    async stop(): Promise<number | null> {
      child.kill('SIGTERM');
      return (await closed)[0];
    },
  };
}
