import { getMarkKey } from '../../sync/planWrites';
import { usePendingWrites } from '../usePendingWrites';

/** Whether a mark or an undo for the PlanDay `day` is still in the queue. */
export function useIsMarkPending(day) {
  return usePendingWrites(['planMark', 'hizbMark']).some(({ key }) => key === getMarkKey(day));
}
