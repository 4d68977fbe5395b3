import { screen } from '@testing-library/react-native';
import { buildExam, buildWrite, SEMESTER_ID } from '../../test/factories';
import { openTab, performAction, pressButton, resumeApp } from '../../test/screens/actions';
import {
  createSignedInPhone,
  launchApp,
  relaunchApp,
  renderApp
} from '../../test/screens/launchApp';

const exam = buildExam({ reminderOffsetsMin: [1440, 60] });

let server, phone;

beforeEach(async () => {
  ({ server, phone } = await launchApp({ exam: [exam] }));
});

function listScheduledRecordIds() {
  return phone.notifier.scheduled.map(({ recordId }) => recordId);
}

async function pushFromOtherPhone(write) {
  const other = await createSignedInPhone(server);
  const token = await other.tokenStorage.loadToken();
  await performAction(() => other.api.pushWrites([write], { token }));
}

test('an exam created on another phone is scheduled on this one', async () => {
  const added = buildExam();

  await pushFromOtherPhone(buildWrite('exam', added));

  expect(listScheduledRecordIds()).toEqual([exam.id, exam.id, added.id]);
});

test.each([
  ['exam', exam.id],
  ['semester', SEMESTER_ID]
])('deleting the %s on another phone cancels the reminders', async (entity, id) => {
  await pushFromOtherPhone(
    buildWrite(entity, { id, updatedAt: new Date().toISOString() }, 'delete')
  );

  expect(listScheduledRecordIds()).toEqual([]);
});

test('signing out cancels the reminders', async () => {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(listScheduledRecordIds()).toEqual([]);
});

test("after the system's list is emptied, a relaunch restores each reminder once", async () => {
  phone.notifier.scheduled = [];

  await relaunchApp(phone);

  expect(listScheduledRecordIds()).toEqual([exam.id, exam.id]);
});

test('a tap opens the exam', async () => {
  await performAction(() => phone.notifier.tapNotification(exam.id));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(exam.title);
});

test('a tap opens the exam from a cold start', async () => {
  screen.unmount();
  phone.notifier.tapNotification(exam.id);

  await renderApp(phone);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(exam.title);
});

describe('with permission denied', () => {
  beforeEach(async () => {
    phone.notifier.currentPermission = 'denied';
    await resumeApp(phone);
    await openTab('Exams');
  });

  test('the banner links to the system settings', async () => {
    await pressButton('Open settings');

    expect(phone.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('returning with permission clears the banner and restores the reminders', async () => {
    phone.notifier.currentPermission = 'granted';

    await resumeApp(phone);

    expect(screen.queryByText('Reminders are off for Lusoma.')).toBeNull();
    expect(listScheduledRecordIds()).toEqual([exam.id, exam.id]);
  });
});
