import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertReleaseInputs } from './releaseInputs.js';

const VALID_INPUTS = {
  apiUrl: 'https://api.halka.example',
  publicUrl: 'https://halka.example',
  missingTextFiles: [],
};

test('https addresses and complete texts are accepted', () => {
  assert.doesNotThrow(() => assertReleaseInputs(VALID_INPUTS));
});

for (const apiUrl of [undefined, '', 'http://halka.example', 'halka.example', 'https://']) {
  test(`the API address ${JSON.stringify(apiUrl)} is refused`, () => {
    assert.throws(() => assertReleaseInputs({ ...VALID_INPUTS, apiUrl }), /EXPO_PUBLIC_API_URL/);
  });
}

test('an http address for invitation links is refused', () => {
  const inputs = { ...VALID_INPUTS, publicUrl: 'http://halka.example' };

  assert.throws(() => assertReleaseInputs(inputs), /in PUBLIC_URL/);
});

test('a missing text source is refused by name', () => {
  const inputs = { ...VALID_INPUTS, missingTextFiles: ['cevsen.json'] };

  assert.throws(() => assertReleaseInputs(inputs), /missing: cevsen\.json/);
});
