import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCevsenUnits, normalizeCevsenArabic } from './cevsen.mjs';
import { mapLanguages } from './languages.mjs';

const [ALEF, LAM, MIM, NUN, FATHA] = ['\u0627', '\u0644', '\u0645', '\u0646', '\u064E'];
const BAB_NUMBER = ' \uFD3F\u0669\u06F0\uFD3E';

function buildBab(babOverrides) {
  const rows = [{ ar: LAM, tr: 'unlicensed', meal: 'unlicensed' }, { ar: NUN + BAB_NUMBER }];
  const translation = {
    refrains: { main: 'Refrain' },
    babs: { 1: { meaning: 'Meaning', rows: ['Row', { refrain: 'main' }], ...babOverrides } },
  };
  return buildCevsenUnits({
    sourceBabs: [{ number: 1, rows }],
    translations: mapLanguages(() => translation),
  })[1];
}

test('drops the bracketed bab number', () => {
  assert.equal(normalizeCevsenArabic(NUN + BAB_NUMBER), NUN);
});

test('maps U+06EA to U+0656', () => {
  assert.equal(normalizeCevsenArabic(`${LAM}\u06EA`), `${LAM}\u0656`);
});

test('joins a lone final mim to its word', () => {
  assert.equal(normalizeCevsenArabic(`${LAM}${ALEF} ${MIM}${FATHA}`), LAM + ALEF + MIM + FATHA);
});

test('keeps the space before a word that starts with mim', () => {
  const arabic = `${LAM}${ALEF} ${MIM}${FATHA}${NUN}`;
  assert.equal(normalizeCevsenArabic(arabic), arabic);
});

test('resolves and flags the refrain', () => {
  const { translation, isRefrain } = buildBab()[1];
  assert.deepEqual([translation.tr, isRefrain], ['Refrain', true]);
});

test("stores a bab's meaning once", () => {
  assert.deepEqual(
    buildBab().map(({ meaning }) => meaning?.en),
    ['Meaning', undefined],
  );
});

test("does not copy the source's unlicensed fields", () => {
  assert.doesNotMatch(JSON.stringify(buildBab()), /unlicensed/);
});

for (const [description, babOverrides, expectedMessage] of [
  ['a missing row', { rows: ['Row'] }, /bab 1 has 1 rows, expected 2/],
  ['an empty row', { rows: [' ', { refrain: 'main' }] }, /row 1 is empty/],
  ['an unknown refrain', { rows: ['Row', { refrain: 'other' }] }, /row 2 is empty/],
  ['a shifted refrain', { rows: [{ refrain: 'main' }, 'Row'] }, /row 1 does not align/],
  ['an empty meaning', { meaning: '' }, /empty meaning/],
]) {
  test(`${description} fails`, () => assert.throws(() => buildBab(babOverrides), expectedMessage));
}
