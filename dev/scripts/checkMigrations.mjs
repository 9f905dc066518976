/** Runs `alembic check` on a freshly migrated database: it fails when a model lacks a migration. */
import { createTemporaryDatabase, dropDatabase, runAlembic } from './database.mjs';
import { runScript } from './runScript.mjs';

await runScript(() => {
  const databaseUrl = createTemporaryDatabase();
  try {
    runAlembic(databaseUrl, ['check']);
    console.log('The migrations match the models.');
  } finally {
    dropDatabase(databaseUrl);
  }
});
