import { fireEvent, screen } from '@testing-library/react-native';

import {
  claimParts,
  createGroup,
  createUser,
  joinGroup,
  markPartsRead,
} from '../../../dev/testing/api';
import { renderApp } from '../../../dev/testing/renderApp';

test('explains the app to a user with no group', async () => {
  await renderApp({ user: await createUser('Ayşe') });

  expect(await screen.findByText('Read together, finish together')).toBeOnTheScreen();
});

test("lists a group with the user's part", async () => {
  const user = await createUser('Ayşe');
  await claimParts(user, await createGroup(user), [7]);

  await renderApp({ user });

  expect(await screen.findByText('Round 1 · your part: juz 7')).toBeOnTheScreen();
});

test("updates a group's percentage when another member reads", async () => {
  const [user, member] = [await createUser('Ayşe'), await createUser('Ali')];
  const group = await createGroup(user);
  await joinGroup(member, group);
  await renderApp({ user });
  await screen.findByText('0%');

  await markPartsRead(member, group, [1, 2, 3]);

  expect(await screen.findByText('10%')).toBeOnTheScreen();
});

test("opens a group's board from its card", async () => {
  const user = await createUser('Ayşe');
  const group = await createGroup(user);
  const app = await renderApp({ user });

  fireEvent.press(await screen.findByText('Round 1 · 30 parts open'));

  expect(app.getRoute()).toMatchObject({ name: 'Board', params: { groupId: group.id } });
});
