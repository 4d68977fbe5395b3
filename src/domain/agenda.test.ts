import { buildClass, buildRecords } from '../../test/factories';
import {
  findFeaturedClass,
  findFreeGaps,
  findNextClassDate,
  getInitialTimetableDate
} from './agenda';
import { listOccurrences } from './occurrences';

const MONDAY = '2027-03-15';

function listMondayClasses(...classFields) {
  const records = buildRecords({ classEntry: classFields.map(buildClass) });
  return listOccurrences(records, { startDate: MONDAY, endDate: MONDAY });
}

test('a cancelled class is never the next class', () => {
  const occurrences = listMondayClasses(
    { excludedDates: [MONDAY] },
    { start: '11:00', end: '13:00' }
  );

  expect(findFeaturedClass(occurrences, 7 * 60).start).toBe('11:00');
});

test('a class is over at its end time', () => {
  expect(findFeaturedClass(listMondayClasses({}), 10 * 60)).toBeNull();
});

test.each([
  ['12:00', [120]],
  ['11:59', []]
])('the free gaps between 10:00 and %s are %j', (start, expected) => {
  expect([...findFreeGaps(listMondayClasses({}, { start, end: '14:00' })).values()]).toEqual(
    expected
  );
});

test('time inside a longer entry is not free', () => {
  const occurrences = listMondayClasses(
    { end: '15:00' },
    { start: '09:00' },
    { start: '14:00', end: '16:00' }
  );

  expect(findFreeGaps(occurrences).size).toBe(0);
});

test.each([
  ['2027-03-15', '2027-03-22'],
  ['2027-05-17', null],
  ['2027-06-01', null]
])('the next day with classes after %s is %s', (today, expected) => {
  expect(findNextClassDate(buildRecords({ classEntry: [buildClass()] }), today)).toBe(expected);
});

test.each([
  ['2027-01-02', '2027-01-20'],
  ['2027-03-16', '2027-03-16'],
  ['2027-08-01', '2027-04-28']
])('on %s the timetable opens on %s', (today, expected) => {
  const classEntry = [buildClass({ weekday: 3, recurrenceEndDate: '2027-04-30' })];

  expect(getInitialTimetableDate(buildRecords({ classEntry }), today)).toBe(expected);
});
