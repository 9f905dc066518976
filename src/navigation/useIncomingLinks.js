import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import { usePendingCodeStore } from '../store/usePendingCodeStore';
import { parseLinkCode } from '../utils/links';

function storeLinkCode(url) {
  const code = parseLinkCode(url);
  if (code) usePendingCodeStore.getState().setPendingCode(code);
}

/** Stores the code of the link that started the app, and of each link opened afterwards. */
export function useIncomingLinks() {
  useEffect(() => {
    Linking.getInitialURL().then(storeLinkCode);
    const subscription = Linking.addEventListener('url', ({ url }) => storeLinkCode(url));
    return () => subscription.remove();
  }, []);
}
