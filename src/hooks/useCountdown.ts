import { useEffect, useState } from 'react';
import { useServices } from '../store/ServicesContext';

/** Counts down from mount. It follows the clock, so time in another app counts too. */
export function useCountdown(totalSeconds: number): {
  secondsLeft: number;
  restartCountdown: () => void;
} {
  const { clock } = useServices();
  const [startMs, setStartMs] = useState(() => clock.now().getTime());
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.max(0, Math.round((nowMs - startMs) / 1000));
  const isRunning = elapsedSeconds < totalSeconds;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(clock.now().getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return {
    secondsLeft: isRunning ? totalSeconds - elapsedSeconds : 0,
    restartCountdown: () => setStartMs(clock.now().getTime())
  };
}
