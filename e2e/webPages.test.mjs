import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';

import { createGroup, createUser, openPhone, sendRequest } from './support/index.mjs';
import { LANGUAGES } from './support/organiser.mjs';
import { openWebPage, readWebTexts, submitRecoveryCode } from './support/webPages.mjs';

const readPolicies = (language) =>
  JSON.parse(fs.readFileSync(new URL(`../src/i18n/policies/${language}.json`, import.meta.url)));

for (const language of LANGUAGES) {
  const texts = readWebTexts(language);

  test(`an invitation page leads to the group in the app (${language})`, async () => {
    const group = await createGroup(await createUser('Ayşe'), { name: '<b>Aile</b> & Dostlar' });
    const phone = await openPhone({ user: await createUser('Emre'), language });
    await openWebPage(phone, new URL(group.inviteUrl).pathname);
    await phone.page.getByRole('heading', { name: group.name }).waitFor();

    const link = await phone.page.getByRole('link', { name: texts.openApp }).getAttribute('href');
    await phone.open(link.replace('halka:/', ''));

    await phone.getText(group.name).waitFor();
    await phone.getButton(phone.t('groups:join.submit')).waitFor();
  });

  test(`the web form deletes a user after a confirmation (${language})`, async () => {
    const user = await createUser('Ayşe');
    const phone = await openPhone({ language });
    await openWebPage(phone, '/delete');
    const code = user.recoveryCode.match(/.{4}/g).join('-');

    await submitRecoveryCode(phone, phone.t('account:recoveryCode.shareMessage', { code }));
    await phone.getButton(texts.deletion.confirm).click();

    await phone.getText(texts.deletion.doneTitle).waitFor();
    assert.equal((await sendRequest(user, 'GET', '/api/users/me')).status, 401);
  });

  for (const [policyName, routeName] of [
    ['privacy', 'Privacy'],
    ['rules', 'GroupRules'],
  ]) {
    test(`${routeName} reads the same at first launch and on the web (${language})`, async () => {
      const [paragraph] = readPolicies(language)[policyName].sections[0].paragraphs;
      const phone = await openPhone({ language });

      await phone.navigate(routeName);
      await phone.getText(paragraph).waitFor();
      await openWebPage(phone, `/${policyName}`);
      await phone.getText(paragraph).waitFor();
    });
  }
}

test('an invitation page is styled with a single request', async () => {
  const group = await createGroup(await createUser('Ayşe'));
  const phone = await openPhone({ colorScheme: 'dark' });
  await phone.page.goto('about:blank');
  const requestedUrls = [];
  phone.page.on('request', (request) => requestedUrls.push(request.url()));

  const response = await openWebPage(phone, `/j/${group.inviteCode}`);

  const background = await phone.page.evaluate(
    () => globalThis.getComputedStyle(globalThis.document.body).backgroundColor,
  );
  assert.deepEqual([background, requestedUrls], ['rgb(26, 26, 46)', [response.url()]]);
});
