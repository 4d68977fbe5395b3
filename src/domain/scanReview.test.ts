import { randomUUID } from 'node:crypto';
import { buildClass, buildScannedEntry, SEMESTER_ID } from '../../test/factories';
import { proposeClasses, reviewProposals } from './scanReview';

function proposeFromFields(entryFields, existing = []) {
  return proposeClasses(entryFields.map(buildScannedEntry), existing, SEMESTER_ID, randomUUID);
}

test('each course has one colour, and a known course keeps its own', () => {
  const codes = ['MTH 1101', 'csc1100', 'MTH1101', 'ECO1101'];

  const proposals = proposeFromFields(
    codes.map((courseCode) => ({ courseCode })),
    [buildClass({ color: '#2F6FED' })]
  );

  expect(proposals.map(({ color }) => color)).toEqual(['#0E9BD8', '#2F6FED', '#0E9BD8', '#12A594']);
});

test('a row with only a code takes the name of the known course', () => {
  const [proposal] = proposeFromFields([{ courseName: 'CSC 1100' }], [buildClass()]);

  expect(proposal.courseName).toBe('Computer Literacy');
});

test.each([
  [{}, true],
  [{ weekday: 2 }, false],
  [{ end: '11:00' }, false]
])('a row that differs from an existing class by %j is a duplicate: %s', (fields, expected) => {
  const [row] = reviewProposals(proposeFromFields([fields]), [buildClass()], []);

  expect(row.isDuplicate).toBe(expected);
});

test('a row overlaps only the rows that are selected', () => {
  const proposals = proposeFromFields([{ courseCode: 'A1' }, { courseCode: 'B1' }]);

  const rows = reviewProposals(proposals, [], [proposals[0].id]);

  expect(rows.map(({ overlappingCode }) => overlappingCode)).toEqual([null, 'A1']);
});
