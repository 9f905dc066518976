/** Each action returns the fields that change, or null when the part is already in that state. */
import { requireCondition } from './errors.mjs';

const isOwnInState = (part, userId, state) => part.state === state && part.claimedBy === userId;

function rejectOtherOwner(part, userId) {
  const isAvailable = part.state === 'open' || part.claimedBy === userId;
  requireCondition(isAvailable, 'part_taken', `Another member has part ${part.index}.`);
}

function requireState(part, state, version) {
  requireCondition(
    part.state === state && part.version === version,
    'part_changed',
    `Part ${part.index} is ${part.state} at version ${part.version}.`,
  );
}

export const PART_ACTIONS = {
  claim(part, { userId, version }) {
    rejectOtherOwner(part, userId);
    requireState(part, 'open', version);
    return { state: 'claimed', claimedBy: userId, claimedAt: new Date().toISOString() };
  },

  release(part, { userId, isAdmin, version }) {
    requireCondition(part.state !== 'read', 'part_already_read', `Part ${part.index} is read.`);
    if (!isAdmin) rejectOtherOwner(part, userId);
    requireState(part, 'claimed', version);
    return { state: 'open', claimedBy: null, claimedAt: null };
  },

  read(part, { userId, version, viaPrint, readAt }) {
    if (isOwnInState(part, userId, 'read')) return null;
    rejectOtherOwner(part, userId);
    if (part.state !== 'open') requireState(part, 'claimed', version);
    const claimedAt = part.claimedAt ?? readAt;
    return { state: 'read', claimedBy: userId, claimedAt, readAt, viaPrint };
  },

  undo(part, { userId, version }) {
    if (isOwnInState(part, userId, 'claimed')) return null;
    rejectOtherOwner(part, userId);
    requireState(part, 'read', version);
    return { state: 'claimed', readAt: null, viaPrint: false };
  },
};
