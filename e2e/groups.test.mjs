import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  callApi,
  claimParts,
  createGroup,
  createUser,
  getBoard,
  joinGroup,
  openPhone,
  waitUntil,
} from './support/index.mjs';
import { completeOnboarding } from './support/onboarding.mjs';

async function openBoard(user, group) {
  const phone = await openPhone({ user });
  await phone.getText(group.name).click();
  await phone.page.getByRole('button', { name: /^Juz 30, / }).waitFor();
  return phone;
}

/** Opens one hatim's board on the phones of Ayşe and Ali, after Ayşe claims `claimedIndexes`. */
async function openTwoPhones(claimedIndexes = []) {
  const [userA, userB] = [await createUser('Ayşe'), await createUser('Ali')];
  const group = await createGroup(userA);
  await joinGroup(userB, group);
  await claimParts(userA, group, claimedIndexes);
  return {
    userA,
    group,
    phoneA: await openBoard(userA, group),
    phoneB: await openBoard(userB, group),
  };
}

test('acceptance check 1: three fresh installs split the Cevşen into 34, 33 and 33 babs', async () => {
  const adminPhone = await openPhone();
  await completeOnboarding(adminPhone, 'Ayşe');
  await adminPhone.getText('Create group').click();
  await adminPhone.page.getByRole('textbox', { name: 'Group name' }).fill('Cuma Cevşeni');
  await adminPhone.getText('Cevşen').click();
  await adminPhone.getButton('Create group').click();
  await adminPhone.getText('Invite the others').click();
  const inviteUrl = new URL(await adminPhone.page.getByText(/\/j\/\w{6}$/).innerText());
  await adminPhone.getButton('Back').click();

  const linkPhone = await openPhone({ path: inviteUrl.pathname });
  await completeOnboarding(linkPhone, 'Ali');
  await linkPhone.getText('1 member').waitFor();
  await linkPhone.getButton('Join group').click();
  await linkPhone.getButton('Read babs 11–20').waitFor();

  const codePhone = await openPhone();
  await completeOnboarding(codePhone, 'Fatma');
  await codePhone.getText('Join with a code').click();
  await codePhone.page
    .getByRole('textbox', { name: 'Code' })
    .pressSequentially(inviteUrl.pathname.slice(-6).toLowerCase());
  await codePhone.getButton('Join group').click();

  await adminPhone.getText('Splits the unread babs over the 3 members').click();
  await adminPhone.getButton('Split the babs').click();

  await adminPhone.getButton('Read babs 1–34').waitFor();
  await linkPhone.getButton('Read babs 35–67').waitFor();
  await codePhone.getButton('Read babs 68–100').waitFor();
});

test('acceptance check 2: another member sees a claim without refreshing', async () => {
  const { phoneA, phoneB } = await openTwoPhones();

  await phoneA.getButton('Juz 5, open').click();

  await phoneB.getButton('Juz 5, taken by Ayşe').waitFor({ timeout: 2000 });
});

test('acceptance check 3: of two simultaneous claims, one succeeds and the other is told', async () => {
  const { userA, group, phoneA, phoneB } = await openTwoPhones();
  const heldRoutes = [];
  for (const phone of [phoneA, phoneB]) {
    await phone.page.route('**/claims', (route) => heldRoutes.push(route));
    await phone.getButton('Juz 5, open').click();
  }
  await waitUntil(() => heldRoutes.length === 2);

  await Promise.all(heldRoutes.map((route) => route.continue()));

  await waitUntil(async () => (await getBoard(userA, group)).parts[4].state === 'claimed');
  const isWonByA = (await getBoard(userA, group)).parts[4].claimedBy === userA.id;
  const [winner, loser] = isWonByA ? [phoneA, phoneB] : [phoneB, phoneA];
  await loser.getText('Someone just took this part').waitFor();
  await loser.getButton(`Juz 5, taken by ${isWonByA ? 'Ayşe' : 'Ali'}`).waitFor();
  await winner.getButton('Juz 5, taken by you').waitFor();
});

test('acceptance check 4: a released juz is open for everyone', async () => {
  const { phoneA, phoneB } = await openTwoPhones([5]);
  await phoneA.getButton('Juz 5, taken by you').click();

  await phoneA.getText('Release').click();

  await phoneA.getButton('Juz 5, open').waitFor();
  await phoneB.getButton('Juz 5, open').waitFor();
});

test('acceptance check 5: Mark read (print) stores viaPrint and raises the percentage', async () => {
  const { userA, group, phoneA, phoneB } = await openTwoPhones([5]);
  await phoneA.getButton('Juz 5, taken by you').click();

  await phoneA.getText('Mark read (print)').click();

  await phoneB.getText('3%').waitFor();
  const { state, viaPrint } = (await getBoard(userA, group)).parts[4];
  assert.deepEqual({ state, viaPrint }, { state: 'read', viaPrint: true });
});

test('a claim shows before the server answers', async () => {
  const { phoneA } = await openTwoPhones();
  await phoneA.stallRequests('**/claims');

  await phoneA.getButton('Juz 5, open').click();

  await phoneA.getButton('Juz 5, taken by you').waitFor();
});

test('a reconnect shows what changed while the phone was offline', async () => {
  const { userA, group, phoneB } = await openTwoPhones();
  await phoneB.setOffline(true);
  await claimParts(userA, group, [9]);

  await phoneB.setOffline(false);

  await phoneB.getButton('Juz 9, taken by Ayşe').waitFor();
});

test('a rename reaches an open board', async () => {
  const { userA, group, phoneB } = await openTwoPhones();

  await callApi(userA, 'PATCH', `/api/groups/${group.id}`, { name: 'Ramazan Hatmi' });

  await phoneB.page.getByRole('heading', { name: 'Ramazan Hatmi' }).waitFor();
});
