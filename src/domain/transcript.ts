import { groupBy, sortBy } from '../lib/collections';
import { normalizeCourseCode } from './courses';
import {
  calculateGpa,
  calculateGpaFromTotals,
  isPass,
  sumCreditUnits,
  sumWeightedPoints,
  type GradeScale
} from './grading';
import type { CourseResult, Records, Semester } from './records';
import { sortSemesters } from './semesters';

export type SemesterSummary = {
  semester: Semester;
  /** From the highest mark to the lowest. */
  results: CourseResult[];
  creditUnits: number;
  gpa: number | null;
};

export type GradedSemester = SemesterSummary & { gpa: number };

export type Transcript = {
  semesters: SemesterSummary[];
  gradedSemesters: GradedSemester[];
  /** The results that the CGPA includes. */
  countedResults: CourseResult[];
  creditUnits: number;
  cgpa: number | null;
  /** The number of courses with no passing attempt. */
  outstandingRetakeCount: number;
};

function groupAttempts(results: CourseResult[]): CourseResult[][] {
  return [...groupBy(results, ({ courseCode }) => normalizeCourseCode(courseCode)).values()];
}

/** Keeps only the best attempt of a course that has a retake. The later attempt wins a tie. */
function selectCountedAttempts(attempts: CourseResult[]): CourseResult[] {
  return attempts.some(({ isRetake }) => isRetake)
    ? [attempts.reduce((best, attempt) => (attempt.mark >= best.mark ? attempt : best))]
    : attempts;
}

export function buildTranscript(
  records: Pick<Records, 'semester' | 'courseResult'>,
  gradeScale: GradeScale
): Transcript {
  const resultsBySemester = groupBy(records.courseResult, ({ semesterId }) => semesterId);
  const semesters = sortSemesters(records.semester).map((semester) => {
    const results = sortByMark(resultsBySemester.get(semester.id) ?? []);
    return {
      semester,
      results,
      creditUnits: sumCreditUnits(results),
      gpa: calculateGpa(results, gradeScale)
    };
  });
  const courseAttempts = groupAttempts(semesters.flatMap(({ results }) => results));
  const countedResults = courseAttempts.flatMap(selectCountedAttempts);
  const failedCourses = courseAttempts.filter(
    (attempts) => !attempts.some(({ mark }) => isPass(mark))
  );
  return {
    semesters,
    gradedSemesters: semesters.filter((summary): summary is GradedSemester => summary.gpa !== null),
    countedResults,
    creditUnits: sumCreditUnits(countedResults),
    cgpa: calculateGpa(countedResults, gradeScale),
    outstandingRetakeCount: failedCourses.length
  };
}

/** Returns the CGPA as it stood after each graded semester. */
export function listCgpaHistory({ gradedSemesters }: Transcript, gradeScale: GradeScale): number[] {
  const attemptsByCode = new Map<string, CourseResult[]>();
  let weightedPoints = 0;
  let creditUnits = 0;

  /** Updates the totals by difference, because a retake can replace an earlier attempt. */
  function addResult(result: CourseResult): void {
    const code = normalizeCourseCode(result.courseCode);
    const earlierAttempts = attemptsByCode.get(code) ?? [];
    const attempts = [...earlierAttempts, result];
    attemptsByCode.set(code, attempts);
    const removed = selectCountedAttempts(earlierAttempts);
    const added = selectCountedAttempts(attempts);
    weightedPoints += sumWeightedPoints(added, gradeScale) - sumWeightedPoints(removed, gradeScale);
    creditUnits += sumCreditUnits(added) - sumCreditUnits(removed);
  }

  return gradedSemesters.map(({ results }) => {
    results.forEach(addResult);
    return calculateGpaFromTotals(weightedPoints, creditUnits);
  });
}

/** Returns the change from the previous graded semester, or null if either has no GPA. */
export function getGpaChange({ gradedSemesters }: Transcript, semesterId: string): number | null {
  const index = gradedSemesters.findIndex(({ semester }) => semester.id === semesterId);
  const current = gradedSemesters[index];
  const previous = gradedSemesters[index - 1];
  return current && previous ? current.gpa - previous.gpa : null;
}

export function sortByMark(results: CourseResult[]): CourseResult[] {
  return sortBy(
    results,
    ({ mark }) => -mark,
    ({ courseCode }) => courseCode,
    ({ id }) => id
  );
}
