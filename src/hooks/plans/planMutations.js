import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import {
  buildHizbPlanChangeWrite,
  buildMarkWrite,
  buildPlanCreateWrites,
  buildPlanDeleteWrite,
} from '../../sync/planWrites';
import { useFinishReading } from '../reading/useFinishReading';

/** Every plan mutation works offline: it succeeds once its writes are persisted in the queue. */
function useQueuedMutation(buildWrites) {
  const { queue } = useRuntime();
  return useMutation({ mutationFn: (variables) => queue.enqueue(buildWrites(variables)) });
}

/** Takes `{ id, book, days, startDate, readDayCount }`. */
export function useCreatePlanMutation() {
  return useQueuedMutation(buildPlanCreateWrites);
}

export function useDeletePlanMutation() {
  return useQueuedMutation((planId) => [buildPlanDeleteWrite(planId)]);
}

/** Takes `{ day, isRead }`, where `day` is a PlanDay of a solo plan or a Hizb plan. */
export function useMarkDayMutation() {
  const { queue } = useRuntime();
  const finishReading = useFinishReading();
  return useMutation({
    async mutationFn({ day, isRead }) {
      await queue.enqueue([buildMarkWrite(day, isRead)]);
      const scopeId = day.source.planId ?? day.source.groupId;
      if (isRead) await finishReading({ scopeId, reading: day.reading });
    },
  });
}

/** Takes `{ progress, plan }`, where `plan` is the new `{ planDays, startDate }`. */
export function useChangeHizbPlanMutation() {
  return useQueuedMutation(({ progress, plan }) => [buildHizbPlanChangeWrite(progress, plan)]);
}
