/** Replaces the board's parts with those of `changedParts` that have a higher version. */
export function applyChangedParts(board, changedParts) {
  const changedPartsById = new Map(changedParts.map((part) => [part.id, part]));
  const parts = board.parts.map((part) => {
    const changedPart = changedPartsById.get(part.id);
    return changedPart?.version > part.version ? changedPart : part;
  });
  return { ...board, parts };
}

/** Returns `receivedBoard`, except where `cachedBoard` already holds something newer. */
export function mergeBoards(receivedBoard, cachedBoard) {
  if (!cachedBoard) return receivedBoard;
  if (cachedBoard.round.number > receivedBoard.round.number) return cachedBoard;
  return applyChangedParts(receivedBoard, cachedBoard.parts);
}

/** A change that the server will refuse, such as a mark on another member's part, shows nothing. */
function applyIntent(part, { action, viaPrint, readAt, ownerId }, userId) {
  const isOpen = part.state === 'open';
  const isOwn = part.claimedBy === userId;
  if (action === 'claim' && isOpen) return { state: 'claimed', claimedBy: userId };
  if (action === 'release' && part.state === 'claimed' && part.claimedBy === (ownerId ?? userId)) {
    return { state: 'open', claimedBy: null };
  }
  if (action === 'read' && (isOpen || isOwn)) {
    return { state: 'read', claimedBy: userId, viaPrint, readAt };
  }
  if (action === 'undo' && isOwn) return { state: 'claimed', viaPrint: false, readAt: null };
  return null;
}

/**
 * Shows unconfirmed `intents`, each `{ partId, action }`, on the board in their order.
 * `isPending` flags the parts with a queued mark or undo.
 */
export function overlayIntents(board, intents, userId) {
  if (intents.length === 0) return board;
  const partsById = new Map(board.parts.map((part) => [part.id, part]));
  for (const intent of intents) {
    const part = partsById.get(intent.partId);
    const changes = part && applyIntent(part, intent, userId);
    if (!changes) continue;
    const isQueued = intent.action === 'read' || intent.action === 'undo';
    partsById.set(part.id, { ...part, ...changes, ...(isQueued && { isPending: true }) });
  }
  return { ...board, parts: [...partsById.values()] };
}

/**
 * Applies a mark or undo to a group's summary. The summary may already include it, so the
 * change depends on whether the part is among the user's claimed ones.
 */
export function applyMarkToSummary(group, { action, roundId, index, isConfirmedRead }) {
  if (group.currentRoundId !== roundId) return group;
  const isClaimed = group.myClaimedIndexes.includes(index);
  const isMarked = action === 'read' && isClaimed;
  const isUndone = action === 'undo' && !isClaimed && isConfirmedRead;
  if (!isMarked && !isUndone) return group;
  const readChange = isMarked ? 1 : -1;
  return {
    ...group,
    myClaimedIndexes: isMarked
      ? group.myClaimedIndexes.filter((claimedIndex) => claimedIndex !== index)
      : [...group.myClaimedIndexes, index].sort((left, right) => left - right),
    myReadCount: group.myReadCount + readChange,
    readCount: group.readCount + readChange,
    claimedCount: group.claimedCount - readChange,
  };
}

/** Shows the latest queued intent for each part in the summaries, and flags those groups. */
export function overlayMarksOnSummaries(groups, marks) {
  const latestMarks = [...new Map(marks.map((mark) => [mark.partId, mark])).values()];
  return groups.map((group) => {
    const groupMarks = latestMarks.filter((mark) => mark.groupId === group.id);
    if (groupMarks.length === 0) return group;
    return { ...groupMarks.reduce(applyMarkToSummary, group), isPending: true };
  });
}
