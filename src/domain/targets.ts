import {
  GRADE_SCALES,
  MAX_GPA,
  MAX_MARK,
  calculateGpa,
  sumCreditUnits,
  sumWeightedPoints,
  type Grade,
  type GradedResult,
  type GradeScale
} from './grading';

export type Target = { cgpa: number; remainingCreditUnits: number };

export type TargetPlan = {
  /** In hundredths. It exceeds 5.00 when the target is out of reach. */
  requiredGpa: number;
  /** The lowest grade worth `requiredGpa`, or null when the target is out of reach. */
  grade: Grade | null;
  bestPossibleCgpa: number;
};

/** Finds the lowest GPA over the remaining credit units whose CGPA rounds to the target. */
export function planTarget(
  countedResults: GradedResult[],
  { cgpa, remainingCreditUnits }: Target,
  gradeScale: GradeScale
): TargetPlan {
  const remainingHalfUnits = remainingCreditUnits * 2;
  const totalHalfUnits = sumCreditUnits(countedResults) * 2 + remainingHalfUnits;
  // Half a hundredth below the target still rounds up to it. Doubling keeps that an integer.
  const doubledShortfall =
    (2 * cgpa - 1) * totalHalfUnits - 2 * sumWeightedPoints(countedResults, gradeScale);
  const requiredGpa = Math.max(0, Math.ceil(doubledShortfall / (2 * remainingHalfUnits)));

  const bestResults = [...countedResults, { mark: MAX_MARK, creditUnits: remainingCreditUnits }];
  return {
    requiredGpa,
    grade: GRADE_SCALES[gradeScale].filter(({ points }) => points >= requiredGpa).at(-1) ?? null,
    bestPossibleCgpa: calculateGpa(bestResults, gradeScale) ?? MAX_GPA
  };
}
