import net from 'node:net';

import { listenOnLoopback } from '../../dev/scripts/network.mjs';

/**
 * Starts a TCP proxy between one phone and the server. Chromium's offline mode leaves WebSockets
 * open and blocks the preview itself, so it cannot represent a cold start with no connection.
 */
export async function startApiProxy(apiUrl) {
  const { hostname, port } = new URL(apiUrl);
  const clientSockets = new Set();
  let isReachable = true;

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    if (!isReachable) {
      clientSocket.destroy();
      return;
    }
    const serverSocket = net.connect({ host: hostname, port, noDelay: true });
    clientSockets.add(clientSocket);
    clientSocket.pipe(serverSocket).pipe(clientSocket);
    serverSocket.on('error', () => clientSocket.destroy());
    clientSocket.on('error', () => serverSocket.destroy());
    clientSocket.on('close', () => {
      serverSocket.destroy();
      clientSockets.delete(clientSocket);
    });
  });

  function setReachable(value) {
    isReachable = value;
    if (!isReachable) clientSockets.forEach((socket) => socket.destroy());
  }

  function close() {
    setReachable(false);
    server.close();
  }

  return { url: await listenOnLoopback(server), setReachable, close };
}
