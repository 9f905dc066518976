import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import {
  claimParts,
  createGroup,
  createUser,
  joinGroup,
  listIndexes,
} from '../../../dev/testing/api';
import { pressLabel, pressText, typeInto } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { startUnreachableServer } from '../../../dev/testing/unreachableServer';

const PAGE_SIZE = 20;

// Discover lists the public groups of every test, so each test names its groups with its own word.
let word;
let admin;

beforeEach(async () => {
  word = randomUUID().slice(0, 8);
  admin = await createUser('Hatice');
});

const createPublicGroup = (name, settings) =>
  createGroup(admin, { name: `${name} ${word}`, isPublic: true, ...settings });

async function createNumberedGroups(groupCount) {
  const groups = [];
  for (const number of listIndexes(1, groupCount))
    groups.push(await createPublicGroup(`#${number}`));
  return groups;
}

const getList = () => screen.getByTestId('discover-list');

async function waitForGroups(expectedGroups) {
  const listNames = (groups) => groups.map((group) => group.name);
  await waitFor(() => expect(listNames(getList().props.data)).toEqual(listNames(expectedGroups)));
}

async function renderSearch(options) {
  const user = await createUser('Emre');
  // The newest group does not match, so the unfiltered list is never mistaken for the results.
  await createGroup(admin, { name: 'Unrelated', isPublic: true });
  const app = await renderApp({ user, route: ['Discover'], ...options });
  await typeInto('Search by group name', word);
  return { ...app, user };
}

const pullToRefresh = () => act(async () => getList().props.refreshControl.props.onRefresh());

test("shows a group's book, member count and open parts", async () => {
  const group = await createPublicGroup('Cuma', { book: 'cevsen' });
  await claimParts(admin, group, [1, 2]);

  await renderSearch();

  await waitForGroups([group]);
  expect(screen.getByText('Cevşen · 1 member')).toBeOnTheScreen();
  expect(screen.getByText('98 babs open')).toBeOnTheScreen();
});

test('filters by book', async () => {
  const cevsenGroup = await createPublicGroup('Cuma', { book: 'cevsen' });
  await createPublicGroup('Aile');
  await renderSearch();

  await pressLabel('Cevşen');

  await waitForGroups([cevsenGroup]);
});

test('offers to clear a search with no results', async () => {
  await renderSearch();

  await pressText('Show all groups');

  expect(screen.getByLabelText('Search by group name')).toHaveDisplayValue('');
});

test('loads the next page at the end of the list', async () => {
  const groups = (await createNumberedGroups(PAGE_SIZE + 1)).reverse();
  await renderSearch();
  await waitForGroups(groups.slice(0, PAGE_SIZE));

  fireEvent(getList(), 'endReached');

  await waitForGroups(groups);
});

test('loads past a page whose groups are all hidden', async () => {
  const [oldestGroup, ...hiddenGroups] = await createNumberedGroups(PAGE_SIZE + 1);

  await renderSearch({
    storage: { 'halka.hiddenGroups': { version: 1, state: { hiddenGroups } } },
  });

  await waitForGroups([oldestGroup]);
});

test('shows a new group after a pull to refresh', async () => {
  await renderSearch();
  await screen.findByText('No groups found');
  const group = await createPublicGroup('Aile');

  await pullToRefresh();

  await waitForGroups([group]);
});

test('marks a group as joined on returning to the list', async () => {
  const group = await createPublicGroup('Aile');
  const { user } = await renderSearch();
  await waitForGroups([group]);
  await pressText(group.name);
  await joinGroup(user, group);

  await pressLabel('Back');

  expect(await screen.findByText('Joined')).toBeOnTheScreen();
});

test('hides a group from its preview, and Undo shows it again', async () => {
  const group = await createPublicGroup('Aile');
  await renderSearch();
  await waitForGroups([group]);
  await pressText(group.name);

  await pressText('Hide on this phone');
  await waitForGroups([]);
  await pressText('Undo');

  await waitForGroups([group]);
});

test('asks for a connection when the server cannot be reached', async () => {
  await renderSearch({ services: { apiUrl: await startUnreachableServer() } });

  expect(await screen.findByText('Connect to see open groups')).toBeOnTheScreen();
});

test('writes no search term to storage', async () => {
  const group = await createPublicGroup('Aile');
  const app = await renderSearch();
  await waitForGroups([group]);

  await app.setAppState('background');

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain(word);
});
