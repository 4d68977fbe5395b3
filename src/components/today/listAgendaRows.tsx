import type { ReactElement } from 'react';
import { findFeaturedClass, findFreeGaps } from '../../domain/agenda';
import type { CourseIndex } from '../../domain/courses';
import type { Occurrence } from '../../domain/occurrences';
import { describeOccurrence } from '../timetable/describeOccurrence';
import { AgendaItem } from './AgendaItem';

/** `minuteOfDay` is the current time, when `occurrences` are today's. */
export function listAgendaRows(
  occurrences: Occurrence[],
  courses: CourseIndex,
  minuteOfDay = Infinity
): ReactElement[] {
  const freeGaps = findFreeGaps(occurrences);
  const nextClass = findFeaturedClass(
    occurrences.filter(({ startMinute }) => startMinute > minuteOfDay),
    minuteOfDay
  );
  return occurrences.map((occurrence, index) => (
    <AgendaItem
      key={occurrence.key}
      occurrence={occurrence}
      text={describeOccurrence(occurrence, courses)}
      freeMinutes={freeGaps.get(occurrence.key)}
      isFirst={index === 0}
      isNow={occurrence.startMinute <= minuteOfDay && minuteOfDay < occurrence.endMinute}
      isNext={occurrence === nextClass}
    />
  ));
}
