import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { planKeys } from '../../api/queryKeys';
import { useRuntime } from '../../runtime/RuntimeContext';
import { HIZB_UPDATES } from '../../sync/handlers/planHandlers';
import { usePendingWrites } from '../usePendingWrites';

/** The user's plan and marks in every Hizb group, from one request, with queued writes applied. */
export function useHizbProgressQuery({ isEnabled = true } = {}) {
  const { api } = useRuntime();
  const query = useQuery({
    queryKey: planKeys.hizbProgress(),
    queryFn: () => api.listHizbProgress(),
    enabled: isEnabled,
  });
  const writes = usePendingWrites(Object.keys(HIZB_UPDATES));

  const data = useMemo(
    () =>
      query.data &&
      writes.reduce((list, { kind, payload }) => HIZB_UPDATES[kind](list, payload), query.data),
    [query.data, writes],
  );

  return { ...query, data };
}
