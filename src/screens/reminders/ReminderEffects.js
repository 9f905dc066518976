import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useGroupsQuery } from '../../hooks/groups/useGroupsQuery';
import { useHizbProgressQuery } from '../../hooks/plans/useHizbProgressQuery';
import { usePlansQuery } from '../../hooks/plans/usePlansQuery';
import { useServices } from '../../runtime/RuntimeContext';
import { toCalendarDate } from '../../utils/calendarDates';
import { selectReminderRoute } from '../../utils/reminderTarget';
import { useReminderSchedules } from './useReminderSchedules';

/** Opens the part for `book` from cached data; it waits only for a query that has none yet. */
function OpenPartEffect({ book, onOpened }) {
  const navigation = useNavigation();
  const plans = usePlansQuery();
  const groups = useGroupsQuery();
  const hizbProgress = useHizbProgressQuery({ isEnabled: book === 'hizb' });
  const isLoading = [plans, groups, hizbProgress].some((query) => !query.data && query.isLoading);

  useEffect(() => {
    if (isLoading) return;
    const data = {
      plans: plans.data ?? [],
      groups: groups.data ?? [],
      hizbProgress: hizbProgress.data ?? [],
    };
    const { name, params } = selectReminderRoute(book, data, toCalendarDate(new Date()));
    onOpened(null);
    // `navigate` would put the part into a Reader that is open on something else.
    navigation.dispatch(StackActions.push(name, params));
  }, [book, isLoading, plans.data, groups.data, hizbProgress.data, navigation, onOpened]);

  return null;
}

/** Schedules the reminders and handles taps on them. Mount it once navigation is ready. */
export function ReminderEffects() {
  const { notifier } = useServices();
  const [tappedBook, setTappedBook] = useState(null);
  useReminderSchedules();
  useEffect(() => notifier.subscribeToTaps(setTappedBook), [notifier]);

  return tappedBook && <OpenPartEffect book={tappedBook} onOpened={setTappedBook} />;
}
