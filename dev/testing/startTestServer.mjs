import { createTemporaryDatabase } from '../scripts/database.mjs';
import { startServer } from '../scripts/server.mjs';

/** Jest's global set-up: serves the real API on a temporary database at TEST_API_URL. */
export default async function startTestServer() {
  const databaseUrl = createTemporaryDatabase();
  const server = await startServer({ databaseUrl, publicUrl: 'https://halka.example' });
  globalThis.testServer = { ...server, databaseUrl };
  process.env.TEST_API_URL = server.apiUrl;
}
