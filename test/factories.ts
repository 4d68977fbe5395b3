import { randomUUID } from 'node:crypto';
import {
  createEmptyRecords,
  type ClassEntry,
  type CourseResult,
  type Deadline,
  type Entity,
  type Exam,
  type PersonalEvent,
  type Profile,
  type Records,
  type Semester
} from '../src/domain/records';
import type { PendingWrite, ScannedEntry } from '../src/lib/api/types';

export const SEMESTER_ID = '0cbf5c7e-8915-57d6-8639-cef9575ff102';

const UPDATED_AT = '2025-01-04T06:00:00.000Z';

const WEEKLY_ON_MONDAY = {
  weekday: 1,
  start: '08:00',
  end: '10:00',
  recurrence: 'weekly' as const,
  recurrenceStartDate: null,
  recurrenceEndDate: null,
  excludedDates: []
};

function defineFactory<T>(defaults: Omit<T, 'id' | 'updatedAt'> & { id?: string }) {
  return (fields: Partial<T> = {}) =>
    ({ id: randomUUID(), updatedAt: UPDATED_AT, ...defaults, ...fields }) as T;
}

export const buildProfile = defineFactory<Profile>({
  institution: 'Makerere University',
  programme: 'BSc Computer Science',
  currentSemesterId: SEMESTER_ID,
  weekStart: 'mon',
  use24h: true,
  notificationsOn: true,
  gradeScale: 'standard',
  classReminderOffsetMin: null
});

export const buildSemester = defineFactory<Semester>({
  id: SEMESTER_ID,
  name: 'Year 2, Semester 2',
  startDate: '2027-01-18',
  endDate: '2027-05-22',
  order: 3,
  teachingEndDate: null,
  breaks: []
});

export const buildClass = defineFactory<ClassEntry>({
  ...WEEKLY_ON_MONDAY,
  semesterId: SEMESTER_ID,
  courseCode: 'CSC1100',
  courseName: 'Computer Literacy',
  lecturer: 'Dr. Namara',
  room: 'LLT2',
  color: '#2F6FED',
  source: 'manual'
});

export const buildEvent = defineFactory<PersonalEvent>({
  ...WEEKLY_ON_MONDAY,
  kind: 'work',
  title: 'Shift',
  location: 'Café'
});

export const buildResult = defineFactory<CourseResult>({
  semesterId: SEMESTER_ID,
  courseCode: 'CSC1100',
  courseName: 'Computer Literacy',
  creditUnits: 4,
  mark: 72,
  isRetake: false
});

/** By default on Thursday 18 March 2027, from 14:00 to 16:00 in Kampala. */
export const buildExam = defineFactory<Exam>({
  semesterId: SEMESTER_ID,
  courseCode: 'MTH2203',
  title: 'Numerical Analysis test',
  startsAt: '2027-03-18T11:00:00.000Z',
  endsAt: '2027-03-18T13:00:00.000Z',
  venue: 'Main Hall',
  notes: null,
  reminderOffsetsMin: [60]
});

/** By default on Tuesday 16 March 2027, at 23:59 in Kampala. */
export const buildDeadline = defineFactory<Deadline>({
  semesterId: SEMESTER_ID,
  courseCode: 'CSC2209',
  title: 'Proposal draft',
  dueAt: '2027-03-16T20:59:00.000Z',
  notes: null,
  reminderOffsetsMin: [1440],
  completedAt: null
});

export function buildScannedEntry(fields: Partial<ScannedEntry> = {}): ScannedEntry {
  const { courseCode, courseName, lecturer, room, weekday, start, end } = buildClass(fields);
  return { courseCode, courseName, lecturer, room, weekday, start, end };
}

/** Returns an account with a profile, the default semester, and `records`. */
export function buildRecords(records: Partial<Records> = {}): Records {
  return {
    ...createEmptyRecords(),
    profile: [buildProfile()],
    semester: [buildSemester()],
    ...records
  };
}

export function buildWrite(entity: Entity, payload: object, op = 'upsert'): PendingWrite {
  return { id: randomUUID(), entity, op, payload, queuedAt: UPDATED_AT } as PendingWrite;
}

/** Returns the writes that store `records` in the account of `userId`. */
export function buildAccountWrites(records: Records, userId: string): PendingWrite[] {
  const profile = records.profile.map((record) => ({ ...record, id: userId }));
  return Object.entries({ ...records, profile }).flatMap(([entity, payloads]) =>
    payloads.map((payload) => buildWrite(entity as Entity, payload))
  );
}

/** Returns `semesterCount` semesters with one result each, whose marks cycle through `marks`. */
export function buildGradeHistory(semesterCount: number, marks: number[]): Records {
  const semester = Array.from({ length: semesterCount }, (_, index) =>
    buildSemester({
      id: randomUUID(),
      name: `Year ${Math.floor(index / 2) + 1}, Semester ${(index % 2) + 1}`,
      startDate: `${2010 + index}-01-18`,
      endDate: `${2010 + index}-05-22`
    })
  );
  const courseResult = semester.map(({ id }, index) =>
    buildResult({
      semesterId: id,
      courseCode: `CSC${1100 + index}`,
      mark: marks[index % marks.length]
    })
  );
  return buildRecords({ semester, courseResult });
}
