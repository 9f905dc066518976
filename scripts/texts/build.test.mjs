import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { buildTexts } from './build.mjs';
import { writeOutput } from './output.mjs';
import { readArabicSource } from './quranSources.mjs';
import { createSourceOptions, createTemporaryDirectory, writeFixture } from './testSupport.mjs';

const SOURCE_VERSE = readArabicSource().verses[1].text;

function createAssets(portion, rowCount, overrides) {
  return Array.from({ length: rowCount }, (_, index) => ({
    book: 'hizb',
    unit: portion,
    verse: index + 1,
    arabic: SOURCE_VERSE,
    translation: { tr: 'Satır', en: 'Row', nl: 'Regel' },
    ...overrides,
  }));
}

async function buildWithMirroredPortion(context, portion, assets) {
  const options = await createSourceOptions(context);
  writeFixture(options.mirrorDirectory, `hizb/${portion}.json`, JSON.stringify(assets));
  return buildTexts(options);
}

test('without pinned files, the build names them and builds the rest', async (context) => {
  const { unitsByBook, manifest } = await buildTexts(await createSourceOptions(context));
  assert.deepEqual(manifest.missingFiles, [
    'cevsen.json',
    'dutch_center.json',
    'english_rwwad.json',
    'turkish_mokhtasar.json',
  ]);
  assert.deepEqual(
    Object.values(unitsByBook).map((units) => Object.keys(units).length),
    [30, 0, 3],
  );
});

test('a bab without text keeps its page in the Hizb', async (context) => {
  const { manifest } = await buildTexts(await createSourceOptions(context));
  assert.deepEqual(manifest.hizbPages[5][3], { bab: 24, rowCount: 0 });
});

test('requireAllSources fails on an unreachable file', async (context) => {
  const options = { ...(await createSourceOptions(context)), requireAllSources: true };
  await assert.rejects(buildTexts(options), /unreachable:\n {2}cevsen\.json/);
});

test('a mirrored portion becomes pages of ten rows', async (context) => {
  const { manifest } = await buildWithMirroredPortion(context, 20, createAssets(20, 12));
  assert.deepEqual(manifest.hizbPages[20], [{ rowCount: 10 }, { rowCount: 2 }]);
});

test("portion 1's mirrored istighfar precedes sura 36", async (context) => {
  const assets = createAssets(1, 1, { repeat: 33 });
  const { unitsByBook } = await buildWithMirroredPortion(context, 1, assets);
  const [istighfar, firstVerse] = unitsByBook.hizb[1];
  assert.deepEqual([istighfar.repeat, firstVerse.sura, firstVerse.verse], [33, 36, 1]);
});

for (const [description, portion, overrides, expectedMessage] of [
  ['an empty translation', 9, { translation: { tr: 'a', en: ' ', nl: 'a' } }, /translation\.en/],
  ['no Arabic', 9, { arabic: 'placeholder' }, /\[0\]\.arabic/],
  ["another portion's number", 9, { unit: 10 }, /\[0\]\.unit/],
  ['a gap in its row numbers', 9, { verse: 2 }, /count from 1/],
  [
    'a character that the font lacks',
    9,
    { arabic: `${SOURCE_VERSE}\u4E00` },
    /no glyph for U\+4E00/,
  ],
  ['no printed section to replace', 2, {}, /no printed section/],
]) {
  test(`a mirrored portion with ${description} fails`, async (context) => {
    const assets = createAssets(portion, 1, overrides);
    await assert.rejects(buildWithMirroredPortion(context, portion, assets), expectedMessage);
  });
}

test('the output holds and requires only the units of the latest build', (context) => {
  const directory = createTemporaryDirectory(context);
  writeOutput(directory, { unitsByBook: { hizb: { 1: [], 9: [] } }, manifest: {} });
  writeOutput(directory, { unitsByBook: { hizb: { 1: [] } }, manifest: {} });
  const loaders = readFileSync(path.join(directory, 'unitLoaders.js'), 'utf8');
  assert.deepEqual(loaders.match(/require\(.*\)/g), ["require('./hizb/1.json')"]);
  assert.equal(existsSync(path.join(directory, 'hizb/9.json')), false);
});
