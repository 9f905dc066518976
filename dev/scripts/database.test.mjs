import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

import { describeDatabaseFailure } from './database.mjs';
import { findFreePort } from './network.mjs';
import { ROOT_DIRECTORY } from './paths.mjs';

test('the dev script prints one line when PostgreSQL is not running', async () => {
  const DATABASE_URL = `postgresql://127.0.0.1:${await findFreePort()}/halka_dev`;

  const { status, stderr } = spawnSync(process.execPath, ['dev/scripts/startDevelopment.mjs'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, DATABASE_URL },
  });

  assert.equal(status, 1);
  assert.match(stderr, /^PostgreSQL is not reachable\. Start it.*\n$/);
});

test('a missing role is explained with the command that creates it', () => {
  const message = describeDatabaseFailure([
    'fe_sendauth: no password supplied',
    'FATAL:  role "ayse" does not exist',
  ]);

  assert.match(message, /createuser --createdb.*role "ayse" does not exist/);
});
