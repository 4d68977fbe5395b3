import { getBackoffDelayMs } from './backoff';

test.each([
  [1, 1_000],
  [2, 2_000],
  [6, 32_000],
  [7, 60_000],
  [5_000, 60_000]
])('waits after failure %d for at most %d ms', (failureCount, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getBackoffDelayMs(failureCount)).toBe(expectedMs);
});

test('shortens the delay by up to a quarter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect(getBackoffDelayMs(7)).toBe(45_000);
});
