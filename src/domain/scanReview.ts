import type { ScannedEntry } from '../lib/api/types';
import { sortBy } from '../lib/collections';
import { findCourse, indexCourses, normalizeCourseCode, pickUnusedColor } from './courses';
import type { ClassEntry, Draft } from './records';

export type ProposedClass = Draft<ClassEntry>;

export type ReviewRow = {
  proposal: ProposedClass;
  isDuplicate: boolean;
  overlappingCode: string | null;
};

/** Gives each course one colour: its own if `existing` has the course, or else an unused one. */
export function proposeClasses(
  entries: ScannedEntry[],
  existing: ClassEntry[],
  semesterId: string,
  createId: () => string
): ProposedClass[] {
  const courses = new Map(indexCourses(existing));
  return entries.map((entry) => {
    const courseCode = normalizeCourseCode(entry.courseCode);
    const known = findCourse(courses, courseCode);
    const hasName = normalizeCourseCode(entry.courseName) !== courseCode;
    const proposal: ProposedClass = {
      ...entry,
      id: createId(),
      semesterId,
      courseCode,
      courseName: hasName ? entry.courseName : (known?.courseName ?? entry.courseName),
      color: known?.color ?? pickUnusedColor(courses),
      source: 'scan',
      recurrence: 'weekly',
      recurrenceStartDate: null,
      recurrenceEndDate: null,
      excludedDates: []
    };
    if (!known) courses.set(courseCode, proposal);
    return proposal;
  });
}

/** Replaces one proposal, and gives its colour to the others of its course. */
export function replaceProposal(
  proposals: ProposedClass[],
  edited: ProposedClass
): ProposedClass[] {
  return proposals.map((proposal) => {
    if (proposal.id === edited.id) return edited;
    return proposal.courseCode === edited.courseCode
      ? { ...proposal, color: edited.color }
      : proposal;
  });
}

/** Sorts the proposals, and flags each against the existing classes and the selected proposals. */
export function reviewProposals(
  proposals: ProposedClass[],
  existing: ClassEntry[],
  selectedIds: string[]
): ReviewRow[] {
  const recurring = existing.filter(({ recurrence }) => recurrence !== 'once');
  const planned = [...recurring, ...proposals.filter(({ id }) => selectedIds.includes(id))];
  const sorted = sortBy(
    proposals,
    ({ weekday }) => weekday,
    ({ start }) => start
  );
  return sorted.map((proposal) => ({
    proposal,
    isDuplicate: recurring.some((entry) => areSameClass(entry, proposal)),
    overlappingCode: planned.find((entry) => areClashing(entry, proposal))?.courseCode ?? null
  }));
}

function areSameClass(entry: ProposedClass, proposal: ProposedClass): boolean {
  return (
    normalizeCourseCode(entry.courseCode) === proposal.courseCode &&
    entry.weekday === proposal.weekday &&
    entry.start === proposal.start &&
    entry.end === proposal.end
  );
}

function areClashing(first: ProposedClass, second: ProposedClass): boolean {
  return (
    first.id !== second.id &&
    first.weekday === second.weekday &&
    first.start < second.end &&
    second.start < first.end
  );
}
