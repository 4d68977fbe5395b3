import { ICalCalendar, ICalEventRepeatingFreq, type ICalEventData } from 'ical-generator';
import { i18n } from '../i18n';
import type { DateRange, IsoDate, TimeOfDay } from './dates';
import { joinDetails } from './formatting';
import type { Records, Semester } from './records';
import { expandSchedule, getEndDate, getIntervalWeeks, type Schedule } from './recurrence';
import { filterBySemester } from './semesters';

type RecordVersion = { id: string; updatedAt: string };

/** Builds the iCalendar file of `semester`. A record keeps its UID in every export. */
export function buildCalendar(records: Records, semester: Semester): string {
  const events: ICalEventData[] = [
    ...filterBySemester(records.classEntry, semester).flatMap((entry) =>
      describeSeries(entry, semester, semester, {
        summary: joinDetails(entry.courseCode, entry.courseName),
        location: entry.room,
        description: entry.lecturer
      })
    ),
    ...records.personalEvent.flatMap((event) =>
      describeSeries(event, null, semester, { summary: event.title, location: event.location })
    ),
    ...filterBySemester(records.exam, semester).map((exam) => ({
      ...describeVersion(exam),
      start: exam.startsAt,
      end: exam.endsAt,
      summary: i18n.t('exams.calendar.exam', { name: joinDetails(exam.courseCode, exam.title) }),
      location: exam.venue,
      description: exam.notes
    })),
    ...filterBySemester(records.deadline, semester).map((deadline) => ({
      ...describeVersion(deadline),
      start: deadline.dueAt,
      summary: i18n.t('exams.calendar.deadline', {
        name: joinDetails(deadline.courseCode, deadline.title)
      }),
      description: deadline.notes
    }))
  ];
  return new ICalCalendar({ prodId: '//Lusoma//Timetable//EN', events }).toString();
}

function describeVersion({ id, updatedAt }: RecordVersion): Pick<ICalEventData, 'id' | 'stamp'> {
  return { id: `${id}@lusoma`, stamp: updatedAt };
}

/** Returns one recurring event, or none if `entry` does not occur in `range`. */
function describeSeries(
  entry: Schedule & RecordVersion,
  semester: Semester | null,
  range: DateRange,
  text: Pick<ICalEventData, 'summary' | 'location' | 'description'>
): ICalEventData[] {
  const ruleDates = expandSchedule(entry, semester, range);
  const statuses = ruleDates.map(({ status }) => status);
  const series = ruleDates.slice(
    statuses.indexOf('scheduled'),
    statuses.lastIndexOf('scheduled') + 1
  );
  const firstDate = series[0]?.date;
  if (!firstDate) return [];

  const exclusions = series
    .filter(({ status }) => status !== 'scheduled')
    .map(({ date }) => toFloatingTime(date, entry.start));
  const rule = {
    freq: ICalEventRepeatingFreq.WEEKLY,
    interval: getIntervalWeeks(entry),
    count: series.length,
    exclude: exclusions.length > 0 ? exclusions : undefined
  };
  return [
    {
      ...describeVersion(entry),
      ...text,
      floating: true,
      start: toFloatingTime(firstDate, entry.start),
      end: toFloatingTime(getEndDate(entry, firstDate), entry.end),
      repeating: series.length > 1 ? rule : null
    }
  ];
}

// Like the app, a floating time has no time zone. ical-generator reads it from the UTC fields.
function toFloatingTime(date: IsoDate, time: TimeOfDay): string {
  return `${date}T${time}:00Z`;
}
