import { addDays, clampDate, isInRange, type IsoDate } from './dates';
import { listOccurrences, type Occurrence } from './occurrences';
import type { Records, Semester } from './records';
import { listScheduledDates, type Schedule } from './recurrence';
import { filterBySemester, findCurrentSemester } from './semesters';

const MIN_FREE_MINUTES = 120;
const SEARCH_DAYS = 366;

export type ClassOccurrence = Occurrence & { entity: 'classEntry' };

export function isActiveClass(occurrence: Occurrence): occurrence is ClassOccurrence {
  return occurrence.entity === 'classEntry' && !occurrence.isCancelled;
}

/** Returns the class in progress at `minuteOfDay`, or else the day's next one. */
export function findFeaturedClass(
  dayOccurrences: Occurrence[],
  minuteOfDay: number
): ClassOccurrence | null {
  return (
    dayOccurrences.filter(isActiveClass).find(({ endMinute }) => endMinute > minuteOfDay) ?? null
  );
}

/** Returns the minutes of each gap of two hours or more, by the key of the entry after it. */
export function findFreeGaps(dayOccurrences: Occurrence[]): Map<string, number> {
  const gaps = new Map<string, number>();
  let busyUntilMinute: number | null = null;
  for (const { key, startMinute, endMinute, isCancelled } of dayOccurrences) {
    if (isCancelled) continue;
    const freeMinutes = startMinute - (busyUntilMinute ?? startMinute);
    if (freeMinutes >= MIN_FREE_MINUTES) gaps.set(key, freeMinutes);
    busyUntilMinute = Math.max(busyUntilMinute ?? 0, endMinute);
  }
  return gaps;
}

/** Returns the first date of `schedules` from `date` on, or else the last one before it. */
export function findNearestDate(
  schedules: Schedule[],
  semester: Semester | null,
  date: IsoDate
): IsoDate | null {
  const origin = semester ? clampDate(date, semester) : date;
  const listSortedDates = (startDate: IsoDate, endDate: IsoDate) =>
    schedules
      .flatMap((schedule) => listScheduledDates(schedule, semester, { startDate, endDate }))
      .sort();
  // Most schedules are weekly, so the first week is searched before the whole year.
  return (
    listSortedDates(origin, addDays(origin, 6)).at(0) ??
    listSortedDates(origin, addDays(origin, SEARCH_DAYS)).at(0) ??
    listSortedDates(addDays(origin, -SEARCH_DAYS), origin).at(-1) ??
    null
  );
}

function findNearestClassDate(records: Records, date: IsoDate): IsoDate | null {
  const semester = findCurrentSemester(records);
  return findNearestDate(filterBySemester(records.classEntry, semester), semester, date);
}

export function findNextClassDate(records: Records, today: IsoDate): IsoDate | null {
  const date = findNearestClassDate(records, addDays(today, 1));
  return date && date > today ? date : null;
}

export function findNextClassDay(
  records: Records,
  today: IsoDate
): { date: IsoDate; occurrences: Occurrence[] } | null {
  const date = findNextClassDate(records, today);
  if (!date) return null;
  return { date, occurrences: listOccurrences(records, { startDate: date, endDate: date }) };
}

/** Returns `today` during the semester, and otherwise the nearest date that has classes. */
export function getInitialTimetableDate(records: Records, today: IsoDate): IsoDate {
  const semester = findCurrentSemester(records);
  if (!semester || isInRange(today, semester)) return today;
  return findNearestClassDate(records, today) ?? clampDate(today, semester);
}
