import { randomUUID } from 'node:crypto';

import { addDays, formatISO } from 'date-fns';

import { callApi, createGroup, listIndexes } from './apiClient.mjs';

const BOOK_UNITS = { quran: ['juz', 30], cevsen: ['bab', 100] };

/** Returns the local calendar date `dayCount` days from now, as "YYYY-MM-DD". */
export function getDateFromToday(dayCount) {
  return formatISO(addDays(new Date(), dayCount), { representation: 'date' });
}

/** Creates a solo plan with `readDays` marked. `days` must divide 30 juz or 100 babs evenly. */
export async function createPlan(user, options = {}) {
  const { book = 'quran', days = 30, startDate = getDateFromToday(0), readDays = [] } = options;
  const [unit, unitCount] = BOOK_UNITS[book];
  const runLength = unitCount / days;
  const segments = listIndexes(1, days).map((day) => ({
    day,
    from: `${unit}:${(day - 1) * runLength + 1}`,
    to: `${unit}:${day * runLength}`,
  }));
  const plan = { id: randomUUID(), book, days, startDate, segments };
  await callApi(user, 'POST', '/api/plans', plan);
  for (const day of readDays) {
    await callApi(user, 'PUT', `/api/plans/${plan.id}/segments/${day}`, { isRead: true });
  }
  return plan;
}

export function listPlans(user) {
  return callApi(user, 'GET', '/api/plans');
}

/** Lists the days marked read in the user's first plan. */
export async function listReadDays(user) {
  const [plan] = await listPlans(user);
  return plan?.segments.filter(({ status }) => status === 'read').map(({ day }) => day) ?? [];
}

export function createHizbGroup(user, settings = {}) {
  const hizbPlan = { hizbPlanDays: 7, hizbStartDate: getDateFromToday(0) };
  const defaults = { name: 'Sabah Dersi', book: 'hizb', mode: 'perMember', ...hizbPlan };
  return createGroup(user, { ...defaults, ...settings });
}

export async function markHizbDays(user, group, planDays, dates) {
  const body = { planDays, readAt: new Date().toISOString() };
  for (const date of dates) {
    await callApi(user, 'PUT', `/api/groups/${group.id}/hizb-marks/${date}`, body);
  }
}

export function listHizbProgress(user) {
  return callApi(user, 'GET', '/api/hizb-progress');
}
