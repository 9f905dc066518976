import { zPartPublic } from '../api/generated/zod.gen';
import {
  refetchGroup,
  removeGroupFromList,
  scheduleGroupListRefetch,
  storeParts,
} from './groupCache';

/** Keeps the cache current with the events of every joined room. Returns the unsubscribers. */
export function listenForGroupEvents({ realtime, queryClient }) {
  return [
    realtime.on('part:changed', (event) => {
      const { success, data: part } = zPartPublic.safeParse(event);
      if (success) storeParts(queryClient, event.groupId, [part]);
      scheduleGroupListRefetch(queryClient);
    }),
    realtime.on('board:refresh', ({ groupId }) => refetchGroup(queryClient, groupId)),
    realtime.on('group:closed', ({ groupId }) => {
      removeGroupFromList(queryClient, groupId);
      refetchGroup(queryClient, groupId);
    }),
  ];
}

/** `onJoin` runs after every subscription, when events before it may have been missed. */
export function joinGroupRoom(realtime, groupId, onJoin) {
  return realtime.joinRoom({
    joinEvent: 'group:subscribe',
    leaveEvent: 'group:unsubscribe',
    payload: { groupId },
    onJoin,
  });
}
