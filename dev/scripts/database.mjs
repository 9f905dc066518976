import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { DEV_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from './paths.mjs';
import { SetupError } from './runScript.mjs';
import { createServerVariables } from './server.mjs';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock';

/** Debian and Ubuntu authenticate a local user without a password only on the Unix socket. */
const DEFAULT_DATABASE_URLS = ['postgresql://localhost/halka_dev', 'postgresql:///halka_dev'];

function runPython(pythonArguments, variables = {}) {
  if (!fs.existsSync(PYTHON_PATH)) {
    throw new SetupError(`server/.venv is missing. Run: ${INSTALL_COMMAND}`);
  }
  const { status, stderr } = spawnSync(PYTHON_PATH, pythonArguments, {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, ...variables },
  });
  if (stderr.includes('No module named')) {
    throw new SetupError(`server/.venv lacks a package. Run: ${INSTALL_COMMAND}`);
  }
  return { isSuccessful: status === 0, errorOutput: stderr.trim() };
}

function manageDatabase(command, databaseUrl) {
  return runPython([path.join(DEV_DIRECTORY, 'scripts/manage_database.py'), command, databaseUrl]);
}

/** Turns PostgreSQL's error messages into one line that says what to do. */
export function describeDatabaseFailure(errorOutputs) {
  const accessError = errorOutputs.findLast((output) =>
    /role .* does not exist|authentication failed|no password supplied|permission denied/i.test(
      output,
    ),
  );
  if (accessError) {
    return `PostgreSQL refused this user. Run "sudo -u postgres createuser --createdb $USER", or set DATABASE_URL to postgresql://user:password@localhost/halka_dev (${accessError})`;
  }
  return `PostgreSQL is not reachable. Start it, or set DATABASE_URL to its address (${errorOutputs[0]})`;
}

/** Creates and migrates the first of `databaseUrls` that accepts a connection, and returns it. */
export function prepareDatabase(databaseUrls) {
  const errorOutputs = [];
  for (const databaseUrl of databaseUrls) {
    const { isSuccessful, errorOutput } = manageDatabase('create', databaseUrl);
    if (isSuccessful) {
      runAlembic(databaseUrl, ['upgrade', 'head']);
      return databaseUrl;
    }
    errorOutputs.push(errorOutput);
  }
  throw new SetupError(describeDatabaseFailure(errorOutputs));
}

export function runAlembic(databaseUrl, alembicArguments) {
  const { isSuccessful, errorOutput } = runPython(
    ['-m', 'alembic', ...alembicArguments],
    createServerVariables({ databaseUrl }),
  );
  if (!isSuccessful)
    throw new Error(`"alembic ${alembicArguments.join(' ')}" failed:\n${errorOutput}`);
}

function listDatabaseUrls() {
  return process.env.DATABASE_URL ? [process.env.DATABASE_URL] : DEFAULT_DATABASE_URLS;
}

export function prepareDevelopmentDatabase() {
  return prepareDatabase(listDatabaseUrls());
}

/** Creates a uniquely named, migrated database beside the development database. */
export function createTemporaryDatabase() {
  const name = `halka_temporary_${randomBytes(6).toString('hex')}`;
  return prepareDatabase(
    listDatabaseUrls().map((url) => Object.assign(new URL(url), { pathname: name }).href),
  );
}

export function dropDatabase(databaseUrl) {
  const { isSuccessful, errorOutput } = manageDatabase('drop', databaseUrl);
  if (!isSuccessful) throw new Error(`Dropping the temporary database failed: ${errorOutput}`);
}
