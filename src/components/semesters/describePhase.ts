import type { IsoDate } from '../../domain/dates';
import { formatDate, formatDateRange } from '../../domain/formatting';
import type { Semester } from '../../domain/records';
import { getSemesterPhase } from '../../domain/recurrence';
import { i18n } from '../../i18n';

/** Says why `semester` has no lectures on `date`. Returns null on a teaching day. */
export function describePhase(semester: Semester, date: IsoDate): string | null {
  const phase = getSemesterPhase(semester, date);
  const { name, startDate, endDate, teachingEndDate } = semester;

  switch (phase.kind) {
    case 'teaching':
      return null;
    case 'notStarted':
      return i18n.t('semesters.phase.notStarted', { name, date: formatDate(startDate, 'long') });
    case 'break':
      return i18n.t('semesters.phase.break', {
        name: phase.semesterBreak.name,
        dates: formatDateRange(phase.semesterBreak, 'dayMonth')
      });
    case 'lecturesEnded':
      return i18n.t('semesters.phase.lecturesEnded', {
        date: formatDate(teachingEndDate ?? endDate, 'long')
      });
    case 'ended':
      return i18n.t('semesters.phase.ended', { name, date: formatDate(endDate, 'long') });
  }
}
