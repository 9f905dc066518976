import { createPersistedStore } from './createPersistedStore';

/** The code from an opened link. It is persisted, because first launch may be interrupted. */
export const usePendingCodeStore = createPersistedStore(
  { name: 'pendingCode', version: 1, persistedKeys: ['pendingCode'] },
  (set) => ({
    pendingCode: null,
    setPendingCode: (pendingCode) => set({ pendingCode }),
  }),
);
