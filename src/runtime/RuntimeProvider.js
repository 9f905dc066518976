import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import * as Network from 'expo-network';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { clearPersistedStores } from '../store/createPersistedStore';
import { usePreferenceStore } from '../store/usePreferenceStore';
import { BOOKS } from '../utils/books';
import { createRuntime } from './createRuntime';
import { RuntimeContext, ServicesContext } from './RuntimeContext';

function createDeviceRuntime(services) {
  return createRuntime({
    services,
    storage: AsyncStorage,
    network: Network,
    getLanguage: () => usePreferenceStore.getState().language,
    async clearDeviceData() {
      await Promise.all(BOOKS.map((book) => services.notifier.cancelReminder(book)));
      services.sharing.deleteSharedFiles();
      await clearPersistedStores();
    },
  });
}

/** Renders `children` once the identity, the write queue and the query cache have loaded. */
export function RuntimeProvider({ services, children }) {
  const [{ runtime, startError }, setStartResult] = useState({});

  useEffect(() => {
    const newRuntime = createDeviceRuntime(services);
    newRuntime.start().then(
      () => setStartResult({ runtime: newRuntime }),
      (error) => setStartResult({ startError: error }),
    );
    return newRuntime.stop;
  }, [services]);

  useEffect(() => {
    if (!runtime) return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runtime.resume();
      if (appState === 'background') runtime.suspend();
    });
    return () => subscription.remove();
  }, [runtime]);

  if (startError) throw startError;
  if (!runtime) return null;
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}
