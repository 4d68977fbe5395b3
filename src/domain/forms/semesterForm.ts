import { i18n } from '../../i18n';
import { sortBy } from '../../lib/collections';
import { countDays, isInRange, type IsoDate } from '../dates';
import type { Draft, Semester, SemesterBreak } from '../records';
import { proposeSemesterDates, proposeStudyStage } from '../semesters';
import {
  checkDate,
  checkLength,
  checkRequired,
  cleanText,
  MAX_LENGTHS,
  type FormErrors
} from './fields';

export const MAX_BREAK_COUNT = 30;
// A longer semester is a slip in the year, and would repeat each class for all that time.
const MAX_SEMESTER_DAYS = 2 * 366;

export type SemesterFormValues = Pick<
  Semester,
  'name' | 'startDate' | 'endDate' | 'teachingEndDate' | 'breaks'
>;

export function proposeSemesterValues(semesters: Semester[], today: IsoDate): SemesterFormValues {
  return {
    name: i18n.t('semesters.defaultName', proposeStudyStage(semesters)),
    ...proposeSemesterDates(semesters, today),
    teachingEndDate: null,
    breaks: []
  };
}

export function toSemester(
  values: SemesterFormValues,
  { id, order }: Pick<Semester, 'id' | 'order'>
): Draft<Semester> {
  const { startDate, endDate, teachingEndDate } = values;
  const breaks = values.breaks.map((item) => ({ ...item, name: cleanText(item.name) }));
  return {
    id,
    order,
    name: cleanText(values.name),
    startDate,
    endDate,
    teachingEndDate,
    breaks: sortBy(breaks, (item) => item.startDate)
  };
}

export function validateSemesterForm(values: SemesterFormValues): FormErrors {
  const errors: FormErrors = {
    name: checkName(values.name),
    startDate: checkDate(values.startDate),
    endDate: checkDate(values.endDate) ?? checkDuration(values),
    teachingEndDate: checkWithinSemester(values.teachingEndDate, values)
  };
  values.breaks.forEach((semesterBreak, index) => {
    errors[`breaks.${index}.name`] = checkName(semesterBreak.name);
    errors[`breaks.${index}.startDate`] = checkWithinSemester(semesterBreak.startDate, values);
    errors[`breaks.${index}.endDate`] =
      checkBreakOrder(semesterBreak) ?? checkWithinSemester(semesterBreak.endDate, values);
  });
  return errors;
}

function checkName(name: string): string | undefined {
  return (
    checkRequired(name, i18n.t('validation.nameRequired')) ??
    checkLength(name, MAX_LENGTHS.semesterName)
  );
}

function checkDuration({ startDate, endDate }: SemesterFormValues): string | undefined {
  if (endDate <= startDate) return i18n.t('validation.dateOrder');
  return countDays(startDate, endDate) > MAX_SEMESTER_DAYS
    ? i18n.t('validation.semesterTooLong')
    : undefined;
}

function checkWithinSemester(
  date: IsoDate | null,
  semester: SemesterFormValues
): string | undefined {
  return date && !isInRange(date, semester) ? i18n.t('validation.outsideSemester') : undefined;
}

function checkBreakOrder({ startDate, endDate }: SemesterBreak): string | undefined {
  return endDate < startDate ? i18n.t('validation.lastDateOrder') : undefined;
}
