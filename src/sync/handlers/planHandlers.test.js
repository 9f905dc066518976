import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import fc from 'fast-check';

import { createHizbGroup } from '../../../dev/scripts/planApiClient.mjs';
import { createPublicApi, mapOperations } from '../../api/createPublicApi';
import { planKeys } from '../../api/queryKeys';
import { createUser } from '../../../dev/testing/api';
import { addCalendarDays } from '../../utils/calendarDates';
import { findHizbDay } from '../../utils/hizbSchedule';
import { listIndexes } from '../../utils/indexRanges';
import { HIZB_PLAN_LENGTHS } from '../../utils/planSegments';
import { buildHizbPlanChangeWrite, buildMarkWrite, buildPlanCreateWrites } from '../planWrites';
import { planHandlers } from './planHandlers';

const START_DATE = '2027-01-10';

async function createContext() {
  const user = await createUser('Ayşe');
  const api = mapOperations(
    createPublicApi(user.apiUrl),
    (operation) => (request) => operation({ ...request, token: user.token }),
  );
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  return { user, api, queryClient };
}

async function sendWrite({ kind, payload }, context) {
  const result = await planHandlers[kind].send(payload, context);
  planHandlers[kind].onConfirmed(result, payload, context);
}

const sortBy = (items, key) => [...items].sort((left, right) => (left[key] < right[key] ? -1 : 1));

test.each(['quran', 'cevsen'])('the server stores a %s plan of every length', async (book) => {
  const context = await createContext();

  for (const days of listIndexes(7, 60)) {
    const [write] = buildPlanCreateWrites({ id: randomUUID(), book, days, startDate: START_DATE });
    await sendWrite(write, context);
  }

  const storedPlans = await context.api.listPlans();
  const cachedPlans = context.queryClient.getQueryData(planKeys.list());
  expect(sortBy(storedPlans, 'days')).toEqual(cachedPlans);
});

test('the cache equals the server after any Hizb marks and plan changes, each sent twice', async () => {
  const step = fc.record({
    // Negative after a westward flight.
    elapsedDayCount: fc.integer({ min: -1, max: 4 }),
    markOffset: fc.integer({ min: -5, max: 2 }),
    action: fc.constantFrom('read', 'read', 'read', 'undo', 'undo', ...HIZB_PLAN_LENGTHS),
  });

  async function checkSteps(steps) {
    const context = await createContext();
    const { user, api, queryClient } = context;
    await createHizbGroup(user, { hizbStartDate: START_DATE });
    queryClient.setQueryData(planKeys.hizbProgress(), await api.listHizbProgress());
    const getProgress = () => queryClient.getQueryData(planKeys.hizbProgress())[0];

    let today = START_DATE;
    for (const { elapsedDayCount, markOffset, action } of steps) {
      today = addCalendarDays(today, elapsedDayCount);
      const progress = getProgress();
      const day = findHizbDay(progress, addCalendarDays(today, markOffset), today);
      if (!day || action === progress.planDays) continue;
      const write = HIZB_PLAN_LENGTHS.includes(action)
        ? buildHizbPlanChangeWrite(progress, { planDays: action, startDate: today })
        : buildMarkWrite(day, action === 'read');
      await sendWrite(write, context);
      await sendWrite(write, context);
    }

    const progress = getProgress();
    expect(await api.listHizbProgress()).toEqual([
      { ...progress, marks: sortBy(progress.marks, 'date') },
    ]);
  }

  const steps = fc.array(step, { minLength: 8, maxLength: 14 });
  await fc.assert(fc.asyncProperty(steps, checkSteps), { seed: 20270110, numRuns: 12 });
}, 90_000);
