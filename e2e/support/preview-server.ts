import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../apps/preview', import.meta.url));

export interface PreviewServer {
  url: string;
  close: () => void;
}

/** Exports the preview and serves it on a free loopback port. `PREVIEW_URL` selects a running preview instead. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL !== undefined) {
    return { url: process.env.PREVIEW_URL, close: () => undefined };
  }
  execFileSync('npm', ['run', 'export'], { cwd: PREVIEW_DIRECTORY, stdio: 'inherit' });
  const server = createServer(sirv(`${PREVIEW_DIRECTORY}/dist`)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}
