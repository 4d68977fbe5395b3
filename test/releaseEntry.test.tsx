import { AppRegistry } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { waitForIdle } from './screens/actions';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://api.test' } } }));

const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
// Loaded outside the test, whose timeout would otherwise include compiling the whole app.
jest.requireActual('../index');

test('the release entry renders onboarding with the device services', async () => {
  const Root = registerSpy.mock.lastCall[1]();

  render(<Root />);
  await waitForIdle();

  expect(screen.getByText('Your week, at a glance')).toBeVisible();
});
