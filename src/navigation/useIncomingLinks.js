import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import { usePendingCodeStore } from '../store/usePendingCodeStore';
import { parseLinkCode } from '../utils/links';

function storeLinkCode(url) {
  // Otherwise a remount, such as the error boundary's retry, would open the same link again.
  Linking.clearInitialURL();
  const code = parseLinkCode(url);
  if (code) usePendingCodeStore.getState().setPendingCode(code);
}

/** Stores the code of the link that started the app, and of each link opened afterwards. */
export function useIncomingLinks() {
  useEffect(() => {
    // Unlike getInitialURL, this includes a link that arrived while the splash screen showed.
    storeLinkCode(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => storeLinkCode(url));
    return () => subscription.remove();
  }, []);
}
