import http from 'node:http';

import express from 'express';

import { createTemporaryDatabase, dropDatabase } from '../../dev/scripts/database.mjs';
import { listenOnLoopback } from '../../dev/scripts/network.mjs';
import { startServer } from '../../dev/scripts/server.mjs';
import { exportPreview, PREVIEW_DIRECTORY } from './exportPreview.mjs';

/** Invitation links are shown with this address; nothing requests it. */
const PUBLIC_URL = 'https://halka.example';

function createPreviewServer() {
  const app = express();
  app.use(express.static(PREVIEW_DIRECTORY));
  app.use((request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }));
  return http.createServer(app);
}

/**
 * Runs `callback` while the preview and the real server, on a temporary database, are served.
 * Their addresses are in E2E_PREVIEW_URL, E2E_API_URL and E2E_DATABASE_URL.
 * `callback` receives an AbortSignal that SIGINT, SIGTERM and a closed output stream abort.
 */
export async function runInEnvironment(callback) {
  await exportPreview();

  const controller = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => controller.abort());
  for (const stream of [process.stdout, process.stderr])
    stream.on('error', () => controller.abort());

  const databaseUrl = createTemporaryDatabase();
  const previewServer = createPreviewServer();
  let server;
  try {
    const previewUrl = await listenOnLoopback(previewServer);
    server = await startServer({ databaseUrl, publicUrl: PUBLIC_URL, previewUrls: [previewUrl] });
    Object.assign(process.env, {
      E2E_API_URL: server.apiUrl,
      E2E_DATABASE_URL: databaseUrl,
      E2E_PREVIEW_URL: previewUrl,
    });
    return await callback(controller.signal);
  } finally {
    previewServer.close().closeAllConnections();
    await server?.stop();
    dropDatabase(databaseUrl);
  }
}
