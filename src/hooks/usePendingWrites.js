import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../runtime/RuntimeContext';

/** Lists the queued `{ id, kind, key, payload }` writes of one kind or several, oldest first. */
export function usePendingWrites(kindOrKinds) {
  const kinds = [kindOrKinds].flat();
  return useStore(
    useRuntime().queue.store,
    useShallow((state) => state.writes.filter((write) => kinds.includes(write.kind))),
  );
}
