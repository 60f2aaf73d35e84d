import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, type LocalDate } from '@/domain/date';
import { toMinuteOfDay, type MinuteOfDay } from '@/domain/time';

const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(onChange: () => void) {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Re-renders when the date changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}

/** Re-renders when the minute changes. */
export function useCurrentMinute(): MinuteOfDay {
  return useSyncExternalStore(subscribeToClock, () => toMinuteOfDay(new Date()));
}
