import { i18n } from '../../i18n';
import { indexCourses, findCourse, normalizeCourseCode } from '../courses';
import {
  addDays,
  fromMinutes,
  getWeekday,
  MINUTES_PER_DAY,
  type IsoDate,
  type TimeOfDay
} from '../dates';
import {
  createUpsert,
  type ClassEntry,
  type Draft,
  type Edit,
  type PersonalEvent,
  type Semester
} from '../records';
import { expandSchedule, type Schedule } from '../recurrence';
import {
  checkCourseCode,
  checkDate,
  checkLength,
  checkRequired,
  checkTimeOrder,
  cleanOptionalText,
  cleanText,
  type FormErrors
} from './fields';

const DEFAULT_START_MINUTE = 8 * 60;
const DEFAULT_DURATION_MINUTES = 120;

export type EntryKind = 'class' | PersonalEvent['kind'];

/** The form of a class, a work shift or a personal event. */
export type EntryFormValues = {
  kind: EntryKind;
  courseCode: string;
  courseName: string;
  lecturer: string;
  room: string;
  color: string;
  title: string;
  location: string;
  weekday: number;
  start: TimeOfDay;
  end: TimeOfDay;
  recurrence: Schedule['recurrence'];
  /** The only date for `once` and the first for `biweekly`. `weekly` ignores it. */
  firstDate: IsoDate;
  lastDate: IsoDate | null;
  excludedDates: IsoDate[];
};

export function createEntryValues(
  date: IsoDate,
  color: string,
  startMinute = DEFAULT_START_MINUTE
): EntryFormValues {
  return {
    kind: 'class',
    courseCode: '',
    courseName: '',
    lecturer: '',
    room: '',
    color,
    title: '',
    location: '',
    weekday: getWeekday(date),
    start: fromMinutes(startMinute),
    end: fromMinutes(Math.min(startMinute + DEFAULT_DURATION_MINUTES, MINUTES_PER_DAY - 1)),
    recurrence: 'weekly',
    firstDate: date,
    lastDate: null,
    excludedDates: []
  };
}

/** `defaults` supplies the fields that `entry` does not have. */
export function toEntryValues(
  entry: Draft<ClassEntry> | Draft<PersonalEvent>,
  defaults: EntryFormValues
): EntryFormValues {
  const { weekday, start, end, recurrence, excludedDates } = entry;
  const values = {
    ...defaults,
    weekday,
    start,
    end,
    recurrence,
    excludedDates,
    firstDate: entry.recurrenceStartDate ?? moveToWeekday(defaults.firstDate, weekday),
    lastDate: entry.recurrenceEndDate
  };
  if ('kind' in entry) {
    return { ...values, kind: entry.kind, title: entry.title, location: entry.location ?? '' };
  }
  return {
    ...values,
    courseCode: entry.courseCode,
    courseName: entry.courseName === entry.courseCode ? '' : entry.courseName,
    lecturer: entry.lecturer ?? '',
    room: entry.room ?? '',
    color: entry.color
  };
}

/** Returns the date of `weekday` in the Monday-to-Sunday week of `date`. */
export function moveToWeekday(date: IsoDate, weekday: number): IsoDate {
  return addDays(date, weekday - getWeekday(date));
}

export function copyToWeekday(values: EntryFormValues, weekday: number): EntryFormValues {
  return {
    ...values,
    weekday,
    firstDate: moveToWeekday(values.firstDate, weekday),
    excludedDates: []
  };
}

export function toSchedule(values: EntryFormValues): Schedule {
  const { recurrence, firstDate, start, end, excludedDates } = values;
  const isWeekly = recurrence === 'weekly';
  const weekday = isWeekly ? values.weekday : getWeekday(firstDate);
  return {
    weekday,
    start,
    end,
    recurrence,
    recurrenceStartDate: isWeekly ? null : firstDate,
    recurrenceEndDate: recurrence === 'once' ? null : values.lastDate,
    excludedDates: excludedDates.filter((date) => getWeekday(date) === weekday)
  };
}

export function toClassEntry(
  values: EntryFormValues,
  { id, semesterId, source }: Pick<ClassEntry, 'id' | 'semesterId' | 'source'>
): Draft<ClassEntry> {
  const courseCode = normalizeCourseCode(values.courseCode);
  return {
    ...toSchedule(values),
    id,
    semesterId,
    source,
    courseCode,
    courseName: cleanText(values.courseName) || courseCode,
    lecturer: cleanOptionalText(values.lecturer),
    room: cleanOptionalText(values.room),
    color: values.color
  };
}

export function toPersonalEvent(values: EntryFormValues, id: string): Draft<PersonalEvent> {
  return {
    ...toSchedule(values),
    id,
    kind: values.kind === 'work' ? 'work' : 'personal',
    title: cleanText(values.title),
    location: cleanOptionalText(values.location)
  };
}

/** Saves `entries`, and recolours the other classes of their courses in `semesterClasses`. */
export function buildClassEdits(
  entries: Draft<ClassEntry>[],
  semesterClasses: ClassEntry[]
): Edit[] {
  const courses = indexCourses(entries);
  const recolored = semesterClasses.flatMap((other) => {
    const color = findCourse(courses, other.courseCode)?.color ?? other.color;
    const isSaved = entries.some(({ id }) => id === other.id);
    return isSaved || color === other.color ? [] : { ...other, color };
  });
  return [...entries, ...recolored].map((entry) => createUpsert('classEntry', entry));
}

export function validateEntryForm(values: EntryFormValues, semester: Semester | null): FormErrors {
  const dateErrors = {
    firstDate: values.recurrence === 'weekly' ? undefined : checkDate(values.firstDate),
    lastDate: checkLastDate(values)
  };
  if (values.kind !== 'class') {
    return {
      ...dateErrors,
      title:
        checkRequired(values.title, i18n.t('validation.titleRequired')) ??
        checkLength(values.title),
      location: checkLength(values.location),
      end: values.end === values.start ? i18n.t('validation.timesEqual') : undefined
    };
  }
  const dateField = values.recurrence === 'weekly' ? 'lastDate' : 'firstDate';
  return {
    ...dateErrors,
    [dateField]: dateErrors[dateField] ?? checkClassOccurs(values, semester),
    courseCode: checkCourseCode(values.courseCode),
    courseName: checkLength(values.courseName),
    lecturer: checkLength(values.lecturer),
    room: checkLength(values.room),
    end: checkTimeOrder(values)
  };
}

function checkLastDate({ recurrence, firstDate, lastDate }: EntryFormValues): string | undefined {
  if (recurrence === 'once' || lastDate === null) return undefined;
  if (recurrence === 'biweekly' && lastDate < firstDate) return i18n.t('validation.lastDateOrder');
  return checkDate(lastDate);
}

/** A class without an occurrence could be neither seen nor edited after its save. */
function checkClassOccurs(values: EntryFormValues, semester: Semester | null): string | undefined {
  const dates = semester ? expandSchedule(toSchedule(values), semester, semester) : [];
  return dates.some(({ status }) => status !== 'noLectures')
    ? undefined
    : i18n.t('validation.noLectureDate');
}
