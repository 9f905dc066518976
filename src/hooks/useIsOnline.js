import { useStore } from 'zustand';

import { useRuntime } from '../runtime/RuntimeContext';

/** False without a network, and also on a network that does not reach the server. */
export function useIsOnline() {
  return useStore(useRuntime().connection.store, (state) => state.isOnline);
}
