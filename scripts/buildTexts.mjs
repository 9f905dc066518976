// Builds assets/texts from the sources in docs/texts.md. Option: --require-all-sources.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildTexts } from './texts/build.mjs';
import { PROJECT_DIRECTORY } from './texts/files.mjs';
import { writeOutput } from './texts/output.mjs';

const resolvePath = (relativePath) => path.resolve(PROJECT_DIRECTORY, relativePath);

try {
  const { values } = parseArgs({ options: { 'require-all-sources': { type: 'boolean' } } });
  const { unitsByBook, manifest, unreachableFiles } = await buildTexts({
    requireAllSources: values['require-all-sources'],
    mirrorDirectory: resolvePath(process.env.TEXT_MIRROR_DIRECTORY || '../shared/texts'),
    cacheDirectory: resolvePath('.cache/texts'),
    downloadBaseUrl: 'https://raw.githubusercontent.com',
    downloadTimeoutMs: 15_000,
  });
  writeOutput(resolvePath('assets/texts'), { unitsByBook, manifest });

  for (const { fileName, reason } of unreachableFiles) {
    console.warn(`Built without ${fileName}, which is unreachable (${reason})`);
  }
  const unitCounts = Object.entries(unitsByBook).map(
    ([book, units]) => `${book} ${Object.keys(units).length}`,
  );
  console.log(`Wrote assets/texts (units: ${unitCounts.join(', ')})`);
} catch (error) {
  console.error(`build:texts failed: ${error.message}`);
  process.exitCode = 1;
}
