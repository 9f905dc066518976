import assert from 'node:assert/strict';
import net from 'node:net';
import { test } from 'node:test';

import { findFreePort, getLanAddress } from './network.mjs';

const LOOPBACK = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];
const createAddress = (address, family = 'IPv4') => ({ address, family, internal: false });

test('getLanAddress skips loopback, IPv6 and container interfaces', () => {
  const networkInterfaces = {
    lo: LOOPBACK,
    docker0: [createAddress('198.51.100.1')],
    wlan0: [createAddress('2001:db8::1', 'IPv6'), createAddress('192.0.2.7')],
  };

  assert.equal(getLanAddress(networkInterfaces), '192.0.2.7');
});

test('getLanAddress falls back to loopback without a network', () => {
  assert.equal(getLanAddress({ lo: LOOPBACK }), '127.0.0.1');
});

test('findFreePort avoids a preferred port that is in use', async (context) => {
  const usedPort = await findFreePort();
  const server = net.createServer().listen(usedPort);
  context.after(() => server.close());

  assert.notEqual(await findFreePort(usedPort), usedPort);
});
