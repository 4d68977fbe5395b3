import { buildSemester } from '../../../test/factories';
import { validateSemesterForm } from './semesterForm';

const EASTER = { name: 'Easter', startDate: '2027-03-26', endDate: '2027-03-29' };

test.each([
  [{ name: ' ' }, 'name', 'Enter a name.'],
  [{ endDate: '2027-01-18' }, 'endDate', 'The end date must be after the start date.'],
  [{ endDate: '2072-05-22' }, 'endDate', 'A semester can last two years at most. Check the year.'],
  [{ teachingEndDate: '2027-06-01' }, 'teachingEndDate', 'Choose a date within the semester.'],
  [
    { breaks: [{ ...EASTER, endDate: '2027-03-25' }] },
    'breaks.0.endDate',
    'The last day cannot be before the first.'
  ]
])('%j has one error, on %s', (fields, path, message) => {
  expect(validateSemesterForm(buildSemester(fields))).toEqual({ [path]: message });
});
