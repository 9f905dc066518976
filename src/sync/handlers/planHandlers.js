import { planKeys } from '../../api/queryKeys';
import {
  addPlan,
  applyHizbMark,
  applyHizbPlanChange,
  applySegmentMark,
  removePlan,
} from '../../utils/planUpdates';
import { refetchGroup } from '../groupCache';
import { refetchQuery } from '../refetchQuery';
import { updateQueryData } from '../updateQueryData';

/** How each kind of write changes its query's data, both while queued and once confirmed. */
export const SOLO_PLAN_UPDATES = {
  planCreate: addPlan,
  planMark: applySegmentMark,
  planDelete: removePlan,
};
export const HIZB_UPDATES = { hizbMark: applyHizbMark, hizbPlanChange: applyHizbPlanChange };

function storePlanWrite(kind, payload, queryClient) {
  // A phone that has never loaded the list must still keep the plan that it created.
  if (kind === 'planCreate' && queryClient.getQueryData(planKeys.list()) === undefined) {
    queryClient.setQueryData(planKeys.list(), [], { updatedAt: 0 });
  }
  updateQueryData(queryClient, planKeys.list(), (plans) => SOLO_PLAN_UPDATES[kind](plans, payload));
}

function storeHizbWrite(kind, payload, queryClient) {
  updateQueryData(queryClient, planKeys.hizbProgress(), (progressList) =>
    HIZB_UPDATES[kind](progressList, payload),
  );
}

function refetchHizbGroup(queryClient, groupId) {
  refetchQuery(queryClient, planKeys.hizbProgress());
  refetchGroup(queryClient, groupId);
}

export const planHandlers = {
  planCreate: {
    send: (plan, { api }) => api.createPlan({ body: plan }),
    onConfirmed: (_, plan, { queryClient }) => storePlanWrite('planCreate', plan, queryClient),
    onRefused: ({ code }) => ({
      messageKey: code === 'too_many_plans' ? 'plans:refused.tooManyPlans' : 'plans:refused.plan',
    }),
  },

  planMark: {
    send: ({ planId, day, isRead }, { api }) =>
      api.markPlanSegment({ path: { planId, day }, body: { isRead } }),
    onConfirmed: (_, mark, { queryClient }) => storePlanWrite('planMark', mark, queryClient),
    onRefused(_, { isRead, reading }, { queryClient }) {
      refetchQuery(queryClient, planKeys.list());
      return isRead ? { messageKey: 'plans:refused.planMark', reading } : undefined;
    },
  },

  planDelete: {
    send: ({ planId }, { api }) => api.deletePlan({ path: { planId } }),
    onConfirmed: (_, payload, { queryClient }) =>
      storePlanWrite('planDelete', payload, queryClient),
  },

  hizbMark: {
    send: ({ groupId, date, planDays, readAt }, { api }) =>
      api.markHizbDay({ path: { groupId, date }, body: { planDays, readAt } }),
    onConfirmed: (_, mark, { queryClient }) => storeHizbWrite('hizbMark', mark, queryClient),
    onRefused({ code }, { groupId, readAt, reading }, { queryClient }) {
      refetchHizbGroup(queryClient, groupId);
      const cause = code === 'group_not_found' ? 'hizbMembership' : 'hizbMark';
      return readAt ? { messageKey: `plans:refused.${cause}`, reading } : undefined;
    },
  },

  hizbPlanChange: {
    send: ({ groupId, previousPlan, plan }, { api }) =>
      api.changeHizbPlan({ path: { groupId }, body: { previousPlan, plan } }),
    onConfirmed: (_, change, { queryClient }) =>
      storeHizbWrite('hizbPlanChange', change, queryClient),
    onRefused(_, { groupId }, { queryClient }) {
      refetchHizbGroup(queryClient, groupId);
      return { messageKey: 'plans:refused.hizbPlanChange' };
    },
  },
};
