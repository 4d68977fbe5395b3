import { addDays, getWeekday, getWeekRange, listDates, toInstant, toIsoDate } from './dates';
import { formatDate } from './formatting';

test('Monday 01:30 in Kampala is Monday', () => {
  expect(getWeekday(toIsoDate(new Date('2027-03-14T22:30:00Z')))).toBe(1);
});

test('a date starts at local midnight at UTC-4', () => {
  setTimeZone('America/Caracas');

  expect(toInstant('2027-02-01').toISOString()).toBe('2027-02-01T04:00:00.000Z');
});

test('a date keeps its day when formatted at UTC-4', () => {
  setTimeZone('America/Caracas');

  expect(formatDate('2027-02-01', 'full')).toBe('Monday 1 February 2027');
});

test('adding days is unaffected by a daylight saving change', () => {
  setTimeZone('Europe/London');

  expect(addDays('2027-10-30', 2)).toBe('2027-11-01');
});

test.each([
  ['mon', [1, 2, 3, 4, 5, 6, 7]],
  ['sun', [7, 1, 2, 3, 4, 5, 6]]
])('a week that starts on %s keeps the weekday numbers', (weekStart, expected) => {
  expect(listDates(getWeekRange('2027-03-21', weekStart)).map(getWeekday)).toEqual(expected);
});
