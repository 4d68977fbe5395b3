import { useMemo } from 'react';
import { toIsoDate, type IsoDate } from '../domain/dates';
import { useMinuteClock } from '../store/ClockProvider';
import { useObservable, useSelector } from '../store/useObservable';

/** Returns the start of the current minute, and re-renders on each tick. */
export function useNow(): Date {
  const minuteStartMs = useObservable(useMinuteClock());
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}

/** Re-renders only when the date changes. */
export function useToday(): IsoDate {
  return useSelector(useMinuteClock(), (minuteStartMs) => toIsoDate(new Date(minuteStartMs)));
}
