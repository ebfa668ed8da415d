import { spawn } from 'node:child_process';
import { once } from 'node:events';

const SERVER_DIRECTORY = new URL('..', import.meta.url);
const LISTENING_PATTERN = /Server listening at (http:[^"]+)"/;

/** Tests and benchmarks share one address and make far more requests than a player. */
export const RAISED_RATE_LIMITS = {
  RATE_LIMIT_IDENTITIES_PER_HOUR: '1000000',
  RATE_LIMIT_REQUESTS_PER_MINUTE: '1000000',
};

export interface ServerProcess {
  url: string;
  processId: number | undefined;
  /** Sends `signal` and returns the exit code, which is null if the signal ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs Node with `nodeArguments` on a free loopback port. Rejects with the output if it exits before it listens. */
export function startServerProcess(nodeArguments: string[], environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, PORT: '0', ...RAISED_RATE_LIMITS, ...environment },
  });
  const closed = once(child, 'close');

  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  return new Promise((resolve, reject) => {
    let output = '';
    const appendOutput = (chunk: Buffer): void => {
      output += chunk.toString();
      const url = LISTENING_PATTERN.exec(output)?.[1];
      if (url !== undefined) {
        resolve({ url, processId: child.pid, stop: stopProcess });
      }
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    closed.then(() => reject(new Error(`The server exited with code ${String(child.exitCode)}:\n${output}`)), reject);
  });
}
