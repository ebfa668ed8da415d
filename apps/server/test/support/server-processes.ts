import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { startServerProcess } from '../../dev/server-process';

/** Kills the process when the current test ends. */
async function startTestProcess(entryPath: string, environment) {
  const server = await startServerProcess(['--import', 'tsx', entryPath], environment);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

export function startMainProcess(environment) {
  return startTestProcess('src/main.ts', environment);
}

/** Starts a server process whose clock stays at `initialTime` until `setTime` changes it. */
export async function startProcessWithClock(environment, initialTime: Date) {
  const directory = mkdtempSync(path.join(tmpdir(), 'benchmark-clock-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const clockPath = path.join(directory, 'time');

  /** The rename is atomic, so the process never reads a partial file. */
  function setTime(time: Date) {
    writeFileSync(`${clockPath}.next`, time.toISOString());
    renameSync(`${clockPath}.next`, clockPath);
  }

  setTime(initialTime);
  const { url } = await startTestProcess('test/support/file-clock-server.ts', {
    ...environment,
    CLOCK_PATH: clockPath,
  });
  return { url, setTime };
}
