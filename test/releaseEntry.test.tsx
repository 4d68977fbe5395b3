import { AppRegistry } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { waitForIdle } from './screens/actions';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://api.test' } } }));

test('the release entry renders onboarding with the device services', async () => {
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const Root = registerSpy.mock.lastCall[1]();

  render(<Root />);
  await waitForIdle();

  expect(screen.getByText('Your week, at a glance')).toBeVisible();
});
