import { getCachedBoard, getCachedPart } from './groupCache';

export const PART_MARK_KIND = 'partMark';

/** Queues the same `intent`, `{ action: 'read', viaPrint }` or `{ action: 'undo' }`, for `parts`. */
export function enqueuePartMarks({ queue, queryClient }, groupId, parts, intent) {
  const { group } = getCachedBoard(queryClient, groupId);
  const readAt = new Date().toISOString();

  return queue.enqueue(
    parts.map((part) => {
      // `part` can be older than the cache, for example when a toast's Undo holds it.
      const { id, roundId, index, version, state } = getCachedPart(queryClient, groupId, part);
      const payload = {
        ...intent,
        ...(intent.action === 'read' ? { readAt } : { isConfirmedRead: state === 'read' }),
        partId: id,
        version,
        index,
        roundId,
        groupId,
        groupName: group.name,
        book: group.book,
      };
      return { kind: PART_MARK_KIND, key: `part:${id}`, payload };
    }),
  );
}
