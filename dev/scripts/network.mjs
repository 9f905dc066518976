import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|utun|tun|tailscale)/;

/** Returns the IPv4 address at which a phone on the same network reaches this computer. */
export function getLanAddress(networkInterfaces = os.networkInterfaces()) {
  const externalAddress = Object.entries(networkInterfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return externalAddress?.address ?? LOOPBACK_ADDRESS;
}

/** Starts a net or HTTP server on a free loopback port and returns its URL. */
export async function listenOnLoopback(server) {
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  return `http://${LOOPBACK_ADDRESS}:${server.address().port}`;
}

/** Returns `preferredPort` when it is free, else a port that the system assigns. */
export async function findFreePort(preferredPort = 0) {
  const server = net.createServer();
  try {
    await once(server.listen(preferredPort), 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return findFreePort();
  }
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
