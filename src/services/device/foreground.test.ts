import { AppState } from 'react-native';
import { observeForeground } from './foreground';

test.each([
  ['background', false],
  ['inactive', true]
])('the app state %s is foreground: %s', (state, expected) => {
  const isForeground = observeForeground();

  AppState.addEventListener.mock.lastCall[1](state);

  expect(isForeground.getValue()).toBe(expected);
});
