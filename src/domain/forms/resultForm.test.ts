import { validateResultForm } from './resultForm';

const VALID_VALUES = {
  courseCode: 'CSC1100',
  courseName: '',
  mark: '0',
  creditUnits: '3,5',
  isRetake: false
};

test('accepts a mark of 0 and half credit units', () => {
  expect(validateResultForm(VALID_VALUES)).toEqual({});
});

test.each(['', '100.5', 'eighty'])('rejects the mark %j', (mark) => {
  expect(validateResultForm({ ...VALID_VALUES, mark })).toEqual({
    mark: 'Enter a mark from 0 to 100.'
  });
});

test.each(['0.5', '3.25', '10.5'])('rejects %s credit units', (creditUnits) => {
  expect(validateResultForm({ ...VALID_VALUES, creditUnits })).toEqual({
    creditUnits: 'Enter credit units from 1 to 10, in steps of 0.5.'
  });
});
