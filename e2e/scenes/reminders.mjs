import { createUser } from '../support/api.mjs';

async function openReminders(openPhone, phoneOptions) {
  const phone = await openPhone({ user: await createUser('Ayşe'), ...phoneOptions });
  await phone.navigate('Reminders');
  await phone.page.getByRole('switch', { name: 'Cevşen' }).click();
  await phone.getText('20:00').waitFor();
  return phone;
}

export const scenes = [
  { name: 'reminders', setUp: ({ openPhone }) => openReminders(openPhone, { showTips: true }) },
  {
    name: 'reminders-denied',
    setUp: ({ openPhone }) =>
      openReminders(openPhone, { permissions: { notifications: 'denied' } }),
  },
];
