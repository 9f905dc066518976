import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../runtime/RuntimeContext';
import { useIsOnline } from './useIsOnline';

/** A write that is confirmed sooner than this never shows the indicator. */
const SENDING_INDICATOR_DELAY_MS = 2000;

/** `status` is 'offline', 'offlinePending', 'sending' or null. `reports` describe refused writes. */
export function useSyncStatus() {
  const { queue } = useRuntime();
  const isOnline = useIsOnline();
  const hasPendingWrites = useStore(queue.store, (state) => state.writes.length > 0);
  const reports = useStore(queue.store, (state) => state.reports);
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    if (!hasPendingWrites) return undefined;
    const timeoutId = setTimeout(() => setIsDelayed(true), SENDING_INDICATOR_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsDelayed(false);
    };
  }, [hasPendingWrites]);

  const offlineStatus = hasPendingWrites ? 'offlinePending' : 'offline';
  const onlineStatus = isDelayed ? 'sending' : null;
  return {
    status: isOnline ? onlineStatus : offlineStatus,
    reports,
    dismissReports: queue.dismissReports,
  };
}
