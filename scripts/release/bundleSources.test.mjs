import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listDevelopmentSources } from './bundleSources.mjs';

test('a file from dev/ is reported', () => {
  const sourcePaths = ['/src/App.js', '/dev/services/fakeSocket.js'];

  assert.deepEqual(listDevelopmentSources(sourcePaths), ['/dev/services/fakeSocket.js']);
});

test("a library's own dev directory is not reported", () => {
  assert.deepEqual(listDevelopmentSources(['/src/App.js', '/node_modules/a/dev/b.js']), []);
});

test('a source map with another path format is refused', () => {
  assert.throws(() => listDevelopmentSources(['/home/a/halka/src/App.js']), /cannot be checked/);
});
