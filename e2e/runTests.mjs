/** Usage: node e2e/runTests.mjs [--name PATTERN] [FILE…]. Runs e2e/*.test.mjs by default. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ROOT_DIRECTORY } from '../dev/scripts/paths.mjs';
import { runScript } from '../dev/scripts/runScript.mjs';
import { runInEnvironment } from './support/environment.mjs';

function listTestFiles() {
  const directory = path.join(ROOT_DIRECTORY, 'e2e');
  const fileNames = fs.readdirSync(directory).filter((name) => name.endsWith('.test.mjs'));
  return fileNames.map((name) => path.join(directory, name));
}

const { values: options, positionals: filePaths } = parseArgs({
  allowPositionals: true,
  options: { name: { type: 'string' } },
});

async function runTests(signal) {
  const testProcess = spawn(
    process.execPath,
    [
      '--test',
      '--test-concurrency=1',
      '--test-reporter=spec',
      ...(options.name ? [`--test-name-pattern=${options.name}`] : []),
      ...(filePaths.length > 0 ? filePaths : listTestFiles()),
    ],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  // Node's test runner hangs when its own stdout is closed, as by `| head`.
  testProcess.stdout.pipe(process.stdout);
  signal.addEventListener('abort', () => testProcess.kill());
  const [exitCode] = await once(testProcess, 'exit');
  process.exitCode = exitCode ?? 1;
}

await runScript(() => runInEnvironment(runTests));
