import { groupKeys } from '../api/queryKeys';
import { applyChangedParts, applyMarkToSummary, mergeBoards } from '../utils/boardChanges';
import { refetchQuery } from './refetchQuery';
import { updateQueryData } from './updateQueryData';

const LIST_REFETCH_DELAY_MS = 500;
const clientsAwaitingListRefetch = new WeakSet();

export function getCachedBoard(queryClient, groupId) {
  return queryClient.getQueryData(groupKeys.board(groupId));
}

/** The newest server state of `part` that the phone holds, without pending changes. */
export function getCachedPart(queryClient, groupId, part) {
  return getCachedBoard(queryClient, groupId)?.parts.find(({ id }) => id === part.id) ?? part;
}

export function getBoardQueryOptions(api, groupId) {
  return {
    queryKey: groupKeys.board(groupId),
    async queryFn({ client }) {
      const boardAtStart = getCachedBoard(client, groupId);
      const fetchedBoard = await api.getBoard({ path: { groupId } });
      const cachedBoard = getCachedBoard(client, groupId);
      // Only a change that arrived during the request can be newer than its response.
      return cachedBoard === boardAtStart ? fetchedBoard : mergeBoards(fetchedBoard, cachedBoard);
    },
  };
}

export function storeParts(queryClient, groupId, parts) {
  const queryKey = groupKeys.board(groupId);
  const { data: board, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (!board) return;
  queryClient.setQueryData(queryKey, applyChangedParts(board, parts), { updatedAt: dataUpdatedAt });
}

export function storeMarkInGroupList(queryClient, mark) {
  const queryKey = groupKeys.list();
  if (queryClient.getQueryData(queryKey)) {
    // A fetch in flight may predate the mark. The scheduled one takes its place.
    queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, (groups) =>
      groups.map((group) => applyMarkToSummary(group, mark)),
    );
  }
  scheduleGroupListRefetch(queryClient);
}

export function storeBoard(queryClient, board) {
  queryClient.setQueryData(groupKeys.board(board.group.id), (cachedBoard) =>
    mergeBoards(board, cachedBoard),
  );
  refetchGroupList(queryClient);
}

export function storeGroup(queryClient, group) {
  updateQueryData(queryClient, groupKeys.board(group.id), (board) => ({ ...board, group }));
  updateQueryData(queryClient, groupKeys.list(), (groups) =>
    groups.map((summary) => (summary.id === group.id ? { ...summary, ...group } : summary)),
  );
}

export function removeGroupFromList(queryClient, groupId) {
  updateQueryData(queryClient, groupKeys.list(), (groups) =>
    groups.filter(({ id }) => id !== groupId),
  );
}

export function refetchGroupList(queryClient) {
  return refetchQuery(queryClient, groupKeys.list());
}

/** For changes that come in bursts, such as 34 marks: all within the delay share one request. */
export function scheduleGroupListRefetch(queryClient) {
  if (clientsAwaitingListRefetch.has(queryClient)) return;
  clientsAwaitingListRefetch.add(queryClient);
  setTimeout(() => {
    clientsAwaitingListRefetch.delete(queryClient);
    refetchGroupList(queryClient);
  }, LIST_REFETCH_DELAY_MS);
}

export function refetchBoard(queryClient, groupId) {
  return refetchQuery(queryClient, groupKeys.board(groupId));
}

export function refetchGroup(queryClient, groupId) {
  return Promise.all([refetchBoard(queryClient, groupId), refetchGroupList(queryClient)]);
}
