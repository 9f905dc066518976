import { getPartsReading } from '../../utils/roundProgress';
import {
  getCachedBoard,
  refetchBoard,
  refetchGroup,
  storeMarkInGroupList,
  storeParts,
} from '../groupCache';
import { PART_MARK_KIND } from '../partMarks';

const REFUSAL_REASONS = {
  part_taken: 'taken',
  round_closed: 'roundEnded',
  part_not_found: 'notMember',
};

function isRoundStatusStale({ round, parts }) {
  return (round.status === 'complete') !== parts.every((part) => part.state === 'read');
}

export const partHandlers = {
  /** `enqueuePartMarks` builds the payload. */
  [PART_MARK_KIND]: {
    send({ action, partId, version, viaPrint, readAt }, { api }) {
      const path = { partId };
      return action === 'read'
        ? api.markPartRead({ path, body: { version, viaPrint, readAt } })
        : api.undoPartRead({ path, body: { version } });
    },

    onConfirmed(part, mark, { queryClient }) {
      storeParts(queryClient, mark.groupId, [part]);
      storeMarkInGroupList(queryClient, mark);
      const board = getCachedBoard(queryClient, mark.groupId);
      if (board && isRoundStatusStale(board)) refetchBoard(queryClient, mark.groupId);
    },

    onRefused(error, mark, { queryClient }) {
      refetchGroup(queryClient, mark.groupId);
      // Undoing a mark that never reached the server loses nothing.
      if (mark.action === 'undo' && !mark.isConfirmedRead) return undefined;
      const reason = REFUSAL_REASONS[error.code] ?? 'changed';
      const message = mark.action === 'read' ? `markRefused.${reason}` : 'undoRefused';
      return {
        messageKey: `account:sync.${message}`,
        values: { groupName: mark.groupName },
        reading: getPartsReading(mark.book, [mark.index]),
      };
    },

    /** The next intent saw the part before this write, whose own change must not refuse it. */
    rebase(nextMark, part, mark) {
      // The server only lowers `readAt`, so a later one is another phone's mark, which stays.
      const isNewerMark = Date.parse(part.readAt) > Date.parse(mark.readAt);
      if (isNewerMark || part.version <= nextMark.version) return nextMark;
      return { ...nextMark, version: part.version, isConfirmedRead: part.state === 'read' };
    },
  },
};
