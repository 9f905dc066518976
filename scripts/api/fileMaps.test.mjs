import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { listChangedPaths, readFiles, writeFiles } from './fileMaps.mjs';

const createFiles = (contents) => new Map(Object.entries(contents));

test('listChangedPaths reports added, removed and edited files', () => {
  const previousFiles = createFiles({ 'edited.js': '1', 'equal.js': '1', 'removed.js': '1' });
  const currentFiles = createFiles({ 'added.js': '1', 'edited.js': '2', 'equal.js': '1' });

  const changedPaths = listChangedPaths(previousFiles, currentFiles);

  assert.deepEqual(changedPaths, ['added.js', 'edited.js', 'removed.js']);
});

test('writeFiles removes files that are no longer generated', (context) => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'halka-files-'));
  context.after(() => fs.rmSync(directory, { recursive: true }));
  writeFiles(directory, createFiles({ 'stale.js': '1' }));

  writeFiles(directory, createFiles({ 'client/index.js': '2' }));

  assert.deepEqual(readFiles(directory), createFiles({ 'client/index.js': '2' }));
});
