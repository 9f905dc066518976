/** Starts the server, its worker, a mail sink, the preview and Expo. When one exits, all stop. */

import concurrently from 'concurrently';

import { prepareDevelopmentDatabase } from './database.mjs';
import { createMailVariables, PRINT_MAIL_PATH } from './mail.mjs';
import { findFreePort, getLanAddress } from './network.mjs';
import { DEV_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths.mjs';
import { runScript } from './runScript.mjs';
import { createServerVariables, waitForUrl } from './server.mjs';

const PREFERRED_PORTS = { api: 8000, mail: 8025, expo: 8081, preview: 8082 };
const KILL_TIMEOUT_MS = 5000;

async function findAddresses() {
  const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? getLanAddress();
  const ports = {};
  for (const [name, port] of Object.entries(PREFERRED_PORTS)) {
    ports[name] = await findFreePort(port);
  }
  return {
    lanAddress,
    ports,
    lanApiUrl: `http://${lanAddress}:${ports.api}`,
    localApiUrl: `http://127.0.0.1:${ports.api}`,
    previewUrl: `http://localhost:${ports.preview}`,
  };
}

function listCommands({ lanAddress, ports, lanApiUrl, localApiUrl, previewUrl }, databaseUrl) {
  const serverOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...createServerVariables({
        databaseUrl,
        publicUrl: lanApiUrl,
        previewUrls: [previewUrl, `http://127.0.0.1:${ports.preview}`],
      }),
      ...createMailVariables(ports.mail),
    },
  };
  return [
    {
      name: 'server',
      command: `.venv/bin/python -m uvicorn halka.main:app --host 0.0.0.0 --port ${ports.api} --reload --reload-dir halka --no-access-log --ws-per-message-deflate false --log-level warning`,
      ...serverOptions,
    },
    {
      name: 'worker',
      command: '.venv/bin/python -m celery --app halka.jobs --quiet worker --beat --pool solo',
      ...serverOptions,
    },
    {
      name: 'mail',
      command: `.venv/bin/python "${PRINT_MAIL_PATH}" ${ports.mail}`,
      cwd: SERVER_DIRECTORY,
    },
    {
      name: 'preview',
      command: `npx expo start --web --localhost --port ${ports.preview} < /dev/null`,
      cwd: DEV_DIRECTORY,
      env: { BROWSER: 'none', EXPO_PUBLIC_API_URL: localApiUrl },
    },
    {
      name: 'app',
      command: `npx expo start --port ${ports.expo}`,
      cwd: ROOT_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: lanApiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      // Expo prints its QR code and reads its keys only when it owns the terminal.
      raw: true,
    },
  ];
}

async function printAddressesWhenReady(addresses, isRunning) {
  const { lanAddress, ports, lanApiUrl, localApiUrl, previewUrl } = addresses;
  for (const url of [
    `${localApiUrl}/health`,
    `${previewUrl}/status`,
    `http://localhost:${ports.expo}/status`,
  ]) {
    if (!(await waitForUrl(url, isRunning))) return;
  }
  console.log(`
  Phone (Expo Go)   exp://${lanAddress}:${ports.expo}
  Browser preview   ${previewUrl}
  API               ${lanApiUrl}

  "npm run seed" loads sample groups. Ctrl-C stops everything.
`);
}

await runScript(async () => {
  const databaseUrl = prepareDevelopmentDatabase();
  const addresses = await findAddresses();

  const { commands, result } = concurrently(listCommands(addresses, databaseUrl), {
    killOthersOn: ['failure', 'success'],
    killTimeout: KILL_TIMEOUT_MS,
    prefixColors: ['auto'],
    successCondition: 'first',
  });
  // concurrently has already printed which command failed.
  result.catch(() => (process.exitCode = 1));
  await printAddressesWhenReady(addresses, () => commands.every((command) => !command.exited));
});
