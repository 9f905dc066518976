import { screen } from '@testing-library/react-native';

import { callApi, claimParts, createGroup, createUser } from './api';
import { renderApp } from './renderApp';

export const readJuz = (...indexes) => ({ book: 'quran', unit: 'juz', indexes });
export const readPages = (...indexes) => ({ book: 'quran', unit: 'page', indexes });
export const readBabs = (...indexes) => ({ book: 'cevsen', unit: 'bab', indexes });
export const readPortions = (...indexes) => ({ book: 'hizb', unit: 'portion', indexes });

/** Renders the app on the Reader. Other `options` are route params. The result includes `user`. */
export async function renderReader(reading, { user, language, storage, ...params } = {}) {
  const appUser = user ?? (await createUser('Ayşe'));
  const route = ['Reader', { reading, source: { type: 'library' }, ...params }];
  const app = await renderApp({ user: appUser, language, storage, route });
  await screen.findByTestId('reader-pager');
  return { ...app, user: appUser };
}

/** Creates a user who has claimed `reading` in a new group. */
export async function claimReading({ book, indexes }) {
  const user = await createUser('Ayşe');
  const group = await createGroup(user, { name: 'Family hatim', book, mode: 'open' });
  await claimParts(user, group, indexes);
  return { user, group, source: { type: 'round', groupId: group.id } };
}

export async function listPositionIds(user) {
  return (await callApi(user, 'GET', '/api/positions')).map(({ refId }) => refId);
}

/** Stores a position as the user's other phone would. */
export function storePosition(user, refId, updatedAt = new Date().toISOString()) {
  return callApi(user, 'PUT', `/api/positions/${refId.split(':')[0]}`, { refId, updatedAt });
}

export const listCounters = (user) => callApi(user, 'GET', '/api/counters');

export const storeCounter = (user, passageId, count, target) =>
  callApi(user, 'PUT', `/api/counters/${passageId}`, { count, target });
