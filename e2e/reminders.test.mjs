import { test } from 'node:test';

import { createUser, openPhone } from './support/index.mjs';

function waitForDueReminder(phone, book) {
  return phone.page.waitForFunction(
    (expectedBook) =>
      globalThis.halkaPreview.services.notifier.listDueReminders(new Date())[0]?.book ===
      expectedBook,
    book,
  );
}

test('acceptance check 9: a Cevşen reminder set 2 minutes ahead is due in the fake Notifier', async () => {
  const time = new Date('2027-01-10T14:00:00+01:00');
  const phone = await openPhone({ user: await createUser('Ayşe'), time });
  await phone.getButton('Reminders').click();
  await phone.page.getByRole('switch', { name: 'Cevşen' }).click();
  await phone.getButton('Cevşen reminder time: 20:00').click();
  await phone.page.getByTestId('picker-input').fill('14:02');
  await phone.getButton('Done').click();

  await phone.page.clock.setSystemTime(new Date('2027-01-10T14:02:00+01:00'));

  await waitForDueReminder(phone, 'cevsen');
});

test('acceptance check 9: with permission denied, Reminders shows the settings banner', async () => {
  const user = await createUser('Ayşe');
  const phone = await openPhone({ user, permissions: { notifications: 'denied' } });

  await phone.getButton('Reminders').click();

  await phone.getText('Notifications are off').waitFor();
  await phone.getButton('Open settings').waitFor();
});
