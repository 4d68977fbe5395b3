import { addEventListener, configure } from '@react-native-community/netinfo';
import { observeConnection } from './connection';

test("NetInfo's reachability probe is off and names only our server", () => {
  observeConnection('https://api.test');

  const [{ reachabilityUrl, reachabilityShouldRun }] = configure.mock.lastCall;

  expect([reachabilityUrl, reachabilityShouldRun()]).toEqual(['https://api.test/health', false]);
});

test.each([
  [false, false],
  [null, true],
  [true, true]
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const observable = observeConnection('https://api.test');

  addEventListener.mock.lastCall[0]({ isConnected });

  expect(observable.getValue()).toBe(expected);
});
