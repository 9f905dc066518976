import { AxiosError, getAdapter } from 'axios';

import { createFakeSocket } from '../services/fakeSocket';
import { createStorageEntries } from '../../e2e/support/storageSeed.mjs';
import { createRuntime } from '../../src/runtime/createRuntime';
import { getBoardQueryOptions, getCachedBoard } from '../../src/sync/groupCache';
import { enqueuePartMarks } from '../../src/sync/partMarks';
import { overlayIntents } from '../../src/utils/boardChanges';
import { createMemoryStorage } from './createMemoryStorage';

export const sendRequest = getAdapter('http');
const waitForever = () => new Promise(() => {});

function throwTimeout(config) {
  throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
}

const respondWith = (status, code) => (config) => {
  const response = { status, data: { code, detail: 'Injected by the test.' }, headers: {} };
  throw new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, config, null, response);
};

/** Each takes the place of one request's transport. */
export const FAULTS = {
  timeoutBeforeCommit: throwTimeout,
  timeoutAfterCommit: (config) => sendRequest(config).finally(() => throwTimeout(config)),
  serverError: respondWith(500, 'internal_error'),
  unavailable: respondWith(503, 'service_unavailable'),
  rateLimited: respondWith(429, 'rate_limited'),
  tokenExpired: respondWith(401, 'token_expired'),
  proxyNotFound: respondWith(404),
};

const runningPhones = new Set();

afterEach(() => runningPhones.forEach((phone) => phone.kill()));

/** One run of the app. Once it is killed, none of its storage calls or requests ever returns. */
function createProcess(phone, createSocket) {
  const appProcess = { isKilled: false, networkListeners: [], requests: new Set() };

  const guard =
    (operation) =>
    async (...operationArguments) => {
      if (!appProcess.isKilled) phone.onOperation?.();
      if (appProcess.isKilled) return waitForever();
      const request = operation(...operationArguments);
      appProcess.requests.add(request);
      await request.catch(() => {});
      return appProcess.isKilled ? waitForever() : request;
    };

  async function httpAdapter(config) {
    const request = `${config.method.toUpperCase()} ${new URL(config.url).pathname}`;
    phone.requests.push(request);
    const fault = request.startsWith('GET') ? phone.readFault : phone.writeFaults.shift();
    return (fault ?? sendRequest)(config);
  }

  const { entries: _entries, ...storageMethods } = phone.storage;
  const storage = Object.fromEntries(
    Object.entries(storageMethods).map(([name, method]) => [name, guard(method)]),
  );
  appProcess.runtime = createRuntime({
    services: {
      apiUrl: process.env.TEST_API_URL,
      createSocket,
      httpAdapter: guard(httpAdapter),
      secureStorage: storage,
    },
    storage,
    network: {
      getNetworkStateAsync: async () => ({ isConnected: phone.isConnected }),
      addNetworkStateListener(listener) {
        appProcess.networkListeners.push(listener);
        return { remove() {} };
      },
    },
    getLanguage: () => 'en',
    clearDeviceData: phone.clearDeviceData,
  });
  return appProcess;
}

/**
 * Starts the data layer of one phone against the real server, onboarded if `user` is given.
 * Each entry pushed to `writeFaults` replaces one request other than a GET; `readFault` replaces
 * every GET. `onOperation` runs before each storage call and request.
 */
export async function startPhone({ user, isConnected = true, createSocket } = {}) {
  const entries = createStorageEntries({ user }).map(({ name, value }) => [name, value]);
  let appProcess;

  const phone = {
    storage: createMemoryStorage(new Map(entries)),
    isConnected,
    writeFaults: [],
    requests: [],
    clearDeviceData: jest.fn(),

    kill() {
      appProcess.isKilled = true;
      appProcess.runtime.stop();
      runningPhones.delete(phone);
    },
    async restart() {
      phone.onOperation = null;
      if (appProcess) phone.kill();
      await Promise.allSettled(appProcess?.requests ?? []);
      appProcess = createProcess(phone, createSocket ?? (() => createFakeSocket()));
      phone.runtime = appProcess.runtime;
      runningPhones.add(phone);
      await phone.runtime.start();
    },
    setConnected(isNowConnected) {
      phone.isConnected = isNowConnected;
      appProcess.networkListeners.forEach((listener) => listener({ isConnected: isNowConnected }));
    },
    getIdentity: () => phone.runtime.identity.store.getState(),
    getQueue: () => phone.runtime.queue.store.getState(),

    /** Reconnects and sends until the queue is empty, without waiting for the backoff. */
    async drainQueue() {
      phone.isConnected = true;
      while (phone.getQueue().writes.length > 0 || !phone.runtime.connection.isOnline()) {
        await phone.runtime.connection.probeServer();
        await phone.runtime.queue.flush();
      }
    },
    async loadBoard(group) {
      const { api, queryClient, suspend } = phone.runtime;
      await queryClient.fetchQuery({ ...getBoardQueryOptions(api, group.id), staleTime: 0 });
      await suspend();
    },
    /** The part as the board shows it, with queued marks. */
    getPart(group, index) {
      const board = getCachedBoard(phone.runtime.queryClient, group.id);
      const marks = phone.getQueue().writes.map(({ payload }) => payload);
      return overlayIntents(board, marks, phone.getIdentity().userId).parts[index - 1];
    },
    markPart(group, index, action = 'read') {
      const parts = [phone.getPart(group, index)];
      return enqueuePartMarks(phone.runtime, group.id, parts, { action, viaPrint: false });
    },
  };

  await phone.restart();
  return phone;
}
