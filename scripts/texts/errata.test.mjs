import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyErrata } from './errata.mjs';
import { readProjectJson } from './files.mjs';
import { readTranslations } from './quranSources.mjs';

test('corrects whole words in the named verse only', () => {
  const texts = [['on ons on', 'on']];
  assert.deepEqual(applyErrata(texts, { '1:1': { on: 'en' } }), [['en ons en', 'on']]);
});

test('treats an apostrophe between letters as part of the word', () => {
  assert.deepEqual(applyErrata([["Qur'an an"]], { '1:1': { an: 'en' } }), [["Qur'an en"]]);
});

test('an erratum that ends in an ellipsis covers the rest of the verse', () => {
  assert.deepEqual(applyErrata([['Vers. NOTE a b']], { '1:1': { 'NOTE…': '' } }), [['Vers.']]);
});

test('a stale erratum fails', () => {
  assert.throws(
    () => applyErrata([['geloven']], { '1:1': { gcloven: 'geloven' } }),
    /Stale erratum: 1:1 does not contain "gcloven"/,
  );
});

test('an erratum for a verse that does not exist fails', () => {
  assert.throws(() => applyErrata([['a']], { '2:1': { a: 'b' } }), /Stale erratum: 2:1/);
});

test('the Dutch translation has no known OCR residue', () => {
  const dutchText = readTranslations().nl.flat().join(' ');
  assert.doesNotMatch(dutchText, /gcloven|wullie|\(OCR\)|[\d&£|*`\]]/);
});

test('the errata file holds words, not verses', () => {
  const texts = Object.values(readProjectJson('texts/dutchErrata.json')).flatMap((corrections) =>
    Object.entries(corrections).flat(),
  );
  assert.deepEqual(
    texts.filter((text) => text.split(' ').length > 3),
    [],
  );
});
