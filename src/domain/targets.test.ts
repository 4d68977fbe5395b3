import * as fc from 'fast-check';
import { creditUnitsArbitrary, PROPERTY_OPTIONS, resultsArbitrary } from '../../test/arbitraries';
import { SAMPLE_RECORDS } from '../../test/sampleStudent';
import { calculateGpa, GRADE_SCALES } from './grading';
import { planTarget } from './targets';
import { buildTranscript } from './transcript';

function planForSampleStudent(cgpa) {
  const { countedResults } = buildTranscript(SAMPLE_RECORDS, 'standard');
  return planTarget(countedResults, { cgpa, remainingCreditUnits: 18 }, 'standard');
}

test('keeping a Second Upper needs 2.04, a D+', () => {
  expect(planForSampleStudent(360)).toMatchObject({ requiredGpa: 204, grade: { letter: 'D+' } });
});

test('a First would need 5.10 and is out of reach', () => {
  expect(planForSampleStudent(440)).toEqual({
    requiredGpa: 510,
    grade: null,
    bestPossibleCgpa: 437
  });
});

test('a target that is already secured needs 0.00', () => {
  expect(planForSampleStudent(200).requiredGpa).toBe(0);
});

test('the planned grade is the lowest that reaches the target', () => {
  const property = fc.property(
    resultsArbitrary,
    fc.nat(500),
    creditUnitsArbitrary,
    (results, cgpa, creditUnits) => {
      const sufficientGrades = GRADE_SCALES.standard.filter(
        ({ minMark }) =>
          calculateGpa([...results, { mark: minMark, creditUnits }], 'standard') >= cgpa
      );

      const plan = planTarget(results, { cgpa, remainingCreditUnits: creditUnits }, 'standard');

      expect(plan.grade).toBe(sufficientGrades.at(-1) ?? null);
    }
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
