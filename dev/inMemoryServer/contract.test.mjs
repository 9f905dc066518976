/** Runs one contract against the in-memory server and the real one, so that they cannot drift. */
import { after, before, describe } from 'node:test';

import { createTemporaryDatabase, dropDatabase } from '../scripts/database.mjs';
import { listenOnLoopback } from '../scripts/network.mjs';
import { startServer } from '../scripts/server.mjs';
import { defineGroupContract } from './contract/groupContract.mjs';
import { definePartContract } from './contract/partContract.mjs';
import { defineRoundContract } from './contract/roundContract.mjs';
import { createInMemoryServer } from './createInMemoryServer.mjs';

function defineContract(getApiUrl) {
  defineGroupContract(getApiUrl);
  definePartContract(getApiUrl);
  defineRoundContract(getApiUrl);
}

describe('the in-memory server', () => {
  const server = createInMemoryServer();
  let apiUrl;
  before(async () => (apiUrl = await listenOnLoopback(server)));
  after(() => server.close().closeAllConnections());

  defineContract(() => apiUrl);
});

describe('the real server', () => {
  let databaseUrl;
  let server;
  before(async () => {
    databaseUrl = createTemporaryDatabase();
    server = await startServer({ databaseUrl });
  });
  after(async () => {
    await server?.stop();
    if (databaseUrl) dropDatabase(databaseUrl);
  });

  defineContract(() => server.apiUrl);
});
