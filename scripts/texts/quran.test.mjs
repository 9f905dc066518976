import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildQuranUnits } from './quran.mjs';
import { readArabicSource, readMeanings, readTranslations } from './quranSources.mjs';

const arabicSource = readArabicSource();
const translations = readTranslations();
const sources = { arabicSource, translations, meanings: readMeanings({}) };
const assets = Object.values(buildQuranUnits(sources)).flat();

function buildWithEditedSura(editVerses) {
  const en = structuredClone(translations.en);
  editVerses(en[1]);
  return buildQuranUnits({ ...sources, translations: { ...translations, en } });
}

test('the juz hold each source verse once, in order and with identical Arabic', () => {
  assert.equal(assets.length, 6236);
  assert.deepEqual(
    assets.map(({ sura, verse, arabic }) => [sura, verse, arabic]),
    arabicSource.verses.map(({ surah, ayah, text }) => [surah, ayah, text]),
  );
});

for (const [field, expectedCount] of [
  ['unit', 30],
  ['page', 604],
]) {
  test(`${field} runs from 1 to ${expectedCount} without a gap or a step back`, () => {
    const numbers = assets.map((asset) => asset[field]);
    assert.deepEqual(
      numbers.filter((number, index) => number !== numbers[index - 1]),
      Array.from({ length: expectedCount }, (_, offset) => offset + 1),
    );
  });
}

test('an empty translation fails', () => {
  assert.throws(
    () => buildWithEditedSura((verses) => verses.splice(4, 1, ' ')),
    /en is empty at 2:5/,
  );
});

test('a translation with a missing verse fails', () => {
  assert.throws(() => buildWithEditedSura((verses) => verses.pop()), /285 verses in sura 2/);
});

test('a translation that repeats the previous verse fails', () => {
  assert.throws(
    () => buildWithEditedSura((verses) => verses.splice(4, 1, verses[3])),
    /repeats the previous verse at 2:5/,
  );
});

test('a misaligned meaning fails', () => {
  const meanings = { ...sources.meanings, nl: translations.nl.slice(1) };
  assert.throws(() => buildQuranUnits({ ...sources, meanings }), /meaning nl has 113 suras/);
});

test('Turkish 87:14 shows its meaning instead of the repeated 87:13', () => {
  const tr = translations.tr.map((verses) => verses.map((_, index) => `meaning ${index + 1}`));
  const units = buildQuranUnits({ ...sources, meanings: { ...sources.meanings, tr } });
  const asset = units[30].find(({ sura, verse }) => sura === 87 && verse === 14);
  assert.equal(asset.translation.tr, 'meaning 14');
});

test('a meaning keeps its footnotes', () => {
  const file = { 1: [{ chapter: 1, verse: 1, text: 'Text[1]', footnotes: '[1] Note' }] };
  assert.deepEqual(readMeanings({ 'english_rwwad.json': file }).en, [['Text[1]\n\n[1] Note']]);
});
