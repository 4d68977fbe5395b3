import { screen } from '@testing-library/react-native';
import { buildClass, buildDeadline, buildExam } from '../../../test/factories';
import {
  advanceTime,
  fillFields,
  openTab,
  pressButton,
  pressControl,
  selectOption
} from '../../../test/screens/actions';
import { launchApp, listServerRecords } from '../../../test/screens/launchApp';

async function openExams(records, time = '2027-03-15T07:30') {
  jest.setSystemTime(new Date(`${time}+03:00`));
  const app = await launchApp(records);
  await openTab('Exams');
  return app;
}

test("at 20:00, tomorrow's 09:00 exam reads Tomorrow", async () => {
  await openExams(
    { exam: [buildExam({ startsAt: '2027-03-18T06:00:00.000Z' })] },
    '2027-03-17T20:00'
  );

  expect(screen.getByText('Tomorrow')).toBeVisible();
});

test('an exam moves to Past when it ends', async () => {
  await openExams({ exam: [buildExam()] }, '2027-03-18T15:59');
  await selectOption('Past');
  expect(screen.queryByText('Numerical Analysis test')).toBeNull();

  await advanceTime(60_000);

  expect(await screen.findByText('Numerical Analysis test')).toBeVisible();
});

test('both of two overlapping exams show a warning', async () => {
  await openExams({ exam: [buildExam(), buildExam({ courseCode: 'CSC2201' })] });

  expect(screen.getByText('Overlaps CSC2201')).toBeVisible();
  expect(screen.getByText('Overlaps MTH2203')).toBeVisible();
});

test('a new exam takes the course name and the reminder offsets used last', async () => {
  const { server } = await openExams({
    classEntry: [buildClass()],
    exam: [buildExam({ reminderOffsetsMin: [10080, 180] })]
  });

  await pressButton('Add exam');
  await fillFields({ Course: 'csc 1100' });
  await pressButton('Save');

  expect(listServerRecords(server, 'exam').at(-1)).toMatchObject({
    title: 'Computer Literacy',
    reminderOffsetsMin: [10080, 180]
  });
});

test('a deadline needs no course and is due at 23:59 by default', async () => {
  const { server } = await openExams();

  await pressButton('Add deadline');
  await fillFields({ Title: 'Essay' });
  await pressButton('Save');

  expect(listServerRecords(server, 'deadline')).toMatchObject([
    { courseCode: null, dueAt: '2027-03-16T20:59:00.000Z' }
  ]);
});

test('one tap completes a deadline and cancels its reminders', async () => {
  const { phone } = await openExams({ deadline: [buildDeadline()] });
  expect(phone.notifier.scheduled).toHaveLength(1);

  await pressControl('checkbox', 'Proposal draft is done');

  expect(phone.notifier.scheduled).toEqual([]);
});

test('an overdue deadline stays under Upcoming', async () => {
  await openExams({ deadline: [buildDeadline()] }, '2027-04-20T09:00');

  expect(screen.getByRole('button', { name: /Proposal draft/ })).toHaveTextContent(/Overdue/);
});
