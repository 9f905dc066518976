import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { POSITION_KIND, readingKeys, selectNewestPositions } from '../../sync/readingProgress';
import { usePendingWrites } from '../usePendingWrites';

/** `positions` holds `{ book, refId, updatedAt }` per book, newest first, queued ones included. */
export function usePositions() {
  const { api } = useRuntime();
  const writes = usePendingWrites(POSITION_KIND);
  const { data = [], isFetching } = useQuery({
    queryKey: readingKeys.positions(),
    queryFn: () => api.listPositions(),
  });
  // A queued write replaces the earlier ones of its book even if the clock has moved back since.
  const queuedPositions = new Map(writes.map(({ payload }) => [payload.book, payload]));
  const positions = selectNewestPositions([...queuedPositions.values(), ...data]);
  return { positions, isFetching };
}
