import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { callApi } from '../scripts/apiClient.mjs';
import { createTemporaryDatabase, dropDatabase } from '../scripts/database.mjs';
import { startServer } from '../scripts/server.mjs';
import { SAMPLE_GROUPS } from './groups.mjs';
import { loadSampleData } from './loadSampleData.mjs';
import { TEST_LOGINS } from './users.mjs';

describe('sample data that was loaded twice', () => {
  let databaseUrl;
  let server;
  let user;

  before(async () => {
    databaseUrl = createTemporaryDatabase();
    server = await startServer({ databaseUrl });
    const { apiUrl } = server;
    await loadSampleData(apiUrl);
    await loadSampleData(apiUrl);
    const { recoveryCode } = TEST_LOGINS.ayse;
    const { token } = await callApi({ apiUrl }, 'POST', '/api/tokens', { recoveryCode });
    user = { apiUrl, token };
  });

  after(async () => {
    await server?.stop();
    if (databaseUrl) dropDatabase(databaseUrl);
  });

  it('gives the first test login a group in every mode', async () => {
    const groups = await callApi(user, 'GET', '/api/groups');

    const modes = new Set(groups.map((group) => group.mode));
    assert.deepEqual(modes, new Set(['equal', 'open', 'perMember', 'turn']));
  });

  it('has a completed round', async () => {
    const groups = await callApi(user, 'GET', '/api/groups');

    assert.ok(groups.some((group) => group.roundStatus === 'complete'));
  });

  it('lists each public group once', async () => {
    const { items } = await callApi(user, 'GET', '/api/discover');

    assert.equal(items.length, SAMPLE_GROUPS.filter(({ settings }) => settings.isPublic).length);
  });
});
