import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { createPreviewServices } from '../services';
import { createStorageEntries } from '../../e2e/support/storageSeed.mjs';
import { App } from '../../src/App';
import { clearPersistedStores } from '../../src/store/createPersistedStore';
import { hideToast } from '../../src/store/useToastStore';
import './configureRendering';

/** Implements `addListenerMock`, and returns a function that calls its current listeners. */
function mockEventSource(addListenerMock) {
  const listeners = new Set();
  addListenerMock.mockImplementation((...parameters) => {
    const listener = parameters[parameters.length - 1];
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => act(async () => [...listeners].forEach((listener) => listener(event)));
}

async function resetDevice({ initialUrl, ...storageOptions }) {
  hideToast();
  await clearPersistedStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    createStorageEntries(storageOptions).map(({ name, value }) => [name, value]),
  );
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  Linking.getLinkingURL.mockReturnValue(initialUrl);
}

/**
 * Renders the whole app against the real server, with the stand-ins of dev/services.
 * With `user` the phone is onboarded. `route` is `[name, params]`, and `services` overrides stand-ins.
 */
export async function renderApp({
  user,
  route,
  language = 'en',
  showTips = false,
  storage,
  initialUrl = null,
  permissions,
  services: serviceOverrides,
} = {}) {
  await resetDevice({ user, language, showTips, storage, initialUrl });
  const emitAppState = mockEventSource(AppState.addEventListener);
  const emitLink = mockEventSource(Linking.addEventListener);
  const emitNetworkState = mockEventSource(Network.addNetworkStateListener);
  const services = {
    ...createPreviewServices({ apiUrl: process.env.TEST_API_URL, permissions }),
    ...serviceOverrides,
  };
  const navigationRef = createNavigationContainerRef();
  const navigate = (...target) => act(async () => navigationRef.navigate(...target));

  render(<App services={services} navigationRef={navigationRef} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await navigate(...route);

  return {
    services,
    navigate,
    getRoute: () => navigationRef.getCurrentRoute(),
    openLink: (url) => emitLink({ url }),
    setAppState: emitAppState,
    setConnected(isConnected) {
      Network.getNetworkStateAsync.mockResolvedValue({ isConnected });
      return emitNetworkState({ isConnected });
    },
  };
}
