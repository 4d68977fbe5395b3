import {
  buildClass,
  buildEvent,
  buildExam,
  buildRecords,
  buildSemester
} from '../../test/factories';
import { listOccurrences } from './occurrences';

const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };
const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };
const WEEK = { startDate: '2027-03-15', endDate: '2027-03-21' };

function listMarchDays(classFields, semesterFields = {}) {
  const records = buildRecords({
    semester: [buildSemester(semesterFields)],
    classEntry: [buildClass(classFields)]
  });
  return listOccurrences(records, MARCH).map(({ date }) => Number(date.slice(8)));
}

function listOverlapFlags(records) {
  return listOccurrences(buildRecords(records), WEEK).map(({ hasOverlap }) => hasOverlap);
}

describe('recurrence', () => {
  test('a weekly class occurs on each of its weekdays', () => {
    expect(listMarchDays({})).toEqual([1, 8, 15, 22, 29]);
  });

  test('a fortnightly class keeps the rhythm of its first date', () => {
    expect(listMarchDays({ recurrence: 'biweekly', recurrenceStartDate: '2027-01-25' })).toEqual([
      8, 22
    ]);
  });

  test('a fortnightly class does not occur before its first date', () => {
    expect(listMarchDays({ recurrence: 'biweekly', recurrenceStartDate: '2027-03-15' })).toEqual([
      15, 29
    ]);
  });

  test('a make-up class occurs once', () => {
    expect(listMarchDays({ recurrence: 'once', recurrenceStartDate: '2027-03-08' })).toEqual([8]);
  });

  test('the last date is inclusive', () => {
    expect(listMarchDays({ recurrenceEndDate: '2027-03-15' })).toEqual([1, 8, 15]);
  });

  test('an excluded date is listed as cancelled', () => {
    const records = buildRecords({ classEntry: [buildClass({ excludedDates: ['2027-03-15'] })] });

    expect(listOccurrences(records, WEEK)).toMatchObject([
      { date: '2027-03-15', isCancelled: true }
    ]);
  });
});

describe('semester dates', () => {
  test.each(['Africa/Kampala', 'America/Caracas'])(
    'no class occurs outside its semester in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const semester = buildSemester({ startDate: '2027-02-01', endDate: '2027-02-08' });
      const records = buildRecords({ semester: [semester], classEntry: [buildClass()] });

      expect(listOccurrences(records, YEAR).map(({ date }) => date)).toEqual([
        '2027-02-01',
        '2027-02-08'
      ]);
    }
  );

  test('no class occurs during a break', () => {
    const breaks = [{ name: 'Recess', startDate: '2027-03-08', endDate: '2027-03-15' }];

    expect(listMarchDays({}, { breaks })).toEqual([1, 22, 29]);
  });

  test('no class occurs after the last day of lectures', () => {
    expect(listMarchDays({}, { teachingEndDate: '2027-03-08' })).toEqual([1, 8]);
  });

  test('exams and shifts still occur during a break', () => {
    const records = buildRecords({
      semester: [buildSemester({ breaks: [{ name: 'Recess', ...WEEK }] })],
      classEntry: [buildClass()],
      personalEvent: [buildEvent()],
      exam: [buildExam()]
    });

    expect(listOccurrences(records, WEEK).map(({ entity }) => entity)).toEqual([
      'personalEvent',
      'exam'
    ]);
  });
});

describe('an overnight shift', () => {
  const records = buildRecords({
    personalEvent: [buildEvent({ weekday: 5, start: '18:00', end: '01:00' })]
  });

  test('shows on both days', () => {
    expect(listOccurrences(records, WEEK)).toMatchObject([
      { date: '2027-03-19', startMinute: 1080, endMinute: 1440 },
      { date: '2027-03-20', startMinute: 0, endMinute: 60 }
    ]);
  });

  test('reaches into a range that starts on its second day', () => {
    const saturday = { startDate: '2027-03-20', endDate: '2027-03-20' };

    expect(listOccurrences(records, saturday)).toMatchObject([
      { date: '2027-03-20', startDate: '2027-03-19' }
    ]);
  });

  test('shows on one day when it ends at midnight', () => {
    const personalEvent = [buildEvent({ start: '18:00', end: '00:00' })];

    expect(listOccurrences(buildRecords({ personalEvent }), WEEK)).toHaveLength(1);
  });
});

describe('overlaps', () => {
  test('both of two overlapping classes are flagged', () => {
    expect(
      listOverlapFlags({ classEntry: [buildClass(), buildClass({ start: '09:00', end: '11:00' })] })
    ).toEqual([true, true]);
  });

  test('08–10 and 10–12 do not overlap', () => {
    expect(
      listOverlapFlags({ classEntry: [buildClass(), buildClass({ start: '10:00', end: '12:00' })] })
    ).toEqual([false, false]);
  });

  test('a shift overlaps an exam', () => {
    const personalEvent = [buildEvent({ weekday: 4, start: '15:00', end: '18:00' })];

    expect(listOverlapFlags({ personalEvent, exam: [buildExam()] })).toEqual([true, true]);
  });

  test('a cancelled class overlaps nothing', () => {
    expect(
      listOverlapFlags({
        classEntry: [buildClass(), buildClass({ excludedDates: ['2027-03-15'] })]
      })
    ).toEqual([false, false]);
  });
});
