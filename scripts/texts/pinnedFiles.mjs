import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export class UnreachableSourceError extends Error {}

const computeSha256 = (content) => createHash('sha256').update(content).digest('hex');

function verifySha256(content, expectedSha256, origin) {
  const actualSha256 = computeSha256(content);
  if (actualSha256 !== expectedSha256) {
    throw new Error(`${origin} has sha256 ${actualSha256}, expected ${expectedSha256}`);
  }
}

async function downloadFile(url, timeoutMs) {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new UnreachableSourceError(`${url}: ${error.cause?.code ?? error.message}`);
  }
}

/**
 * Returns the parsed content of a pinned file from `mirrorDirectory`, else `cacheDirectory`, else
 * `downloadBaseUrl`. Throws UnreachableSourceError when the download fails, and a plain Error when
 * the mirrored or downloaded content does not match `pin.sha256`. A stale cache entry is replaced.
 */
export async function loadPinnedFile(fileName, pin, options) {
  const { mirrorDirectory, cacheDirectory, downloadBaseUrl, downloadTimeoutMs } = options;

  const mirrorPath = path.join(mirrorDirectory, fileName);
  if (existsSync(mirrorPath)) {
    const content = await readFile(mirrorPath);
    verifySha256(content, pin.sha256, mirrorPath);
    return JSON.parse(content);
  }

  const cachePath = path.join(cacheDirectory, fileName);
  if (existsSync(cachePath)) {
    const content = await readFile(cachePath);
    if (computeSha256(content) === pin.sha256) return JSON.parse(content);
  }

  const url = `${downloadBaseUrl}/${pin.repository}/${pin.commit}/${pin.path}`;
  const content = await downloadFile(url, downloadTimeoutMs);
  verifySha256(content, pin.sha256, url);
  await mkdir(cacheDirectory, { recursive: true });
  await writeFile(cachePath, content);
  return JSON.parse(content);
}

/** Loads all `pins` concurrently. Unreachable files are listed instead of failing the call. */
export async function loadPinnedFiles(pins, options) {
  const contents = {};
  const unreachableFiles = [];
  await Promise.all(
    Object.entries(pins).map(async ([fileName, pin]) => {
      try {
        contents[fileName] = await loadPinnedFile(fileName, pin, options);
      } catch (error) {
        if (!(error instanceof UnreachableSourceError)) throw error;
        unreachableFiles.push({ fileName, reason: error.message });
      }
    }),
  );
  unreachableFiles.sort((left, right) => left.fileName.localeCompare(right.fileName));
  return { contents, unreachableFiles };
}
