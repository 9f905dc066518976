import { buildHizbProgress, buildPlan } from '../../dev/testing/planFixtures';
import { selectReminderRoute } from './reminderTarget';

const today = '2027-01-11';
const quranGroup = { id: 'group-2', book: 'quran', myClaimedIndexes: [7] };
const buildPlans = (readDays) => [buildPlan({ startDate: '2027-01-10', readDays })];
const selectRoute = (book, data) =>
  selectReminderRoute(book, { plans: [], groups: [], hizbProgress: [], ...data }, today);

test.each([
  ["today's unread part of a plan", [], [quranGroup], { type: 'plan', day: 2 }],
  ['the part in a round once today is read', [2], [quranGroup], { type: 'round' }],
  ['a missed day when nothing else is due', [2], [], { type: 'plan', day: 1 }],
  ["today's part when everything is read", [1, 2], [], { type: 'plan', day: 2 }],
])('opens %s', (_, readDays, groups, expectedSource) => {
  const route = selectRoute('quran', { plans: buildPlans(readDays), groups });

  expect(route.params.source).toMatchObject(expectedSource);
});

test("opens today's Hizb portions", () => {
  const route = selectRoute('hizb', {
    groups: [{ id: 'group-1', book: 'hizb', myClaimedIndexes: [] }],
    hizbProgress: [buildHizbProgress({ startDate: '2027-01-10' })],
  });

  expect(route.params.source).toEqual({ type: 'hizb', groupId: 'group-1', date: today });
});

test('ignores the plans and groups of other books', () => {
  const route = selectRoute('cevsen', { plans: buildPlans([]), groups: [quranGroup] });

  expect(route).toEqual({ name: 'Library' });
});
