import { findPageIndex, listPageIds } from '../../data/pages';

/**
 * Returns the `unreadParts` that one tap marks at `pageId`: those whose last page has been
 * reached, else the one that holds the page. Later parts are never marked by accident.
 */
export function selectPartsToMark({ reading, pageId, unreadParts }) {
  const pageIds = listPageIds(reading);
  const pageIndex = findPageIndex(pageIds, pageId);
  const listPartPageIds = ({ index }) => listPageIds({ ...reading, indexes: [index] });

  const reachedParts = unreadParts.filter(
    (part) => findPageIndex(pageIds, listPartPageIds(part).pop()) <= pageIndex,
  );
  if (reachedParts.length > 0) return reachedParts;
  return unreadParts.filter((part) => findPageIndex(listPartPageIds(part), pageId) !== -1);
}
