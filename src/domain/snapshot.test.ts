import {
  buildClass,
  buildDeadline,
  buildExam,
  buildProfile,
  buildRecords
} from '../../test/factories';
import { SAMPLE_NOW, SAMPLE_RECORDS } from '../../test/sampleStudent';
import { buildSnapshot } from './snapshot';

function buildSnapshotOf(records) {
  return buildSnapshot(records, buildProfile(), SAMPLE_NOW);
}

test('gives the local time and a range of 60 days', () => {
  expect(buildSnapshotOf(SAMPLE_RECORDS)).toMatchObject({
    now: '2027-03-15T07:30',
    weekday: 1,
    rangeEndDate: '2027-05-14'
  });
});

test('targets assume the credit units of the last graded semester', () => {
  expect(buildSnapshotOf(SAMPLE_RECORDS).gpaTargets.slice(0, 2)).toEqual([
    { degreeClass: 'First', creditUnits: 18, requiredGpa: '5.10' },
    { degreeClass: 'Second Upper', creditUnits: 18, requiredGpa: '2.04' }
  ]);
});

test('marks the replaced attempt as not counted', () => {
  const [firstSemester] = buildSnapshotOf(SAMPLE_RECORDS).semesters;

  expect(firstSemester.results.at(-1)).toMatchObject({
    mark: 46,
    letter: 'E',
    isPass: false,
    isCounted: false
  });
});

test('holds no id and no notes', () => {
  const snapshot = buildSnapshotOf({ ...SAMPLE_RECORDS, exam: [buildExam({ notes: 'private' })] });

  expect(JSON.stringify(snapshot)).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}|private/);
});

test("leaves cancelled dates out of a class's dates", () => {
  const classEntry = [
    buildClass({ excludedDates: ['2027-03-22'], recurrenceEndDate: '2027-03-31' })
  ];

  expect(buildSnapshotOf(buildRecords({ classEntry })).classes[0].dates).toEqual([
    '2027-03-15',
    '2027-03-29'
  ]);
});

test('lists only the upcoming exams within the range, in local time', () => {
  const exam = ['2027-03-14', '2027-05-14', '2027-05-15'].map((date) =>
    buildExam({ startsAt: `${date}T06:00:00.000Z`, endsAt: `${date}T09:00:00.000Z` })
  );

  expect(buildSnapshotOf(buildRecords({ exam })).exams).toMatchObject([
    { date: '2027-05-14', start: '09:00', end: '12:00' }
  ]);
});

test('leaves out a completed deadline', () => {
  const deadline = [buildDeadline({ completedAt: '2027-03-14T10:00:00.000Z' })];

  expect(buildSnapshotOf(buildRecords({ deadline })).deadlines).toEqual([]);
});
