import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { planKeys } from '../../api/queryKeys';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SOLO_PLAN_UPDATES } from '../../sync/handlers/planHandlers';
import { usePendingWrites } from '../usePendingWrites';

/** The user's solo plans with queued writes applied, also before the list has ever loaded. */
export function usePlansQuery() {
  const { api } = useRuntime();
  const query = useQuery({ queryKey: planKeys.list(), queryFn: () => api.listPlans() });
  const writes = usePendingWrites(Object.keys(SOLO_PLAN_UPDATES));

  const data = useMemo(() => {
    if (writes.length === 0) return query.data;
    return writes.reduce(
      (plans, { kind, payload }) => SOLO_PLAN_UPDATES[kind](plans, payload),
      query.data ?? [],
    );
  }, [query.data, writes]);

  return { ...query, data };
}
