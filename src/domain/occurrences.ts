import { groupBy, sortBy } from '../lib/collections';
import {
  addDays,
  clampDate,
  isInRange,
  listDates,
  MINUTES_PER_DAY,
  toInstant,
  toIsoDate,
  toMinutes,
  toTimeOfDay,
  type DateRange,
  type IsoDate,
  type TimeOfDay
} from './dates';
import type { ClassEntry, Exam, PersonalEvent, Records, Semester } from './records';
import { expandSchedule, getEndDate, type Schedule } from './recurrence';
import { filterBySemester, findCurrentSemester } from './semesters';

type Source =
  | { entity: 'classEntry'; record: ClassEntry }
  | { entity: 'personalEvent'; record: PersonalEvent }
  | { entity: 'exam'; record: Exam };

/** A span of wall-clock time, which can run past midnight. */
type Period = DateRange & { start: TimeOfDay; end: TimeOfDay };

export type MinuteRange = { startMinute: number; endMinute: number };

/** The part of a class, event or exam that falls on `date`, in minutes of that day. */
export type Occurrence = Source &
  Period &
  MinuteRange & { key: string; date: IsoDate; isCancelled: boolean; hasOverlap: boolean };

/** Lists the current semester's classes, and all events and exams, in `range` in time order. */
export function listOccurrences(records: Records, range: DateRange): Occurrence[] {
  const semester = findCurrentSemester(records);
  const occurrences = [
    ...filterBySemester(records.classEntry, semester).flatMap((record) =>
      expandEntry({ entity: 'classEntry', record }, semester, range)
    ),
    ...records.personalEvent.flatMap((record) =>
      expandEntry({ entity: 'personalEvent', record }, null, range)
    ),
    ...filterExamsByRange(records.exam, range).flatMap((record) =>
      splitByDay({ entity: 'exam', record }, getExamPeriod(record), range)
    )
  ];
  const sorted = sortBy(
    occurrences,
    ({ date }) => date,
    ({ startMinute }) => startMinute,
    ({ key }) => key
  );
  return [...groupBy(sorted, ({ date }) => date).values()].flatMap(markOverlaps);
}

export function getExamPeriod(exam: Pick<Exam, 'startsAt' | 'endsAt'>): Period {
  const startsAt = new Date(exam.startsAt);
  const endsAt = new Date(exam.endsAt);
  return {
    startDate: toIsoDate(startsAt),
    start: toTimeOfDay(startsAt),
    endDate: toIsoDate(endsAt),
    end: toTimeOfDay(endsAt)
  };
}

/** Compares timestamps, which is cheaper than converting each exam to local dates. */
function filterExamsByRange(exams: Exam[], { startDate, endDate }: DateRange): Exam[] {
  const startMs = toInstant(startDate).getTime();
  const endMs = toInstant(addDays(endDate, 1)).getTime();
  return exams.filter(
    ({ startsAt, endsAt }) => Date.parse(endsAt) > startMs && Date.parse(startsAt) < endMs
  );
}

function areOverlapping(first: MinuteRange, second: MinuteRange): boolean {
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

function expandEntry(
  source: Source & { record: Schedule },
  semester: Semester | null,
  range: DateRange
): Occurrence[] {
  const { start, end } = source.record;
  // A shift that starts on the day before can run into the range.
  const startRange = { ...range, startDate: addDays(range.startDate, -1) };
  return expandSchedule(source.record, semester, startRange)
    .filter(({ status }) => status !== 'noLectures')
    .flatMap(({ date, status }) => {
      const period = { startDate: date, start, endDate: getEndDate(source.record, date), end };
      return splitByDay(source, period, range, status === 'cancelled');
    });
}

function splitByDay(
  source: Source,
  period: Period,
  range: DateRange,
  isCancelled = false
): Occurrence[] {
  const startDate = clampDate(period.startDate, range);
  if (!isInRange(startDate, period)) return [];
  return listDates({ startDate, endDate: clampDate(period.endDate, range) })
    .map((date) => ({
      ...source,
      ...period,
      key: `${source.record.id}/${date}`,
      date,
      startMinute: date === period.startDate ? toMinutes(period.start) : 0,
      endMinute: date === period.endDate ? toMinutes(period.end) : MINUTES_PER_DAY,
      isCancelled,
      hasOverlap: false
    }))
    .filter(({ startMinute, endMinute }) => startMinute < endMinute);
}

function markOverlaps(dayOccurrences: Occurrence[]): Occurrence[] {
  const active = dayOccurrences.filter(({ isCancelled }) => !isCancelled);
  return dayOccurrences.map((occurrence) => ({
    ...occurrence,
    hasOverlap:
      !occurrence.isCancelled &&
      active.some((other) => other !== occurrence && areOverlapping(occurrence, other))
  }));
}
