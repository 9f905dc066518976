import { useState } from 'react';

import { findPageIndex } from '../../data/pages';

/**
 * The listener's page: the host's, unless the listener has paged away. Following resumes when the
 * two pages meet again.
 */
export function useFollowedPage(hostPageId) {
  const [ownPageId, setOwnPageId] = useState(null);
  if (ownPageId !== null && findPageIndex([hostPageId], ownPageId) === 0) setOwnPageId(null);

  return {
    pageId: ownPageId ?? hostPageId,
    isFollowing: ownPageId === null,
    changePage: setOwnPageId,
    returnToHost: () => setOwnPageId(null),
  };
}
