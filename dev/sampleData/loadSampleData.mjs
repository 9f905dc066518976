import * as api from '../scripts/apiClient.mjs';
import { createPlan, getDateFromToday, markHizbDays } from '../scripts/planApiClient.mjs';
import { SAMPLE_GROUPS } from './groups.mjs';
import { SAMPLE_USERS } from './users.mjs';

async function deletePreviousUser(apiUrl, { recoveryCode }) {
  const { status, body } = await api.sendRequest({ apiUrl }, 'POST', '/api/tokens', {
    recoveryCode,
  });
  if (status < 400) await api.callApi({ apiUrl, token: body.token }, 'DELETE', '/api/users/me');
}

function toHizbSettings(plan) {
  return (
    plan && { hizbPlanDays: plan.dayCount, hizbStartDate: getDateFromToday(-plan.elapsedDayCount) }
  );
}

function markHizbPlan(user, group, { dayCount, elapsedDayCount, readDayCount }) {
  const offsets = api.listIndexes(-elapsedDayCount, readDayCount - elapsedDayCount - 1);
  return markHizbDays(user, group, dayCount, offsets.map(getDateFromToday));
}

/** Each member reads their own parts and a share of the open ones. */
async function completeRound(members, group) {
  const { parts } = await api.getBoard(members[0], group);
  const getReaderId = (part) => part.claimedBy ?? members[part.index % members.length].id;
  for (const member of members) {
    const indexes = parts
      .filter((part) => getReaderId(part) === member.id)
      .map(({ index }) => index);
    await api.markPartsRead(member, group, indexes);
  }
}

async function loadGroup(users, sample) {
  const { settings, members, completedRoundCount = 0 } = sample;
  const { claimed = {}, read = {}, hizbPlans = {} } = sample;
  const [adminKey, ...joinerKeys] = members;
  const admin = users[adminKey];

  const group = await api.createGroup(admin, {
    ...settings,
    ...toHizbSettings(hizbPlans[adminKey]),
  });
  for (const key of joinerKeys) {
    await api.joinGroup(users[key], group, toHizbSettings(hizbPlans[key]));
  }
  if (settings.mode === 'turn') await api.redistributeRound(admin, group);
  for (let roundIndex = 0; roundIndex < completedRoundCount; roundIndex += 1) {
    await completeRound(
      members.map((key) => users[key]),
      group,
    );
    await api.startNextRound(admin, group);
  }
  for (const key of members) {
    if (claimed[key]) await api.claimParts(users[key], group, claimed[key]);
    if (read[key]) await api.markPartsRead(users[key], group, read[key]);
    if (hizbPlans[key]) await markHizbPlan(users[key], group, hizbPlans[key]);
  }
  return group;
}

async function loadPersonalReading(user) {
  const readDays = [1, 2, 3, 4, 5, 6, 7, 9, 10];
  await createPlan(user, { book: 'quran', days: 30, startDate: getDateFromToday(-11), readDays });
  const position = { refId: 'quran:juz7:p3', updatedAt: new Date().toISOString() };
  await api.callApi(user, 'PUT', '/api/positions/quran', position);
}

/** Replaces the previous sample data and resolves to the new groups. */
export async function loadSampleData(apiUrl) {
  const users = {};
  for (const [key, profile] of Object.entries(SAMPLE_USERS)) {
    await deletePreviousUser(apiUrl, profile);
    users[key] = await api.registerUser(apiUrl, profile);
  }
  await loadPersonalReading(users.ayse);
  const groups = [];
  for (const sample of SAMPLE_GROUPS) groups.push(await loadGroup(users, sample));
  return groups;
}
