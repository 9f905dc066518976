import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import { loadPinnedFile, loadPinnedFiles } from './pinnedFiles.mjs';
import { createSourceOptions, writeFixture } from './testSupport.mjs';

const CONTENT = '{"isPinned":true}';
const PIN = {
  repository: 'owner/name',
  commit: 'abc',
  path: 'data/source.json',
  sha256: createHash('sha256').update(CONTENT).digest('hex'),
};

const createHandler = (context, content) =>
  context.mock.fn((request, response) => response.end(content));
const loadSource = (options) => loadPinnedFile('source.json', PIN, options);

test('reads a mirrored file without a download', async (context) => {
  const handleRequest = createHandler(context, CONTENT);
  const options = await createSourceOptions(context, handleRequest);
  writeFixture(options.mirrorDirectory, 'source.json', CONTENT);
  assert.deepEqual(await loadSource(options), { isPinned: true });
  assert.equal(handleRequest.mock.callCount(), 0);
});

test('downloads the pinned commit once and then uses the cache', async (context) => {
  const handleRequest = createHandler(context, CONTENT);
  const options = await createSourceOptions(context, handleRequest);
  await loadSource(options);
  assert.deepEqual(await loadSource(options), { isPinned: true });
  const urls = handleRequest.mock.calls.map((call) => call.arguments[0].url);
  assert.deepEqual(urls, ['/owner/name/abc/data/source.json']);
});

test('replaces a corrupt cache entry', async (context) => {
  const options = await createSourceOptions(context, createHandler(context, CONTENT));
  writeFixture(options.cacheDirectory, 'source.json', '{"isPin');
  assert.deepEqual(await loadSource(options), { isPinned: true });
});

test('a mirrored file with a wrong sha256 fails', async (context) => {
  const options = await createSourceOptions(context);
  writeFixture(options.mirrorDirectory, 'source.json', '{}');
  await assert.rejects(loadPinnedFiles({ 'source.json': PIN }, options), /source\.json has sha256/);
});

test('a download with a wrong sha256 fails and is not cached', async (context) => {
  const options = await createSourceOptions(context, createHandler(context, '{}'));
  await assert.rejects(loadPinnedFiles({ 'source.json': PIN }, options), /has sha256/);
  assert.deepEqual(readdirSync(options.cacheDirectory), []);
});

test('an HTTP error lists the file as unreachable', async (context) => {
  const options = await createSourceOptions(context);
  const { unreachableFiles } = await loadPinnedFiles({ 'source.json': PIN }, options);
  assert.match(unreachableFiles[0].reason, /HTTP status 404/);
});

test('a stalled download times out and lists the file as unreachable', async (context) => {
  const options = await createSourceOptions(context, (request, response) => response.write('{'));
  const { unreachableFiles } = await loadPinnedFiles(
    { 'source.json': PIN },
    { ...options, downloadTimeoutMs: 50 },
  );
  assert.match(unreachableFiles[0].reason, /timeout|abort/);
});
