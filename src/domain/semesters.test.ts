import { buildProfile, buildRecords, buildSemester } from '../../test/factories';
import {
  findCurrentSemester,
  getWeekNumber,
  proposeSemesterDates,
  proposeStudyStage
} from './semesters';

test('the current semester falls back to the latest', () => {
  const latest = buildSemester({ id: 'latest', startDate: '2027-08-09', order: 0 });
  const records = buildRecords({
    profile: [buildProfile({ currentSemesterId: 'deleted' })],
    semester: [latest, buildSemester()]
  });

  expect(findCurrentSemester(records)).toBe(latest);
});

test("a first semester lasts 17 weeks from this week's Monday", () => {
  expect(proposeSemesterDates([], '2027-01-24')).toEqual({
    startDate: '2027-01-18',
    endDate: '2027-05-16'
  });
});

test('a further semester starts on the Monday after the latest', () => {
  expect(proposeSemesterDates([buildSemester()], '2027-03-15').startDate).toBe('2027-05-24');
});

test.each([
  ['Year 2, Semester 1', { year: 2, semester: 2 }],
  ['yr 2 sem 2', { year: 3, semester: 1 }],
  ['Recess term', { year: 1, semester: 2 }]
])('proposes the stage after %s', (name, expected) => {
  expect(proposeStudyStage([buildSemester({ name })])).toEqual(expected);
});

test.each([
  ['2027-01-18', 1],
  ['2027-03-15', 9],
  ['2027-01-17', null]
])('%s is in week %s', (date, expected) => {
  expect(getWeekNumber(buildSemester(), date, 'mon')).toBe(expected);
});
