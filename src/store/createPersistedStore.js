import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const persistedStores = [];

/**
 * Creates a zustand store that writes only `persistedKeys` to AsyncStorage.
 * A change to the stored shape needs a higher `version` and a `migrate` function.
 */
export function createPersistedStore({ name, version, persistedKeys, migrate }, initializer) {
  const store = create(
    persist(initializer, {
      name: `halka.${name}`,
      version,
      migrate,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: (state) => Object.fromEntries(persistedKeys.map((key) => [key, state[key]])),
      skipHydration: true,
    }),
  );
  persistedStores.push(store);
  return store;
}

export function loadPersistedStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}

export function clearPersistedStores() {
  return Promise.all(persistedStores.map((store) => store.setState(store.getInitialState(), true)));
}
