import { useEffect, useState, type PropsWithChildren } from 'react';
import { createObservable, type Observable } from '../lib/observable';
import type { Clock } from '../services/types';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useObservable } from './useObservable';

const MS_PER_MINUTE = 60_000;

const [ClockContext, useMinuteClock] = createRequiredContext<Observable<number>>('Clock');
export { useMinuteClock };

function getMinuteStartMs(clock: Clock): number {
  return Math.floor(clock.now().getTime() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** Runs the one timer behind all countdowns. It ticks on the minute and on resume. */
export function ClockProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { clock } = services;
  const isForeground = useObservable(services.isForeground);
  const [minuteStartMs] = useState(() => createObservable(getMinuteStartMs(clock)));

  useEffect(() => {
    if (!isForeground) return;
    let timer: ReturnType<typeof setTimeout>;
    function handleTick() {
      minuteStartMs.setValue(getMinuteStartMs(clock));
      timer = setTimeout(handleTick, MS_PER_MINUTE - (clock.now().getTime() % MS_PER_MINUTE));
    }
    handleTick();
    return () => clearTimeout(timer);
  }, [clock, isForeground, minuteStartMs]);

  return <ClockContext value={minuteStartMs}>{children}</ClockContext>;
}
