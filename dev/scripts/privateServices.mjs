/** A PostgreSQL cluster and a Redis server on loopback ports, for callers that stop or load them. */
import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { prepareDatabase } from './database.mjs';
import { findFreePort, LOOPBACK_ADDRESS } from './network.mjs';
import { SetupError } from './runScript.mjs';

const ROLE_NAME = 'halka';

const runCommand = promisify(execFile);
const readOutput = (command, ...commandArguments) =>
  execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();

/** `start()` resolves when the process prints `readyText`, and `stop(signal)` when it has exited. */
function createDaemon({ command, commandArguments, options, readyText }) {
  let child;
  let closed;

  function start() {
    child = spawn(command, commandArguments, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
    closed = once(child, 'close');
    let output = '';
    return new Promise((resolve, reject) => {
      function appendOutput(text) {
        output += text;
        if (output.includes(readyText)) resolve();
      }
      [child.stdout, child.stderr].forEach((stream) => stream.on('data', appendOutput));
      closed.then(() => reject(new Error(`${command} exited:\n${output}`)), reject);
    });
  }

  async function stop(signal) {
    child.kill(signal);
    await closed;
  }

  return { start, stop };
}

let programDirectory;

function findPostgresProgram(name) {
  try {
    programDirectory ??= readOutput('pg_config', '--bindir');
    return path.join(programDirectory, name);
  } catch {
    throw new SetupError("pg_config is not on PATH. Install PostgreSQL's server programs.");
  }
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(readOutput('id', flag, 'nobody')));
  return { uid, gid };
}

/** Runs SQL through psql and resolves to the unaligned output. `variables` are psql variables. */
export async function executeSql(databaseUrl, sql, variables = {}) {
  const command = runCommand(findPostgresProgram('psql'), [
    ...['--no-psqlrc', '--quiet', '--tuples-only', '--no-align', '--set=ON_ERROR_STOP=1'],
    ...Object.entries(variables).map(([name, value]) => `--set=${name}=${value}`),
    databaseUrl,
  ]);
  command.child.stdin.end(sql);
  return (await command).stdout.trim();
}

/**
 * Starts a new cluster with PostgreSQL's defaults plus `settings`. `stop('SIGINT')` is a fast
 * shutdown, and `stop('SIGQUIT')` an immediate one that the next `start()` recovers from the log.
 */
export async function startPrivatePostgres(settings = {}) {
  const port = await findFreePort();
  const owner = getClusterOwner();
  const initdbPath = findPostgresProgram('initdb');
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'halka-postgres-'));
  fs.chownSync(dataDirectory, owner.uid, owner.gid);
  const options = { ...owner, cwd: dataDirectory, env: { ...process.env, LC_ALL: 'C' } };
  await runCommand(
    initdbPath,
    [`--username=${ROLE_NAME}`, '--auth=trust', '--encoding=UTF8', '--no-sync', dataDirectory],
    options,
  );
  const parameters = {
    port,
    listen_addresses: LOOPBACK_ADDRESS,
    unix_socket_directories: '',
    ...settings,
  };
  const daemon = createDaemon({
    command: findPostgresProgram('postgres'),
    commandArguments: [
      ...['-D', dataDirectory],
      ...Object.entries(parameters).map(([name, value]) => `--${name}=${value}`),
    ],
    options,
    readyText: 'ready to accept connections',
  });
  await daemon.start();
  const getDatabaseUrl = (name) => `postgresql://${ROLE_NAME}@${LOOPBACK_ADDRESS}:${port}/${name}`;

  return {
    ...daemon,
    getDatabaseUrl,
    createMigratedDatabase: (name) => prepareDatabase([getDatabaseUrl(name)]),
    async destroy() {
      await daemon.stop('SIGQUIT');
      fs.rmSync(dataDirectory, { recursive: true });
    },
  };
}

/** Starts a Redis server that keeps nothing across a restart. */
export async function startPrivateRedis() {
  const port = await findFreePort();
  const daemon = createDaemon({
    command: 'redis-server',
    commandArguments: ['--bind', LOOPBACK_ADDRESS, '--port', port, '--save', ''],
    readyText: 'Ready to accept connections',
  });
  await daemon.start();
  return { ...daemon, url: `redis://${LOOPBACK_ADDRESS}:${port}` };
}
