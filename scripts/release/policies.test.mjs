import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';

const readFile = (path) => fs.readFileSync(new URL(path, import.meta.url), 'utf8');

for (const language of ['tr', 'en', 'nl']) {
  test(`the app and the web pages have the same ${language} policy text`, () => {
    assert.equal(
      readFile(`../../src/i18n/policies/${language}.json`),
      readFile(`../../server/halka/web_pages/policies/${language}.json`),
      'src/i18n/policies is stale; run "node scripts/generatePolicies.mjs".',
    );
  });
}
