import { screen, within } from '@testing-library/react-native';
import { buildClass, buildSemester } from '../../../test/factories';
import { SAMPLE_RECORDS } from '../../../test/sampleStudent';
import { advanceTime, openTab, resumeApp } from '../../../test/screens/actions';
import { launchApp } from '../../../test/screens/launchApp';
import * as gridLayout from '../../domain/gridLayout';
import * as semesters from '../../domain/semesters';

function launchAt(time, records = SAMPLE_RECORDS) {
  jest.setSystemTime(new Date(`${time}+03:00`));
  return launchApp(records);
}

test('counts down to the next class', async () => {
  await launchAt('2027-03-15T07:30');

  await advanceTime(60_000);

  expect(screen.getByLabelText('Next class: Artificial Intelligence, in 29 minutes')).toBeVisible();
});

test('a clock tick renders neither the header nor the week grid again', async () => {
  await launchAt('2027-03-15T07:30');
  await openTab('Timetable');
  const spies = [jest.spyOn(semesters, 'getWeekNumber'), jest.spyOn(gridLayout, 'assignColumns')];

  await advanceTime(60_000);

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('marks a class in progress with Now', async () => {
  await launchAt('2027-03-15T08:40');

  expect(within(screen.getByLabelText(/^CSC2201/)).getByText('Now')).toBeVisible();
});

test('shows free time of two hours', async () => {
  await launchAt('2027-03-15T07:30');

  expect(screen.getByText(/^Free for/)).toHaveTextContent('Free for 2 hours');
});

test('shows the next day with classes once the day is over', async () => {
  await launchAt('2027-03-20T12:00');

  expect(screen.getByText('Next classes · Monday 22 March')).toBeVisible();
});

test('moves to the new day at midnight', async () => {
  await launchAt('2027-03-15T23:59');

  await advanceTime(60_000);

  expect(screen.getByText('Tuesday 16 March · Week 9')).toBeVisible();
});

test('moves to the new day on resume', async () => {
  const { phone } = await launchAt('2027-03-15T20:00');

  await resumeApp(phone, new Date('2027-03-16T08:50+03:00'));

  expect(screen.getByLabelText('Next class: Research Methods, in 10 minutes')).toBeVisible();
});

test('lists only the exams of the next 14 days', async () => {
  await launchAt('2027-04-26T19:00', { exam: SAMPLE_RECORDS.exam });

  expect(screen.getByText('Artificial Intelligence')).toBeVisible();
  expect(screen.queryByText('Cloud Computing')).toBeNull();
});

test.each([
  ['2027-01-11', 'Year 2, Semester 2 starts on Monday 18 January.'],
  ['2027-03-29', 'Easter (26 – 29 Mar): classes are off.'],
  ['2027-05-10', 'Lectures ended on Saturday 1 May.'],
  ['2027-05-24', 'Year 2, Semester 2 ended on Saturday 22 May.']
])('says why there are no classes on %s', async (date, expected) => {
  const breaks = [{ name: 'Easter', startDate: '2027-03-26', endDate: '2027-03-29' }];

  await launchAt(`${date}T07:00`, {
    semester: [buildSemester({ breaks, teachingEndDate: '2027-05-01' })],
    classEntry: [buildClass()]
  });

  expect(screen.getByText('No classes today')).toBeVisible();
  expect(screen.getByText(expected)).toBeVisible();
});
