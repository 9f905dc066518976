import { claimParts, createGroup, createUser, joinGroup, releaseParts } from '../support/api.mjs';

async function openOnboardingStep({ openPhone, t }, stepNumber) {
  const phone = await openPhone();
  await phone.getButton(t('account:onboarding.welcome.start')).click();
  for (let number = 1; number < stepNumber; number += 1) {
    await phone.getButton(t('account:onboarding.next')).click();
  }
  const label = t('account:onboarding.progress', { number: stepNumber, total: 3 });
  await phone.page.getByLabel(label).waitFor();
}

async function openScreen({ openPhone }, routeName, options = {}) {
  const phone = await openPhone({ user: await createUser('Ayşe'), ...options });
  await phone.navigate(routeName);
  return phone;
}

async function submitRecoveryCode(phone, recoveryCode) {
  await phone.page.getByRole('textbox').fill(recoveryCode);
  await phone.getButton(phone.t('account:restore.submit')).click();
}

async function markPartOffline({ openPhone, t }) {
  const [user, member] = [await createUser('Ayşe'), await createUser('Ali')];
  const group = await createGroup(user);
  await joinGroup(member, group);
  await claimParts(user, group, [7]);
  const phone = await openPhone({ user });
  await phone.navigate('Board', { groupId: group.id });
  await phone.getText(t('you')).click();
  await phone.setOffline(true);
  await phone.getText(t('groups:part.markPrint')).click();
  await phone.getText(t('account:sync.offlinePending')).waitFor();
  return { phone, user, member, group };
}

export const scenes = [
  {
    name: 'welcome',
    async setUp({ openPhone, t }) {
      const phone = await openPhone();
      await phone.getButton(t('account:onboarding.welcome.start')).waitFor();
    },
  },
  { name: 'onboarding-language', setUp: (context) => openOnboardingStep(context, 1) },
  { name: 'onboarding-name', setUp: (context) => openOnboardingStep(context, 2) },
  { name: 'onboarding-recovery-code', setUp: (context) => openOnboardingStep(context, 3) },
  { name: 'settings', setUp: (context) => openScreen(context, 'Settings', { showTips: true }) },
  {
    name: 'settings-end',
    async setUp(context) {
      const phone = await openScreen(context, 'Settings');
      await phone.getText(context.t('account:settings.footnote')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-name-too-long',
    async setUp(context) {
      const phone = await openScreen(context, 'Settings');
      await phone.getText(context.t('account:name.change')).click();
      await phone.page.getByRole('textbox').fill('Ayşe Fatma Zeynep Meryem Hatice Yılmaz');
      await phone.getText(context.t('account:name.tooLong')).waitFor();
    },
  },
  {
    name: 'delete-data-offline',
    async setUp(context) {
      const phone = await openScreen(context, 'Settings');
      await phone.setOffline(true);
      await phone.getText(context.t('account:settings.deleteData')).click();
      await phone.getButton(context.t('account:deleteData.confirm')).click();
      await phone.getText(context.t('errors.needs_connection')).waitFor();
    },
  },
  {
    name: 'recovery-code',
    setUp: (context) => openScreen(context, 'RecoveryCode', { showTips: true }),
  },
  { name: 'restore', setUp: (context) => openScreen(context, 'Restore', { showTips: true }) },
  {
    name: 'restore-not-found',
    async setUp(context) {
      const phone = await openScreen(context, 'Restore');
      await submitRecoveryCode(phone, '7K10-MPQR-2345-6789-WWWW');
      await phone.getText(context.t('account:errors.recovery_code_not_found')).waitFor();
    },
  },
  {
    name: 'restore-current-data',
    async setUp(context) {
      const [user, otherUser] = [await createUser('Ayşe'), await createUser('Ayşe')];
      await createGroup(user);
      const phone = await openScreen(context, 'Restore', { user });
      await submitRecoveryCode(phone, otherUser.recoveryCode);
      await phone.getText(context.t('account:restore.current.title')).waitFor();
    },
  },
  { name: 'mark-pending', setUp: async (context) => (await markPartOffline(context)).phone },
  {
    name: 'mark-refused',
    async setUp(context) {
      const { phone, user, member, group } = await markPartOffline(context);
      await releaseParts(user, group, [7]);
      await claimParts(member, group, [7]);
      await phone.setOffline(false);
      await phone.getText(context.t('account:sync.refusedTitle')).waitFor();
    },
  },
];
