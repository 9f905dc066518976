import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import {
  applyCounterChanges,
  COUNTER_KIND,
  getCountersQueryOptions,
} from '../../sync/readingProgress';
import { usePendingWrites } from '../usePendingWrites';

/** Returns a Map from passage id to `{ passageId, count, target }`, queued changes included. */
export function useCounters() {
  const { api } = useRuntime();
  const writes = usePendingWrites(COUNTER_KIND);
  const { data = [] } = useQuery(getCountersQueryOptions(api));
  const changes = writes.map((write) => write.payload);
  return new Map(applyCounterChanges(data, changes).map((entry) => [entry.passageId, entry]));
}
