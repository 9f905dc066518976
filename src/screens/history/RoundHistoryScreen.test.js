import { screen } from '@testing-library/react-native';

import { callApi, listIndexes, markPartsRead, startNextRound } from '../../../dev/testing/api';
import { createFamily } from '../../../dev/testing/groupFixtures';
import { pressLabel, pressText } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function createCompletedFamily() {
  const family = await createFamily();
  await markPartsRead(family.member, family.group, [1, 2, 3, 30]);
  await markPartsRead(family.admin, family.group, listIndexes(4, 29));
  return family;
}

const renderHistory = ({ admin, group }) =>
  renderApp({ user: admin, route: ['RoundHistory', { groupId: group.id }] });

test('explains an empty history', async () => {
  await renderHistory(await createFamily());

  expect(await screen.findByText('No completed rounds yet')).toBeOnTheScreen();
});

test('shows who read what in the latest round', async () => {
  await renderHistory(await createCompletedFamily());

  expect(await screen.findByText('Ali')).toBeOnTheScreen();
  expect(screen.getByText('Juz 1–3, 30')).toBeOnTheScreen();
});

test('counts the completed rounds and expands an earlier one', async () => {
  const family = await createCompletedFamily();
  await startNextRound(family.admin, family.group);
  await markPartsRead(family.admin, family.group, listIndexes(1, 30));
  await renderHistory(family);
  await screen.findByText('2 hatims');
  expect(screen.queryByText('Ali')).not.toBeOnTheScreen();

  await pressText('Round 1');

  expect(screen.getByText('Ali')).toBeOnTheScreen();
});

test('does not name a member who has left', async () => {
  const family = await createCompletedFamily();
  const { member, group } = family;
  await callApi(member, 'DELETE', `/api/groups/${group.id}/members/${member.id}`);

  await renderHistory(family);

  expect(await screen.findByText('Former members')).toBeOnTheScreen();
});

test("shares a past round's card", async () => {
  const { services } = await renderHistory(await createCompletedFamily());

  await pressLabel('Share the good news');
  await screen.findByText('Round 1 · 2 readers');
  await pressLabel('Share picture');

  expect(services.sharing.calls).toEqual([{ type: 'view', fileName: 'halka-round-1.png' }]);
});
