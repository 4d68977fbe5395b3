import { i18n } from '../../i18n';
import { normalizeCourseCode } from '../courses';
import { MAX_MARK } from '../grading';
import { createUpsert, type CourseResult, type Draft, type Edit } from '../records';
import { checkCourseCode, checkLength, cleanText, parseDecimal, type FormErrors } from './fields';

export const CREDIT_UNIT_RANGE = { min: 1, max: 10, step: 0.5 };
const DEFAULT_CREDIT_UNITS = 3;

export type NumberRange = typeof CREDIT_UNIT_RANGE;

type ResultFormValues = {
  courseCode: string;
  courseName: string;
  mark: string;
  creditUnits: string;
  isRetake: boolean;
};

export function parseMark(text: string): number | null {
  const mark = parseDecimal(text);
  return mark !== null && mark <= MAX_MARK ? mark : null;
}

export function parseInRange(text: string, { min, max, step }: NumberRange): number | null {
  const value = parseDecimal(text);
  return value !== null && value >= min && value <= max && value % step === 0 ? value : null;
}

export function checkCreditUnits(text: string, range: NumberRange): string | undefined {
  return parseInRange(text, range) === null ? i18n.t('validation.creditUnits', range) : undefined;
}

export function validateResultForm(values: ResultFormValues): FormErrors {
  return {
    courseCode: checkCourseCode(values.courseCode),
    courseName: checkLength(values.courseName),
    mark: parseMark(values.mark) === null ? i18n.t('validation.mark') : undefined,
    creditUnits: checkCreditUnits(values.creditUnits, CREDIT_UNIT_RANGE)
  };
}

/** Returns the results of the same course in other semesters. */
export function findOtherAttempts(
  result: Pick<CourseResult, 'courseCode' | 'semesterId'>,
  allResults: CourseResult[]
): CourseResult[] {
  const courseCode = normalizeCourseCode(result.courseCode);
  return allResults.filter(
    (other) =>
      other.semesterId !== result.semesterId && normalizeCourseCode(other.courseCode) === courseCode
  );
}

export function toResultValues(
  result: CourseResult | undefined,
  allResults: CourseResult[]
): ResultFormValues {
  if (!result) {
    return {
      courseCode: '',
      courseName: '',
      mark: '',
      creditUnits: String(DEFAULT_CREDIT_UNITS),
      isRetake: false
    };
  }
  return {
    courseCode: result.courseCode,
    courseName: result.courseName === result.courseCode ? '' : result.courseName,
    mark: String(result.mark),
    creditUnits: String(result.creditUnits),
    isRetake: [result, ...findOtherAttempts(result, allResults)].some(({ isRetake }) => isRetake)
  };
}

/** `values` must have passed `validateResultForm`. */
export function toCourseResult(
  values: ResultFormValues,
  { id, semesterId }: Pick<CourseResult, 'id' | 'semesterId'>
): Draft<CourseResult> {
  const courseCode = normalizeCourseCode(values.courseCode);
  return {
    id,
    semesterId,
    courseCode,
    courseName: cleanText(values.courseName) || courseCode,
    mark: Number(parseDecimal(values.mark)),
    creditUnits: Number(parseDecimal(values.creditUnits)),
    isRetake: values.isRetake
  };
}

/** One retake flag affects a whole course, so counting both clears it from the other attempts. */
export function buildResultEdits(result: Draft<CourseResult>, allResults: CourseResult[]): Edit[] {
  const otherAttempts = findOtherAttempts(result, allResults);
  const isRetake = result.isRetake && otherAttempts.length > 0;
  const cleared = isRetake ? [] : otherAttempts.filter((attempt) => attempt.isRetake);
  return [result, ...cleared].map((attempt) =>
    createUpsert('courseResult', { ...attempt, isRetake })
  );
}
