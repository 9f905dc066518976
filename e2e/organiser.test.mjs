import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  claimParts,
  createGroup,
  createUser,
  listIndexes,
  markPartsRead,
  openPhone,
  startNextRound,
} from './support/index.mjs';
import { createCompletedGroup, LANGUAGES, waitForShare } from './support/organiser.mjs';

async function openBoard({ user, group }, language) {
  const phone = await openPhone({ user, language });
  await phone.navigate('Board', { groupId: group.id });
  return phone;
}

async function chooseMenuRow(phone, key) {
  await phone.getButton(phone.t('groups:board.menu')).click();
  await phone.getText(phone.t(key)).click();
}

for (const language of LANGUAGES) {
  test(`the board is shared as a message (${language})`, async () => {
    const user = await createUser('Ayşe');
    const group = await createGroup(user);
    await markPartsRead(user, group, listIndexes(1, 14));
    await claimParts(user, group, [18, 20]);
    const phone = await openBoard({ user, group }, language);

    await chooseMenuRow(phone, 'organiser:progress.share');

    const { text } = await waitForShare(phone);
    for (const expectedText of [
      phone.t('percentage', { value: 46 }),
      phone.t('organiser:progress.open.quran', { count: 14, ranges: '15–17, 19, 21–30' }),
      group.inviteUrl,
    ]) {
      assert.ok(text.includes(expectedText), text);
    }
  });

  test(`the history shows who read what in a past round (${language})`, async () => {
    const { user, group } = await createCompletedGroup();
    await startNextRound(user, group);
    const phone = await openBoard({ user, group }, language);

    await chooseMenuRow(phone, 'organiser:history.title');

    await phone.getText(phone.t('organiser:history.completedCount.quran', { count: 1 })).waitFor();
    await phone.getText('Ali').waitFor();
    await phone.getText(phone.t('books:titles.juz', { count: 10, ranges: '1–10' })).waitFor();
  });

  test(`a completed hatim is shared as a card (${language})`, async () => {
    const phone = await openBoard(await createCompletedGroup(), language);

    await phone.getText(phone.t('organiser:completion.share')).click();
    await phone.getText(phone.t('organiser:completion.cardTitle.quran')).waitFor();
    await phone.getButton(phone.t('organiser:completion.shareImage')).click();

    const fileName = phone.t('organiser:completion.fileName', { number: 1 });
    assert.deepEqual(await waitForShare(phone), { type: 'view', fileName });
  });

  for (const [book, titleKeys] of [
    ['quran', ['books:suras.112', 'books:suras.114']],
    ['cevsen', ['books:closing.cevsen']],
  ]) {
    test(`a completed ${book} round opens its closing text (${language})`, async () => {
      const phone = await openBoard(await createCompletedGroup({ book }), language);

      await phone.getText(phone.t(`organiser:completion.closing.${book}`)).click();

      await phone.getText(titleKeys.map((key) => phone.t(key)).join(' – ')).waitFor();
    });
  }

  test(`Export my data gives a JSON file of the user's records (${language})`, async () => {
    const user = await createUser('Ayşe');
    await claimParts(user, await createGroup(user), [7]);
    const phone = await openPhone({ user, language });
    await phone.navigate('Settings');

    await phone.getText(phone.t('organiser:export.title')).click();

    const records = JSON.parse((await waitForShare(phone)).content);
    assert.deepEqual([records.user.id, records.parts[0].index], [user.id, 7]);
  });
}
