import { after, test } from 'node:test';

import { createGroup, createUser, joinGroup, openPhone, waitUntil } from './support/index.mjs';
import { createPublicGroup, createUniqueWord, LANGUAGES } from './support/organiser.mjs';
import { startReportMail } from './support/reportMail.mjs';

const mail = await startReportMail();
after(mail.stop);

async function sendReport(phone, comment) {
  await phone.getText(phone.t('organiser:report.reasons.spam')).click();
  await phone.page.getByLabel(phone.t('organiser:report.comment')).fill(comment);
  await phone.getButton(phone.t('organiser:report.send')).click();
  await phone.getText(phone.t('organiser:report.sent')).waitFor();
}

const waitForMail = (texts) =>
  waitUntil(() => texts.every((text) => mail.getMailText().includes(text)));

for (const language of LANGUAGES) {
  test(`a report of a public group reaches the operator (${language})`, async () => {
    const group = await createPublicGroup(createUniqueWord());
    const phone = await openPhone({ user: await createUser('Emre'), language });
    await phone.navigate('Join', { groupId: group.id });

    await phone.getText(phone.t('organiser:report.groupTitle')).click();
    await sendReport(phone, `Şikâyet ${group.name}`);

    await waitForMail([`unlist-group ${group.id}`, `> Şikâyet ${group.name}`]);
  });

  test(`a report of a member reaches the operator (${language})`, async () => {
    const [admin, user] = [await createUser('Kaba'), await createUser('Emre')];
    const group = await createGroup(admin);
    await joinGroup(user, group);
    const phone = await openPhone({ user, language });
    await phone.navigate('GroupSettings', { groupId: group.id });

    await phone.getText('Kaba').click();
    await phone.getText(phone.t('groups:settings.reportMember')).click();
    await sendReport(phone, '');

    await waitForMail([`remove-member ${group.id} ${admin.id}`]);
  });
}
