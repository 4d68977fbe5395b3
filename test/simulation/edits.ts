import * as fc from 'fast-check';
import { createDelete, createUpsert, type Edit } from '../../src/domain/records';
import { buildClass, buildEvent, buildExam, buildProfile, buildSemester } from '../factories';

/** `firstDigit` selects the storage shard of a record with this id. */
export function buildUuid(firstDigit: string, serialNumber: number): string {
  return `${firstDigit}0000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

// Few ids make conflicts frequent. Some share a shard and some do not.
const SEMESTER_IDS = [buildUuid('0', 1), buildUuid('a', 2)];
const CLASS_IDS = [buildUuid('0', 3), buildUuid('b', 4)];
const EXAM_IDS = [buildUuid('b', 5), buildUuid('c', 6)];
const EVENT_ID = buildUuid('f', 7);

type Target = { recordIndex: number; semesterIndex: number };

/** `label` is unique, so the content of a record identifies the edit that wrote it. */
type EditContext = { label: string; userId: string };

function buildClassEdit(
  { recordIndex, semesterIndex, label }: Target & EditContext,
  end = '10:00'
) {
  const fields = { id: CLASS_IDS[recordIndex], semesterId: SEMESTER_IDS[semesterIndex] };
  return createUpsert('classEntry', buildClass({ ...fields, room: label, end }));
}

const EDIT_BUILDERS = {
  saveClass: (input) => buildClassEdit(input),
  saveInvalidClass: (input) => buildClassEdit(input, '07:00'),
  deleteClass: ({ recordIndex }) => createDelete('classEntry', CLASS_IDS[recordIndex]),
  saveExam: ({ recordIndex, semesterIndex, label }) => {
    const fields = { id: EXAM_IDS[recordIndex], semesterId: SEMESTER_IDS[semesterIndex] };
    return createUpsert('exam', buildExam({ ...fields, title: label }));
  },
  deleteExam: ({ recordIndex }) => createDelete('exam', EXAM_IDS[recordIndex]),
  saveSemester: ({ semesterIndex, label }) =>
    createUpsert('semester', buildSemester({ id: SEMESTER_IDS[semesterIndex], name: label })),
  deleteSemester: ({ semesterIndex }) => createDelete('semester', SEMESTER_IDS[semesterIndex]),
  saveEvent: ({ label }) =>
    createUpsert('personalEvent', buildEvent({ id: EVENT_ID, title: label })),
  saveProfile: ({ label, userId }) =>
    createUpsert('profile', buildProfile({ id: userId, programme: label }))
} satisfies Record<string, (input: Target & EditContext) => Edit>;

export type EditSpec = Target & { kind: keyof typeof EDIT_BUILDERS };

const EDIT_KINDS = Object.keys(EDIT_BUILDERS) as EditSpec['kind'][];

export const editSpecArbitrary: fc.Arbitrary<EditSpec> = fc.record({
  kind: fc.constantFrom('saveClass', 'saveClass', 'saveSemester', ...EDIT_KINDS),
  recordIndex: fc.nat(1),
  semesterIndex: fc.nat(1)
});

export const INITIAL_EDIT_SPECS: EditSpec[] = [0, 1].flatMap((index) => [
  { kind: 'saveSemester', recordIndex: index, semesterIndex: index },
  { kind: 'saveClass', recordIndex: index, semesterIndex: index }
]);

export function buildEdit(spec: EditSpec, context: EditContext): Edit {
  return EDIT_BUILDERS[spec.kind]({ ...spec, ...context });
}
