/**
 * Writes server/openapi.json and the client in src/api/generated.
 * With --check, it changes nothing and exits with 1 when a committed file differs.
 */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { listChangedPaths, readFiles, writeFiles } from './api/fileMaps.mjs';
import { generateClientFiles } from './api/generateClientFiles.mjs';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const CLIENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/api/generated');
const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');

/** The Python module writes the file in place, so the previous content is returned with the new. */
function exportOpenApi() {
  const previous = fs.readFileSync(OPENAPI_PATH, 'utf8');
  execFileSync('.venv/bin/python', ['-m', 'halka.export_openapi'], { cwd: SERVER_DIRECTORY });
  return { previous, current: fs.readFileSync(OPENAPI_PATH, 'utf8') };
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const openApi = exportOpenApi();
const clientFiles = await generateClientFiles(JSON.parse(openApi.current), ROOT_DIRECTORY);

if (options.check) {
  fs.writeFileSync(OPENAPI_PATH, openApi.previous);
  const changedPaths = [
    ...(openApi.previous === openApi.current ? [] : ['server/openapi.json']),
    ...listChangedPaths(readFiles(CLIENT_DIRECTORY), clientFiles).map(
      (filePath) => `src/api/generated/${filePath}`,
    ),
  ];
  if (changedPaths.length > 0) {
    console.error(`Out of date; run "npm run generate:api":\n  ${changedPaths.join('\n  ')}`);
    process.exit(1);
  }
  console.log('server/openapi.json and src/api/generated are up to date.');
} else {
  writeFiles(CLIENT_DIRECTORY, clientFiles);
  console.log(`Wrote server/openapi.json and ${clientFiles.size} files in src/api/generated.`);
}
