import { fireEvent, screen } from '@testing-library/react-native';
import { buildClass, buildDeadline, buildProfile } from '../../../test/factories';
import { IRREGULAR_CLASS_DATES, IRREGULAR_RECORDS } from '../../../test/irregularSemester';
import {
  dragGesture,
  fillFields,
  openTab,
  performAction,
  pressButton,
  resumeApp,
  selectOption,
  waitForFreeze
} from '../../../test/screens/actions';
import { launchApp, listServerRecords } from '../../../test/screens/launchApp';
import { listDates, toInstant } from '../../domain/dates';
import { formatDate } from '../../domain/formatting';

async function openTimetable(records) {
  const app = await launchApp(records);
  await openTab('Timetable');
  return app;
}

test('a swipe moves to the next week', async () => {
  await openTimetable({ classEntry: [buildClass()] });

  await dragGesture('swipe', -120);

  expect(screen.getByText('22 – 28 Mar')).toBeVisible();
});

test('a new day returns to the current week', async () => {
  const { phone } = await openTimetable();
  await pressButton('Next week');

  await resumeApp(phone, toInstant('2027-03-16', '07:00'));

  expect(screen.getByText('15 – 21 Mar')).toBeVisible();
});

test('a class saved on a new day is shown instead of that day', async () => {
  const { phone } = await openTimetable();
  await selectOption('Day');
  await openTab('Today');
  await waitForFreeze();
  await resumeApp(phone, toInstant('2027-03-16', '07:00'));
  await pressButton('Add class');
  await fillFields({ 'Course code': 'CSC1100' });
  await selectOption('Friday');

  await pressButton('Save');

  expect(screen.getByLabelText(/^CSC1100.*Friday 19 March/)).toBeVisible();
});

test('after a swipe, a weekly class opens on its date in the new week', async () => {
  const { server } = await openTimetable({ classEntry: [buildClass({ weekday: 1 })] });
  await dragGesture('swipe', -120);

  await pressButton(/^CSC1100/);
  await pressButton(/^Cancel/);

  expect(listServerRecords(server, 'classEntry')).toMatchObject([
    { excludedDates: ['2027-03-22'] }
  ]);
});

describe('a block that is narrower than its letters', () => {
  const classEntry = Array.from({ length: 12 }, () => buildClass());

  test('draws no text', async () => {
    await openTimetable({ classEntry });

    expect(screen.queryByText('CSC1100')).toBeNull();
  });

  test('keeps its accessible name', async () => {
    await openTimetable({ classEntry });

    expect(screen.getAllByRole('button', { name: /^CSC1100/ })).toHaveLength(12);
  });
});

test('with a Sunday week start, each class stays under its own day', async () => {
  await openTimetable({
    profile: [buildProfile({ weekStart: 'sun' })],
    classEntry: [buildClass({ weekday: 1 }), buildClass({ weekday: 7, courseCode: 'THE1100' })]
  });

  expect(screen.getByLabelText(/^CSC1100.*Monday 15 March/)).toBeVisible();
  expect(screen.getByLabelText(/^THE1100.*Sunday 14 March/)).toBeVisible();
});

test('both overlapping blocks carry the warning', async () => {
  await openTimetable({ classEntry: [buildClass(), buildClass({ start: '09:00' })] });

  expect(screen.getAllByLabelText(/Overlaps another entry$/)).toHaveLength(2);
});

test('a deadline marks its day', async () => {
  await openTimetable({ deadline: [buildDeadline()] });

  expect(screen.getByLabelText(/deadline due$/)).toHaveAccessibleName(
    'Tuesday 16 March, deadline due'
  );
});

test('tapping an empty slot starts an entry on that day at that time', async () => {
  await openTimetable();
  const name = 'New entry on Thursday 18 March';

  await performAction(() =>
    fireEvent(screen.getByLabelText(name), 'pressIn', { nativeEvent: { locationY: 7.5 * 44 } })
  );
  await pressButton(name);

  expect(screen.getByRole('radio', { name: 'Thursday' })).toBeChecked();
  expect(screen.getByLabelText('Starts, 14:00')).toBeVisible();
});

describe('an irregular semester', () => {
  const dates = listDates(IRREGULAR_RECORDS.semester[0]);

  function listVisibleClasses(date) {
    const blocks = screen.queryAllByLabelText(new RegExp(`${formatDate(date, 'long')}.*LLT2$`));
    return blocks.map(({ props }) => `${date} ${props.accessibilityLabel.split(',')[0]}`);
  }

  test.each([
    ['Week', 7],
    ['Day', 1]
  ])('has the expected classes in the %s view', async (mode, daysPerPage) => {
    await openTimetable(IRREGULAR_RECORDS);
    await selectOption(mode);

    const classes = [];
    for (const [index, date] of dates.entries()) {
      classes.push(...listVisibleClasses(date));
      if ((index + 1) % daysPerPage === 0) await dragGesture('swipe', -120);
    }

    expect(classes).toEqual(IRREGULAR_CLASS_DATES);
  });

  test('has the expected classes on Today', async () => {
    const { phone } = await launchApp(IRREGULAR_RECORDS);

    const classes = [];
    for (const date of dates) {
      await resumeApp(phone, toInstant(date, '07:30'));
      classes.push(...listVisibleClasses(date));
    }

    expect(classes).toEqual(IRREGULAR_CLASS_DATES);
  });
});
