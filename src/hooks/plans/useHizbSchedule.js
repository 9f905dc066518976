import { useEffect, useMemo } from 'react';

import { planKeys } from '../../api/queryKeys';
import { useRuntime } from '../../runtime/RuntimeContext';
import { createHizbSchedule, hasSameReadDates } from '../../utils/hizbSchedule';
import { useToday } from '../useToday';
import { useHizbProgressQuery } from './useHizbProgressQuery';

/**
 * The user's `progress` and `schedule` in one group; both are undefined until loaded.
 * The second argument is the user's plan as the group list or the board reports it. If the cached
 * progress disagrees, the user has just joined or has made a change on another phone.
 */
export function useHizbSchedule(groupId, { hizbPlanDays, hizbStartDate, hizbReadDates }) {
  const { queryClient } = useRuntime();
  const today = useToday();
  const query = useHizbProgressQuery();
  const progress = query.data?.find((entry) => entry.groupId === groupId);

  useEffect(() => {
    const queryKey = planKeys.hizbProgress();
    const cached = queryClient.getQueryData(queryKey)?.find((entry) => entry.groupId === groupId);
    const isCurrent =
      cached?.planDays === hizbPlanDays &&
      cached.startDate === hizbStartDate &&
      (!hizbReadDates || hasSameReadDates(cached, hizbReadDates, today));
    if (isCurrent) return;
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [queryClient, groupId, hizbPlanDays, hizbStartDate, hizbReadDates, today]);

  const schedule = useMemo(
    () => progress && createHizbSchedule(progress, today),
    [progress, today],
  );
  return { query, progress, schedule };
}
