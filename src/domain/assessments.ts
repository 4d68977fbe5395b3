import { sortBy } from '../lib/collections';
import { toIsoDate, type IsoDate } from './dates';
import type { Deadline, Exam, Records, ReminderOffset } from './records';

export const REMINDER_OFFSETS: ReminderOffset[] = [10080, 1440, 180, 60];
const DEFAULT_REMINDER_OFFSETS: ReminderOffset[] = [1440, 60];

/** An exam or a deadline. `at` is when it starts or is due. */
export type Assessment = { at: Date; date: IsoDate } & (
  { entity: 'exam'; record: Exam } | { entity: 'deadline'; record: Deadline }
);

function parseInstant(text: string): { at: Date; date: IsoDate } {
  const at = new Date(text);
  return { at, date: toIsoDate(at) };
}

export function toAssessment(record: Exam | Deadline): Assessment {
  return 'dueAt' in record
    ? { entity: 'deadline', record, ...parseInstant(record.dueAt) }
    : { entity: 'exam', record, ...parseInstant(record.startsAt) };
}

/** Lists all exams and deadlines in time order. */
export function listAssessments(records: Pick<Records, 'exam' | 'deadline'>): Assessment[] {
  const assessments = [...records.exam, ...records.deadline].map(toAssessment);
  return sortBy(
    assessments,
    ({ at }) => at.getTime(),
    ({ record }) => record.id
  );
}

export function listOpenDeadlines(deadlines: Deadline[]): Assessment[] {
  return listAssessments({
    exam: [],
    deadline: deadlines.filter(({ completedAt }) => completedAt === null)
  });
}

/** An exam is upcoming until it ends, and a deadline until it is completed. */
export function isUpcoming({ entity, record }: Assessment, now: Date): boolean {
  return entity === 'exam'
    ? Date.parse(record.endsAt) > now.getTime()
    : record.completedAt === null;
}

export function findOverlappingExam(exam: Exam, exams: Exam[]): Exam | undefined {
  return exams.find(
    (other) => other.id !== exam.id && other.startsAt < exam.endsAt && exam.startsAt < other.endsAt
  );
}

export function getLastUsedOffsets(records: (Exam | Deadline)[]): ReminderOffset[] {
  return (
    sortBy(records, ({ updatedAt }) => updatedAt).at(-1)?.reminderOffsetsMin ??
    DEFAULT_REMINDER_OFFSETS
  );
}

/** Returns, earliest first, the times after `after` that are one of `offsetsMin` before `at`. */
export function listFireTimes(at: Date, offsetsMin: number[], after: Date): Date[] {
  return sortBy([...new Set(offsetsMin)], (offsetMin) => -offsetMin)
    .map((offsetMin) => new Date(at.getTime() - offsetMin * 60_000))
    .filter((fireAt) => fireAt > after);
}
