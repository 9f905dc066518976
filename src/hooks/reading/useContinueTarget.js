import { useLastPageStore } from '../../store/useLastPageStore';
import { useGroupsQuery } from '../groups/useGroupsQuery';
import { selectContinueTarget } from './resumePoints';
import { usePositions } from './usePositions';

function listRoundAssignments(groups) {
  return groups
    .filter(({ myClaimedIndexes }) => myClaimedIndexes.length > 0)
    .map(({ id, name, book, myClaimedIndexes }) => ({
      reading: { book, unit: book === 'quran' ? 'juz' : 'bab', indexes: myClaimedIndexes },
      source: { type: 'round', groupId: id },
      name,
      isDue: true,
    }));
}

/** Returns the result of `selectContinueTarget` for the user's current data. */
export function useContinueTarget() {
  const { positions } = usePositions();
  const { data: groups = [] } = useGroupsQuery();
  const lastPages = useLastPageStore((state) => state.entries);
  const assignments = listRoundAssignments(groups);
  return selectContinueTarget({ positions, assignments, lastPages });
}
