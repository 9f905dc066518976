import { screen } from '@testing-library/react-native';

import { i18n } from '../../i18n';
import { callApi, createGroup, createUser } from '../../../dev/testing/api';
import { createFamily } from '../../../dev/testing/groupFixtures';
import { pressLabel, pressText, typeInto } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const COMMENT_LABEL = 'Details (optional)';

async function renderGroupReport() {
  const { member, group } = await createFamily();
  await renderApp({ user: member, route: ['GroupSettings', { groupId: group.id }] });
  await pressText('Report group');
}

test('needs a reason', async () => {
  await renderGroupReport();
  expect(await screen.findByLabelText('Send report')).toBeDisabled();

  await pressLabel('Harassment');

  expect(screen.getByLabelText('Send report')).toBeEnabled();
});

test('keeps the comment when the sheet is closed and opened again', async () => {
  await renderGroupReport();
  await typeInto(COMMENT_LABEL, 'They ask for money');

  await pressLabel('Close');
  await pressText('Report group');

  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('They ask for money');
});

test("does not carry a group's draft into a member's report", async () => {
  await renderGroupReport();
  await typeInto(COMMENT_LABEL, 'They ask for money');

  await pressLabel('Close');
  await pressText('Ayşe');
  await pressText('Report member');

  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('');
});

test('shows a refusal and keeps the comment', async () => {
  const admin = await createUser('Ayşe');
  const group = await createGroup(admin, { isPublic: true });
  await renderApp({ user: await createUser('Ali'), route: ['Join', { groupId: group.id }] });
  await pressText('Report this group');
  await pressLabel('Spam or scam');
  await typeInto(COMMENT_LABEL, 'They ask for money');
  await callApi(admin, 'PATCH', `/api/groups/${group.id}`, { isPublic: false });

  await pressLabel('Send report');

  expect(await screen.findByText(i18n.t('groups:errors.group_not_found'))).toBeOnTheScreen();
  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('They ask for money');
});
