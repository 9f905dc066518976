/** The server is its own project, so it repeats a few of the app's values. These tests compare them. */
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';

const require = createRequire(import.meta.url);
const { darkColors, lightColors } = require('../../src/theme/colors');
const createAppConfig = require('../../app.config');

const readServerFile = (path) =>
  fs.readFileSync(new URL(`../../server/halka/${path}`, import.meta.url), 'utf8');

test("the app-link files name the app's identifier by default", () => {
  const [, applicationId] = readServerFile('settings.py').match(/application_id: str = "(.+)"/);
  const { android, ios } = createAppConfig();

  assert.deepEqual([android.package, ios.bundleIdentifier], [applicationId, applicationId]);
});

const [lightCss, darkCss] = readServerFile('web_pages/templates/style.css').split('@media');

for (const [themeName, css, colors] of [
  ['light', lightCss, lightColors],
  ['dark', darkCss, darkColors],
]) {
  test(`the web pages use the app's ${themeName} colours`, () => {
    const declarations = [...css.matchAll(/--([\w-]+): (#\w+);/g)];

    assert.notEqual(declarations.length, 0);
    for (const [, name, value] of declarations) {
      assert.equal(
        value,
        colors[name.replace(/-(\w)/g, (_, letter) => letter.toUpperCase())],
        name,
      );
    }
  });
}
