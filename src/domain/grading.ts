import { sumBy } from '../lib/collections';
import type { CourseResult, Profile } from './records';

// All arithmetic is in integers: points and GPAs in hundredths, credit units in halves.

export type GradeScale = Profile['gradeScale'];

export type Grade = { letter: string; minMark: number; points: number };

export type GradedResult = Pick<CourseResult, 'mark' | 'creditUnits'>;

export const MAX_GPA = 500;
export const MAX_MARK = 100;
const PASS_MARK = 50;

const FAIL_GRADE: Grade = { letter: 'F', minMark: 0, points: 0 };

const PASSING_GRADES: Grade[] = [
  { letter: 'A', minMark: 80, points: 500 },
  { letter: 'B+', minMark: 75, points: 450 },
  { letter: 'B', minMark: 70, points: 400 },
  { letter: 'C+', minMark: 65, points: 350 },
  { letter: 'C', minMark: 60, points: 300 },
  { letter: 'D+', minMark: 55, points: 250 },
  { letter: 'D', minMark: 50, points: 200 }
];

/** Each scale lists its grades from the highest to the lowest. */
export const GRADE_SCALES: Record<GradeScale, Grade[]> = {
  standard: [
    ...PASSING_GRADES,
    { letter: 'E', minMark: 45, points: 150 },
    { letter: 'E-', minMark: 40, points: 100 },
    FAIL_GRADE
  ],
  failBelow50: [...PASSING_GRADES, FAIL_GRADE]
};

export const DEGREE_CLASSES = [
  { name: 'First', minCgpa: 440 },
  { name: 'Second Upper', minCgpa: 360 },
  { name: 'Second Lower', minCgpa: 280 },
  { name: 'Pass', minCgpa: 200 }
] as const;

type DegreeClassBand = (typeof DEGREE_CLASSES)[number];

export function roundMark(mark: number): number {
  return Math.round(mark);
}

export function getGrade(mark: number, gradeScale: GradeScale): Grade {
  return GRADE_SCALES[gradeScale].find(({ minMark }) => roundMark(mark) >= minMark) ?? FAIL_GRADE;
}

export function isPass(mark: number): boolean {
  return roundMark(mark) >= PASS_MARK;
}

export function sumCreditUnits(results: GradedResult[]): number {
  return sumBy(results, ({ creditUnits }) => creditUnits);
}

/** Returns the sum of points in hundredths times credit units in halves. */
export function sumWeightedPoints(results: GradedResult[], gradeScale: GradeScale): number {
  return sumBy(
    results,
    ({ mark, creditUnits }) => getGrade(mark, gradeScale).points * creditUnits * 2
  );
}

/** Returns the GPA in hundredths, rounded half up. `weightedPoints` is from `sumWeightedPoints`. */
export function calculateGpaFromTotals(weightedPoints: number, creditUnits: number): number {
  const halfUnits = creditUnits * 2;
  return Math.floor((2 * weightedPoints + halfUnits) / (2 * halfUnits));
}

/** Returns the GPA in hundredths, or null for no results. */
export function calculateGpa(results: GradedResult[], gradeScale: GradeScale): number | null {
  if (results.length === 0) return null;
  return calculateGpaFromTotals(sumWeightedPoints(results, gradeScale), sumCreditUnits(results));
}

export function classifyDegree(cgpa: number): DegreeClassBand['name'] | 'Fail' {
  return DEGREE_CLASSES.find(({ minCgpa }) => cgpa >= minCgpa)?.name ?? 'Fail';
}

/** Returns the class above `cgpa`, if any, and the fraction of its own band that it has covered. */
export function getDegreeProgress(cgpa: number): {
  nextClass: DegreeClassBand | null;
  fraction: number;
} {
  const nextClass = DEGREE_CLASSES.filter(({ minCgpa }) => cgpa < minCgpa).at(-1) ?? null;
  const lowerBound = DEGREE_CLASSES.find(({ minCgpa }) => cgpa >= minCgpa)?.minCgpa ?? 0;
  const upperBound = nextClass?.minCgpa ?? MAX_GPA;
  return { nextClass, fraction: (cgpa - lowerBound) / (upperBound - lowerBound) };
}

export function formatGpa(hundredths: number | null): string {
  return hundredths === null ? '—' : (hundredths / 100).toFixed(2);
}

export function formatPoints(hundredths: number): string {
  return (hundredths / 100).toFixed(1);
}
