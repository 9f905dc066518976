import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function createTemporaryDirectory(context) {
  const directory = mkdtempSync(path.join(tmpdir(), 'halka-texts-'));
  context.after(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function writeFixture(directory, relativePath, content) {
  const filePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

const respondNotFound = (request, response) => response.writeHead(404).end();

/** Returns source options with an empty mirror and cache, and a loopback download server. */
export async function createSourceOptions(context, handleRequest = respondNotFound) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  return {
    mirrorDirectory: createTemporaryDirectory(context),
    cacheDirectory: createTemporaryDirectory(context),
    downloadBaseUrl: `http://127.0.0.1:${server.address().port}`,
    downloadTimeoutMs: 10_000,
  };
}
