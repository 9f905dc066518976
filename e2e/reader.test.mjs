import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  callApi,
  claimParts,
  createGroup,
  createUser,
  getBoard,
  openPhone,
  waitUntil,
} from './support/index.mjs';

async function openClaimedJuz() {
  const user = await createUser('Ayşe');
  const group = await createGroup(user);
  await claimParts(user, group, [7]);
  const phone = await openPhone({ user });
  await phone.getText('Juz 7').click();
  await phone.getButton('Mark read: Juz 7').waitFor();
  return { user, group, phone };
}

async function openLibraryReading(reading, params) {
  const phone = await openPhone({ user: await createUser('Ayşe') });
  await phone.navigate('Reader', { reading, source: { type: 'library' }, ...params });
  return phone;
}

async function turnToThirdPage(phone) {
  await phone.getButton('Next page').click();
  await phone.getButton('Next page').click();
  await phone.getText('3 / 21').waitFor();
}

function waitUntilInViewport({ page }, testId) {
  return waitUntil(async () => {
    const box = await page.getByTestId(testId).boundingBox();
    const { width, height } = page.viewportSize();
    return box.x >= 0 && box.x + box.width <= width && box.y >= 0 && box.y < height * 0.75;
  });
}

/** Drags one finger across the page, as a thumb would. */
async function swipeRight({ context, page }) {
  const session = await context.newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: 40, y: 400 }]);
  for (let x = 60; x <= 340; x += 20) await touch('touchMove', [{ x, y: 400 }]);
  await touch('touchEnd', []);
}

test('a member reads a claimed juz and marks it read', async () => {
  const { user, group, phone } = await openClaimedJuz();

  await phone.getButton('Mark read: Juz 7').click();

  await phone.getText('Juz 7 marked read').waitFor();
  await waitUntil(async () => (await getBoard(user, group)).parts[6].state === 'read');
});

test('swiping right moves forward', async () => {
  const { phone } = await openClaimedJuz();

  await swipeRight(phone);

  await phone.getText('Juz 7 · page 2 of 21').waitFor();
});

test('a second phone resumes at the same page, with Mark read', async () => {
  const { user, phone } = await openClaimedJuz();
  await turnToThirdPage(phone);
  await waitUntil(
    async () => (await callApi(user, 'GET', '/api/positions'))[0]?.refId === 'quran:juz7:p3',
  );

  const secondPhone = await openPhone({ user });
  await secondPhone.getText("Al-Ma'idah · Aile Hatmi").click();

  await waitUntilInViewport(secondPhone, 'page-quran:juz7:p3');
  await secondPhone.getButton('Mark read: Juz 7').waitFor();
});

test('the Reader resumes after a cold start with no connection', async () => {
  const { phone } = await openClaimedJuz();
  await phone.setOffline(true);
  await turnToThirdPage(phone);

  await phone.restart();
  await phone.getText('Juz 7 · page 3 of 21').click();

  await waitUntilInViewport(phone, 'page-quran:juz7:p3');
  await phone.getButton('Mark read: Juz 7').waitFor();
});

test('a counter survives a restart with no connection', async () => {
  const reading = { book: 'hizb', unit: 'portion', indexes: [19] };
  const phone = await openLibraryReading(reading);
  await phone.setOffline(true);
  await phone.getButton('Count one. 0 of 19').click();
  await phone.getText('1 / 19').waitFor();

  await phone.restart();
  await phone.navigate('Reader', { reading, source: { type: 'library' } });

  await phone.getText('1 / 19').waitFor();
});

test('at most three pages are mounted, also after a jump', async () => {
  const phone = await openLibraryReading({ book: 'quran', unit: 'juz', indexes: [7] });
  await phone.getText('1 / 21').click();

  await phone.page.getByLabel('Juz 7 · page 15 of 21').click();

  await waitUntilInViewport(phone, 'page-quran:juz7:p15');
  await phone.page.getByTestId('page-quran:juz7:p16').waitFor({ state: 'attached' });
  assert.ok((await phone.page.getByTestId(/^page-/).count()) <= 3);
});

test('a tab shows that text remains below, until the end of the page', async () => {
  const { page } = await openLibraryReading({ book: 'quran', unit: 'page', indexes: [48] });
  await page.getByTestId('more-text-tab').waitFor();

  await page.getByText('Page 48').scrollIntoViewIfNeeded();

  await page.getByTestId('more-text-tab').waitFor({ state: 'detached' });
});

test('a verse at the end of a page is scrolled into view', async () => {
  const reading = { book: 'quran', unit: 'page', indexes: [604] };

  const phone = await openLibraryReading(reading, {
    source: { type: 'lookup' },
    verseKey: 'quran:114:1',
  });

  await waitUntilInViewport(phone, 'verse-quran:114:1');
});
