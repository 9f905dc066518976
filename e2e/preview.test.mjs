/** Tests of the harness itself, on which every other end-to-end test depends. */
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createUser, openPhone } from './support/index.mjs';
import { closePhones } from './support/phone.mjs';

function isServerReachable({ page }) {
  return page.evaluate(() =>
    fetch(`${globalThis.halkaPreview.apiUrl}/health`).then(
      (response) => response.ok,
      () => false,
    ),
  );
}

test('a phone opened with a user starts on Home', async () => {
  const { page } = await openPhone({ user: await createUser('Ayşe') });

  const route = await page.evaluate(() => globalThis.halkaPreview.navigationRef.getCurrentRoute());

  assert.equal(route.name, 'Home');
});

test('an offline phone stays offline across a restart', async () => {
  const phone = await openPhone();
  await phone.setOffline(true);

  await phone.restart();

  assert.equal(await phone.page.evaluate(() => navigator.onLine), false);
  assert.equal(await isServerReachable(phone), false);
});

test('a phone reaches the server after going back online', async () => {
  const phone = await openPhone();
  await phone.setOffline(true);

  await phone.setOffline(false);

  assert.equal(await isServerReachable(phone), true);
});

test('an uncaught error in the page is thrown when the phone closes', async () => {
  const { page } = await openPhone();

  await Promise.all([
    page.waitForEvent('pageerror'),
    page.evaluate(() => reportError(new Error('injected'))),
  ]);

  await assert.rejects(closePhones, /injected/);
});
