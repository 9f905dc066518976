import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createHizbGroup,
  createPlan,
  getDateFromToday,
  listPlans,
  listReadDays,
  markHizbDays,
} from '../dev/scripts/planApiClient.mjs';
import { createUser, joinGroup, openPhone, waitUntil } from './support/index.mjs';

const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();

test('acceptance check 6: after midnight an unread Hizb day 1 is missed and day 2 is due', async () => {
  const user = await createUser('Ayşe');
  await createHizbGroup(user, { hizbStartDate: '2027-03-27' });
  const phone = await openPhone({ user, time: new Date('2027-03-27T23:50:00+01:00') });
  await phone.getText('Sabah Dersi').click();
  await phone.getButton('Day 1, 27 March, Due today').waitFor();

  await phone.page.clock.fastForward('11:00');

  await phone.getText('Day 1 · 27 March').waitFor();
  await phone.getButton('Day 1, 27 March, Missed').waitFor();
  await phone.getButton('Day 2, 28 March, Due today').waitFor();
});

test('acceptance check 7: Read ahead opens the next segment, and marking it sets it to read', async () => {
  const user = await createUser('Ayşe');
  await createPlan(user);
  const phone = await openPhone({ user, timezone });
  await phone.getText("Qur'an in 30 days").click();
  await phone.getButton("Read today's part").click();
  await phone.getButton('Mark read').click();

  await phone.getButton('Read ahead').click();
  await phone.getText('Juz 2 · page 1 of 20').waitFor();
  await phone.getButton('Mark read').click();

  await phone.getText('Juz 2 marked read').waitFor();
  await waitUntil(async () => (await listReadDays(user)).join() === '1,2');
});

test('a plan made and marked offline survives a restart and reaches the server', async () => {
  const user = await createUser('Ayşe');
  const phone = await openPhone({ user });
  await phone.setOffline(true);
  await phone.navigate('PlanSetup');
  await phone.getButton('Start plan').click();
  await phone.getText("Qur'an in 30 days").click();
  await phone.getButton('Mark read (print)').click();
  await phone.getText('1 day read').waitFor();

  await phone.restart();
  await phone.getText("Today's part is read").waitFor();
  assert.deepEqual(await listPlans(user), []);
  await phone.setOffline(false);

  await waitUntil(async () => (await listReadDays(user)).join() === '1');
});

test('a Hizb board opens offline after a restart, with the mark made offline', async () => {
  const user = await createUser('Ayşe');
  await createHizbGroup(user);
  const phone = await openPhone({ user, timezone });
  await phone.getText('Sabah Dersi').click();
  await phone.getButton('Mark read (print)').waitFor();
  await phone.setOffline(true);
  await phone.getButton('Mark read (print)').click();
  await phone.getButton('Read ahead').waitFor();

  await phone.restart();
  await phone.getText('Sabah Dersi').click();

  await phone.getButton('Read ahead').waitFor();
});

test("the Hizb board shows another member's day as it is marked", async () => {
  const [user, member] = [await createUser('Ayşe'), await createUser('Ali')];
  const group = await createHizbGroup(user);
  await joinGroup(member, group, { hizbPlanDays: 15, hizbStartDate: getDateFromToday(-2) });
  const phone = await openPhone({ user, timezone });
  await phone.getText('Sabah Dersi').click();
  await phone.getText('Ali').waitFor();

  await markHizbDays(member, group, 15, [getDateFromToday(0)]);

  await phone.page.getByLabel('Ali, 15-day plan, Day 3 of 15').waitFor();
});
