import { partHandlers } from './partHandlers';
import { planHandlers } from './planHandlers';
import { profileHandlers } from './profileHandlers';
import { readingHandlers } from './readingHandlers';

/**
 * Maps a queued write's `kind` to its handler. `context` is `{ api, queryClient }`.
 *
 * - `send(payload, context)` makes the request and resolves to its result. It must be idempotent,
 *   because a timeout or a kill repeats it. Any failure except a typed 4xx keeps the write.
 * - `onConfirmed(result, payload, context)`, optional, puts the result into the query cache with
 *   `updateQueryData`. The cache is persisted before the write leaves the queue.
 * - `onRefused(error, payload, context)`, optional, runs before a refused write is dropped. It may
 *   return a report `{ messageKey, values, reading }`, which SyncStatus shows until it is
 *   dismissed. The message receives `values`, and the reading's title as `reading`.
 * - `rebase(nextPayload, result, payload)`, optional, returns the payload of a later write with
 *   the same key, updated for `result`.
 */
export const writeHandlers = {
  ...partHandlers,
  ...planHandlers,
  ...profileHandlers,
  ...readingHandlers,
};
