import { useMemo } from 'react';

import { createHizbSchedule, findHizbDay } from '../../utils/hizbSchedule';
import { createSoloSchedule } from '../../utils/planSchedule';
import { useToday } from '../useToday';
import { useHizbProgressQuery } from './useHizbProgressQuery';
import { usePlansQuery } from './usePlansQuery';

/** Returns the `day` and `schedule` of a Reader's plan or Hizb `source`; neither if it is gone. */
export function useSourceDay(source) {
  const today = useToday();
  const plans = usePlansQuery().data;
  const progressList = useHizbProgressQuery({ isEnabled: source.type === 'hizb' }).data;
  const plan = plans?.find(({ id }) => id === source.planId);
  const progress = progressList?.find(({ groupId }) => groupId === source.groupId);

  return useMemo(() => {
    if (plan) {
      const schedule = createSoloSchedule(plan, today);
      return { schedule, day: schedule.days[source.day - 1] };
    }
    if (!progress) return {};
    const day = findHizbDay(progress, source.date, today);
    return { schedule: createHizbSchedule(progress, today), day };
  }, [plan, progress, source.day, source.date, today]);
}
