import { listPageIds, loadPage } from '../data/pages';
import { useLastPageStore } from '../store/useLastPageStore';
import { enqueueCounterChanges, getCounters } from './readingProgress';

function listPassageIds(pageId) {
  const { rows, printedCopy } = loadPage(pageId);
  return printedCopy ? [printedCopy.key] : rows.map(({ key }) => key);
}

/**
 * Call when `reading` is marked read in the group or plan `scopeId`. Its counters return to zero,
 * and it opens at its first page the next time.
 */
export async function finishReading(runtime, { scopeId, reading }) {
  const pageIds = listPageIds(reading);
  useLastPageStore.getState().markPagesFinished(scopeId, pageIds);

  const startedCounters = getCounters(runtime).filter(({ count }) => count > 0);
  if (startedCounters.length === 0) return;
  const passageIds = new Set(pageIds.flatMap(listPassageIds));
  const changes = startedCounters
    .filter(({ passageId }) => passageIds.has(passageId))
    .map((counter) => ({ ...counter, count: 0 }));
  await enqueueCounterChanges(runtime, changes);
}
