import { getCourseColor, type CourseIndex } from '../../domain/courses';
import { formatDate, formatTimeRange } from '../../domain/formatting';
import type { Occurrence } from '../../domain/occurrences';
import { i18n } from '../../i18n';
import { getHueName, type HueName } from '../../theme/colors';

export type OccurrenceText = {
  title: string;
  /** The course code, or the kind of a personal event. */
  code: string;
  location: string | null;
  lecturer: string | null;
  hue: HueName;
};

export function describeOccurrence(
  { entity, record }: Occurrence,
  courses: CourseIndex
): OccurrenceText {
  switch (entity) {
    case 'classEntry':
      return {
        title: record.courseName,
        code: record.courseCode,
        location: record.room,
        lecturer: record.lecturer,
        hue: getHueName(record.color)
      };
    case 'exam':
      return {
        title: record.title,
        code: record.courseCode,
        location: record.venue,
        lecturer: null,
        hue: getHueName(getCourseColor(courses, record.courseCode))
      };
    case 'personalEvent':
      return {
        title: record.title,
        code: i18n.t(`timetable.kinds.${record.kind}`),
        location: record.location,
        lecturer: null,
        hue: 'slate'
      };
  }
}

/** Returns the two texts that fit a block of the Week view. */
export function abbreviateOccurrence(
  { entity }: Occurrence,
  text: OccurrenceText
): { label: string; detail: string | null } {
  return {
    label: entity === 'personalEvent' ? text.title : text.code,
    detail: entity === 'exam' ? i18n.t('exams.kinds.exam') : text.location
  };
}

/** Returns the one sentence that a screen reader says for a block. */
export function buildOccurrenceLabel(
  occurrence: Occurrence,
  text: OccurrenceText,
  use24h: boolean
): string {
  const parts = [
    occurrence.entity === 'exam' && i18n.t('exams.kinds.exam'),
    text.code,
    text.title !== text.code && text.title,
    formatDate(occurrence.date, 'long'),
    formatTimeRange(occurrence, use24h),
    text.location,
    occurrence.isCancelled && i18n.t('timetable.cancelled'),
    occurrence.hasOverlap && i18n.t('timetable.overlaps')
  ];
  return parts.filter(Boolean).join(', ');
}
