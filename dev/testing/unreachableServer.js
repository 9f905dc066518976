import net from 'node:net';

import { listenOnLoopback } from '../scripts/network.mjs';

/** Resolves to the URL of a loopback server that drops every connection. */
export function startUnreachableServer() {
  return listenOnLoopback(net.createServer((socket) => socket.destroy()).unref());
}
