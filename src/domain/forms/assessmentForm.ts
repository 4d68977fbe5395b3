import { i18n } from '../../i18n';
import { REMINDER_OFFSETS, type Assessment } from '../assessments';
import { findCourse, normalizeCourseCode, type CourseIndex } from '../courses';
import { toInstant, toTimeOfDay, type IsoDate, type TimeOfDay } from '../dates';
import { getExamPeriod } from '../occurrences';
import { createUpsert, type Edit, type ReminderOffset } from '../records';
import {
  checkCourseCode,
  checkDate,
  checkLength,
  checkNotes,
  checkOptionalCourseCode,
  checkRequired,
  checkTimeOrder,
  cleanNotes,
  cleanOptionalText,
  cleanText,
  type FormErrors
} from './fields';

/** The form of an exam or a deadline. */
export type AssessmentFormValues = {
  entity: Assessment['entity'];
  courseCode: string;
  title: string;
  date: IsoDate;
  start: TimeOfDay;
  end: TimeOfDay;
  dueTime: TimeOfDay;
  venue: string;
  notes: string;
  reminderOffsetsMin: ReminderOffset[];
  completedAt: string | null;
};

export function createAssessmentValues(
  date: IsoDate,
  reminderOffsetsMin: ReminderOffset[]
): AssessmentFormValues {
  return {
    entity: 'exam',
    courseCode: '',
    title: '',
    date,
    start: '09:00',
    end: '12:00',
    dueTime: '23:59',
    venue: '',
    notes: '',
    reminderOffsetsMin,
    completedAt: null
  };
}

export function toAssessmentValues({ entity, record, date, at }: Assessment): AssessmentFormValues {
  const values = {
    ...createAssessmentValues(date, record.reminderOffsetsMin),
    entity,
    courseCode: record.courseCode ?? '',
    title: record.title,
    notes: record.notes ?? ''
  };
  if (entity === 'deadline')
    return { ...values, dueTime: toTimeOfDay(at), completedAt: record.completedAt };
  const { start, end } = getExamPeriod(record);
  return { ...values, start, end, venue: record.venue ?? '' };
}

export function validateAssessmentForm(values: AssessmentFormValues): FormErrors {
  const errors = { date: checkDate(values.date), notes: checkNotes(values.notes) };
  if (values.entity === 'deadline') {
    return {
      ...errors,
      courseCode: checkOptionalCourseCode(values.courseCode),
      title:
        checkRequired(values.title, i18n.t('validation.titleRequired')) ?? checkLength(values.title)
    };
  }
  return {
    ...errors,
    courseCode: checkCourseCode(values.courseCode),
    title: checkLength(values.title),
    end: checkTimeOrder(values),
    venue: checkLength(values.venue)
  };
}

export function buildAssessmentEdit(
  values: AssessmentFormValues,
  ids: { id: string; semesterId: string },
  courses: CourseIndex
): Edit {
  const courseCode = normalizeCourseCode(values.courseCode);
  const title = cleanText(values.title);
  const fields = {
    ...ids,
    notes: cleanNotes(values.notes),
    reminderOffsetsMin: REMINDER_OFFSETS.filter((offset) =>
      values.reminderOffsetsMin.includes(offset)
    )
  };
  if (values.entity === 'deadline') {
    return createUpsert('deadline', {
      ...fields,
      courseCode: courseCode || null,
      title,
      dueAt: toInstant(values.date, values.dueTime).toISOString(),
      completedAt: values.completedAt
    });
  }
  return createUpsert('exam', {
    ...fields,
    courseCode,
    title: title || (findCourse(courses, courseCode)?.courseName ?? courseCode),
    startsAt: toInstant(values.date, values.start).toISOString(),
    endsAt: toInstant(values.date, values.end).toISOString(),
    venue: cleanOptionalText(values.venue)
  });
}
