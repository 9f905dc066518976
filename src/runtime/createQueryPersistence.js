import { createSerialRunner } from '../utils/createSerialRunner';

const KEY_PREFIX = 'halka.query.';
const SAVE_DELAY_MS = 250;

/** Raise this when the shape of any persisted query's data changes; older entries are dropped. */
const CACHE_VERSION = 1;

function isPersisted(query) {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

/**
 * Stores each query's data in its own AsyncStorage entry, with no expiry. react-query's persister
 * uses one entry, which Android cannot read back beyond 2 MB and which every event would rewrite,
 * and the write queue could not await its throttled save.
 */
export function createQueryPersistence({ queryClient, storage, getUserId }) {
  const runSerially = createSerialRunner();
  let storedData = new Map();
  let saveTimeoutId = null;
  let unsubscribe = null;

  async function writeChanges() {
    const queries = queryClient.getQueryCache().getAll().filter(isPersisted);
    const currentData = new Map();
    const changedEntries = [];
    for (const { queryHash, queryKey, state } of queries) {
      const key = KEY_PREFIX + queryHash;
      currentData.set(key, state.data);
      if (storedData.get(key) === state.data) continue;
      const entry = { version: CACHE_VERSION, userId: getUserId(), queryKey, data: state.data };
      changedEntries.push([key, JSON.stringify(entry)]);
    }
    const removedKeys = [...storedData.keys()].filter((key) => !currentData.has(key));
    if (changedEntries.length > 0) await storage.multiSet(changedEntries);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    storedData = currentData;
  }

  const save = () => runSerially(writeChanges);

  function scheduleSave() {
    saveTimeoutId ??= setTimeout(() => {
      saveTimeoutId = null;
      save().catch((error) => console.warn('Saving the query cache failed', error));
    }, SAVE_DELAY_MS);
  }

  async function restoreQueries() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    // Listed before reading, so that the next save also removes entries that cannot be read.
    storedData = new Map(keys.map((key) => [key, null]));
    for (const [key, value] of await storage.multiGet(keys)) {
      const { version, userId, queryKey, data } = JSON.parse(value);
      if (version !== CACHE_VERSION || userId !== getUserId()) continue;
      // `updatedAt` makes restored data stale, so its first use refetches it.
      queryClient.setQueryData(queryKey, data, { updatedAt: 1 });
      storedData.set(key, data);
    }
  }

  async function start() {
    // The cache can be refetched, so an unreadable one must not stop the app from starting.
    await restoreQueries().catch((error) => console.warn('Reading the query cache failed', error));
    unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated' || type === 'removed') scheduleSave();
    });
  }

  function stop() {
    unsubscribe?.();
    clearTimeout(saveTimeoutId);
  }

  return { start, stop, save };
}
