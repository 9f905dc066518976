import { dropDatabase } from '../scripts/database.mjs';

export default async function stopTestServer() {
  await globalThis.testServer.stop();
  dropDatabase(globalThis.testServer.databaseUrl);
}
