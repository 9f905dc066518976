import {
  claimParts,
  createGroup,
  createUser,
  joinGroup,
  listIndexes,
  markPartsRead,
  startNextRound,
} from '../support/api.mjs';
import { createCompletedGroup, createPublicGroup, searchDiscover } from '../support/organiser.mjs';

const DISCOVER_URL = '**/api/discover*';
const HIZB_PLAN = { hizbPlanDays: 7, hizbStartDate: '2026-01-01' };

/** Returns a function that runs `create` once, so that all variants share its data. */
function memoize(create) {
  let result;
  return () => (result ??= create());
}

const getDirectory = memoize(async () => {
  const [user, member] = [await createUser('Emre'), await createUser('Ali')];
  await createPublicGroup('Sabah Dersi', { book: 'hizb', mode: 'perMember', ...HIZB_PLAN });
  for (const [name, book, takenCount] of [
    ['Ramazan Mukabelesi', 'quran', 30],
    ['Rahmetli Dedemiz Hacı Abdurrahman İçin', 'quran', 29],
    ['Rotterdam leest samen', 'quran', 12],
  ]) {
    const group = await createPublicGroup(name, { book });
    await joinGroup(member, group);
    await claimParts(member, group, listIndexes(1, takenCount));
    if (takenCount === 12) await joinGroup(user, group);
  }
  return { user, group: await createPublicGroup('İstanbul Şifa Cevşeni', { book: 'cevsen' }) };
});

const getHistory = memoize(async () => {
  const { user, group } = await createCompletedGroup();
  await startNextRound(user, group);
  for (const [name, indexes] of [
    ['Hatice Teyze', [1, 2, 3, 9, 30]],
    [null, [4, 5]],
  ]) {
    const member = await createUser(name);
    await joinGroup(member, group);
    await markPartsRead(member, group, indexes);
  }
  await markPartsRead(user, group, [6, 7, 8, ...listIndexes(10, 29)]);
  return { user, group };
});

const discoverScene = (name, waitForState, options) => ({
  name,
  async setUp({ openPhone }) {
    const { user, group } = await getDirectory();
    const phone = await openPhone({ user, ...options });
    await phone.navigate('Discover');
    await waitForState(phone, group);
  },
});

const historyScene = (name, routeName, waitForState) => ({
  name,
  async setUp({ openPhone }) {
    const { user, group } = await getHistory();
    const phone = await openPhone({ user });
    await phone.navigate(routeName, { groupId: group.id });
    await waitForState(phone);
  },
});

const getText = (phone, key, values) => phone.getText(phone.t(`organiser:${key}`, values));
const waitForRows = (phone, group) => phone.getText(group.name).waitFor();

async function openPreview(phone, group) {
  await phone.getText(group.name).click();
  await getText(phone, 'report.groupTitle').scrollIntoViewIfNeeded();
}

export const scenes = [
  discoverScene('discover', waitForRows),
  discoverScene('discover-tip', waitForRows, { showTips: true }),
  discoverScene(
    'discover-loading',
    (phone) => phone.page.getByRole('progressbar').last().waitFor(),
    {
      beforeLoad: (phone) => phone.stallRequests(DISCOVER_URL),
    },
  ),
  discoverScene('discover-empty', (phone) => getText(phone, 'discover.emptyTitle').waitFor(), {
    beforeLoad: ({ page }) =>
      page.route(DISCOVER_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } })),
  }),
  discoverScene('discover-no-results', async (phone) => {
    await searchDiscover(phone, 'Groningen');
    await getText(phone, 'discover.noResultsTitle').waitFor();
  }),
  discoverScene('discover-offline', async (phone) => {
    await phone.setOffline(true);
    await getText(phone, 'discover.allBooks').waitFor();
    await phone.getText(phone.t('books:names.quran')).click();
    await getText(phone, 'discover.offlineTitle').waitFor();
  }),
  discoverScene('discover-error', (phone) => phone.getButton(phone.t('retry')).waitFor(), {
    beforeLoad: (phone) => phone.failRequests(DISCOVER_URL, 429, 'rate_limited'),
  }),
  discoverScene('preview', openPreview),
  discoverScene('report', async (phone, group) => {
    await openPreview(phone, group);
    await getText(phone, 'report.groupTitle').click();
    await getText(phone, 'report.reasons.spam').click();
  }),
  discoverScene('hidden-groups', async (phone, group) => {
    await openPreview(phone, group);
    await getText(phone, 'hidden.hide').click();
    await getText(phone, 'hidden.count', { count: 1 }).click();
    await getText(phone, 'hidden.explanation').waitFor();
  }),
  historyScene('history', 'RoundHistory', (phone) => phone.getText('Hatice Teyze').waitFor()),
  {
    name: 'history-empty',
    async setUp({ openPhone }) {
      const user = await createUser('Ayşe');
      const group = await createGroup(user);
      const phone = await openPhone({ user });
      await phone.navigate('RoundHistory', { groupId: group.id });
      await getText(phone, 'history.emptyTitle').waitFor();
    },
  },
  historyScene('completion', 'Board', (phone) => getText(phone, 'completion.share').waitFor()),
  historyScene('closing-suras', 'Board', (phone) =>
    getText(phone, 'completion.closing.quran').click(),
  ),
  historyScene('completion-card', 'Board', async (phone) => {
    await getText(phone, 'completion.share').click();
    await getText(phone, 'completion.shareImage').waitFor();
  }),
  ...['Privacy', 'GroupRules'].map((routeName) => ({
    name: routeName === 'Privacy' ? 'privacy' : 'group-rules',
    async setUp({ openPhone }) {
      const phone = await openPhone();
      await phone.navigate(routeName);
    },
  })),
];
