import type { IsoDate } from '../../domain/dates';
import { formatDate } from '../../domain/formatting';
import type { Semester } from '../../domain/records';
import { getSemesterPhase } from '../../domain/recurrence';
import { i18n } from '../../i18n';

/** Says why `semester` has no lectures on `date`. Returns null on a teaching day. */
export function describePhase(semester: Semester, date: IsoDate): string | null {
  const phase = getSemesterPhase(semester, date);
  const describe = (
    kind: Exclude<typeof phase.kind, 'teaching'>,
    name: string,
    boundary: IsoDate
  ) => i18n.t(`semesters.phase.${kind}`, { name, date: formatDate(boundary, 'long') });

  switch (phase.kind) {
    case 'teaching':
      return null;
    case 'notStarted':
      return describe(phase.kind, semester.name, semester.startDate);
    case 'break':
      return describe(phase.kind, phase.semesterBreak.name, phase.semesterBreak.endDate);
    case 'lecturesEnded':
      return describe(phase.kind, semester.name, semester.teachingEndDate ?? semester.endDate);
    case 'ended':
      return describe(phase.kind, semester.name, semester.endDate);
  }
}
