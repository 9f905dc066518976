/** Checks the native settings that app.config.js and its plugins produce together. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import createConfig from '../../app.config.js';
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from '../../dev/scripts/paths.mjs';

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_NO_DOTENV: '1', PUBLIC_URL: 'https://halka.example' },
    },
  );
  return JSON.parse(output);
}

function createConfigWith(context, variables) {
  const originalVariables = process.env;
  context.after(() => (process.env = originalVariables));
  process.env = variables;
  return createConfig();
}

const config = introspectConfig();
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

test('Android requests only the permissions that the app uses', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  assert.deepEqual(permissionNames.sort(), [
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test("iOS has the app's own usage descriptions and no others", () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('Description'));

  assert.deepEqual(Object.fromEntries(descriptions), config.locales.en.ios);
});

for (const language of ['tr', 'nl']) {
  test(`every usage description has a "${language}" translation`, () => {
    assert.deepEqual(Object.keys(config.locales[language].ios), Object.keys(config.locales.en.ios));
  });
}

test('iOS has no background mode', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test('Android has no audio service', () => {
  assert.equal(application.service, undefined);
});

test('Android excludes secure storage from backups and transfers', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.match(application.$['android:dataExtractionRules'], /secure_store/);
});

test('iOS opens links on the host of PUBLIC_URL', () => {
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    'applinks:halka.example',
  ]);
});

test('Android opens /j/ links on the host of PUBLIC_URL', () => {
  const filter = application.activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'],
  );

  assert.deepEqual(filter.data[0].$, {
    'android:scheme': 'https',
    'android:host': 'halka.example',
    'android:pathPrefix': '/j/',
  });
});

test('every image that the config names exists', () => {
  const imagePaths = JSON.stringify(createConfig()).match(/\.\/assets\/[\w-]+\.png/g);

  const missingPaths = imagePaths.filter((name) => !fs.existsSync(path.join(ROOT_DIRECTORY, name)));

  assert.deepEqual(missingPaths, []);
});

test('an http development address declares no app links', (context) => {
  const { android, ios } = createConfigWith(context, { EXPO_PUBLIC_API_URL: 'http://localhost' });

  assert.deepEqual([android.intentFilters, ios.associatedDomains], [undefined, undefined]);
});

test('a production bundle with an http API address is refused', (context) => {
  const variables = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'http://localhost' };

  assert.throws(() => createConfigWith(context, variables), /https address/);
});
