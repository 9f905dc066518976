import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { DEV_DIRECTORY, EXPO_CLI_PATH, ROOT_DIRECTORY } from '../../dev/scripts/paths.mjs';
import { SetupError } from '../../dev/scripts/runScript.mjs';

export const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

const FINGERPRINT_PATH = path.join(PREVIEW_DIRECTORY, 'fingerprint.txt');
const INPUT_PATTERN = /^(?!dev\/(dist|\.expo|node_modules)\/|.*\.test\.js$).*\.(js|json|png|ttf)$/;

function listFiles(directoryName) {
  const directory = path.join(ROOT_DIRECTORY, directoryName);
  if (!fs.existsSync(directory)) return [];
  return fs.readdirSync(directory, { recursive: true }).map((name) => `${directoryName}/${name}`);
}

function computeFingerprint() {
  const hash = createHash('sha1');
  const filePaths = ['package-lock.json', ...['src', 'dev', 'assets'].flatMap(listFiles)];
  for (const filePath of filePaths.filter((name) => INPUT_PATTERN.test(name)).sort()) {
    hash.update(filePath).update(fs.readFileSync(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex');
}

/** Exports the browser preview to PREVIEW_DIRECTORY, unless no input changed since the last export. */
export async function exportPreview() {
  const fingerprint = computeFingerprint();
  if (
    fs.existsSync(FINGERPRINT_PATH) &&
    fs.readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint
  ) {
    return;
  }
  console.log('Exporting the preview…');
  try {
    await promisify(execFile)(
      process.execPath,
      [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'],
      { cwd: DEV_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
  } catch (error) {
    throw new SetupError(`The preview did not bundle:\n${error.stderr}`);
  }
  fs.writeFileSync(FINGERPRINT_PATH, fingerprint);
}
