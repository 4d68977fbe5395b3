/** Monday 15 March 2027 at 09:00 in Kampala. */
export const START_TIME = '2027-03-15T06:00:00.000Z';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Starts a fake clock at `START_TIME`, discards earlier timers, and removes backoff jitter. */
export function installFakeTimers({ keepsRealDate = false } = {}): void {
  const realApis: FakeableAPI[] = ['nextTick', 'queueMicrotask', 'setImmediate'];
  jest.useFakeTimers({
    now: new Date(START_TIME),
    doNotFake: keepsRealDate ? [...realApis, 'Date'] : realApis
  });
  jest.spyOn(Math, 'random').mockReturnValue(0);
}

export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Waits for all in-memory work that does not depend on a timer. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
