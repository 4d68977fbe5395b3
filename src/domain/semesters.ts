import { sortBy } from '../lib/collections';
import {
  addDays,
  countDays,
  findNextWeekday,
  getWeekRange,
  isInRange,
  type DateRange,
  type IsoDate,
  type WeekStart
} from './dates';
import type { Records, Semester } from './records';

const DEFAULT_SEMESTER_WEEKS = 17;
const SEMESTERS_PER_YEAR = 2;
const YEAR_AND_SEMESTER_PATTERN = /^y(?:ea)?r?\s*(\d+)\W*s(?:em|emester)?\s*(\d+)$/i;

type StudyStage = { year: number; semester: number };

/** Sorts from the earliest semester to the latest. */
export function sortSemesters(semesters: Semester[]): Semester[] {
  return sortBy(
    semesters,
    ({ startDate }) => startDate,
    ({ order }) => order,
    ({ id }) => id
  );
}

/** Falls back to the latest semester when the profile names no live one. */
export function findCurrentSemester(records: Records): Semester | null {
  const currentId = records.profile[0]?.currentSemesterId;
  return (
    records.semester.find(({ id }) => id === currentId) ??
    sortSemesters(records.semester).at(-1) ??
    null
  );
}

/** Returns the semester that contains `date`, and `preferred` if it does or if none does. */
export function findSemesterForDate(
  semesters: Semester[],
  preferred: Semester,
  date: IsoDate
): Semester {
  return [preferred, ...semesters].find((semester) => isInRange(date, semester)) ?? preferred;
}

export function filterBySemester<T extends { semesterId: string }>(
  items: T[],
  semester: Semester | null
): T[] {
  return items.filter(({ semesterId }) => semesterId === semester?.id);
}

/** Returns null outside the semester. */
export function getWeekNumber(
  semester: Semester,
  date: IsoDate,
  weekStart: WeekStart
): number | null {
  if (!isInRange(date, semester)) return null;
  const firstWeek = getWeekRange(semester.startDate, weekStart);
  return Math.floor(countDays(firstWeek.startDate, date) / 7) + 1;
}

/** Proposes 17 weeks from this week's Monday, or from the Monday after the latest semester. */
export function proposeSemesterDates(semesters: Semester[], today: IsoDate): DateRange {
  const thisMonday = getWeekRange(today, 'mon').startDate;
  const latest = sortSemesters(semesters).at(-1);
  const startDate =
    latest && latest.endDate >= thisMonday
      ? findNextWeekday(addDays(latest.endDate, 1), 1)
      : thisMonday;
  return { startDate, endDate: addDays(startDate, DEFAULT_SEMESTER_WEEKS * 7 - 1) };
}

/** Reads names such as `Year 2, Semester 1` and `Y2 S1`. */
export function parseStudyStage(name: string): StudyStage | null {
  const match = YEAR_AND_SEMESTER_PATTERN.exec(name);
  return match && { year: Number(match[1]), semester: Number(match[2]) };
}

/** Continues from the latest semester's name, or else from the number of semesters. */
export function proposeStudyStage(semesters: Semester[]): StudyStage {
  const latest = parseStudyStage(sortSemesters(semesters).at(-1)?.name ?? '');
  if (!latest) {
    return {
      year: Math.floor(semesters.length / SEMESTERS_PER_YEAR) + 1,
      semester: (semesters.length % SEMESTERS_PER_YEAR) + 1
    };
  }
  return latest.semester < SEMESTERS_PER_YEAR
    ? { year: latest.year, semester: latest.semester + 1 }
    : { year: latest.year + 1, semester: 1 };
}
