import {
  addDays,
  countDays,
  findNextWeekday,
  isInRange,
  listDates,
  type DateRange,
  type IsoDate
} from './dates';
import type { ClassEntry, Semester, SemesterBreak } from './records';

/** The fields that classes and personal events share. */
export type Schedule = Pick<
  ClassEntry,
  | 'weekday'
  | 'start'
  | 'end'
  | 'recurrence'
  | 'recurrenceStartDate'
  | 'recurrenceEndDate'
  | 'excludedDates'
>;

type ScheduleDate = {
  date: IsoDate;
  /** `cancelled` is the student's choice; `noLectures` follows from the semester's dates. */
  status: 'scheduled' | 'cancelled' | 'noLectures';
};

type SemesterPhase =
  | { kind: 'notStarted' | 'teaching' | 'lecturesEnded' | 'ended' }
  | { kind: 'break'; semesterBreak: SemesterBreak };

export function getSemesterPhase(semester: Semester, date: IsoDate): SemesterPhase {
  if (date < semester.startDate) return { kind: 'notStarted' };
  if (date > semester.endDate) return { kind: 'ended' };
  if (semester.teachingEndDate && date > semester.teachingEndDate) return { kind: 'lecturesEnded' };
  const semesterBreak = semester.breaks.find((range) => isInRange(date, range));
  return semesterBreak ? { kind: 'break', semesterBreak } : { kind: 'teaching' };
}

export function getIntervalWeeks({ recurrence }: Schedule): number {
  return recurrence === 'biweekly' ? 2 : 1;
}

/** Returns the date on which the occurrence that starts on `date` ends. */
export function getEndDate({ start, end }: Schedule, date: IsoDate): IsoDate {
  return end < start ? addDays(date, 1) : date;
}

/**
 * Lists the dates of `schedule` within `range`. This is the only implementation of recurrence.
 * `semester` is null for a personal event.
 */
export function expandSchedule(
  schedule: Schedule,
  semester: Semester | null,
  range: DateRange
): ScheduleDate[] {
  return listRuleDates(schedule, range).map((date) => {
    if (semester && getSemesterPhase(semester, date).kind !== 'teaching') {
      return { date, status: 'noLectures' };
    }
    return { date, status: schedule.excludedDates.includes(date) ? 'cancelled' : 'scheduled' };
  });
}

export function listScheduledDates(
  schedule: Schedule,
  semester: Semester | null,
  range: DateRange
): IsoDate[] {
  return expandSchedule(schedule, semester, range)
    .filter(({ status }) => status === 'scheduled')
    .map(({ date }) => date);
}

function listRuleDates(schedule: Schedule, range: DateRange): IsoDate[] {
  const { recurrence, recurrenceStartDate, recurrenceEndDate, weekday } = schedule;
  if (recurrence === 'once') {
    return recurrenceStartDate && isInRange(recurrenceStartDate, range)
      ? [recurrenceStartDate]
      : [];
  }
  const stepDays = getIntervalWeeks(schedule) * 7;
  const firstDate = findNextWeekday(recurrenceStartDate ?? range.startDate, weekday);
  const skippedStepCount = Math.max(0, Math.ceil(countDays(firstDate, range.startDate) / stepDays));
  const startDate = addDays(firstDate, skippedStepCount * stepDays);
  const dates = listDates({ startDate, endDate: range.endDate }, stepDays);
  return recurrenceEndDate ? dates.filter((date) => date <= recurrenceEndDate) : dates;
}
