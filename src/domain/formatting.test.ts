import { formatDateRange, formatDuration, formatRecordCounts, formatTime } from './formatting';

test.each([
  ['12:00', '12:00 pm'],
  ['00:05', '12:05 am'],
  ['14:30', '2:30 pm']
])('formats %s as %s in 12-hour time', (time, expected) => {
  expect(formatTime(time, false)).toBe(expected);
});

test.each([
  ['2027-03-15', '2027-03-21', '15 – 21 Mar 2027'],
  ['2027-01-18', '2027-05-22', '18 Jan – 22 May 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027']
])('formats the range from %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, 'medium')).toBe(expected);
});

test.each([
  [10080, '1 week'],
  [1440, '1 day'],
  [60, '1 hour'],
  [150, '2 hours 30 minutes'],
  [1, '1 minute']
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test('leaves zero counts out of a list of record counts', () => {
  const counts = [
    ['classEntry', 9],
    ['courseResult', 5],
    ['exam', 0],
    ['deadline', 1]
  ];

  expect(formatRecordCounts(counts)).toBe('9 classes, 5 results and 1 deadline');
});
