import { Appearance, Linking } from 'react-native';
import { system } from './system';

test("opens the app's page in the system settings", async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified']
])('the appearance %s sets the colour scheme %s', (mode, expected) => {
  const schemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  system.setAppearance(mode);

  expect(schemeSpy).toHaveBeenLastCalledWith(expected);
});
