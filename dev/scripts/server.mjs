import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

import { findFreePort, LOOPBACK_ADDRESS } from './network.mjs';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths.mjs';

const DEVELOPMENT_JWT_SECRET = 'development-only-secret-never-used-in-a-deployment';
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;
const INFO_LOG_PATTERN = /^\S+ \S+ INFO /;

/** Returns the server's settings as environment variables. `previewUrls` are allowed by CORS. */
export function createServerVariables({
  databaseUrl,
  publicUrl = 'http://localhost:8000',
  previewUrls = [],
}) {
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: process.env.JWT_SECRET ?? DEVELOPMENT_JWT_SECRET,
    PUBLIC_URL: publicUrl,
    CORS_ORIGINS: previewUrls.join(','),
  };
}

/** Resolves to false when `isRunning` turns false or the timeout passes before `url` answers. */
export async function waitForUrl(url, isRunning) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning() && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}

/** Starts Uvicorn on loopback and waits for `readyPath`. Unless `isSilent`, it prints warnings. */
export async function startUvicorn({ appArguments, port, variables, readyPath, isSilent }) {
  const apiUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
  const serverProcess = spawn(
    PYTHON_PATH,
    [
      '-m',
      'uvicorn',
      ...appArguments,
      `--port=${port}`,
      '--log-level=warning',
      '--no-access-log',
      // Clients reuse idle connections, and one that the server closes first fails with EPIPE.
      '--timeout-keep-alive=600',
      '--ws-per-message-deflate=false',
    ],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...variables },
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  createInterface(serverProcess.stderr).on('line', (line) => {
    if (!isSilent && !INFO_LOG_PATTERN.test(line)) process.stderr.write(`${line}\n`);
  });
  const exited = once(serverProcess, 'exit');
  const stop = async () => {
    serverProcess.kill('SIGKILL');
    await exited;
  };

  if (!(await waitForUrl(apiUrl + readyPath, () => serverProcess.exitCode === null))) {
    await stop();
    throw new Error(`The server did not answer at ${apiUrl}${readyPath}.`);
  }
  return { apiUrl, pid: serverProcess.pid, stop };
}

/** Starts the real server on `port`, or on a free one. `variables` override its settings. */
export async function startServer({ port: requestedPort, variables, isSilent, ...settings }) {
  const port = requestedPort ?? (await findFreePort());
  const publicUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
  return startUvicorn({
    appArguments: ['halka.main:app'],
    port,
    variables: { ...createServerVariables({ publicUrl, ...settings }), ...variables },
    readyPath: '/health',
    isSilent,
  });
}
