import { callApi, createGroup, createUser } from '../support/api.mjs';
import { openWebPage, submitRecoveryCode } from '../support/webPages.mjs';

const pageScene = (name, getPath, act) => ({
  name,
  async setUp({ openPhone }) {
    const user = await createUser('Ayşe');
    const phone = await openPhone();
    await openWebPage(phone, await getPath(user));
    await act?.(phone, user);
  },
});

export const scenes = [
  pageScene('invitation', async (user) => `/j/${(await createGroup(user)).inviteCode}`),
  pageScene('live-invitation', async (user) => {
    const { code } = await callApi(user, 'POST', '/api/live-sessions', { page: 'cevsen:bab1' });
    return `/j/${code}`;
  }),
  pageScene('code-not-found', () => '/j/000000'),
  pageScene('home', () => '/'),
  pageScene('privacy', () => '/privacy'),
  pageScene('group-rules', () => '/rules'),
  pageScene('deletion', () => '/delete'),
  pageScene(
    'deletion-invalid',
    () => '/delete',
    (phone) => submitRecoveryCode(phone, 'ABCD-1234'),
  ),
  pageScene(
    'deletion-confirmation',
    () => '/delete',
    (phone, user) => submitRecoveryCode(phone, user.recoveryCode),
  ),
  pageScene(
    'deletion-result',
    () => '/delete',
    async (phone, user) => {
      await submitRecoveryCode(phone, user.recoveryCode);
      await phone.page.getByRole('button').click();
      await phone.page.getByRole('button').waitFor({ state: 'detached' });
    },
  ),
];
