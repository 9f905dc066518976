import {
  createHizbGroup,
  createPlan,
  getDateFromToday,
  markHizbDays,
} from '../../dev/scripts/planApiClient.mjs';
import { createUser, joinGroup, listIndexes } from '../support/api.mjs';

const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
const ACTIVE_PLAN = { startDate: getDateFromToday(-11), readDays: [1, 2, 3, 4, 5, 6, 8, 9, 11] };
const OTHER_MEMBERS = [
  { name: 'Hasan', planDays: 7, dayReached: 5 },
  { name: 'Hatice Teyze', planDays: 32, dayReached: 21 },
  { name: '', planDays: 15, dayReached: 0 },
];

const scrollTo = (locator) => locator.evaluate((node) => node.scrollIntoView({ block: 'center' }));

async function openScreen(openPhone, routeName, params, phoneOptions) {
  const user = phoneOptions?.user ?? (await createUser('Ayşe'));
  const phone = await openPhone({ timezone, ...phoneOptions, user });
  await phone.navigate(routeName, params);
  return phone;
}

async function openPlan(openPhone, planOptions, phoneOptions) {
  const user = await createUser('Ayşe');
  const plan = await createPlan(user, planOptions);
  const phone = await openScreen(openPhone, 'Plan', { planId: plan.id }, { ...phoneOptions, user });
  await phone.getText(phone.t('plans:delete.action')).waitFor();
  return phone;
}

async function createActiveHizbGroup(user, elapsedDayCount = 6) {
  const hizbStartDate = getDateFromToday(-elapsedDayCount);
  const group = await createHizbGroup(user, { hizbPlanDays: 15, hizbStartDate });
  await markHizbDays(user, group, 15, [-6, -5, -4, -2, -1].map(getDateFromToday));
  for (const { name, planDays, dayReached } of OTHER_MEMBERS) {
    const member = await createUser(name);
    const startDate = getDateFromToday(1 - dayReached);
    await joinGroup(member, group, { hizbPlanDays: planDays, hizbStartDate: startDate });
    if (dayReached > 0) await markHizbDays(member, group, planDays, [getDateFromToday(0)]);
  }
  return group;
}

async function openHizbBoard(openPhone, elapsedDayCount) {
  const user = await createUser('Ayşe');
  const group = await createActiveHizbGroup(user, elapsedDayCount);
  const phone = await openScreen(openPhone, 'Board', { groupId: group.id }, { user });
  await phone.getText(phone.t('plans:hizb.change')).waitFor();
  return phone;
}

export const scenes = [
  {
    name: 'home-plans',
    async setUp({ openPhone, t }) {
      const user = await createUser('Ayşe');
      await createActiveHizbGroup(user);
      await createPlan(user, ACTIVE_PLAN);
      await createPlan(user, { book: 'cevsen', days: 10, startDate: getDateFromToday(5) });
      const phone = await openPhone({ user, timezone });
      await scrollTo(phone.getText(t('plans:plan.name.cevsen', { days: 10 })));
    },
  },
  {
    name: 'setup',
    async setUp({ openPhone, t }) {
      const phone = await openScreen(openPhone, 'PlanSetup', undefined, { showTips: true });
      await phone.getButton(t('plans:setup.start')).waitFor();
    },
  },
  {
    name: 'setup-past-start',
    async setUp({ openPhone, t }) {
      const phone = await openScreen(openPhone, 'PlanSetup');
      await phone.getButton(t('common:increase')).click();
      await phone.getText(t('plans:setup.startDate')).click();
      await phone.page.getByTestId('picker-input').fill(getDateFromToday(-4));
      await phone.getButton(t('common:done')).click();
      await scrollTo(phone.getText(t('plans:setup.pastDaysHint')));
    },
  },
  { name: 'plan', setUp: ({ openPhone }) => openPlan(openPhone, ACTIVE_PLAN) },
  {
    name: 'plan-calendar',
    async setUp({ openPhone, t }) {
      const phone = await openPlan(openPhone, ACTIVE_PLAN);
      await scrollTo(phone.getText(t('plans:delete.action')));
    },
  },
  {
    name: 'plan-day-sheet',
    async setUp({ openPhone, t }) {
      const phone = await openPlan(openPhone, ACTIVE_PLAN);
      await phone.page.getByText(`${t('plans:day.number', { day: 7 })} · `).click();
      await phone.getText(t('plans:day.markPrintHint')).waitFor();
    },
  },
  {
    name: 'plan-offline-mark',
    async setUp({ openPhone, t }) {
      const phone = await openPlan(openPhone, { book: 'cevsen', days: 10 }, { showTips: true });
      await phone.setOffline(true);
      await phone.getButton(t('plans:day.markPrint')).click();
      await phone.getButton(t('plans:day.readAhead')).waitFor();
    },
  },
  {
    name: 'plan-future',
    setUp: ({ openPhone }) => openPlan(openPhone, { days: 10, startDate: getDateFromToday(9) }),
  },
  {
    name: 'plan-two-years-old',
    setUp: ({ openPhone }) =>
      openPlan(openPhone, { ...ACTIVE_PLAN, startDate: getDateFromToday(-730) }),
  },
  {
    name: 'plan-complete',
    setUp: ({ openPhone }) =>
      openPlan(openPhone, {
        days: 10,
        startDate: getDateFromToday(-9),
        readDays: listIndexes(1, 10),
      }),
  },
  {
    name: 'plan-delete',
    async setUp({ openPhone, t }) {
      const phone = await openPlan(openPhone, ACTIVE_PLAN);
      await phone.getText(t('plans:delete.action')).click();
      await phone.getButton(t('plans:delete.confirm')).waitFor();
    },
  },
  {
    name: 'plan-gone',
    async setUp({ openPhone, t }) {
      const phone = await openScreen(openPhone, 'Plan', { planId: 'deleted' });
      await phone.getText(t('plans:gone.title')).waitFor();
    },
  },
  {
    name: 'plan-error',
    async setUp({ openPhone, t }) {
      const beforeLoad = (phone) => phone.failRequests('**/api/plans');
      const phone = await openScreen(openPhone, 'Plan', { planId: 'unloaded' }, { beforeLoad });
      await phone.getText(t('common:loadFailedTitle')).waitFor();
    },
  },
  {
    name: 'reader-read-ahead',
    async setUp({ openPhone, t }) {
      const phone = await openPlan(openPhone, ACTIVE_PLAN);
      await phone.getButton(t('plans:day.readToday')).click();
      await phone.getButton(t('plans:day.mark')).click();
      await phone.getText(t('reader:mark.blessing')).waitFor();
    },
  },
  {
    name: 'hizb-plan-picker',
    async setUp({ openPhone, t }) {
      const phone = await openScreen(openPhone, 'CreateGroup');
      await phone.getText(t('books:names.hizb')).click();
      await scrollTo(phone.getText(t('plans:setup.startDate')));
    },
  },
  { name: 'hizb-board', setUp: ({ openPhone }) => openHizbBoard(openPhone) },
  {
    name: 'hizb-members',
    async setUp({ openPhone, t }) {
      const phone = await openHizbBoard(openPhone);
      await scrollTo(phone.getText(t('plans:hizb.change')));
    },
  },
  { name: 'hizb-two-years-old', setUp: ({ openPhone }) => openHizbBoard(openPhone, 730) },
  {
    name: 'hizb-change-plan',
    async setUp({ openPhone, t }) {
      const phone = await openHizbBoard(openPhone);
      await phone.getText(t('plans:hizb.change')).click();
      await phone.getText(t('plans:hizb.changeMessage')).waitFor();
    },
  },
];
