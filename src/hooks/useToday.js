import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getMillisecondsUntilMidnight, toCalendarDate } from '../utils/calendarDates';

// The clock or time zone can change while a timer waits, so no wait is longer than this.
const MAX_CHECK_INTERVAL_MS = 60_000;

function getToday() {
  return toCalendarDate(new Date());
}

function subscribeToDate(onChange) {
  let timer;
  function checkDate() {
    clearTimeout(timer);
    const delay = Math.min(getMillisecondsUntilMidnight(new Date()), MAX_CHECK_INTERVAL_MS);
    timer = setTimeout(checkDate, delay);
    onChange();
  }
  const subscription = AppState.addEventListener('change', checkDate);
  checkDate();
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the phone's calendar date, updated at midnight and on return to the foreground. */
export function useToday() {
  return useSyncExternalStore(subscribeToDate, getToday);
}
