import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  callApi,
  claimParts,
  createGroup,
  createUser,
  openPhone,
  waitUntil,
} from './support/index.mjs';
import { completeOnboarding } from './support/onboarding.mjs';

async function copyRecoveryCode(phone) {
  await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.navigate('RecoveryCode');
  await phone.getButton('Copy').click();
  await phone.getText('Copied').waitFor();
  return phone.page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance check 10: a second phone restores the groups and opens at the same page', async () => {
  const user = await createUser('Ayşe');
  await claimParts(user, await createGroup(user, { name: 'Aile Hatmi' }), [7]);
  const firstPhone = await openPhone({ user });
  await firstPhone.getText('Read').click();
  for (const pageNumber of [2, 3]) {
    await firstPhone.getButton('Next page').click();
    await firstPhone.getText(`Juz 7 · page ${pageNumber} of 21`).waitFor();
  }
  await waitUntil(async () => {
    const [position] = await callApi(user, 'GET', '/api/positions');
    return position?.refId === 'quran:juz7:p3';
  });
  const recoveryCode = await copyRecoveryCode(firstPhone);

  const secondPhone = await openPhone();
  await secondPhone.getButton('I have a recovery code').click();
  await secondPhone.page.getByRole('textbox').fill(recoveryCode.toLowerCase());
  await secondPhone.getButton('Restore').click();

  await secondPhone.getText('Aile Hatmi').waitFor();
  await secondPhone.getText('Juz 7 · page 3 of 21').click();
  await secondPhone.getButton('Go to page. Now on page 3 of 21').waitFor();
});

test('first launch works with no server and registers later', async () => {
  const phone = await openPhone();
  await phone.setServerReachable(false);

  await completeOnboarding(phone, 'Ayşe');
  await phone.getText('Selam, Ayşe').waitFor();
  const registration = phone.page.waitForResponse((response) => response.url().endsWith('/users'));
  await phone.setServerReachable(true);

  assert.equal((await (await registration).json()).user.displayName, 'Ayşe');
});

test("Delete my data returns both of the user's phones to first launch", async () => {
  const user = await createUser('Ayşe');
  const phones = [await openPhone({ user }), await openPhone({ user })];
  await phones[0].navigate('Settings');

  await phones[0].getText('Delete my data').click();
  await phones[0].getButton('Delete everything').click();

  for (const phone of phones) await phone.getButton('Get started').waitFor();
});
