import { createPlan, getDateFromToday } from '../../dev/scripts/planApiClient.mjs';
import {
  claimParts,
  createGroup,
  createUser,
  joinGroup,
  listIndexes,
  markPartsRead,
  redistributeRound,
} from '../support/api.mjs';

/** Each member's name, the juz they have read and the juz they hold. */
const HATIM_MEMBERS = [
  ['Ali', [1, 8, 22], [29]],
  ['Fatma', [2, 9, 16, 30], [23]],
  ['Hasan', [3], [17, 24]],
  ['Emre', [4, 18], [11]],
  ['Meryem', [12, 26], [5]],
  ['Zeynep', [6, 13], [20, 27]],
  ['Abdurrahman', [], [14]],
  ['', [], []],
];

async function createHatim() {
  const user = await createUser('Ayşe');
  const group = await createGroup(user);
  await claimParts(user, group, [7]);
  for (const [name, readIndexes, claimedIndexes] of HATIM_MEMBERS) {
    const member = await createUser(name);
    await joinGroup(member, group);
    await markPartsRead(member, group, readIndexes);
    await claimParts(member, group, claimedIndexes);
  }
  return { user, group };
}

async function createCevsen(user, settings) {
  const group = await createGroup(user, { name: 'Cuma Cevşeni', book: 'cevsen', ...settings });
  const members = [await createUser('Mehmet'), await createUser('Hatice')];
  for (const member of members) await joinGroup(member, group);
  return { group, members };
}

async function openGroupScreen(openPhone, { user, group }, routeName, options) {
  const phone = await openPhone({ user, ...options });
  await phone.navigate(routeName, { groupId: group.id });
  await phone.page.getByRole('progressbar').last().waitFor({ state: 'hidden' });
  return phone;
}

const hatimScene = (name, routeName, act, options) => ({
  name,
  async setUp({ openPhone, t }) {
    const phone = await openGroupScreen(openPhone, await createHatim(), routeName, options);
    await act?.(phone, t);
  },
});

const newUserScene = (name, act, options) => ({
  name,
  async setUp({ openPhone, t }) {
    await act(await openPhone({ user: await createUser(''), ...options }), t);
  },
});

const tapCell = (phone, index) => phone.getText(String(index)).click();

export const scenes = [
  newUserScene('home-empty', (phone, t) => phone.getText(t('groups:home.emptyTitle')).waitFor()),
  {
    name: 'home',
    async setUp({ openPhone }) {
      const { user } = await createHatim();
      const { group, members } = await createCevsen(user, { mode: 'equal', expectedMembers: 8 });
      await markPartsRead(members[0], group, listIndexes(14, 26));
      await createPlan(user, {
        book: 'quran',
        days: 30,
        startDate: getDateFromToday(-11),
        readDays: listIndexes(1, 10),
      });
      await (await openPhone({ user })).getText(group.name).waitFor();
    },
  },
  newUserScene('home-loading', () => {}, {
    beforeLoad: (phone) => phone.stallRequests('**/api/groups'),
  }),
  newUserScene('home-error', (phone, t) => phone.getButton(t('retry')).waitFor(), {
    beforeLoad: (phone) => phone.failRequests('**/api/groups'),
  }),
  newUserScene('create', (phone) => phone.navigate('CreateGroup'), { showTips: true }),
  newUserScene('create-cevsen', async (phone, t) => {
    await phone.navigate('CreateGroup');
    await phone.getText(t('books:names.cevsen')).click();
    await phone.getText(t('groups:visibility.title')).scrollIntoViewIfNeeded();
  }),
  newUserScene('create-invalid', async (phone, t) => {
    await phone.navigate('CreateGroup');
    await phone.getText(t('books:names.hizb')).click();
    await phone.getButton(t('groups:create.title')).click();
  }),
  hatimScene('board', 'Board'),
  hatimScene('board-tip', 'Board', null, { showTips: true }),
  hatimScene('board-own-part', 'Board', (phone) => tapCell(phone, 7)),
  hatimScene('board-other-part', 'Board', (phone) => tapCell(phone, 5)),
  hatimScene('board-claimed', 'Board', (phone) => tapCell(phone, 15)),
  hatimScene('board-menu', 'Board', (phone, t) => phone.getButton(t('groups:board.menu')).click()),
  hatimScene('board-offline', 'Board', async (phone, t) => {
    await phone.setOffline(true);
    await tapCell(phone, 7);
    await phone.getText(t('groups:part.markPrint')).click();
  }),
  hatimScene('board-error', 'Board', null, {
    beforeLoad: (phone) => phone.failRequests('**/board'),
  }),
  {
    name: 'board-cevsen',
    async setUp({ openPhone }) {
      const user = await createUser('Ayşe');
      const { group } = await createCevsen(user, { mode: 'equal', expectedMembers: 8 });
      await markPartsRead(user, group, [1, 2, 3]);
      await openGroupScreen(openPhone, { user, group }, 'Board');
    },
  },
  {
    name: 'board-in-turn',
    async setUp({ openPhone }) {
      const user = await createUser('Ayşe');
      const { group } = await createCevsen(user, { mode: 'turn' });
      await redistributeRound(user, group);
      await openGroupScreen(openPhone, { user, group }, 'Board');
    },
  },
  {
    name: 'board-claim-several',
    async setUp({ openPhone, t }) {
      const user = await createUser('Ayşe');
      const { group } = await createCevsen(user, { mode: 'open' });
      const phone = await openGroupScreen(openPhone, { user, group }, 'Board');
      await phone.getText(t('groups:board.takeSeveral')).click();
    },
  },
  {
    name: 'board-complete',
    async setUp({ openPhone }) {
      const user = await createUser('Ayşe');
      const group = await createGroup(user);
      await markPartsRead(user, group, listIndexes(1, 30));
      await openGroupScreen(openPhone, { user, group }, 'Board');
    },
  },
  {
    name: 'board-gone',
    async setUp({ openPhone }) {
      const group = await createGroup(await createUser('Ayşe'));
      await openGroupScreen(openPhone, { user: await createUser('Ali'), group }, 'Board');
    },
  },
  hatimScene('invite', 'Invite'),
  hatimScene('settings', 'GroupSettings'),
  hatimScene('settings-member', 'GroupSettings', (phone) => phone.getText('Ali').click()),
  hatimScene('settings-rename', 'GroupSettings', (phone, t) =>
    phone.getText(t('groups:settings.rename')).click(),
  ),
  hatimScene('settings-leave', 'GroupSettings', (phone, t) =>
    phone.getText(t('groups:settings.leave')).click(),
  ),
  newUserScene('join', (phone) => phone.navigate('Join'), { showTips: true }),
  newUserScene('join-preview', async (phone) => {
    const { group } = await createHatim();
    await phone.navigate('Join', { code: group.inviteCode });
    await phone.getText(group.name).waitFor();
  }),
  newUserScene('join-not-found', async (phone, t) => {
    await phone.navigate('Join', { code: 'ZZZZZ9' });
    await phone.getText(t('groups:errors.code_not_found')).waitFor();
  }),
  newUserScene('scanner', (phone) => phone.navigate('Scanner')),
  newUserScene('scanner-denied', (phone) => phone.navigate('Scanner'), {
    permissions: { camera: 'denied' },
  }),
];
