import { useEffect, useState } from 'react';

import { findPageIndex, listPageIds } from '../../data/pages';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useLastPageStore } from '../../store/useLastPageStore';
import { enqueuePosition } from '../../sync/readingProgress';
import { getPartIdentity, selectStartPageId } from './resumePoints';
import { usePositions } from './usePositions';

/**
 * Returns `[pageId, setPageId]` for the Reader's route `params`, and saves each page as the
 * position unless the source is a lookup. `onError` receives a failure to store it.
 */
export function useReadingPosition(params, onError) {
  const { reading, source, startPageId } = params;
  const runtime = useRuntime();
  const { positions, isFetching } = usePositions();
  const lastPages = useLastPageStore((state) => state.entries);
  const saveLastPage = useLastPageStore((state) => state.saveLastPage);
  const [selection, setSelection] = useState(null);
  const isTracked = source.type !== 'lookup';

  const selectedPageId = selection?.params === params ? selection.pageId : null;
  let pageId = selectedPageId;
  if (pageId === null) {
    const pageIds = listPageIds(reading);
    const requestedPageId = pageIds[startPageId ? findPageIndex(pageIds, startPageId) : -1];
    pageId =
      requestedPageId ??
      (isTracked ? selectStartPageId({ reading, source, positions, lastPages }) : pageIds[0]);
    // Until a running fetch ends, the page is provisional: saving it could overwrite a newer
    // position from another phone.
    if (requestedPageId || !isFetching) setSelection({ params, pageId });
  }

  const { book } = reading;
  const { scopeId, readingKey } = getPartIdentity(reading, source);
  useEffect(() => {
    if (!isTracked || selectedPageId === null) return;
    enqueuePosition(runtime, { book, refId: selectedPageId }).then(
      (updatedAt) => saveLastPage({ scopeId, readingKey, pageId: selectedPageId, updatedAt }),
      onError,
    );
  }, [runtime, isTracked, book, scopeId, readingKey, selectedPageId, saveLastPage, onError]);

  return [pageId, (nextPageId) => setSelection({ params, pageId: nextPageId })];
}
