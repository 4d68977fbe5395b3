import { screen } from '@testing-library/react-native';
import { EMAIL, hangUntilAborted } from '../../../test/fakeDevice';
import { createErrorResponse, FakeServer } from '../../../test/fakeServer/FakeServer';
import { advanceTime, fillFields, performAction, pressButton } from '../../../test/screens/actions';
import {
  createPhone,
  createServer,
  launchApp,
  listServerRecords,
  relaunchApp,
  renderApp
} from '../../../test/screens/launchApp';

async function openEmailScreen(server = new FakeServer()) {
  const phone = createPhone(server);
  await renderApp(phone);
  await pressButton('Skip');
  await pressButton('Not now');
  return { server, phone };
}

async function requestCode(email = ' Student@Example.com ') {
  await fillFields({ Email: email });
  await pressButton('Send code');
}

test('three cards lead to the notification prompt', async () => {
  const phone = createPhone(new FakeServer());
  phone.notifier.currentPermission = 'undetermined';
  await renderApp(phone);

  for (let cardIndex = 0; cardIndex < 3; cardIndex += 1) await pressButton('Next');
  await pressButton('Turn on reminders');

  expect(phone.notifier.currentPermission).toBe('granted');
});

test('onboarding shows only once', async () => {
  const { phone } = await openEmailScreen();

  await relaunchApp(phone);

  expect(screen.getByLabelText('Email')).toBeVisible();
});

test('an incomplete address is refused under its field', async () => {
  await openEmailScreen();

  await requestCode('student@example');

  expect(screen.getByText('Enter an email address, such as name@example.com.')).toBeVisible();
});

test('a mail failure is explained', async () => {
  const { phone } = await openEmailScreen();
  phone.network.fetch = async () => createErrorResponse(503, 'mail_unavailable');

  await requestCode();

  expect(screen.getByText(/^We couldn't send the email/)).toBeVisible();
});

test('a wrong code is explained', async () => {
  const { server } = await openEmailScreen();
  await requestCode();

  await fillFields({ '6-digit code': server.getCode(EMAIL) === '000000' ? '000001' : '000000' });

  expect(screen.getByText(/^That code isn't right/)).toBeVisible();
});

test('a code entered without a connection is kept for another try', async () => {
  const { server, phone } = await openEmailScreen();
  await requestCode();
  phone.isConnected.setValue(false);
  await fillFields({ '6-digit code': server.getCode(EMAIL) });
  phone.isConnected.setValue(true);

  await pressButton('Try again');

  expect(screen.getByText('Set up your studies')).toBeVisible();
});

test('a new code can be requested after the timer', async () => {
  const { phone } = await openEmailScreen();
  await requestCode();
  const requestSpy = jest.spyOn(phone.api, 'requestCode');
  expect(screen.getByText('Send a new code in 0:45')).toBeVisible();

  await advanceTime(45_000);
  await pressButton('Send a new code');

  expect(requestSpy).toHaveBeenCalledWith(EMAIL);
});

test('a pasted code with spaces signs in', async () => {
  const { server } = await openEmailScreen();
  await requestCode();

  await fillFields({ '6-digit code': [...server.getCode(EMAIL)].join(' ') });

  expect(screen.getByText('Set up your studies')).toBeVisible();
});

test('profile setup stores a 17-week semester and 24-hour time by default', async () => {
  const { server } = await openEmailScreen();
  await requestCode();
  await fillFields({ '6-digit code': server.getCode(EMAIL) });

  await fillFields({ Institution: 'Makerere', Programme: 'BSc' });
  await pressButton('Save and continue');

  const [semester] = listServerRecords(server, 'semester');
  expect(semester).toMatchObject({ startDate: '2027-03-15', endDate: '2027-07-11' });
  expect(listServerRecords(server, 'profile')).toMatchObject([
    { currentSemesterId: semester.id, use24h: true }
  ]);
});

test('a returning student waits for the first pull and never sees Profile setup', async () => {
  const { server, phone } = await openEmailScreen(createServer());
  await requestCode();
  const { fetch } = phone.network;
  phone.network.fetch = (request) =>
    request.method === 'GET' ? hangUntilAborted(request) : fetch(request);

  await fillFields({ '6-digit code': server.getCode(EMAIL) });
  expect(screen.getByText('Getting your planner')).toBeVisible();
  phone.network.fetch = fetch;
  await advanceTime(35_000);

  expect(await screen.findByText('No classes today')).toBeVisible();
});

test('a revoked session returns to sign-in with the address filled in', async () => {
  const { server, phone } = await launchApp();
  const token = await phone.tokenStorage.loadToken();

  await performAction(() => server.revokeToken(token));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});
