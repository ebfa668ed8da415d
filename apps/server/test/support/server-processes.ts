import { onTestFinished } from 'vitest';
import { startServerProcess } from '../../dev/server-process';

/** Starts the production entry point, and kills it when the current test ends. */
export async function startMainProcess(environment) {
  const server = await startServerProcess(['--import', 'tsx', 'src/main.ts'], environment);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}
