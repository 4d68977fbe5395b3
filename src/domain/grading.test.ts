import * as fc from 'fast-check';
import { PROPERTY_OPTIONS, resultsArbitrary } from '../../test/arbitraries';
import { calculateGpa, classifyDegree, formatGpa, getGrade, isPass } from './grading';

function buildResults(...pairs) {
  return pairs.map(([mark, creditUnits]) => ({ mark, creditUnits }));
}

describe('getGrade', () => {
  test.each([
    [79.5, 100, 'A', 500],
    [74.5, 79.49, 'B+', 450],
    [69.5, 74.49, 'B', 400],
    [64.5, 69.49, 'C+', 350],
    [59.5, 64.49, 'C', 300],
    [54.5, 59.49, 'D+', 250],
    [49.5, 54.49, 'D', 200],
    [44.5, 49.49, 'E', 150],
    [39.5, 44.49, 'E-', 100],
    [0, 39.49, 'F', 0]
  ])('marks from %d to %d are a %s', (lowest, highest, letter, points) => {
    expect(getGrade(lowest, 'standard')).toMatchObject({ letter, points });
    expect(getGrade(highest, 'standard')).toMatchObject({ letter, points });
  });

  test.each([
    [49.49, 'F'],
    [49.5, 'D']
  ])('%d is a %s on the failBelow50 scale', (mark, letter) => {
    expect(getGrade(mark, 'failBelow50').letter).toBe(letter);
  });
});

test.each([
  [49.49, false],
  [49.5, true]
])('isPass(%d) is %s', (mark, expected) => {
  expect(isPass(mark)).toBe(expected);
});

describe('calculateGpa', () => {
  test('rounds 4.225 up, where floating point rounds it down', () => {
    expect(calculateGpa(buildResults([80, 4], [75, 1], [70, 10], [70, 5]), 'standard')).toBe(423);
  });

  test('439.5 points over 100 credit units is 4.40', () => {
    expect(calculateGpa(buildResults([75, 79], [70, 21]), 'standard')).toBe(440);
  });

  test('105.5 points over 24 credit units is 4.40', () => {
    expect(calculateGpa(buildResults([75, 10], [75, 9], [70, 5]), 'standard')).toBe(440);
  });

  test('counts a mark of 0', () => {
    expect(calculateGpa(buildResults([80, 3], [0, 3]), 'standard')).toBe(250);
  });

  test('is null for no results', () => {
    expect(calculateGpa([], 'standard')).toBeNull();
  });

  test.each([
    ['standard', 350],
    ['failBelow50', 286]
  ])('on the %s scale, 82 and 47 give %d', (gradeScale, expected) => {
    expect(calculateGpa(buildResults([82, 4], [47, 3]), gradeScale)).toBe(expected);
  });

  test('is within half a hundredth of the weighted mean', () => {
    const property = fc.property(resultsArbitrary, (results) => {
      const points = results.reduce(
        (sum, { mark, creditUnits }) => sum + getGrade(mark, 'standard').points * creditUnits,
        0
      );
      const units = results.reduce((sum, { creditUnits }) => sum + creditUnits, 0);
      const difference = calculateGpa(results, 'standard') - points / units;

      expect(difference).toBeGreaterThan(-0.5);
      expect(difference).toBeLessThanOrEqual(0.5);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('does not depend on the order of the results', () => {
    const property = fc.property(resultsArbitrary, (results) => {
      expect(calculateGpa([...results].reverse(), 'standard')).toBe(
        calculateGpa(results, 'standard')
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('never falls when a mark rises', () => {
    const property = fc.property(resultsArbitrary, fc.nat(100), ([first, ...others], increase) => {
      const raised = { ...first, mark: Math.min(100, first.mark + increase) };

      expect(calculateGpa([raised, ...others], 'standard')).toBeGreaterThanOrEqual(
        calculateGpa([first, ...others], 'standard')
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  [440, 500, 'First'],
  [360, 439, 'Second Upper'],
  [280, 359, 'Second Lower'],
  [200, 279, 'Pass'],
  [0, 199, 'Fail']
])('a CGPA from %d to %d hundredths is a %s', (lowest, highest, expected) => {
  expect([classifyDegree(lowest), classifyDegree(highest)]).toEqual([expected, expected]);
});

test.each([
  [400, '4.00'],
  [5, '0.05'],
  [null, '—']
])('formats %s hundredths as %s', (hundredths, expected) => {
  expect(formatGpa(hundredths)).toBe(expected);
});
