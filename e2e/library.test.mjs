import { test } from 'node:test';

import { createUser, openPhone } from './support/index.mjs';

test('an offline search opens its result in the Reader', async () => {
  const phone = await openPhone({ user: await createUser('Ayşe') });
  await phone.setOffline(true);
  await phone.navigate('Library');

  await phone.page.getByLabel(phone.t('library:search.label')).fill('وسع كرسيه السماوات');
  await phone.getText('Al-Baqarah 255').click();

  await phone.page.getByText('Juz 3 · page 1 of').first().waitFor();
});
