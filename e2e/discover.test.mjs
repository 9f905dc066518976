import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createUser, getBoard, openPhone, waitUntil } from './support/index.mjs';
import {
  createPublicGroup,
  createUniqueWord,
  LANGUAGES,
  searchDiscover,
} from './support/organiser.mjs';

async function openDiscover(options) {
  const user = await createUser('Emre');
  const phone = await openPhone({ user, ...options });
  await phone.getText(phone.t('groups:home.actions.discover.title')).click();
  return { user, phone };
}

for (const language of LANGUAGES) {
  test(`a reader finds a public group and joins it (${language})`, async () => {
    const word = createUniqueWord();
    const group = await createPublicGroup(`İstanbul ${word}`);
    const { user, phone } = await openDiscover({ language });

    await searchDiscover(phone, `${word} ıstanbul`);
    await phone.getText(group.name).click();
    await phone.getText(phone.t('organiser:hidden.hide')).waitFor();
    await phone.getButton(phone.t('groups:join.submit')).click();

    await phone.getButton(phone.t('groups:board.menu')).waitFor();
    assert.equal((await getBoard(user, group)).members.length, 2);
  });

  test(`a hidden group stays hidden until it is shown again (${language})`, async () => {
    const group = await createPublicGroup(createUniqueWord());
    const { phone } = await openDiscover({ language });
    await searchDiscover(phone, group.name);
    await phone.getText(group.name).click();
    await phone.getText(phone.t('organiser:hidden.hide')).click();

    await phone.restart();
    await phone.navigate('Discover');
    await searchDiscover(phone, group.name);
    await phone.getText(phone.t('organiser:discover.noResultsTitle')).waitFor();

    await phone.getButton(phone.t('organiser:hidden.count', { count: 1 })).click();
    await phone.getButton(phone.t('organiser:hidden.showGroup', { name: group.name })).click();
    await phone.getText(phone.t('organiser:discover.openCount.quran', { count: 30 })).waitFor();
  });

  test(`Discover asks for a connection and loads once it returns (${language})`, async () => {
    await createPublicGroup(createUniqueWord());
    const phone = await openPhone({ user: await createUser('Emre'), language });
    await phone.setOffline(true);
    await phone.navigate('Discover');
    await phone.getText(phone.t('organiser:discover.offlineTitle')).waitFor();

    await phone.setOffline(false);

    await phone.getText(phone.t('organiser:discover.openCount.quran', { count: 30 })).waitFor();
  });
}

test('scrolling to the end loads the next page', async () => {
  const word = createUniqueWord();
  for (let number = 1; number <= 25; number += 1) await createPublicGroup(`${word} #${number}`);
  const { phone } = await openDiscover();
  await searchDiscover(phone, word);
  await phone.getText(`${word} #25`).waitFor();
  await phone.page.getByTestId('discover-list').hover();

  await waitUntil(async () => {
    await phone.page.mouse.wheel(0, 600);
    return phone.getText(`${word} #1`).isVisible();
  });
});
