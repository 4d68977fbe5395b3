import { parse } from 'papaparse';
import { buildRecords, buildResult } from '../../test/factories';
import { SAMPLE_RECORDS } from '../../test/sampleStudent';
import { buildRecordsJson, buildResultsCsv } from './dataExport';

function exportResult(fields) {
  const csv = buildResultsCsv(buildRecords({ courseResult: [buildResult(fields)] }), 'standard');
  return parse(csv, { header: true }).data[0];
}

test('the JSON export holds every record', () => {
  expect(JSON.parse(buildRecordsJson(SAMPLE_RECORDS))).toEqual(SAMPLE_RECORDS);
});

test('a CSV row holds the result with its grade', () => {
  expect(exportResult({ courseName: 'Law, "Ethics"', mark: 79.5 })).toEqual({
    Semester: 'Year 2, Semester 2',
    'Course code': 'CSC1100',
    'Course name': 'Law, "Ethics"',
    'Credit units': '4',
    Mark: '79.5',
    Grade: 'A',
    Points: '5.0',
    'Counted in CGPA': 'Yes'
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'the course name %s stays text in a spreadsheet',
  (courseName) => {
    expect(exportResult({ courseName })['Course name']).toBe(`'${courseName}`);
  }
);
