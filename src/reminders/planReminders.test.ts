import {
  buildClass,
  buildDeadline,
  buildExam,
  buildProfile,
  buildRecords
} from '../../test/factories';
import { IRREGULAR_CLASS_DATES, IRREGULAR_RECORDS } from '../../test/irregularSemester';
import { SAMPLE_NOW } from '../../test/sampleStudent';
import { toIsoDate } from '../domain/dates';
import { planReminders } from './planReminders';

function listUpcoming(records) {
  return planReminders(buildRecords(records), SAMPLE_NOW).upcoming;
}

test("an exam's reminder names the course, the time and the venue", () => {
  const exam = buildExam();

  expect(listUpcoming({ exam: [exam] })).toEqual([
    {
      recordId: exam.id,
      fireAt: new Date('2027-03-18T13:00+03:00'),
      title: 'Exam in 1 hour: Numerical Analysis test',
      body: 'MTH2203 · Thu 18 Mar at 14:00 · Main Hall'
    }
  ]);
});

test('a title that looks like a template stays text', () => {
  const [reminder] = listUpcoming({
    exam: [buildExam({ title: '{{duration}} $t(common.save) $&' })]
  });

  expect(reminder.title).toBe('Exam in 1 hour: {{duration}} $t(common.save) $&');
});

test('an offset that is already in the past is skipped', () => {
  const reminders = listUpcoming({ exam: [buildExam({ reminderOffsetsMin: [10080, 1440] })] });

  expect(reminders).toMatchObject([{ fireAt: new Date('2027-03-17T14:00+03:00') }]);
});

test('a completed deadline has no reminder', () => {
  expect(
    listUpcoming({ deadline: [buildDeadline({ completedAt: SAMPLE_NOW.toISOString() })] })
  ).toEqual([]);
});

test('classes have no reminders by default', () => {
  expect(listUpcoming({ classEntry: [buildClass()] })).toEqual([]);
});

test('class reminders follow the dates of an irregular semester', () => {
  const reminders = listUpcoming(IRREGULAR_RECORDS);

  expect(reminders.map(({ fireAt, body }) => `${toIsoDate(fireAt)} ${body.split(' ')[0]}`)).toEqual(
    IRREGULAR_CLASS_DATES
  );
});

test('exams take the 60 slots before earlier classes', () => {
  const reminders = listUpcoming({
    profile: [buildProfile({ classReminderOffsetMin: 10 })],
    classEntry: [buildClass(), buildClass({ weekday: 2 })],
    exam: Array.from({ length: 59 }, () => buildExam())
  });

  expect(reminders.filter(({ title }) => title.startsWith('Class'))).toMatchObject([
    { fireAt: new Date('2027-03-15T07:50+03:00') }
  ]);
});
