/**
 * Checks the output of `expo export --source-maps` in dist/: prints each platform's size and
 * exits with 1 when a bundle contains a development-only file.
 */
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { listDevelopmentSources } from './release/bundleSources.mjs';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

function formatTotalSize(filePaths) {
  const sizes = filePaths.map((name) => fs.statSync(path.join(EXPORT_DIRECTORY, name)).size);
  return `${(sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2)} MB`;
}

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const developmentSources = listDevelopmentSources(readJson(`${bundle}.map`).sources);

  console.log(
    `${platform}: bundle ${formatTotalSize([bundle])}, ${assetPaths.length} assets ${formatTotalSize(assetPaths)}`,
  );
  if (developmentSources.length > 0) {
    console.error(`The ${platform} bundle contains:\n  ${developmentSources.join('\n  ')}`);
    process.exitCode = 1;
  }
}
