import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLastPageStore } from '../../store/useLastPageStore';
import { createHizbSchedule } from '../../utils/hizbSchedule';
import { createSoloSchedule } from '../../utils/planSchedule';
import { getPartsReading } from '../../utils/roundProgress';
import { useGroupsQuery } from '../groups/useGroupsQuery';
import { useHizbProgressQuery } from '../plans/useHizbProgressQuery';
import { usePlansQuery } from '../plans/usePlansQuery';
import { useToday } from '../useToday';
import { selectContinueTarget } from './resumePoints';
import { usePositions } from './usePositions';

function listRoundAssignments({ id, name, book, myClaimedIndexes }) {
  if (myClaimedIndexes.length === 0) return [];
  const reading = getPartsReading(book, myClaimedIndexes);
  return [{ reading, source: { type: 'round', groupId: id }, name, isDue: true }];
}

/** Lists today's day, the missed ones and the next one to read ahead, in that order. */
function listScheduleAssignments({ currentDay, missedDays, nextDay }, name) {
  return [currentDay, ...missedDays, nextDay]
    .filter((day) => day && day.status !== 'read')
    .map(({ reading, source, status }) => ({ reading, source, name, isDue: status === 'due' }));
}

function useAssignments() {
  const { t } = useTranslation('plans');
  const today = useToday();
  const groups = useGroupsQuery().data;
  const plans = usePlansQuery().data;
  const isInHizbGroup = groups?.some(({ book }) => book === 'hizb') ?? false;
  const hizbProgressList = useHizbProgressQuery({ isEnabled: isInHizbGroup }).data;

  return useMemo(() => {
    const planAssignments = (plans ?? []).flatMap((plan) =>
      listScheduleAssignments(
        createSoloSchedule(plan, today),
        t(`plan.name.${plan.book}`, { days: plan.days }),
      ),
    );
    const groupAssignments = (groups ?? []).flatMap((group) => {
      const progress = hizbProgressList?.find(({ groupId }) => groupId === group.id);
      return progress
        ? listScheduleAssignments(createHizbSchedule(progress, today), group.name)
        : listRoundAssignments(group);
    });
    return [...groupAssignments, ...planAssignments];
  }, [t, today, groups, plans, hizbProgressList]);
}

/** Returns the result of `selectContinueTarget` for the user's current data. */
export function useContinueTarget() {
  const { positions } = usePositions();
  const assignments = useAssignments();
  const lastPages = useLastPageStore((state) => state.entries);
  return selectContinueTarget({ positions, assignments, lastPages });
}
