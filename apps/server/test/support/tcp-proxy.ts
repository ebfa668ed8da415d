import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to the test's own database, so that an outage affects only the server under test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isForwarding = true;

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => isForwarding && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    const databaseSocket = connect({ ...target, noDelay: true });
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();
  url.host = `127.0.0.1:${port}`;

  function refuseConnections() {
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(refuseConnections);

  return {
    databaseUrl: url.href,
    refuseConnections,
    /** Connections stay open and receive no response, as in a network partition. */
    discardData() {
      isForwarding = false;
    },
    async restoreConnections() {
      refuseConnections();
      isForwarding = true;
      await once(proxy.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
