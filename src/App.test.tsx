import { screen } from '@testing-library/react-native';
import { buildClass, buildWrite, SEMESTER_ID } from '../test/factories';
import { EMAIL } from '../test/fakeDevice';
import { fillFields, openTab, performAction, pressButton } from '../test/screens/actions';
import { launchApp, renderApp } from '../test/screens/launchApp';
import * as transcript from './domain/transcript';

async function addClass() {
  await pressButton('Add class');
  await fillFields({ 'Course code': 'CSC1100' });
  await pressButton('Save');
}

test('opening the app offline goes straight to Today from the cache', async () => {
  const { phone } = await launchApp({ classEntry: [buildClass()] });
  screen.unmount();
  phone.isConnected.setValue(false);

  await renderApp(phone);

  expect(screen.getByLabelText('Next class: Computer Literacy, in 30 minutes')).toBeVisible();
});

test('the chip shows when the phone is connected but the API is unreachable', async () => {
  const { phone } = await launchApp();
  jest.spyOn(phone.network, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await addClass();

  expect(screen.getByText('Offline · 1 change pending')).toBeVisible();
});

describe('with a class added offline', () => {
  let server, phone;

  beforeEach(async () => {
    ({ server, phone } = await launchApp());
    await performAction(() => phone.isConnected.setValue(false));
    await addClass();
  });

  test('the sheet lists the pending change', async () => {
    await pressButton('Offline · 1 change pending');

    expect(screen.getByText('Class: CSC1100')).toBeVisible();
  });

  test("the server's confirmation does not make the screens compute again", async () => {
    await openTab('Grades');
    const transcriptSpy = jest.spyOn(transcript, 'buildTranscript');

    await performAction(() => phone.isConnected.setValue(true));

    expect(screen.queryByText(/pending/)).toBeNull();
    expect(transcriptSpy).not.toHaveBeenCalled();
  });

  test('the sheet says why the change was rejected', async () => {
    const deletion = buildWrite(
      'semester',
      { id: SEMESTER_ID, updatedAt: new Date().toISOString() },
      'delete'
    );
    server.getAccount(EMAIL).applyWrites([deletion], new Date());

    await performAction(() => phone.isConnected.setValue(true));
    await pressButton('1 change not saved');

    expect(screen.getByText('Its semester was deleted.')).toBeVisible();
  });

  test('a rendering error shows the recovery screen and loses nothing', async () => {
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const faultSpy = jest.spyOn(transcript, 'buildTranscript').mockReturnValue(null);
    await openTab('Grades');
    [consoleSpy, faultSpy].forEach((spy) => spy.mockRestore());

    await pressButton('Reopen Lusoma');

    expect(screen.getByLabelText('Next class: CSC1100, in 30 minutes')).toBeVisible();
  });
});
