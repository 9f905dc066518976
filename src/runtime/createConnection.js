import { createStore } from 'zustand';

import { ApiError, isUnreachable } from '../api/ApiError';
import { createBackoffTimer } from '../utils/backoff';

/**
 * Tracks whether the server can be reached. A network with no route to the server counts as
 * offline, and `checkHealth` is then retried with backoff. `network` has expo-network's interface.
 */
export function createConnection({ network, checkHealth }) {
  const store = createStore(() => ({ isOnline: true }));
  const probeTimer = createBackoffTimer(probeServer);
  let hasNetwork = true;
  let subscription = null;

  const isOnline = () => store.getState().isOnline;

  function setOnline(isReachable) {
    if (!subscription || isReachable === isOnline()) return;
    if (isReachable) probeTimer.reset();
    else probeTimer.schedule();
    store.setState({ isOnline: isReachable });
  }

  function applyNetworkState({ isConnected }) {
    hasNetwork = isConnected !== false;
    if (!hasNetwork) setOnline(false);
  }

  /** Runs `sendRequest` and records whether the server answered. */
  async function trackRequest(sendRequest) {
    if (!hasNetwork) throw new ApiError({ code: 'network_unreachable' });
    try {
      const data = await sendRequest();
      setOnline(hasNetwork);
      return data;
    } catch (error) {
      if (isUnreachable(error)) setOnline(false);
      throw error;
    }
  }

  async function probeServer() {
    try {
      // A network event can be missed in the background, so the state is read again.
      applyNetworkState(await network.getNetworkStateAsync());
      await trackRequest(checkHealth);
    } catch {
      setOnline(false);
    }
    if (subscription && !isOnline()) probeTimer.schedule();
  }

  async function start() {
    subscription = network.addNetworkStateListener((networkState) => {
      applyNetworkState(networkState);
      if (hasNetwork && !isOnline()) probeServer();
    });
    applyNetworkState(await network.getNetworkStateAsync());
  }

  function stop() {
    subscription?.remove();
    subscription = null;
    probeTimer.reset();
  }

  /** Runs a request that is never queued, and fails with `needs_connection` when offline. */
  async function requireConnection(sendRequest) {
    if (!isOnline()) throw new ApiError({ code: 'needs_connection' });
    try {
      return await sendRequest();
    } catch (error) {
      if (error.code !== 'network_unreachable') throw error;
      throw new ApiError({ code: 'needs_connection', cause: error });
    }
  }

  return { store, isOnline, start, stop, probeServer, trackRequest, requireConnection };
}
