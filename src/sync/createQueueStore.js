import { createStore } from 'zustand';

import { createSerialRunner } from '../utils/createSerialRunner';

const STORAGE_KEY = 'halka.queue';
const QUEUE_VERSION = 1;
const EMPTY_STATE = { writes: [], reports: [] };

/** The queue's state. A change reaches `store`, and so the screen, only after it is persisted. */
export function createQueueStore({ storage, getUserId }) {
  const store = createStore(() => EMPTY_STATE);
  const runSerially = createSerialRunner();

  const commit = (getChanges) =>
    runSerially(async () => {
      const state = { ...store.getState(), ...getChanges(store.getState()) };
      const entry = { version: QUEUE_VERSION, userId: getUserId(), state };
      await storage.setItem(STORAGE_KEY, JSON.stringify(entry));
      store.setState(state);
    });

  const clear = () =>
    runSerially(async () => {
      store.setState(EMPTY_STATE);
      await storage.removeItem(STORAGE_KEY);
    });

  async function load() {
    const entry = JSON.parse(await storage.getItem(STORAGE_KEY));
    // Another identity's queue is left behind by a kill during a restore.
    if (entry?.userId === getUserId()) store.setState(entry.state);
  }

  return { store, commit, clear, load };
}
