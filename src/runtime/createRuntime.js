import { ApiError } from '../api/ApiError';
import { createApi } from '../api/createApi';
import { createPublicApi, mapOperations } from '../api/createPublicApi';
import { createTokenProvider } from '../api/createTokenProvider';
import { createWriteQueue } from '../sync/createWriteQueue';
import { listenForGroupEvents } from '../sync/groupEvents';
import { writeHandlers } from '../sync/handlers';
import { createAccount } from './createAccount';
import { createConnection } from './createConnection';
import { createIdentity } from './createIdentity';
import { createQueryClient } from './createQueryClient';
import { createQueryPersistence } from './createQueryPersistence';
import { createRealtime } from './createRealtime';

/**
 * Builds one phone's data layer. It uses no module state, so a test can run several.
 * `storage` has AsyncStorage's interface and `network` has expo-network's. `clearDeviceData`
 * erases what the phone keeps outside the runtime, when the user is deleted.
 */
export function createRuntime({ services, storage, network, getLanguage, clearDeviceData }) {
  const { apiUrl, createSocket, httpAdapter, secureStorage } = services;
  const identity = createIdentity(secureStorage);
  const getUserId = () => identity.store.getState().userId;

  const untrackedApi = createPublicApi(apiUrl, httpAdapter);
  const connection = createConnection({ network, checkHealth: untrackedApi.getHealth });
  const publicApi = mapOperations(
    untrackedApi,
    (operation) => (request) => connection.trackRequest(() => operation(request)),
  );
  const tokens = createTokenProvider({
    publicApi,
    identity,
    getLanguage,
    onUserDeleted: eraseDevice,
  });
  const api = createApi({ publicApi, identity, tokens });
  const realtime = createRealtime({ createSocket, apiUrl, tokens });

  const queryClient = createQueryClient();
  const persistence = createQueryPersistence({ queryClient, storage, getUserId });
  const queue = createWriteQueue({
    storage,
    handlers: writeHandlers,
    handlerContext: { api, queryClient },
    getUserId,
    isOnline: connection.isOnline,
    saveCache: persistence.save,
  });
  const account = createAccount({
    api,
    publicApi,
    connection,
    identity,
    queue,
    userData: { eraseDevice, switchIdentity },
  });
  let unsubscribers = [];
  let isStopped = false;

  async function clearUserData() {
    await queue.clear();
    // Resetting empties the queries that mounted screens observe; removing them would detach those.
    queryClient.removeQueries({ type: 'inactive' });
    queryClient
      .getQueryCache()
      .getAll()
      .forEach((query) => query.reset());
    await persistence.save();
  }

  /** The identity goes last: after a kill before that, the next start repeats the erasure. */
  async function eraseDevice() {
    realtime.stop();
    await clearUserData();
    await clearDeviceData();
    await identity.reset();
  }

  /** The socket is closed before `beforeSwitch`, which may delete the current user. */
  async function switchIdentity(nextIdentity, beforeSwitch) {
    realtime.stop();
    try {
      await beforeSwitch();
      await clearUserData();
      await identity.update(nextIdentity);
    } finally {
      synchronize();
    }
  }

  /** Sends the queue and refetches whatever may have changed while the app was not listening. */
  function synchronize() {
    if (isStopped || !identity.store.getState().isOnboarded || !connection.isOnline()) return;
    realtime.start();
    queue.flush();
    queryClient.invalidateQueries();
    refreshProfile();
  }

  function refreshProfile() {
    account.refreshProfile().catch((error) => {
      if (!(error instanceof ApiError)) console.warn('Refreshing the profile failed', error);
    });
  }

  async function start() {
    await identity.load();
    await Promise.all([queue.load(), persistence.start(), connection.start()]);
    if (isStopped) return stop();
    unsubscribers = [
      connection.store.subscribe(synchronize),
      identity.store.subscribe(({ isOnboarded }, previous) => {
        if (isOnboarded && !previous.isOnboarded) synchronize();
      }),
      ...listenForGroupEvents({ realtime, queryClient }),
      realtime.on('user:deleted', refreshProfile),
      realtime.on('disconnect', (reason) => {
        if (reason !== 'io client disconnect') connection.probeServer();
      }),
    ];
    synchronize();
  }

  function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    [realtime, queue, persistence, connection].forEach((component) => component.stop());
  }

  /** Call when the app returns to the foreground. */
  function resume() {
    if (connection.isOnline()) synchronize();
    else connection.probeServer();
  }

  /** Call when the app moves to the background, where it can be killed without notice. */
  const suspend = persistence.save;

  const lifecycle = { start, stop, resume, suspend };
  return { api, account, connection, identity, queryClient, queue, realtime, ...lifecycle };
}
