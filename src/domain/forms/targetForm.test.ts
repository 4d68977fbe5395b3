import { parseTarget } from './targetForm';

test.each([
  ['4,35', 435],
  ['4.4', 440],
  ['5', 500],
  ['5.01', undefined],
  ['4.395', undefined]
])('reads the target CGPA %s as %s hundredths', (cgpa, expected) => {
  expect(parseTarget({ cgpa, creditUnits: '18' })?.cgpa).toBe(expected);
});
