import ICAL from 'ical.js';
import { buildClass, buildDeadline, buildRecords } from '../../test/factories';
import { IRREGULAR_RECORDS } from '../../test/irregularSemester';
import { SAMPLE_RECORDS } from '../../test/sampleStudent';
import { buildCalendar } from './calendarExport';
import { toInstant } from './dates';
import { listOccurrences } from './occurrences';
import { findCurrentSemester } from './semesters';

function parseEvents(records) {
  const calendar = ICAL.Component.fromString(buildCalendar(records, findCurrentSemester(records)));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

function expandEvent(event) {
  const iterator = event.iterator();
  const periods = [];
  for (let time = iterator.next(); time; time = iterator.next()) {
    const { startDate, endDate } = event.getOccurrenceDetails(time);
    periods.push(JSON.stringify([event.uid, startDate.toJSDate(), endDate.toJSDate()]));
  }
  return periods;
}

test.each([
  ['an irregular semester', 'Africa/Kampala', IRREGULAR_RECORDS],
  ['an irregular semester', 'Europe/London', IRREGULAR_RECORDS],
  ['the sample semester', 'Africa/Kampala', SAMPLE_RECORDS]
])("%s expands to the app's own occurrences in %s", (_, timeZone, records) => {
  setTimeZone(timeZone);
  const expected = listOccurrences(records, findCurrentSemester(records))
    .filter(({ isCancelled, date, startDate }) => !isCancelled && date === startDate)
    .map(({ record, startDate, start, endDate, end }) =>
      JSON.stringify([`${record.id}@lusoma`, toInstant(startDate, start), toInstant(endDate, end)])
    );

  const actual = parseEvents({ ...records, deadline: [] }).flatMap(expandEvent);

  expect(actual.sort()).toEqual(expected.sort());
});

test('a deadline is an event at its due time', () => {
  const [event] = parseEvents(buildRecords({ deadline: [buildDeadline()] }));

  expect([event.summary, event.startDate.toString()]).toEqual([
    'Due: CSC2209 · Proposal draft',
    '2027-03-16T20:59:00Z'
  ]);
});

test('commas, semicolons, backslashes and newlines in names survive', () => {
  const text = 'Law, Ethics; and\\Society\nEND:VEVENT';

  const [event] = parseEvents(
    buildRecords({ classEntry: [buildClass({ courseName: text, room: text })] })
  );

  expect([event.summary, event.location]).toEqual([`CSC1100 · ${text}`, text]);
});

test('a class whose only date is cancelled is left out', () => {
  const entry = buildClass({
    recurrence: 'once',
    recurrenceStartDate: '2027-03-15',
    excludedDates: ['2027-03-15']
  });

  expect(parseEvents(buildRecords({ classEntry: [entry] }))).toEqual([]);
});
