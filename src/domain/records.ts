import type { Change } from '../lib/api/types';

export type Entity = Change['entity'];

export type UpsertChange = Extract<Change, { op: 'upsert' }>;

export type RecordOf<E extends Entity> = Extract<UpsertChange, { entity: E }>['payload'];

export type Profile = RecordOf<'profile'>;
export type Semester = RecordOf<'semester'>;
export type ClassEntry = RecordOf<'classEntry'>;
export type CourseResult = RecordOf<'courseResult'>;
export type Exam = RecordOf<'exam'>;
export type Deadline = RecordOf<'deadline'>;
export type PersonalEvent = RecordOf<'personalEvent'>;

export type SemesterBreak = Semester['breaks'][number];
export type ReminderOffset = Exam['reminderOffsetsMin'][number];

/** The live records of one account, by entity. */
export type Records = { [E in Entity]: RecordOf<E>[] };

/** A record as an editor produces it. The sync layer sets `updatedAt`. */
export type Draft<T> = Omit<T, 'updatedAt'>;

export type Edit =
  | { [E in Entity]: { entity: E; op: 'upsert'; payload: Draft<RecordOf<E>> } }[Entity]
  | { entity: Entity; op: 'delete'; payload: { id: string } };

export function createEmptyRecords(): Records {
  return {
    profile: [],
    semester: [],
    classEntry: [],
    courseResult: [],
    exam: [],
    deadline: [],
    personalEvent: []
  };
}

export function createUpsert<E extends Entity>(entity: E, payload: Draft<RecordOf<E>>): Edit {
  // TypeScript cannot correlate `entity` and `payload` through the type parameter.
  return { entity, op: 'upsert', payload } as unknown as Edit;
}

export function createDelete(entity: Entity, id: string): Edit {
  return { entity, op: 'delete', payload: { id } };
}
