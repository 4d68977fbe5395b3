import { buildClass, buildSemester } from '../../../test/factories';
import {
  buildClassEdits,
  createEntryValues,
  toClassEntry,
  toEntryValues,
  validateEntryForm
} from './entryForm';

const VALID_VALUES = {
  ...createEntryValues('2027-03-15', '#2F6FED'),
  courseCode: 'csc 1100',
  title: 'Shift'
};

function listInvalidFields(fields) {
  const errors = validateEntryForm({ ...VALID_VALUES, ...fields }, buildSemester());
  return Object.keys(errors).filter((name) => errors[name]);
}

test.each([
  [{}, []],
  [{ courseCode: '  ' }, ['courseCode']],
  [{ courseCode: 'ABCDEFG123456' }, ['courseCode']],
  [{ room: 'x'.repeat(81) }, ['room']],
  [{ start: '10:00', end: '10:00' }, ['end']],
  [{ start: '18:00', end: '01:00' }, ['end']],
  [{ kind: 'work', start: '18:00', end: '01:00' }, []],
  [{ kind: 'personal', start: '18:00', end: '18:00' }, ['end']],
  [{ kind: 'work', title: '' }, ['title']],
  [{ recurrence: 'once', firstDate: '2027-07-01' }, ['firstDate']],
  [{ kind: 'work', recurrence: 'once', firstDate: '2027-07-01' }, []],
  [{ lastDate: '2027-01-01' }, ['lastDate']]
])('the invalid fields of %j are %j', (fields, expected) => {
  expect(listInvalidFields(fields)).toEqual(expected);
});

test('the name defaults to the normalised code', () => {
  expect(toClassEntry(VALID_VALUES, buildClass())).toMatchObject({
    courseCode: 'CSC1100',
    courseName: 'CSC1100'
  });
});

test.each([
  { recurrence: 'biweekly', recurrenceStartDate: '2027-02-01', excludedDates: ['2027-02-15'] },
  { recurrence: 'weekly', recurrenceEndDate: '2027-04-01', source: 'scan' }
])('a class with %j passes through the form unchanged', (fields) => {
  const entry = buildClass({ ...fields, updatedAt: undefined });

  expect(toClassEntry(toEntryValues(entry, VALID_VALUES), entry)).toEqual(entry);
});

test("a new colour spreads to the course's other classes only", () => {
  const [edited, sameCourse, otherCourse] = [
    buildClass(),
    buildClass(),
    buildClass({ courseCode: 'MTH1101' })
  ];

  const edits = buildClassEdits(
    [{ ...edited, color: '#E5484D' }],
    [edited, sameCourse, otherCourse]
  );

  expect(edits.map(({ payload }) => [payload.id, payload.color])).toEqual([
    [edited.id, '#E5484D'],
    [sameCourse.id, '#E5484D']
  ]);
});
