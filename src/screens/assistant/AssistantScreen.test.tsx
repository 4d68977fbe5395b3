import { screen } from '@testing-library/react-native';
import { hangUntilAborted } from '../../../test/fakeDevice';
import {
  advanceTime,
  fillFields,
  openTab,
  performAction,
  pressButton
} from '../../../test/screens/actions';
import { launchApp } from '../../../test/screens/launchApp';

const INPUT = 'Ask about your studies';
const BUSY_TEXT = 'The assistant is busy, try again.';

let server, phone;

beforeEach(async () => {
  ({ server, phone } = await launchApp());
  await openTab('Assistant');
});

test('a follow-up carries the earlier turns', async () => {
  await pressButton('Next class?');

  await fillFields({ [INPUT]: ' where is it? ' });
  await pressButton('Send');

  expect(server.assistantRequests[1]).toMatchObject({
    question: 'where is it?',
    history: [
      { role: 'user', text: 'Next class?' },
      { role: 'assistant', text: 'Reply to Next class?' }
    ]
  });
});

test('Clear removes the messages', async () => {
  await pressButton('Next class?');

  await pressButton('Clear');

  expect(screen.queryByText('Reply to Next class?')).toBeNull();
});

test('a question over 500 characters is refused and kept', async () => {
  await fillFields({ [INPUT]: 'x'.repeat(501) });

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Use 500 characters or fewer.')).toBeVisible();
});

test('the input is disabled offline', async () => {
  await performAction(() => phone.isConnected.setValue(false));

  expect(screen.getByText('Assistant needs a connection.')).toBeVisible();
  expect(screen.getByLabelText(INPUT)).toBeDisabled();
});

describe('while a reply does not come', () => {
  beforeEach(async () => {
    jest.spyOn(phone.network, 'fetch').mockImplementationOnce(hangUntilAborted);
    await pressButton('Next class?');
  });

  test('the typing indicator gives way to the timeout after 20 s', async () => {
    await advanceTime(19_999);
    expect(screen.getByLabelText('The assistant is typing')).toBeVisible();

    await advanceTime(1);

    expect(screen.getByText(BUSY_TEXT)).toBeVisible();
  });

  test('Retry asks the same question again', async () => {
    await advanceTime(20_000);

    await pressButton('Retry');

    expect(server.assistantRequests).toMatchObject([{ question: 'Next class?', history: [] }]);
  });

  test('Clear abandons the question', async () => {
    await pressButton('Clear');

    await advanceTime(20_000);

    expect(screen.queryByText(BUSY_TEXT)).toBeNull();
  });
});
